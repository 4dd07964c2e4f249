import { useTranslation } from 'react-i18next';

import { useDateStatus } from '~/data/query.cache';
import { useClockValue, useTimeFormatter, useToday } from '~/data/query.clock';
import { useUpcomingProgramme } from '~/data/query.guide';
import { getFullTitle } from '~/domain/programmeText';

/** Says what is next on the channel and when, or else why nothing is known. */
export function useNextProgrammeText(channelId: string, isEnabled = true): string {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useTimeFormatter();
  const status = useDateStatus(useToday());
  const programme = useUpcomingProgramme(channelId, isEnabled);
  const laterDay = useClockValue((now) => {
    const day = programme && formatDay(programme.start, now);
    return day && day !== formatDay(now, now) ? day : null;
  });
  if (!programme) return t(status === 'loading' ? 'status.loading' : 'status.noSchedule');

  const values = { time: formatTime(programme.start), title: getFullTitle(programme) };
  return laterDay
    ? t('channel.nextOnDay', { ...values, day: laterDay })
    : t('channel.next', values);
}
