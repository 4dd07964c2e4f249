import { groupBy } from '~/domain/collections';
import { compareText } from '~/domain/text';

import { ConversionError } from '../errors';
import { INPUT_LIMITS } from '../limits';
import type { Source } from '../types';
import { CATALOG, findEntryByName } from './catalog';
import { hasCommonProgramme } from './commonProgramme';
import { type ChannelIdentity, identifyChannel } from './identity';
import { getNameKey, getSourceName } from './names';
import type { ChannelGroup } from './types';

type Candidate = ChannelIdentity & { sources: Source[] };

const CATALOG_BY_ID = new Map(CATALOG.map((entry) => [entry.id, entry]));
const KIND_RANKS = { catalog: 0, named: 1, opaque: 2 };

/** Returns one candidate per channel id, in an order that is independent of the input's. */
function listCandidates(sources: Source[]): Candidate[] {
  return [...groupBy(sources, (source) => identifyChannel(source).channelId).values()]
    .map((members) => ({ ...identifyChannel(members[0]), sources: members }))
    .sort(
      (first, second) =>
        KIND_RANKS[first.kind] - KIND_RANKS[second.kind] ||
        compareText(first.channelId, second.channelId)
    );
}

/** All names of one catalog channel have one key. */
function getCandidateNameKey({ channelId, kind, sources }: Candidate): string {
  if (kind === 'catalog') return channelId;
  const [name = channelId] = sources.map(getSourceName).sort();
  return findEntryByName(name)?.id ?? getNameKey(name);
}

function isDuplicateChannel(candidate: Candidate, original: Candidate): boolean {
  if (candidate.country !== null && candidate.country !== original.country) return false;
  return candidate.sources.some((source) =>
    original.sources.some((other) => hasCommonProgramme(source, other))
  );
}

/** Merges each of `candidates`, which have one name, into the first one that it duplicates. */
function mergeDuplicateChannels(nameKey: string, candidates: Candidate[]): Candidate[] {
  const limit = INPUT_LIMITS.sourcesPerChannelName;
  if (candidates.flatMap(({ sources }) => sources).length > limit) {
    throw new ConversionError(`channel "${nameKey}" exceeds the limit of ${limit} sources`);
  }
  const merged: Candidate[] = [];
  for (const candidate of candidates) {
    const original = merged.find((other) => isDuplicateChannel(candidate, other));
    if (original) original.sources.push(...candidate.sources);
    else merged.push(candidate);
  }
  return merged;
}

function createGroup(id: string, sources: Source[]): ChannelGroup {
  const catalogEntry = CATALOG_BY_ID.get(id) ?? null;
  const channel = {
    id,
    name: catalogEntry?.name ?? sources.map(getSourceName)[0] ?? id,
    logoUrl: catalogEntry?.logoUrl ?? sources.find((source) => source.logoUrl)?.logoUrl ?? null,
    liveUrl: catalogEntry?.liveUrl ?? null,
  };
  return { channel, catalogEntry, sources };
}

/** Assigns each source to one channel. The result includes every catalog channel. */
export function groupSources(sources: Source[]): ChannelGroup[] {
  const sourcesByChannelId = new Map(
    [...groupBy(listCandidates(sources), getCandidateNameKey)]
      .flatMap(([nameKey, candidates]) => mergeDuplicateChannels(nameKey, candidates))
      .map((candidate) => [candidate.channelId, candidate.sources])
  );
  const channelIds = new Set([...CATALOG_BY_ID.keys(), ...sourcesByChannelId.keys()]);
  return [...channelIds].sort().map((id) => createGroup(id, sourcesByChannelId.get(id) ?? []));
}
