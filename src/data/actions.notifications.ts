import type { SystemSettingsScreen } from '~/services/reminderScheduler';

import type { ActionContext } from './actionContext';

export type NotificationActions = {
  /** Reads the permission and the delivery restrictions into the system store. */
  refreshNotificationStatus(): Promise<void>;
  /** Shows the system prompt when needed, and resolves to true when notifications are allowed. */
  ensureNotificationPermission(): Promise<boolean>;
  /** Returns true once: at the first reminder for which Android withholds exact alarms. */
  claimExactAlarmNotice(): boolean;
  sendTestNotification(): Promise<'sent' | 'denied' | 'failed'>;
  openSystemSettings(screen: SystemSettingsScreen): Promise<void>;
};

export function createNotificationActions({
  services: { reminderScheduler, dialogs },
  stores: { system$, settings$ },
  localization: { i18n },
}: ActionContext): NotificationActions {
  async function refreshNotificationStatus(): Promise<void> {
    // A failed read leaves the last known value.
    const [permission, restrictions] = await Promise.allSettled([
      reminderScheduler.getPermissionStatus(),
      reminderScheduler.getDeliveryRestrictions(),
    ]);
    if (permission.status === 'fulfilled') system$.notificationPermission.set(permission.value);
    if (restrictions.status === 'fulfilled') system$.deliveryRestrictions.set(restrictions.value);
  }

  async function ensureNotificationPermission(): Promise<boolean> {
    await refreshNotificationStatus();
    if (system$.notificationPermission.peek() === 'granted') return true;
    const status = await reminderScheduler.requestPermission().catch(() => 'denied' as const);
    system$.notificationPermission.set(status);
    return status === 'granted';
  }

  return {
    refreshNotificationStatus,
    ensureNotificationPermission,
    claimExactAlarmNotice() {
      const isDenied = system$.deliveryRestrictions.peek()?.isExactAlarmDenied;
      if (!isDenied || settings$.exactAlarmExplained.peek()) return false;
      settings$.exactAlarmExplained.set(true);
      return true;
    },
    async sendTestNotification() {
      if (!(await ensureNotificationPermission())) return 'denied';
      try {
        await reminderScheduler.scheduleNotification({
          id: 'test',
          fireAt: Date.now(),
          title: i18n.t('notification.testTitle'),
          body: i18n.t('notification.testBody'),
          programmeId: null,
          categoryName: i18n.t('notification.category'),
        });
        return 'sent';
      } catch {
        return 'failed';
      }
    },
    async openSystemSettings(screen) {
      // iOS lists no notification setting for an app that has never asked.
      if (screen === 'notifications' && system$.notificationPermission.peek() === 'undetermined') {
        await ensureNotificationPermission();
        return;
      }
      // Some manufacturers remove these screens, and every phone has the app's settings page.
      await reminderScheduler.openSystemSettings(screen).catch(() => dialogs.openAppSettings());
    },
  };
}
