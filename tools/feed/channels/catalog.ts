import type { Source } from '../types';
import { DOMESTIC_COUNTRY, getNameKey, getSourceName, parseXmltvId } from './names';
import { NATIONAL_CHANNELS } from './nationalChannels';
import { PAY_CHANNELS } from './payChannels';
import type { CatalogEntry } from './types';

export const CATALOG = [...NATIONAL_CHANNELS, ...PAY_CHANNELS];

/** A number in a provider's line-up. Streaming platforms have longer numeric ids. */
const CHANNEL_NUMBER_ID = /^0*\d{1,5}$/;

export function listCatalogKeys({ id, name, aliases = [] }: CatalogEntry): string[] {
  return [id, name, ...aliases].map(getNameKey);
}

const ENTRIES_BY_KEY = new Map(
  CATALOG.flatMap((entry) => listCatalogKeys(entry).map((key) => [key, entry]))
);

function getForeignIdKey(xmltvId: string): string {
  const { name, country } = parseXmltvId(xmltvId);
  return `${getNameKey(name)}.${country}`;
}

const ENTRIES_BY_FOREIGN_ID = new Map(
  CATALOG.flatMap((entry) => (entry.foreignIds ?? []).map((id) => [getForeignIdKey(id), entry]))
);

export function isNationalChannel(entry: CatalogEntry | null): boolean {
  return entry !== null && NATIONAL_CHANNELS.includes(entry);
}

export function findEntryByName(name: string): CatalogEntry | null {
  return ENTRIES_BY_KEY.get(getNameKey(name)) ?? null;
}

/**
 * Matches a foreign id by `foreignIds`, and any other source by name and then by id. Names such as
 * "Kids TV" exist in many countries, so a pay channel's name needs an `.id` or a channel number.
 */
export function findCatalogEntry(source: Source): CatalogEntry | null {
  const { name: idName, country } = parseXmltvId(source.xmltvId);
  if (country !== null && country !== DOMESTIC_COUNTRY) {
    return ENTRIES_BY_FOREIGN_ID.get(getForeignIdKey(source.xmltvId)) ?? null;
  }
  const nameMatch = findEntryByName(getSourceName(source));
  const isDomestic = country === DOMESTIC_COUNTRY || CHANNEL_NUMBER_ID.test(source.xmltvId);
  if (nameMatch && (isDomestic || isNationalChannel(nameMatch))) return nameMatch;
  return findEntryByName(idName);
}
