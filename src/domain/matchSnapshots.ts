import { findProgramme, getDateSchedule, type Guide, isAbsentFromStartDate } from './guide';
import { compareEpisodes, listNearbyProgrammes } from './programmeSnapshot';
import { isSameTitle } from './text';
import { getDateStart } from './time';
import type { Instant, Programme, ProgrammeSnapshot } from './types';

export type MatchContext = {
  guide: Guide;
  now: Instant;
  /** While it is true, a programme that moved between dates can be listed twice or not at all. */
  isPartlyRefreshed: boolean;
};

/** True for a date's copy of a programme across midnight that the date before has since changed. */
export function isOutdatedCopy(programme: Programme, context: MatchContext): boolean {
  return context.isPartlyRefreshed && isAbsentFromStartDate(context.guide, programme);
}

/** A programme that was to end earlier today can be listed again under its id. */
function listPostponements(snapshot: ProgrammeSnapshot, { guide, now }: MatchContext): Programme[] {
  if (snapshot.startSnapshot < getDateStart(now)) return [];
  return getDateSchedule(guide, snapshot.channelId, now).filter(
    ({ id, start }) => id === snapshot.programmeId && start > now
  );
}

function isIdentifiedByEpisode(snapshot: ProgrammeSnapshot, programme: Programme): boolean {
  const episodes = compareEpisodes(snapshot.episodeTitleSnapshot, programme.episodeTitle);
  return snapshot.isEpisodeTitleUnique && episodes === 'same';
}

/** Decides whether a nearby programme can succeed a snapshot whose id is no longer listed. */
function canReplace(
  snapshot: ProgrammeSnapshot,
  programme: Programme,
  { now, isPartlyRefreshed }: MatchContext
): boolean {
  if (programme.start > now && isIdentifiedByEpisode(snapshot, programme)) return true;

  const { startSnapshot, episodeTitleSnapshot, neighbourStarts } = snapshot;
  const isOtherEpisode =
    neighbourStarts.length > 0 &&
    compareEpisodes(episodeTitleSnapshot, programme.episodeTitle) === 'different';
  if (neighbourStarts.includes(programme.start)) {
    return startSnapshot > now && programme.start > now && !isOtherEpisode && !isPartlyRefreshed;
  }
  if (startSnapshot > now) return programme.end > now;
  return !(isOtherEpisode && snapshot.isEpisodeTitleUnique);
}

/** Returns the programmes, of any title, that `snapshot` can have become. */
function listCandidates(snapshot: ProgrammeSnapshot, context: MatchContext): Programme[] {
  const { guide, now } = context;
  const { programmeId, channelId, startSnapshot, endSnapshot } = snapshot;
  if (endSnapshot <= now) return listPostponements(snapshot, context);

  const programmes = listNearbyProgrammes(guide, channelId, startSnapshot)
    .concat(findProgramme(guide, programmeId, startSnapshot) ?? [])
    .filter((programme) => !isOutdatedCopy(programme, context));
  const programmeWithId = programmes.find(({ id }) => id === programmeId);
  return programmes.filter((programme) => {
    if (programme.id === programmeId) return programme === programmeWithId;
    // A feed that numbers its records gives the id to another title when it inserts one.
    if (programmeWithId) return programme.start === startSnapshot;
    return canReplace(snapshot, programme, context);
  });
}

/** A lower rank is a better match. */
function getRank(snapshot: ProgrammeSnapshot, programme: Programme): number {
  if (programme.id === snapshot.programmeId) return 0;
  if (!isSameTitle(programme.title, snapshot.titleSnapshot)) return 3;
  return isIdentifiedByEpisode(snapshot, programme) ? 1 : 2;
}

/**
 * Pairs snapshots with cached programmes, by rank and then by the shift of the start. A programme
 * goes to one snapshot at most. docs/adr/0008 gives the reasons for the rules.
 */
export function matchSnapshots<Snapshot extends ProgrammeSnapshot>(
  snapshots: readonly Snapshot[],
  context: MatchContext,
  acceptsOtherTitle?: (snapshot: Snapshot, programme: Programme) => boolean
): Map<Snapshot, Programme> {
  const pairs = snapshots
    .flatMap((snapshot) =>
      listCandidates(snapshot, context)
        .filter(
          (programme) =>
            isSameTitle(programme.title, snapshot.titleSnapshot) ||
            acceptsOtherTitle?.(snapshot, programme)
        )
        .map((programme) => ({
          snapshot,
          programme,
          rank: getRank(snapshot, programme),
          shiftMs: Math.abs(programme.start - snapshot.startSnapshot),
        }))
    )
    .sort((first, second) => first.rank - second.rank || first.shiftMs - second.shiftMs);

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
