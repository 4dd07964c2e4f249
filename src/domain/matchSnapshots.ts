import { findProgramme, type Guide } from './guide';
import { getNeighbourKey, listNearbyProgrammes, MAX_SHIFT_MS } from './programmeSnapshot';
import { isSameTitle } from './text';
import { isTitleVariant } from './textMatch';
import { getDateStart } from './time';
import type { Instant, Programme, ProgrammeSnapshot } from './types';

export type MatchContext = {
  guide: Guide;
  now: Instant;
  /** While it is true, a programme that moved between dates can be listed twice or not at all. */
  isPartlyRefreshed: boolean;
};

type MatchOptions<Snapshot> = {
  acceptsOtherTitle(snapshot: Snapshot, programme: Programme): boolean;
  /** Such a snapshot loses a programme to any other snapshot of the same rank. */
  isLowPriority(snapshot: Snapshot): boolean;
};

const DEFAULT_OPTIONS = { acceptsOtherTitle: () => false, isLowPriority: () => false };

/** An ended programme may have been postponed. It is looked up while that parses no past date. */
function isTracked({ startSnapshot, endSnapshot }: ProgrammeSnapshot, now: Instant): boolean {
  return endSnapshot > now || startSnapshot - MAX_SHIFT_MS >= getDateStart(now);
}

function compareEpisodes(
  { episodeTitleSnapshot }: ProgrammeSnapshot,
  { episodeTitle }: Programme
): 'same' | 'different' | 'unknown' {
  if (!episodeTitleSnapshot || !episodeTitle) return 'unknown';
  if (isSameTitle(episodeTitleSnapshot, episodeTitle)) return 'same';
  return isTitleVariant(episodeTitleSnapshot, episodeTitle) ? 'unknown' : 'different';
}

/** A lower rank is a better match. */
function getRank(snapshot: ProgrammeSnapshot, programme: Programme): number {
  const hasSameId = programme.id === snapshot.programmeId;
  const hasSameTitle = isSameTitle(programme.title, snapshot.titleSnapshot);
  const episodes = compareEpisodes(snapshot, programme);
  if (hasSameId && hasSameTitle && episodes !== 'different') return 0;
  if (hasSameTitle && episodes === 'same') return 1;
  if (hasSameId) return 2;
  return hasSameTitle ? 3 : 4;
}

function getShiftMs(snapshot: ProgrammeSnapshot, programme: Programme): number {
  return Math.abs(programme.start - snapshot.startSnapshot);
}

function isNearby(snapshot: ProgrammeSnapshot, programme: Programme): boolean {
  return (
    programme.channelId === snapshot.channelId && getShiftMs(snapshot, programme) <= MAX_SHIFT_MS
  );
}

function isNeighbour(snapshot: ProgrammeSnapshot, programme: Programme): boolean {
  return (
    snapshot.neighbourKeys.includes(getNeighbourKey(programme)) &&
    isSameTitle(programme.title, snapshot.titleSnapshot)
  );
}

/** Returns the programmes, of any title, that `snapshot` can have become. */
function listCandidates(
  snapshot: ProgrammeSnapshot,
  { guide, now, isPartlyRefreshed }: MatchContext
): Programme[] {
  const { programmeId, channelId, startSnapshot, endSnapshot } = snapshot;
  const programmes = [...listNearbyProgrammes(guide, channelId, startSnapshot)];
  // A nearby record that the channel's schedule omits is another date's outdated copy.
  const recordWithId = findProgramme(guide, programmeId, startSnapshot);
  if (recordWithId && !isNearby(snapshot, recordWithId)) programmes.push(recordWithId);

  const isRemoved = !isPartlyRefreshed && !programmes.some(({ id }) => id === programmeId);
  return programmes.filter((programme) => {
    if (programme.id === programmeId) return true;
    const isOtherEpisode = compareEpisodes(snapshot, programme) === 'different';
    if (isNeighbour(snapshot, programme)) {
      return isRemoved && !isOtherEpisode && startSnapshot > now && programme.start > now;
    }
    if (startSnapshot > now) return true;
    return !isOtherEpisode && (endSnapshot > now || programme.start > now);
  });
}

/**
 * Pairs snapshots with cached programmes, by rank and then by the shift of the start. A programme
 * goes to one snapshot at most. docs/adr/0008 gives the reasons for the rules.
 */
export function matchSnapshots<Snapshot extends ProgrammeSnapshot>(
  snapshots: readonly Snapshot[],
  context: MatchContext,
  { acceptsOtherTitle, isLowPriority }: MatchOptions<Snapshot> = DEFAULT_OPTIONS
): Map<Snapshot, Programme> {
  const pairs = snapshots
    .filter((snapshot) => isTracked(snapshot, context.now))
    .flatMap((snapshot) =>
      listCandidates(snapshot, context)
        .filter(
          (programme) =>
            isSameTitle(programme.title, snapshot.titleSnapshot) ||
            acceptsOtherTitle(snapshot, programme)
        )
        .map((programme) => ({
          snapshot,
          programme,
          rank: getRank(snapshot, programme),
          priorityIndex: isLowPriority(snapshot) ? 1 : 0,
          shiftMs: getShiftMs(snapshot, programme),
        }))
    )
    .sort(
      (first, second) =>
        first.rank - second.rank ||
        first.priorityIndex - second.priorityIndex ||
        first.shiftMs - second.shiftMs
    );

  const matches = new Map<Snapshot, Programme>();
  const isClaimed = ({ id }: Programme): boolean =>
    snapshots.some((snapshot) => (matches.get(snapshot)?.id ?? snapshot.programmeId) === id);
  // A match can release an id that an earlier pair needs, so each search starts from the best pair.
  const findOpenPair = (): (typeof pairs)[number] | undefined =>
    pairs.find(
      ({ snapshot, programme }) =>
        !matches.has(snapshot) && (programme.id === snapshot.programmeId || !isClaimed(programme))
    );
  for (let pair = findOpenPair(); pair; pair = findOpenPair()) {
    matches.set(pair.snapshot, pair.programme);
  }
  return matches;
}
