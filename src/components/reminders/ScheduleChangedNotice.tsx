import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimeFormatter } from '~/data/query.clock';
import { useReminder } from '~/data/query.reminders';

import { Notice } from '../common/Notice';

export function ScheduleChangedNotice({
  programmeId,
}: {
  programmeId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormatter();
  const reminder = useReminder(programmeId);
  if (!reminder?.isScheduleChanged) return null;

  const values = { title: reminder.titleSnapshot, time: formatTime(reminder.startSnapshot) };
  return <Notice icon="warning-outline" text={t('reminder.scheduleChangedBody', values)} />;
}
