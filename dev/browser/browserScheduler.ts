import type { NotificationEvent, ReminderScheduler } from '~/services/reminderScheduler';

import { showSystemBanner } from './systemBanner';

/** Fires reminders as banners for as long as the page is open. */
export function createBrowserScheduler(): ReminderScheduler {
  const timeoutIds = new Map<string, number>();
  const listeners = new Set<(event: NotificationEvent) => Promise<void>>();

  function cancelTimeout(notificationId: string): void {
    clearTimeout(timeoutIds.get(notificationId));
    timeoutIds.delete(notificationId);
  }

  return {
    async scheduleNotification({ id, fireAt, title, body, programmeId }) {
      const emitEvent = (type: NotificationEvent['type']): void =>
        listeners.forEach((listener) => void listener({ type, notificationId: id, programmeId }));

      function deliverNotification(): void {
        timeoutIds.delete(id);
        showSystemBanner(title, body, () => emitEvent('pressed'));
        emitEvent('delivered');
      }
      cancelTimeout(id);
      timeoutIds.set(id, window.setTimeout(deliverNotification, fireAt - Date.now()));
    },
    cancelNotification: async (notificationId) => cancelTimeout(notificationId),
    listPendingNotificationIds: async () => [...timeoutIds.keys()],
    getPermissionStatus: async () => 'granted',
    requestPermission: async () => 'granted',
    getDeliveryRestrictions: async () => ({
      isExactAlarmDenied: false,
      isBatteryRestricted: false,
    }),
    openSystemSettings: async (screen) => showSystemBanner('System settings', screen),
    getLaunchEvent: async () => null,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
