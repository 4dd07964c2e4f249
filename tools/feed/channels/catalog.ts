import type { Source } from '../types';
import { getNameKey, getSourceName, hasForeignId, parseXmltvId } from './names';
import { NATIONAL_CHANNELS } from './nationalChannels';
import { PAY_CHANNELS } from './payChannels';
import type { CatalogEntry } from './types';

export const CATALOG = [...NATIONAL_CHANNELS, ...PAY_CHANNELS];

export function listCatalogKeys({ id, name, aliases = [] }: CatalogEntry): string[] {
  return [id, name, ...aliases].map(getNameKey);
}

const ENTRIES_BY_KEY = new Map(
  CATALOG.flatMap((entry) => listCatalogKeys(entry).map((key) => [key, entry]))
);

export function isNationalChannel(entry: CatalogEntry | null): boolean {
  return entry !== null && NATIONAL_CHANNELS.includes(entry);
}

/** Matches by name, then by id. A foreign id such as `TVOne.us` is never a national channel. */
export function findCatalogEntry(source: Source): CatalogEntry | null {
  const nameMatch = ENTRIES_BY_KEY.get(getNameKey(getSourceName(source))) ?? null;
  if (hasForeignId(source)) return isNationalChannel(nameMatch) ? null : nameMatch;
  return nameMatch ?? ENTRIES_BY_KEY.get(getNameKey(parseXmltvId(source.xmltvId).name)) ?? null;
}
