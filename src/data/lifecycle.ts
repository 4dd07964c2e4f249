import { isActive } from '~/domain/reminders';
import { MINUTE_MS } from '~/domain/time';
import type { Reminder } from '~/domain/types';
import type { Unsubscribe } from '~/services/common';
import { readDevicePreferences } from '~/store/store-system';

import type { ActionContext } from './actionContext';
import type { CalendarActions } from './actions.calendar';
import type { GuideActions } from './actions.guide';
import type { NotificationActions } from './actions.notifications';
import type { ReminderActions } from './actions.reminders';
import { yieldToEventLoop } from './concurrency';
import type { ReminderSync } from './reminderSync';

export type Lifecycle = {
  /** Runs the launch steps, and keeps the app current until the returned function is called. */
  startApp(): Unsubscribe;
  /** The background task. It needs no screen. */
  refreshInBackground(): Promise<void>;
};

function subscribeToMinutes(listener: () => void): Unsubscribe {
  const scheduleTick = (): ReturnType<typeof setTimeout> =>
    setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
  let timeoutId = scheduleTick();

  function handleTick(): void {
    timeoutId = scheduleTick();
    listener();
  }
  return () => clearTimeout(timeoutId);
}

export function createLifecycle(
  { services: { device, networkMonitor, reminderScheduler }, stores, localization }: ActionContext,
  reminderSync: ReminderSync,
  actions: GuideActions & NotificationActions & CalendarActions & ReminderActions
): Lifecycle {
  const { now$, system$, reminders$, guideStore } = stores;

  function isReconciliationDue(reminder: Reminder): boolean {
    if (reminder.needsScheduling && system$.notificationPermission.peek() === 'granted')
      return true;
    const nextChangeAt = reminder.state === 'scheduled' ? reminder.fireAt : reminder.startSnapshot;
    return isActive(reminder) && nextChangeAt <= now$.peek();
  }

  function handleMinute(): void {
    now$.set(Date.now());
    if (reminders$.peek().some(isReconciliationDue)) void reminderSync.reconcileAll();
    void actions.refreshGuide('stale');
  }

  function handleNetworkChange(isOnline: boolean): void {
    // Android repeats the state on each change of signal strength.
    if (isOnline === system$.isOnline.peek()) return;
    system$.isOnline.set(isOnline);
    if (isOnline) void actions.refreshGuide('staleOrFailed');
  }

  /** Follows read the whole week. Parsing one date at a time lets Home answer taps meanwhile. */
  async function preloadFollowedDates(): Promise<void> {
    if (stores.follows$.peek().length === 0) return;
    for (const day of guideStore.getGuide().days) {
      await yieldToEventLoop();
      day.getSchedules();
    }
  }

  async function refreshReminders(isLaunch: boolean): Promise<void> {
    const isExactAlarmDenied = (): boolean | undefined =>
      system$.deliveryRestrictions.peek()?.isExactAlarmDenied;
    const wasExactAlarmDenied = isExactAlarmDenied();
    await actions.refreshNotificationStatus();
    if (isLaunch) await preloadFollowedDates();
    const mustReschedule = isLaunch || wasExactAlarmDenied !== isExactAlarmDenied();
    await (mustReschedule ? reminderSync.rescheduleAll() : reminderSync.reconcileAll());
  }

  async function openLaunchNotification(): Promise<void> {
    // If the notification cannot be read, the app opens on Home.
    const event = await reminderScheduler.getLaunchEvent().catch(() => null);
    if (event) await actions.handleNotificationEvent(event);
  }

  function enterForeground(isLaunch: boolean): void {
    now$.set(Date.now());
    system$.assign(readDevicePreferences(device));
    stores.retryFailedWrites();
    // The steps are independent, and the next resume repeats one that fails.
    void Promise.allSettled([
      networkMonitor.checkIsOnline().then((isOnline) => system$.isOnline.set(isOnline)),
      refreshReminders(isLaunch),
      actions.syncCalendarLinks(),
      actions.refreshGuide('staleOrFailed'),
    ]);
  }

  return {
    startApp() {
      let stopMinutes = subscribeToMinutes(handleMinute);
      const subscriptions = [
        () => stopMinutes(),
        device.subscribeToResume(() => {
          // Timers stop in the background, so the tick is aligned with the minute again.
          stopMinutes();
          stopMinutes = subscribeToMinutes(handleMinute);
          enterForeground(false);
        }),
        networkMonitor.subscribe(handleNetworkChange),
        guideStore.corruption$.on(() => void actions.refreshGuide('stale')),
        // A pending notification holds text in the previous language and clock format.
        localization.subscribe(() => void reminderSync.rescheduleAll()),
      ];
      enterForeground(true);
      void openLaunchNotification();
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },

    async refreshInBackground() {
      await reminderSync.rescheduleAll();
      const isNeeded = stores.follows$.peek().length > 0 || reminders$.peek().some(isActive);
      if (isNeeded) await actions.refreshGuide('staleOrFailed');
    },
  };
}
