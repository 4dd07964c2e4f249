import { getPruneCutoff } from './cachePolicy';
import { applyFollows } from './followReminders';
import { isFollowMatch } from './follows';
import { findDay } from './guide';
import { matchSnapshots } from './matchSnapshots';
import { compareEpisodes, createSnapshot, getSnapshotRange } from './programmeSnapshot';
import {
  getFireAt,
  isActive,
  isActiveManual,
  isPending,
  MAX_REMINDER_COUNT,
  type ReminderContext,
} from './reminders';
import { isTitleVariant } from './textMatch';
import { isOverlapping } from './time';
import type { Follow, Instant, Programme, Reminder } from './types';

export type SchedulerCall =
  { type: 'schedule'; reminder: Reminder } | { type: 'cancel'; notificationId: string };

export type Reconciliation = { reminders: Reminder[]; calls: SchedulerCall[] };

/** The fields, besides the start, that the text of a notification depends on. */
const NOTIFICATION_FIELDS = ['titleSnapshot', 'episodeTitleSnapshot', 'isScheduleChanged'] as const;

/** The system has displayed a scheduled notification once its `fireAt` has passed. */
function markFiredWhenDue(reminder: Reminder, now: Instant): Reminder {
  const isDue = reminder.state === 'scheduled' && reminder.fireAt <= now;
  return isDue && !reminder.needsScheduling ? { ...reminder, state: 'fired' } : reminder;
}

/** When the programme has moved earlier and is already on, the viewer is told at once. */
function expireReminder(reminder: Reminder, now: Instant): Reminder {
  const hasStartedEarly = isPending(reminder, now) && reminder.endSnapshot > now;
  const fireAt = hasStartedEarly ? now : reminder.fireAt;
  return { ...reminder, state: 'expired', fireAt, needsScheduling: hasStartedEarly };
}

function updateSnapshot(
  reminder: Reminder,
  programme: Programme | undefined,
  { guide, now }: ReminderContext
): Reminder {
  if (!programme) {
    // The absence of a programme that has ended is no schedule change.
    if (reminder.endSnapshot <= now) return reminder;
    const isDateCached = findDay(guide, reminder.startSnapshot) !== undefined;
    return { ...reminder, isScheduleChanged: isDateCached };
  }
  return {
    ...reminder,
    ...createSnapshot(guide, programme),
    channelNameSnapshot:
      guide.channels.get(programme.channelId)?.name ?? reminder.channelNameSnapshot,
    isScheduleChanged: false,
    wasMarkedLive: reminder.wasMarkedLive || programme.mark === 'live',
  };
}

function updateReminder(
  previous: Reminder,
  programme: Programme | undefined,
  context: ReminderContext
): Reminder {
  const { now } = context;
  if (previous.state === 'expired') {
    return {
      ...previous,
      programmeId: programme?.id ?? previous.programmeId,
      needsScheduling: previous.needsScheduling && previous.endSnapshot > now,
    };
  }
  const reminder = updateSnapshot(markFiredWhenDue(previous, now), programme, context);
  if (reminder.state === 'cancelled') return reminder;
  if (reminder.startSnapshot <= now) return expireReminder(reminder, now);

  const fireAt = getFireAt(reminder.startSnapshot, context.leadMinutes);
  const hasMoved = reminder.startSnapshot !== previous.startSnapshot;
  const hasNewText = NOTIFICATION_FIELDS.some((field) => reminder[field] !== previous[field]);
  const isOutdated = reminder.state === 'scheduled' && (fireAt !== reminder.fireAt || hasNewText);
  return hasMoved || isOutdated
    ? { ...reminder, fireAt, state: 'scheduled', needsScheduling: true }
    : reminder;
}

/** A follow's reminder stays with its airing when a source adds to the title or shortens it. */
function isRefinedAiring(
  reminder: Reminder,
  programme: Programme,
  follows: readonly Follow[]
): boolean {
  const follow = follows.find(({ id }) => id === reminder.followId);
  if (!follow) return false;
  const isRelated =
    isOverlapping(programme, getSnapshotRange(reminder)) ||
    compareEpisodes(programme.episodeTitle, reminder.episodeTitleSnapshot) === 'same';
  const isRefinement =
    programme.id === reminder.programmeId ||
    (isRelated && isTitleVariant(programme.title, reminder.titleSnapshot));
  return isRefinement && isFollowMatch(follow, programme);
}

function updateReminders(
  previousReminders: readonly Reminder[],
  follows: readonly Follow[],
  context: ReminderContext
): Reminder[] {
  const { now } = context;
  const programmes = matchSnapshots(previousReminders, context, (reminder, programme) =>
    isRefinedAiring(reminder, programme, follows)
  );
  // Launch expires a reminder from the cache, before a fetch can reveal that it was postponed.
  const postponedReminders = previousReminders
    .filter(
      (reminder) => reminder.state === 'expired' && (programmes.get(reminder)?.start ?? now) > now
    )
    .slice(0, MAX_REMINDER_COUNT - previousReminders.filter(isActiveManual).length);

  const unmatchedReminders: Reminder[] = [];
  const updatedReminders = previousReminders.map((previous) => {
    const draft: Reminder = postponedReminders.includes(previous)
      ? { ...previous, state: 'scheduled', needsScheduling: previous.fireAt > now }
      : previous;
    const reminder = updateReminder(draft, programmes.get(previous), context);
    if (isActive(reminder) && !programmes.has(previous)) unmatchedReminders.push(reminder);
    return reminder;
  });
  const reminders = applyFollows(updatedReminders, unmatchedReminders, follows, context);

  // A removed reminder releases its programme, and another follow accepts other titles, so either
  // change can produce a new match.
  const followIds = new Map(reminders.map(({ id, followId }) => [id, followId]));
  const isStable = previousReminders.every(({ id, followId }) => followIds.get(id) === followId);
  return isStable ? reminders : updateReminders(reminders, follows, context);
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

  const notifyingIds = reminders
    .filter((reminder) => isActive(reminder) || reminder.needsScheduling)
    .map(({ id }) => id);
  const cancelCalls = previousReminders
    .filter((reminder) => isPending(reminder, now) && !notifyingIds.includes(reminder.id))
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
