import { getPruneCutoff } from './cachePolicy';
import { applyFollows } from './followReminders';
import { findDay } from './guide';
import { createSnapshot, matchSnapshots } from './programmeSnapshot';
import { getFireAt, isActive, type ReminderContext } from './reminders';
import type { Follow, Instant, Programme, Reminder } from './types';

export type SchedulerCall =
  { type: 'schedule'; reminder: Reminder } | { type: 'cancel'; notificationId: string };

export type Reconciliation = { reminders: Reminder[]; calls: SchedulerCall[] };

/** The system has displayed a scheduled notification once its `fireAt` has passed. */
function markFiredWhenDue(reminder: Reminder, now: Instant): Reminder {
  const isDue = reminder.state === 'scheduled' && reminder.fireAt <= now;
  return isDue && !reminder.needsScheduling ? { ...reminder, state: 'fired' } : reminder;
}

function updateSnapshot(
  reminder: Reminder,
  programme: Programme | undefined,
  { guide, now }: ReminderContext
): Reminder {
  // An ended snapshot is not looked up, so the absence of `programme` is no schedule change.
  if (reminder.endSnapshot <= now) return reminder;
  if (!programme) {
    const isDateCached = findDay(guide, reminder.startSnapshot) !== undefined;
    return { ...reminder, isScheduleChanged: isDateCached };
  }
  return {
    ...reminder,
    ...createSnapshot(programme),
    channelNameSnapshot:
      guide.channels.get(programme.channelId)?.name ?? reminder.channelNameSnapshot,
    episodeTitleSnapshot: programme.episodeTitle,
    isScheduleChanged: false,
  };
}

function updateReminder(
  previous: Reminder,
  programme: Programme | undefined,
  context: ReminderContext
): Reminder {
  if (previous.state === 'expired') return previous;
  const reminder = updateSnapshot(markFiredWhenDue(previous, context.now), programme, context);
  if (reminder.state === 'cancelled') return reminder;
  if (reminder.startSnapshot <= context.now) {
    return { ...reminder, state: 'expired', needsScheduling: false };
  }

  const fireAt = getFireAt(reminder.startSnapshot, context.leadMinutes);
  const hasMoved = reminder.startSnapshot !== previous.startSnapshot;
  const isOutdated = reminder.state === 'scheduled' && fireAt !== reminder.fireAt;
  return hasMoved || isOutdated
    ? { ...reminder, fireAt, state: 'scheduled', needsScheduling: true }
    : reminder;
}

function updateReminders(
  previousReminders: readonly Reminder[],
  follows: readonly Follow[],
  context: ReminderContext
): Reminder[] {
  const programmes = matchSnapshots(context.guide, previousReminders, context.now);
  const unmatchedReminders: Reminder[] = [];
  const updatedReminders = previousReminders.map((previous) => {
    const reminder = updateReminder(previous, programmes.get(previous), context);
    if (isActive(reminder) && !programmes.has(previous)) unmatchedReminders.push(reminder);
    return reminder;
  });
  const reminders = applyFollows(updatedReminders, unmatchedReminders, follows, context);

  // A removed reminder releases its programme, which an unmatched reminder may then follow.
  const remainingIds = new Set(reminders.map(({ id }) => id));
  const hasRemoval = previousReminders.some(({ id }) => !remainingIds.has(id));
  return hasRemoval ? updateReminders(reminders, follows, context) : reminders;
}

/**
 * Brings the reminders into agreement with the guide, the follows, the lead time and the clock.
 * The returned reminders describe the state after `calls` have succeeded, so a second run on them
 * changes nothing and returns no call.
 */
export function reconcileReminders(
  previousReminders: readonly Reminder[],
  follows: readonly Follow[],
  context: ReminderContext
): Reconciliation {
  const { now } = context;
  // An expired reminder is kept until its programme is pruned, for a tap on its notification.
  const retainedReminders = previousReminders.filter(
    (reminder) => reminder.endSnapshot >= getPruneCutoff(now)
  );
  const reminders = updateReminders(retainedReminders, follows, context);

  const activeIds = new Set(reminders.filter(isActive).map((reminder) => reminder.id));
  const cancelCalls = previousReminders
    .filter(({ id, state, fireAt }) => state === 'scheduled' && fireAt > now && !activeIds.has(id))
    .map(({ notificationId }): SchedulerCall => ({ type: 'cancel', notificationId }));
  const scheduleCalls = reminders
    .filter((reminder) => reminder.needsScheduling)
    .map((reminder): SchedulerCall => ({ type: 'schedule', reminder }));

  return {
    reminders: reminders.map((reminder) =>
      markFiredWhenDue({ ...reminder, needsScheduling: false }, now)
    ),
    calls: [...cancelCalls, ...scheduleCalls],
  };
}
