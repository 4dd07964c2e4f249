import { findProgramme, getChannelSchedule, type Guide } from './guide';
import { isSameTitle } from './text';
import { HOUR_MS } from './time';
import type { CalendarLink, Instant, Programme, ProgrammeSnapshot, TimeRange } from './types';

const MAX_SHIFT_MS = 2 * HOUR_MS;

export function createSnapshot(programme: Programme): ProgrammeSnapshot {
  return {
    programmeId: programme.id,
    channelId: programme.channelId,
    titleSnapshot: programme.title,
    startSnapshot: programme.start,
    endSnapshot: programme.end,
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
  isMatch: SnapshotMatcher<Snapshot>
): Candidate<Snapshot>[] {
  const { channelId, startSnapshot } = snapshot;
  const range = { start: startSnapshot - MAX_SHIFT_MS, end: startSnapshot + MAX_SHIFT_MS + 1 };
  return getChannelSchedule(guide, channelId, range)
    .filter((programme) => isMatch(snapshot, programme))
    .map((programme) => ({
      snapshot,
      programme,
      shiftMs: Math.abs(programme.start - startSnapshot),
    }))
    .filter((candidate) => candidate.shiftMs <= MAX_SHIFT_MS);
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
    if (!programme) candidates.push(...listCandidates(guide, snapshot, isMatch));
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
