import { cleanText, getTextKey } from '../text';
import type { Source } from '../types';

type ParsedXmltvId = { name: string; country: string | null };

/** `Name.country@Feed`. `.tv` is a part of a name, as in `kompas.tv`. */
const XMLTV_ID_PATTERN = /^(.+?)(?:(?:\.co)?\.(?!tv)([a-z]{2}|ID))?(?:@(\w+))?$/;
/** The feeds that carry a channel's main schedule in Indonesia. */
const MAIN_FEED = /^(?:[SH]D|Indonesia|Asia|AsiaPacific)$/i;
const CHANNEL_NUMBER = /(?: -)? ?\[Channel \d+\]/i;
const QUALITY_SUFFIX = /[ ._-][([]?(?:SD|[FU]?HD)[)\]]?$/i;

/** Reduces a name such as `RCTI HD - [Channel 430].id` to `RCTI`. */
function cleanChannelName(name: string): string {
  return name.replace(/\.id$/, '').replace(CHANNEL_NUMBER, '').replace(QUALITY_SUFFIX, '').trim();
}

export function getNameKey(name: string): string {
  return getTextKey(cleanChannelName(name));
}

export function parseXmltvId(xmltvId: string): ParsedXmltvId {
  const [, stem = xmltvId, country, feed] = XMLTV_ID_PATTERN.exec(cleanText(xmltvId)) ?? [];
  const name = cleanChannelName(stem) || stem;
  return {
    name: feed && !MAIN_FEED.test(feed) ? `${name} ${feed}` : name,
    country: country?.toLowerCase() ?? null,
  };
}

export function hasForeignId(source: Source): boolean {
  const { country } = parseXmltvId(source.xmltvId);
  return country !== null && country !== 'id';
}

/** Returns the first display name that is not a channel number, or else the name in the id. */
export function getSourceName(source: Source): string {
  const names = source.displayNames.filter((name) => name !== source.xmltvId).map(cleanChannelName);
  return names.find((name) => /\p{L}/u.test(name)) ?? parseXmltvId(source.xmltvId).name;
}
