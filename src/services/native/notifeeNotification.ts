import {
  AndroidCategory,
  type AndroidChannel,
  AndroidImportance,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { PALETTES } from '~/theme/colors';

import type { NotificationEvent, NotificationRequest } from '../reminderScheduler';
import { NOTIFICATION_ICON_NAME } from './resourceNames';

/** Android fixes a channel's importance and sound at creation. Changing either needs a new id. */
export const ANDROID_CHANNEL_ID = 'reminders';

/** Android 7 has no channels and reads these from each notification. */
const ANDROID_ALERT_OPTIONS = { importance: AndroidImportance.HIGH, sound: 'default' };

export function buildAndroidChannel(name: string): AndroidChannel {
  return { id: ANDROID_CHANNEL_ID, name, ...ANDROID_ALERT_OPTIONS };
}

/** Notifee parses the title and the body as HTML on Android only. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}

export function buildNotification({
  id,
  title,
  body,
  programmeId,
}: NotificationRequest): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    // Notifee rejects a null value in `data`.
    data: { requestedAt: String(Date.now()), ...(programmeId !== null && { programmeId }) },
    android: {
      channelId: ANDROID_CHANNEL_ID,
      ...ANDROID_ALERT_OPTIONS,
      category: AndroidCategory.REMINDER,
      smallIcon: NOTIFICATION_ICON_NAME,
      color: PALETTES.light.primary,
      showTimestamp: true,
      // Without a pressAction, a tap does not open the app.
      pressAction: { id: 'default', launchActivity: 'default' },
    },
    ios: {
      sound: 'default',
      foregroundPresentationOptions: { banner: true, list: true, sound: true, badge: false },
    },
  };
}

/** Distinguishes two requests that were made under the same notification id. */
export function getRequestKey({ id, data }: Notification): string {
  return `${id}@${data?.requestedAt}`;
}

export function toNotificationEvent(
  type: NotificationEvent['type'],
  { id, data }: Notification
): NotificationEvent | null {
  if (id === undefined) return null;
  const programmeId = typeof data?.programmeId === 'string' ? data.programmeId : null;
  return { type, notificationId: id, programmeId };
}
