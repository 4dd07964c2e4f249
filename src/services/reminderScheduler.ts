import type { Instant } from '~/domain/types';

import type { PermissionStatus, Unsubscribe } from './common';

export type NotificationRequest = {
  /** A second request with the same id replaces the first. */
  id: string;
  /** The notification is displayed at once when `fireAt` is not in the future. */
  fireAt: Instant;
  /** Plain text. */
  title: string;
  /** Plain text. */
  body: string;
  /** The programme that a tap opens, or null for the test notification. */
  programmeId: string | null;
  /** The name of the notification channel in Android's settings, in the viewer's language. */
  categoryName: string;
};

export type NotificationEvent = {
  type: 'delivered' | 'pressed';
  notificationId: string;
  programmeId: string | null;
};

/** Android settings that can delay a notification. */
export type DeliveryRestrictions = { isExactAlarmDenied: boolean; isBatteryRestricted: boolean };

export type SystemSettingsScreen = 'notifications' | 'exactAlarms' | 'battery';

export interface ReminderScheduler {
  /** Rejects with `PermissionDenied` when notifications are not allowed. */
  scheduleNotification(request: NotificationRequest): Promise<void>;
  cancelNotification(notificationId: string): Promise<void>;
  listPendingNotificationIds(): Promise<string[]>;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves to null on a platform that has no such settings. */
  getDeliveryRestrictions(): Promise<DeliveryRestrictions | null>;
  openSystemSettings(screen: SystemSettingsScreen): Promise<void>;
  /** Resolves to the press that started the app, unless `subscribe` has reported it. */
  getLaunchEvent(): Promise<NotificationEvent | null>;
  /** Reports foreground and background events. It is called once, outside React. */
  subscribe(listener: (event: NotificationEvent) => Promise<void>): Unsubscribe;
}

export class PermissionDenied extends Error {
  constructor() {
    super('The notification permission is not granted');
    this.name = 'PermissionDenied';
  }
}
