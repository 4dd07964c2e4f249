import { findProgramme, getChannelSchedule, type Guide } from './guide';
import type { Schedule } from './schedule';
import { isSameTitle } from './text';
import { HOUR_MS } from './time';
import type { CalendarLink, Instant, Programme, ProgrammeSnapshot, TimeRange } from './types';

const MAX_SHIFT_MS = 2 * HOUR_MS;

function listNearbyProgrammes(guide: Guide, channelId: string, start: Instant): Schedule {
  const range = { start: start - MAX_SHIFT_MS, end: start + MAX_SHIFT_MS + 1 };
  return getChannelSchedule(guide, channelId, range).filter((other) => other.start >= range.start);
}

export function createSnapshot(guide: Guide, programme: Programme): ProgrammeSnapshot {
  return {
    programmeId: programme.id,
    channelId: programme.channelId,
    titleSnapshot: programme.title,
    startSnapshot: programme.start,
    endSnapshot: programme.end,
    neighbourIds: listNearbyProgrammes(guide, programme.channelId, programme.start)
      .map(({ id }) => id)
      .filter((id) => id !== programme.id),
  };
}

export function getSnapshotRange(snapshot: ProgrammeSnapshot): TimeRange {
  return { start: snapshot.startSnapshot, end: snapshot.endSnapshot };
}

/** A link does not apply to a programme that has taken over its id under another title. */
export function findCalendarLink(
  links: readonly CalendarLink[],
  programme: Programme
): CalendarLink | undefined {
  return links.find(
    (link) => link.programmeId === programme.id && isSameTitle(link.titleSnapshot, programme.title)
  );
}

type SnapshotMatcher<Snapshot> = (snapshot: Snapshot, programme: Programme) => boolean;
type Candidate<Snapshot> = { snapshot: Snapshot; programme: Programme; shiftMs: number };

function listCandidates<Snapshot extends ProgrammeSnapshot>(
  guide: Guide,
  snapshot: Snapshot,
  isMatch: SnapshotMatcher<Snapshot>,
  now: Instant
): Candidate<Snapshot>[] {
  const { channelId, titleSnapshot, startSnapshot, neighbourIds } = snapshot;
  // A neighbour is a separate airing. It can replace an equal title only while both are upcoming.
  const canReplace = ({ id, title, start }: Programme): boolean =>
    !neighbourIds.includes(id) ||
    (start > now && startSnapshot > now && isSameTitle(title, titleSnapshot));
  return listNearbyProgrammes(guide, channelId, startSnapshot)
    .filter((programme) => canReplace(programme) && isMatch(snapshot, programme))
    .map((programme) => ({
      snapshot,
      programme,
      shiftMs: Math.abs(programme.start - startSnapshot),
    }));
}

/**
 * Pairs each snapshot that has not ended with its cached programme. An id counts only while its
 * title agrees. Snapshots whose ids are absent share out the unclaimed programmes of their channel
 * and title within `MAX_SHIFT_MS`, the smallest shift first.
 */
export function matchSnapshots<Snapshot extends ProgrammeSnapshot>(
  guide: Guide,
  snapshots: readonly Snapshot[],
  now: Instant,
  acceptsOtherTitle?: SnapshotMatcher<Snapshot>
): Map<Snapshot, Programme> {
  const isMatch: SnapshotMatcher<Snapshot> = (snapshot, programme) =>
    isSameTitle(programme.title, snapshot.titleSnapshot) ||
    Boolean(acceptsOtherTitle?.(snapshot, programme));

  const matches = new Map<Snapshot, Programme>();
  const candidates: Candidate<Snapshot>[] = [];
  for (const snapshot of snapshots.filter(({ endSnapshot }) => endSnapshot > now)) {
    const programme = findProgramme(guide, snapshot.programmeId, snapshot.startSnapshot);
    if (!programme) candidates.push(...listCandidates(guide, snapshot, isMatch, now));
    else if (isMatch(snapshot, programme)) matches.set(snapshot, programme);
  }

  const claimedIds = new Set(snapshots.map((snapshot) => snapshot.programmeId));
  candidates.sort((first, second) => first.shiftMs - second.shiftMs);
  for (const { snapshot, programme } of candidates) {
    if (matches.has(snapshot) || claimedIds.has(programme.id)) continue;
    matches.set(snapshot, programme);
    claimedIds.add(programme.id);
  }
  return matches;
}
