import { getChannelSchedule, type Guide } from './guide';
import type { Schedule } from './schedule';
import { isSameTitle } from './text';
import { isTitleVariant } from './textMatch';
import { HOUR_MS, isOverlapping } from './time';
import type { CalendarLink, Instant, Programme, ProgrammeSnapshot, TimeRange } from './types';

/** The largest shift of a start after which a programme with a new id counts as moved. */
const MAX_SHIFT_MS = 2 * HOUR_MS;

/** Returns the channel's programmes that start within `MAX_SHIFT_MS` of `start`. */
export function listNearbyProgrammes(guide: Guide, channelId: string, start: Instant): Schedule {
  const range = { start: start - MAX_SHIFT_MS, end: start + MAX_SHIFT_MS + 1 };
  return getChannelSchedule(guide, channelId, range).filter((other) => other.start >= range.start);
}

/** An episode title that is absent, or has gained or lost words, gives `unknown`. */
export function compareEpisodes(
  first: string | null,
  second: string | null
): 'same' | 'different' | 'unknown' {
  if (!first || !second) return 'unknown';
  if (isSameTitle(first, second)) return 'same';
  return isTitleVariant(first, second) ? 'unknown' : 'different';
}

export function createSnapshot(guide: Guide, programme: Programme): ProgrammeSnapshot {
  const neighbours = listNearbyProgrammes(guide, programme.channelId, programme.start).filter(
    (other) => !isOverlapping(other, programme) && isSameTitle(other.title, programme.title)
  );
  return {
    programmeId: programme.id,
    channelId: programme.channelId,
    titleSnapshot: programme.title,
    episodeTitleSnapshot: programme.episodeTitle,
    startSnapshot: programme.start,
    endSnapshot: programme.end,
    neighbourStarts: neighbours.map(({ start }) => start),
    isEpisodeTitleUnique: neighbours.every(
      ({ episodeTitle }) => compareEpisodes(episodeTitle, programme.episodeTitle) === 'different'
    ),
  };
}

export function getSnapshotRange(snapshot: ProgrammeSnapshot): TimeRange {
  return { start: snapshot.startSnapshot, end: snapshot.endSnapshot };
}

/** A channel cannot air one title twice at a time. */
export function isSameAiring(snapshot: ProgrammeSnapshot, programme: Programme): boolean {
  return (
    snapshot.channelId === programme.channelId &&
    isOverlapping(getSnapshotRange(snapshot), programme) &&
    isSameTitle(snapshot.titleSnapshot, programme.title)
  );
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
