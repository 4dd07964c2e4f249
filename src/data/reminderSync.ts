import { reconcileReminders, type SchedulerCall } from '~/domain/reconcileReminders';
import {
  isActive,
  listOrphanNotificationIds,
  markForRescheduling,
  markUnscheduled,
  type ReminderContext,
} from '~/domain/reminders';
import type { Instant, Reminder } from '~/domain/types';

import type { ActionContext } from './actionContext';
import { createSerialQueue } from './concurrency';
import { createNotificationRequest } from './reminderNotification';

/** Exclusive access to the reminders. */
export type ReminderTransaction = {
  reminders: readonly Reminder[];
  context: ReminderContext;
  /**
   * Reconciles and stores `reminders`, then makes the scheduler calls. Resolves to the error of
   * each notification that could not be scheduled, by reminder id.
   */
  commitReminders(reminders: readonly Reminder[]): Promise<Map<string, unknown>>;
};

export type ReminderSync = {
  /** Runs `task` after every earlier transaction has finished. */
  runTransaction<Result>(
    task: (transaction: ReminderTransaction) => Promise<Result>
  ): Promise<Result>;
  reconcileAll(): Promise<void>;
  /** Also schedules each future notification again, because the system can drop alarms. */
  rescheduleAll(): Promise<void>;
};

export function createReminderSync({
  services: { reminderScheduler, backgroundRefresh },
  stores: { reminders$, follows$, settings$, guideStore },
  localization,
}: ActionContext): ReminderSync {
  const enqueueTask = createSerialQueue();

  async function executeCalls(calls: SchedulerCall[], now: Instant): Promise<Map<string, unknown>> {
    const errors = new Map<string, unknown>();
    for (const call of calls) {
      try {
        await (call.type === 'cancel'
          ? reminderScheduler.cancelNotification(call.notificationId)
          : reminderScheduler.scheduleNotification(
              createNotificationRequest(call.reminder, localization, now)
            ));
      } catch (error) {
        // A failed cancellation leaves an orphan, which cancelOrphanNotifications finds.
        if (call.type === 'schedule') errors.set(call.reminder.id, error);
      }
    }
    return errors;
  }

  async function cancelOrphanNotifications(now: Instant): Promise<void> {
    const pendingIds = await reminderScheduler.listPendingNotificationIds();
    const orphanIds = listOrphanNotificationIds(pendingIds, reminders$.peek(), now);
    await Promise.allSettled(orphanIds.map((id) => reminderScheduler.cancelNotification(id)));
  }

  async function commitReminders(
    draft: readonly Reminder[],
    context: ReminderContext
  ): Promise<Map<string, unknown>> {
    const follows = follows$.peek();
    const { reminders, calls } = reconcileReminders(draft, follows, context);
    // Storage comes first: if the app is killed here, the next launch makes the calls.
    reminders$.set(reminders);

    const errors = await executeCalls(calls, context.now);
    if (errors.size > 0) reminders$.set(markUnscheduled(reminders, [...errors.keys()]));

    // The next reconciliation repeats either step if it fails.
    await Promise.allSettled([
      cancelOrphanNotifications(context.now),
      backgroundRefresh.setEnabled(follows.length > 0 || reminders.some(isActive)),
    ]);
    return errors;
  }

  const runTransaction: ReminderSync['runTransaction'] = (task) =>
    enqueueTask(() => {
      const context = {
        ...guideStore.getMatchContext(Date.now()),
        leadMinutes: settings$.leadMinutes.peek(),
      };
      return task({
        reminders: reminders$.peek(),
        context,
        commitReminders: (draft) => commitReminders(draft, context),
      });
    });

  return {
    runTransaction,
    async reconcileAll() {
      await runTransaction((transaction) => transaction.commitReminders(transaction.reminders));
    },
    async rescheduleAll() {
      await runTransaction((transaction) =>
        transaction.commitReminders(
          markForRescheduling(transaction.reminders, transaction.context.now)
        )
      );
    },
  };
}
