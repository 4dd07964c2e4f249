import { removeDuplicateIds } from './collections';
import { listFollowAirings } from './follows';
import { isOutdatedCopy } from './matchSnapshots';
import { isSameAiring } from './programmeSnapshot';
import {
  createReminder,
  findActiveReminder,
  getSnapshotProgramme,
  isActive,
  isActiveManual,
  MAX_REMINDER_COUNT,
  type ReminderContext,
  replaceReminder,
} from './reminders';
import { compareByStart } from './schedule';
import type { Follow, Programme, Reminder } from './types';

export const AIRINGS_PER_FOLLOW = 5;
const MAX_FOLLOW_REMINDER_COUNT = 40;

type Airing = Programme & { followId: string };

/**
 * Returns the next airings of `follow` that the viewer has not cancelled. The follow's reminders
 * in `unmatchedReminders` are included, so that a cleared cache or a changed schedule loses none.
 * A fired airing is kept beyond the count, or it would notify again when it is selected again.
 */
function selectAirings(
  follow: Follow,
  reminders: readonly Reminder[],
  unmatchedReminders: readonly Reminder[],
  context: ReminderContext
): Airing[] {
  const { guide, now, isPartlyRefreshed } = context;
  const statesByProgrammeId = new Map(
    reminders.map(({ programmeId, state }) => [programmeId, state])
  );
  // A partly refreshed guide can list a cancelled airing a second time, under its new id.
  const isCancelled = (airing: Programme): boolean =>
    statesByProgrammeId.has(airing.id)
      ? statesByProgrammeId.get(airing.id) === 'cancelled'
      : isPartlyRefreshed &&
        reminders.some((other) => other.state === 'cancelled' && isSameAiring(other, airing));
  const ownReminders = unmatchedReminders.filter(({ followId }) => followId === follow.id);
  const uncachedAirings = ownReminders
    .filter(({ isScheduleChanged }) => !isScheduleChanged)
    .map(getSnapshotProgramme);

  const nextAirings = [...listFollowAirings(guide, follow, reminders, now), ...uncachedAirings]
    .filter((airing) => !isCancelled(airing) && !isOutdatedCopy(airing, context))
    .sort(compareByStart)
    .filter(
      ({ id }, index) => index < AIRINGS_PER_FOLLOW || statesByProgrammeId.get(id) === 'fired'
    );
  // A reminder is dropped when its airing is among `nextAirings` under another id.
  const unlistedAirings = ownReminders
    .filter((reminder) => !nextAirings.some((airing) => isSameAiring(reminder, airing)))
    .map(getSnapshotProgramme);
  return [...nextAirings, ...unlistedAirings].map((programme) => ({
    ...programme,
    followId: follow.id,
  }));
}

/**
 * Gives each selected airing a reminder, and removes the follow reminders that are no longer
 * selected. `unmatchedReminders` are the active reminders whose programme is not in the cache.
 */
export function applyFollows(
  reminders: readonly Reminder[],
  unmatchedReminders: readonly Reminder[],
  follows: readonly Follow[],
  context: ReminderContext
): Reminder[] {
  const manualProgrammeIds = new Set(
    reminders.filter(isActiveManual).map(({ programmeId }) => programmeId)
  );
  const capacity = Math.min(
    MAX_FOLLOW_REMINDER_COUNT,
    MAX_REMINDER_COUNT - manualProgrammeIds.size
  );
  const airings = removeDuplicateIds(
    follows.flatMap((follow) => selectAirings(follow, reminders, unmatchedReminders, context))
  )
    .filter((airing) => !manualProgrammeIds.has(airing.id))
    .sort(compareByStart)
    .slice(0, capacity);

  let nextReminders = reminders.flatMap((reminder) => {
    if (!isActive(reminder) || reminder.followId === null) return [reminder];
    const airing = airings.find(({ id }) => id === reminder.programmeId);
    return airing ? [{ ...reminder, followId: airing.followId }] : [];
  });
  for (const airing of airings) {
    if (findActiveReminder(nextReminders, airing.id)) continue;
    // A removed reminder's id stays reserved, because its notification is yet to be cancelled.
    const reminder = createReminder(
      [...reminders, ...nextReminders],
      airing,
      airing.followId,
      context
    );
    nextReminders = replaceReminder(nextReminders, reminder);
  }
  return nextReminders;
}
