import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';

import type { NotificationEvent, ReminderScheduler } from '../reminderScheduler';
import { getRequestKey, toNotificationEvent } from './notifeeNotification';

export function createNotifeeEvents(): Pick<ReminderScheduler, 'getLaunchEvent' | 'subscribe'> {
  const pressedRequestKeys = new Set<string>();

  /**
   * The press that starts the app arrives as the initial notification, as an event, or as both in
   * either order. Android repeats the initial notification when it recreates the activity.
   */
  function deduplicatePress(notification: Notification): NotificationEvent | null {
    const requestKey = getRequestKey(notification);
    if (pressedRequestKeys.has(requestKey)) return null;
    pressedRequestKeys.add(requestKey);
    return toNotificationEvent('pressed', notification);
  }

  function convertEvent({ type, detail: { notification } }: Event): NotificationEvent | null {
    if (!notification) return null;
    if (type === EventType.PRESS) return deduplicatePress(notification);
    if (type === EventType.DELIVERED) return toNotificationEvent('delivered', notification);
    return null;
  }

  return {
    async getLaunchEvent() {
      const initialPress = await notifee.getInitialNotification();
      return initialPress ? deduplicatePress(initialPress.notification) : null;
    },

    subscribe(listener) {
      async function handleEvent(notifeeEvent: Event): Promise<void> {
        const event = convertEvent(notifeeEvent);
        if (event) await listener(event);
      }

      notifee.onBackgroundEvent(handleEvent);
      const unsubscribeForeground = notifee.onForegroundEvent(handleEvent);
      return () => {
        unsubscribeForeground();
        // The background handler can be replaced but not removed.
        notifee.onBackgroundEvent(async () => {});
      };
    },
  };
}
