import { getFullTitle } from '~/domain/programmeText';
import { getSnapshotProgramme } from '~/domain/reminders';
import { MINUTE_MS } from '~/domain/time';
import type { Instant, Reminder } from '~/domain/types';
import type { NotificationRequest } from '~/services/reminderScheduler';

import type { Localization } from './localization';

export function createNotificationRequest(
  reminder: Reminder,
  { i18n, getFormatter }: Localization,
  now: Instant
): NotificationRequest {
  const channel = reminder.channelNameSnapshot;
  const time = getFormatter().formatTime(reminder.startSnapshot);
  const minutes = Math.ceil((reminder.startSnapshot - now) / MINUTE_MS);
  return {
    id: reminder.notificationId,
    fireAt: reminder.fireAt,
    title: getFullTitle(getSnapshotProgramme(reminder)),
    body:
      reminder.fireAt > now
        ? i18n.t('notification.startsAt', { channel, time })
        : i18n.t('notification.startingIn', { channel, time, minutes }),
    programmeId: reminder.programmeId,
    categoryName: i18n.t('notification.category'),
  };
}
