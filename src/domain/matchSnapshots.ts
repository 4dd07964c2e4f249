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

/** Returns the programmes, of any title, that `snapshot` can have become. */
function listCandidates(snapshot: ProgrammeSnapshot, context: MatchContext): Programme[] {
  const { guide, now, isPartlyRefreshed } = context;
  const { programmeId, channelId, startSnapshot, endSnapshot } = snapshot;
  if (endSnapshot <= now) return listPostponements(snapshot, context);

  const programmes = listNearbyProgrammes(guide, channelId, startSnapshot)
    .concat(findProgramme(guide, programmeId, startSnapshot) ?? [])
    .filter((programme) => !isOutdatedCopy(programme, context));
  const programmeWithId = programmes.find(({ id }) => id === programmeId);

  return programmes.filter((programme) => {
    if (programme.id === programmeId) return programme === programmeWithId;
    const episodes = compareEpisodes(snapshot.episodeTitleSnapshot, programme.episodeTitle);
    const areUpcoming = startSnapshot > now && programme.start > now;
    if (areUpcoming && episodes === 'same' && snapshot.isEpisodeTitleUnique) return true;
    if (programmeWithId) return programme.start === startSnapshot;
    if (snapshot.neighbourStarts.includes(programme.start)) {
      return areUpcoming && episodes !== 'different' && !isPartlyRefreshed;
    }
    return startSnapshot > now ? programme.end > now : episodes !== 'different';
  });
}

/** A lower rank is a better match. */
function getRank(snapshot: ProgrammeSnapshot, programme: Programme): number {
  const hasSameId = programme.id === snapshot.programmeId;
  const hasSameTitle = isSameTitle(programme.title, snapshot.titleSnapshot);
  const episodes = compareEpisodes(snapshot.episodeTitleSnapshot, programme.episodeTitle);
  if (hasSameId && hasSameTitle && episodes !== 'different') return 0;
  if (hasSameTitle && episodes === 'same') return 1;
  if (hasSameId) return 2;
  return hasSameTitle ? 3 : 4;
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
