import { createShortHash } from '../hash';
import type { Source } from '../types';
import { findCatalogEntry } from './catalog';
import { DOMESTIC_COUNTRY, getNameKey, getSourceName, parseXmltvId } from './names';

export type ChannelIdentity = {
  channelId: string;
  /** `named` has an XMLTV id that names the channel. `opaque` has one such as `101` or `FW77`. */
  kind: 'catalog' | 'named' | 'opaque';
  country: string | null;
};

const READABLE_KEY = /^[a-z0-9]{1,40}$/;

function formatKey(key: string): string {
  return READABLE_KEY.test(key) ? key : createShortHash(key);
}

/**
 * Depends only on the id and name of `source`. Favourites store `channelId`, so it must not pass to
 * another channel when a source is absent from a run.
 */
export function identifyChannel(source: Source): ChannelIdentity {
  const entry = findCatalogEntry(source);
  if (entry) return { channelId: entry.id, kind: 'catalog', country: DOMESTIC_COUNTRY };

  const { name, country } = parseXmltvId(source.xmltvId);
  const idKey = getNameKey(name);
  const nameKey = getNameKey(getSourceName(source));
  const isNamed = /\p{L}/u.test(idKey) && (country !== null || idKey === nameKey);
  if (!isNamed) {
    const channelId = `${formatKey(nameKey)}-${createShortHash(source.xmltvId)}`;
    return { channelId, kind: 'opaque', country };
  }
  return country === null || country === DOMESTIC_COUNTRY
    ? { channelId: formatKey(idKey), kind: 'named', country: DOMESTIC_COUNTRY }
    : { channelId: `${formatKey(idKey)}-${country}`, kind: 'named', country };
}
