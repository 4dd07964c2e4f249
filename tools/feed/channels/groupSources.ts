import { ConversionError } from '../errors';
import { createShortHash } from '../hash';
import { INPUT_LIMITS } from '../limits';
import type { Source } from '../types';
import { CATALOG, findCatalogEntry, isNationalChannel, listCatalogKeys } from './catalog';
import { partitionHomonyms } from './homonyms';
import { getNameKey, getSourceName, hasForeignId, parseXmltvId } from './names';
import type { CatalogEntry, ChannelGroup } from './types';

const READABLE_ID = /^[a-z0-9]{1,40}$/;
const CATALOG_BY_ID = new Map(CATALOG.map((entry) => [entry.id, entry]));

/** Returns the id of a channel outside the catalog. It never equals a catalog id. */
function deriveChannelId(source: Source): string {
  const nameKey = getNameKey(getSourceName(source));
  if (CATALOG_BY_ID.has(nameKey)) return `${nameKey}-${parseXmltvId(source.xmltvId).country}`;
  return READABLE_ID.test(nameKey) ? nameKey : createShortHash(nameKey || source.xmltvId);
}

/** An id with a country means the same in every file. Any other, such as `101`, does not. */
function getGlobalId(source: Source): string | null {
  const { name, country } = parseXmltvId(source.xmltvId);
  return country && /\p{L}/u.test(name) ? `${getNameKey(name)}.${country}` : null;
}

function groupByChannelId(sources: Source[]): Map<string, Source[]> {
  const channelIdsByGlobalId = new Map<string, string>();
  return Map.groupBy(sources, (source) => {
    const globalId = getGlobalId(source);
    const knownChannelId = globalId === null ? undefined : channelIdsByGlobalId.get(globalId);
    const channelId = findCatalogEntry(source)?.id ?? knownChannelId ?? deriveChannelId(source);
    if (globalId !== null) channelIdsByGlobalId.set(globalId, channelId);
    return channelId;
  });
}

/** A national channel's name is unambiguous. Any other name needs a domestic id that agrees. */
function isConfirmedSource(source: Source, catalogEntry: CatalogEntry | null): boolean {
  if (isNationalChannel(catalogEntry)) return true;
  const keys = catalogEntry ? listCatalogKeys(catalogEntry) : [getNameKey(getSourceName(source))];
  return !hasForeignId(source) && keys.includes(getNameKey(parseXmltvId(source.xmltvId).name));
}

function createGroup(
  id: string,
  catalogEntry: CatalogEntry | null,
  sources: Source[]
): ChannelGroup {
  const channel = {
    id,
    name: catalogEntry?.name ?? sources.map(getSourceName)[0] ?? id,
    logoUrl: catalogEntry?.logoUrl ?? sources.find((source) => source.logoUrl)?.logoUrl ?? null,
    liveUrl: catalogEntry?.liveUrl ?? null,
  };
  return { channel, catalogEntry, sources };
}

function createGroups(channelId: string, sources: Source[]): ChannelGroup[] {
  const limit = INPUT_LIMITS.sourcesPerChannelName;
  if (sources.length > limit) {
    throw new ConversionError(`channel "${channelId}" exceeds the limit of ${limit} sources`);
  }
  const catalogEntry = CATALOG_BY_ID.get(channelId) ?? null;
  const confirmed = sources.filter((source) => isConfirmedSource(source, catalogEntry));
  const unconfirmed = sources.filter((source) => !confirmed.includes(source));
  return partitionHomonyms(confirmed, unconfirmed).map((partition, index) => {
    const [firstSource] = partition;
    return index > 0 && firstSource
      ? createGroup(`${channelId}-${createShortHash(firstSource.xmltvId)}`, null, partition)
      : createGroup(channelId, catalogEntry, partition);
  });
}

/** Assigns each source to one channel. The result includes every catalog channel. */
export function groupSources(sources: Source[]): ChannelGroup[] {
  const sourcesByChannelId = groupByChannelId(sources);
  const channelIds = new Set([...CATALOG_BY_ID.keys(), ...sourcesByChannelId.keys()]);
  return [...channelIds].sort().flatMap((id) => createGroups(id, sourcesByChannelId.get(id) ?? []));
}
