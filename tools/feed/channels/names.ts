import { compactText } from '~/domain/text';

import { cleanText } from '../text';
import type { Source } from '../types';

type ParsedXmltvId = {
  /** Includes `edition`. */
  name: string;
  country: string | null;
  /** A regional or language feed with its own schedule, such as `Aceh` in `TVRI.id@Aceh`. */
  edition: string | null;
};

export const DOMESTIC_COUNTRY = 'id';

/** `Name.country@Feed`. `.tv` is a part of a name, as in `kompas.tv`. */
const XMLTV_ID_PATTERN = /^(.+?)(?:(?:\.co)?\.(?!tv)([a-z]{2}|ID))?(?:@(\w+))?$/;
/** The feeds under which Indonesian sources list a channel's main schedule. */
const MAIN_FEED = /^(?:SD|[FU]?HD|Indonesia|Asia|AsiaPacific|MENA)$/i;
const CHANNEL_NUMBER = /(?: -)? ?\[Channel \d+\]/i;
const QUALITY_SUFFIX = /[ ._-][([]?(?:SD|[FU]?HD)[)\]]?$/i;

/** Reduces a name such as `RCTI HD - [Channel 430].id` to `RCTI`. */
function cleanChannelName(name: string): string {
  return name.replace(/\.id$/, '').replace(CHANNEL_NUMBER, '').replace(QUALITY_SUFFIX, '').trim();
}

/** Returns a key that ignores case, spacing and punctuation, but keeps `RCTI+` apart from `RCTI`. */
export function getNameKey(name: string): string {
  return compactText(cleanChannelName(name).replaceAll('+', 'plus').replaceAll('&', 'and'));
}

export function parseXmltvId(xmltvId: string): ParsedXmltvId {
  const [, stem = xmltvId, country, feed] = XMLTV_ID_PATTERN.exec(cleanText(xmltvId)) ?? [];
  const name = cleanChannelName(stem) || stem;
  const edition = feed && !MAIN_FEED.test(feed) ? feed : null;
  return {
    name: edition ? `${name} ${edition}` : name,
    country: country?.toLowerCase() ?? null,
    edition,
  };
}

/** Returns the first display name that is not a channel number, or else the name in the id. */
export function getSourceName(source: Source): string {
  const { name: idName, edition } = parseXmltvId(source.xmltvId);
  const displayName = source.displayNames
    .filter((name) => name !== source.xmltvId)
    .map(cleanChannelName)
    .find((name) => /\p{L}/u.test(name));
  if (!displayName) return idName;
  const lacksEdition = edition && getNameKey(displayName + edition) === getNameKey(idName);
  return lacksEdition ? `${displayName} ${edition}` : displayName;
}
