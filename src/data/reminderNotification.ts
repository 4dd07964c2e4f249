import { getFullTitle } from '~/domain/programmeText';
import { getSnapshotProgramme } from '~/domain/reminders';
import { MINUTE_MS } from '~/domain/time';
import type { Instant, Reminder } from '~/domain/types';
import type { NotificationRequest } from '~/services/reminderScheduler';

import type { Localization } from './localization';

function selectBody(
  reminder: Reminder,
  now: Instant
): 'scheduleChanged' | 'startedAt' | 'startingIn' | 'startsAt' {
  if (reminder.isScheduleChanged) return 'scheduleChanged';
  if (reminder.startSnapshot <= now) return 'startedAt';
  return reminder.fireAt <= now ? 'startingIn' : 'startsAt';
}

export function createNotificationRequest(
  reminder: Reminder,
  { i18n, getFormatter }: Localization,
  now: Instant
): NotificationRequest {
  return {
    id: reminder.notificationId,
    fireAt: reminder.fireAt,
    title: getFullTitle(getSnapshotProgramme(reminder)),
    body: i18n.t(`notification.${selectBody(reminder, now)}`, {
      channel: reminder.channelNameSnapshot,
      time: getFormatter().formatTime(reminder.startSnapshot),
      minutes: Math.ceil((reminder.startSnapshot - now) / MINUTE_MS),
    }),
    programmeId: reminder.programmeId,
    categoryName: i18n.t('notification.category'),
  };
}
