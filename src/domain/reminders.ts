import { type MatchContext, matchSnapshots } from './matchSnapshots';
import { createSnapshot, getSnapshotRange } from './programmeSnapshot';
import { isOverlapping, MINUTE_MS } from './time';
import type { Instant, Programme, Reminder } from './types';

/** iOS keeps only 64 pending notifications for an app. */
export const MAX_REMINDER_COUNT = 60;

export type ReminderContext = MatchContext & { leadMinutes: number };

/** An active reminder is listed on Home and has its bell on. */
export function isActive(reminder: Reminder): boolean {
  return reminder.state === 'scheduled' || reminder.state === 'fired';
}

export function isActiveManual(reminder: Reminder): boolean {
  return isActive(reminder) && reminder.followId === null;
}

/** A pending reminder has a notification that is not yet due. */
export function isPending({ state, fireAt }: Reminder, now: Instant): boolean {
  return state === 'scheduled' && fireAt > now;
}

export function compareReminders(first: Reminder, second: Reminder): number {
  return first.startSnapshot - second.startSnapshot;
}

export function getFireAt(start: Instant, leadMinutes: number): Instant {
  return start - leadMinutes * MINUTE_MS;
}

export function findActiveReminder(
  reminders: readonly Reminder[],
  programmeId: string
): Reminder | undefined {
  return reminders.find((reminder) => reminder.programmeId === programmeId && isActive(reminder));
}

/** Gives each reminder the id under which the guide now lists its programme. */
export function updateProgrammeIds(
  reminders: readonly Reminder[],
  context: ReminderContext
): Reminder[] {
  const programmes = matchSnapshots(reminders, context);
  return reminders.map((reminder) => ({
    ...reminder,
    programmeId: programmes.get(reminder)?.id ?? reminder.programmeId,
  }));
}

/** Appends `reminder` and removes any other reminder of its programme. */
export function replaceReminder(reminders: readonly Reminder[], reminder: Reminder): Reminder[] {
  return [...reminders.filter(({ programmeId }) => programmeId !== reminder.programmeId), reminder];
}

/** A reminder that is set to `scheduled` gets its notification in the next reconciliation. */
export function setReminderState(
  reminders: readonly Reminder[],
  reminderIds: readonly string[],
  state: Reminder['state']
): Reminder[] {
  return reminders.map((reminder) =>
    reminderIds.includes(reminder.id)
      ? { ...reminder, state, needsScheduling: state === 'scheduled' }
      : reminder
  );
}

function createReminderId(reminders: readonly Reminder[], now: Instant): string {
  const usedIds = new Set(reminders.map((reminder) => reminder.id));
  let sequenceNumber = 0;
  while (usedIds.has(`${now}-${sequenceNumber}`)) sequenceNumber += 1;
  return `${now}-${sequenceNumber}`;
}

/** Returns a scheduled reminder with an id that none of `reminders` has. */
export function createReminder(
  reminders: readonly Reminder[],
  programme: Programme,
  followId: string | null,
  { guide, leadMinutes, now }: ReminderContext
): Reminder {
  const id = createReminderId(reminders, now);
  return {
    id,
    ...createSnapshot(guide, programme),
    channelNameSnapshot: guide.channels.get(programme.channelId)?.name ?? programme.channelId,
    fireAt: getFireAt(programme.start, leadMinutes),
    notificationId: `reminder-${id}`,
    state: 'scheduled',
    createdAt: now,
    followId,
    isScheduleChanged: false,
    wasMarkedLive: programme.mark === 'live',
    needsScheduling: true,
  };
}

/** Rebuilds the programme from the snapshot, for when the cache no longer has it. */
export function getSnapshotProgramme(reminder: Reminder): Programme {
  return {
    id: reminder.programmeId,
    channelId: reminder.channelId,
    title: reminder.titleSnapshot,
    episodeTitle: reminder.episodeTitleSnapshot,
    description: null,
    iconUrl: null,
    category: null,
    mark: null,
    ...getSnapshotRange(reminder),
  };
}

export function findOverlappingReminder(
  reminders: readonly Reminder[],
  programme: Programme
): Reminder | undefined {
  return reminders.find(
    (reminder) =>
      isActive(reminder) &&
      reminder.programmeId !== programme.id &&
      isOverlapping(getSnapshotRange(reminder), programme)
  );
}

/** Makes the next reconciliation schedule each future notification again, under the same id. */
export function markForRescheduling(reminders: readonly Reminder[], now: Instant): Reminder[] {
  return reminders.map((reminder) =>
    isPending(reminder, now) ? { ...reminder, needsScheduling: true } : reminder
  );
}

/** Makes the next reconciliation repeat the scheduler call of each of `reminderIds`. */
export function markUnscheduled(
  reminders: readonly Reminder[],
  reminderIds: readonly string[]
): Reminder[] {
  return reminders.map((reminder) => {
    if (!reminderIds.includes(reminder.id)) return reminder;
    const state = reminder.state === 'fired' ? 'scheduled' : reminder.state;
    return { ...reminder, state, needsScheduling: true };
  });
}

/**
 * Returns the pending notifications that no reminder accounts for. An inexact alarm can be late,
 * so a notification that is already due is kept until its programme ends.
 */
export function listOrphanNotificationIds(
  pendingIds: readonly string[],
  reminders: readonly Reminder[],
  now: Instant
): string[] {
  const isLate = (reminder: Reminder): boolean =>
    reminder.state === 'expired' && reminder.fireAt <= now && now < reminder.endSnapshot;
  const expectedIds = new Set(
    reminders
      .filter((reminder) => isActive(reminder) || isLate(reminder))
      .map((reminder) => reminder.notificationId)
  );
  return pendingIds.filter((id) => !expectedIds.has(id));
}
