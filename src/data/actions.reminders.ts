import {
  createReminder,
  findActiveReminder,
  findOverlappingReminder,
  isActive,
  isActiveManual,
  MAX_REMINDER_COUNT,
  replaceReminder,
  setReminderState,
  updateProgrammeIds,
} from '~/domain/reminders';
import type { Programme, Reminder } from '~/domain/types';
import { type NotificationEvent, PermissionDenied } from '~/services/reminderScheduler';

import type { ActionContext } from './actionContext';
import type { NotificationActions } from './actions.notifications';
import { createSingleFlight } from './concurrency';
import type { ReminderSync } from './reminderSync';

export type SetReminderResult =
  | { status: 'set'; overlappingReminder: Reminder | undefined }
  | { status: 'denied' | 'limitReached' | 'alreadyStarted' | 'failed' };

export type ReminderActions = {
  setReminder(programme: Programme): Promise<SetReminderResult>;
  /** Resolves to the reminder as it was, for `restoreReminder`. */
  cancelReminder(programmeId: string): Promise<Reminder | undefined>;
  restoreReminder(reminder: Reminder): Promise<void>;
  handleNotificationEvent(event: NotificationEvent): Promise<void>;
};

function isLimitReached(reminders: readonly Reminder[]): boolean {
  return reminders.filter(isActive).length >= MAX_REMINDER_COUNT;
}

export function createReminderActions(
  { services: { reminderScheduler }, stores: { reminders$, system$ } }: ActionContext,
  { runTransaction }: ReminderSync,
  { ensureNotificationPermission }: NotificationActions
): ReminderActions {
  const shareRequest = createSingleFlight<SetReminderResult>();

  async function addReminder(programme: Programme): Promise<SetReminderResult> {
    if (isLimitReached(reminders$.peek())) return { status: 'limitReached' };
    if (!(await ensureNotificationPermission())) return { status: 'denied' };

    // The prompt can stay open for minutes, so the transaction checks the state again.
    return runTransaction(async ({ reminders: storedReminders, context, commitReminders }) => {
      if (programme.start <= context.now) return { status: 'alreadyStarted' };
      // During a refresh, a reminder can still hold the previous id of `programme`.
      const reminders = updateProgrammeIds(storedReminders, context);
      if (findActiveReminder(reminders, programme.id)) {
        await commitReminders(reminders);
      } else {
        if (isLimitReached(reminders)) return { status: 'limitReached' };
        const reminder = createReminder(reminders, programme, null, context);
        const errors = await commitReminders(replaceReminder(reminders, reminder));
        if (errors.has(reminder.id)) {
          // It is removed, because the state `cancelled` would exclude the airing from follows.
          await commitReminders(reminders$.peek().filter(({ id }) => id !== reminder.id));
          return {
            status: errors.get(reminder.id) instanceof PermissionDenied ? 'denied' : 'failed',
          };
        }
      }
      return { status: 'set', overlappingReminder: findOverlappingReminder(reminders, programme) };
    });
  }

  return {
    setReminder: (programme) => shareRequest(programme.id, () => addReminder(programme)),

    cancelReminder: (programmeId) =>
      runTransaction(async ({ reminders, commitReminders }) => {
        const reminder = findActiveReminder(reminders, programmeId);
        if (!reminder) return undefined;
        // If the cancellation fails, reconciliation finds the notification as an orphan.
        await Promise.allSettled([
          commitReminders(setReminderState(reminders, [reminder.id], 'cancelled')),
          reminderScheduler.cancelNotification(reminder.notificationId),
        ]);
        return reminder;
      }),

    restoreReminder: ({ id, state, startSnapshot }) =>
      runTransaction(async ({ reminders, commitReminders }) => {
        const reminder = reminders.find((candidate) => candidate.id === id);
        // A follow may have taken the free slot, and reconciliation takes it back.
        const manualReminders = reminders.filter(isActiveManual);
        if (reminder?.state !== 'cancelled' || isLimitReached(manualReminders)) return;
        const hasMoved = reminder.startSnapshot !== startSnapshot;
        await commitReminders(setReminderState(reminders, [id], hasMoved ? 'scheduled' : state));
      }),

    async handleNotificationEvent({ type, notificationId, programmeId }) {
      const isOwner = (reminder: Reminder): boolean => reminder.notificationId === notificationId;
      if (type === 'pressed') {
        // The reminder has the programme's present id, which a refetch may have changed.
        system$.requestedProgrammeId.set(
          reminders$.peek().find(isOwner)?.programmeId ?? programmeId
        );
        return;
      }
      await runTransaction(async ({ reminders, context, commitReminders }) => {
        const reminder = reminders.find(isOwner);
        if (reminder?.state !== 'scheduled') return;
        // An alarm that a failed call did not replace still fires at the previous `fireAt`.
        const isOutdatedAlarm = reminder.needsScheduling && reminder.fireAt > context.now;
        const state = isOutdatedAlarm ? 'scheduled' : 'fired';
        await commitReminders(setReminderState(reminders, [reminder.id], state));
      });
    },
  };
}
