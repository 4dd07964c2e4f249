import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type NotificationSettings,
  type TimestampTrigger,
  TriggerType,
} from '@notifee/react-native';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { Instant } from '~/domain/types';

import type { PermissionStatus } from '../common';
import {
  type DeliveryRestrictions,
  type NotificationRequest,
  PermissionDenied,
  type ReminderScheduler,
  type SystemSettingsScreen,
} from '../reminderScheduler';
import { createNotifeeEvents } from './notifeeEvents';
import { ANDROID_CHANNEL_ID, buildAndroidChannel, buildNotification } from './notifeeNotification';

/**
 * A nearer `fireAt` could pass before the system has the trigger. Notifee then throws, or iOS, which
 * rounds the time down to a second, accepts a trigger that never fires.
 */
const MIN_TRIGGER_DELAY_MS = 2000;

async function resolvePermissionStatus({
  authorizationStatus,
}: NotificationSettings): Promise<PermissionStatus> {
  // Android never reports NOT_DETERMINED: from version 13 the status is DENIED before the prompt.
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  return (await notifee.isChannelBlocked(ANDROID_CHANNEL_ID)) ? 'denied' : 'granted';
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  return resolvePermissionStatus(await notifee.getNotificationSettings());
}

async function requestPermission(): Promise<PermissionStatus> {
  return resolvePermissionStatus(
    await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false })
  );
}

function isExactAlarmDenied(settings: NotificationSettings): boolean {
  return settings.android.alarm === AndroidNotificationSetting.DISABLED;
}

/** Without the permission, Notifee accepts an exact alarm and schedules nothing. */
function buildTrigger(fireAt: Instant, settings: NotificationSettings): TimestampTrigger {
  const alarmType = isExactAlarmDenied(settings)
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
  return { type: TriggerType.TIMESTAMP, timestamp: fireAt, alarmManager: { type: alarmType } };
}

async function scheduleNotification(request: NotificationRequest): Promise<void> {
  const settings = await notifee.getNotificationSettings();
  if ((await resolvePermissionStatus(settings)) !== 'granted') throw new PermissionDenied();

  // Creating an existing channel only renames it, so its name follows the language setting.
  if (Platform.OS === 'android')
    await notifee.createChannel(buildAndroidChannel(request.categoryName));

  const notification = buildNotification(request);
  // No await may come between this comparison and createTriggerNotification.
  if (request.fireAt - Date.now() >= MIN_TRIGGER_DELAY_MS) {
    await notifee.createTriggerNotification(notification, buildTrigger(request.fireAt, settings));
  } else {
    await notifee.cancelTriggerNotification(request.id);
    await notifee.displayNotification(notification);
  }
}

async function getDeliveryRestrictions(): Promise<DeliveryRestrictions | null> {
  if (Platform.OS !== 'android') return null;
  return {
    isExactAlarmDenied: isExactAlarmDenied(await notifee.getNotificationSettings()),
    isBatteryRestricted: await notifee.isBatteryOptimizationEnabled(),
  };
}

/** Opens the channel's screen when only the channel is off, since some phones hide the channel list. */
async function openAndroidNotificationSettings(): Promise<void> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const isOnlyChannelBlocked =
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    (await notifee.isChannelBlocked(ANDROID_CHANNEL_ID));
  await notifee.openNotificationSettings(isOnlyChannelBlocked ? ANDROID_CHANNEL_ID : undefined);
}

function openSystemSettings(screen: SystemSettingsScreen): Promise<void> {
  // Notifee's settings calls do nothing on iOS.
  if (Platform.OS !== 'android') return openSettings();

  switch (screen) {
    case 'notifications':
      return openAndroidNotificationSettings();
    case 'exactAlarms':
      return notifee.openAlarmPermissionSettings();
    case 'battery':
      return notifee.openBatteryOptimizationSettings();
  }
}

export function createNotifeeScheduler(): ReminderScheduler {
  return {
    scheduleNotification,
    cancelNotification: (notificationId) => notifee.cancelNotification(notificationId),
    listPendingNotificationIds: () => notifee.getTriggerNotificationIds(),
    getPermissionStatus,
    requestPermission,
    getDeliveryRestrictions,
    openSystemSettings,
    ...createNotifeeEvents(),
  };
}
