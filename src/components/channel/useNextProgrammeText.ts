import { useTranslation } from 'react-i18next';

import { useDateStatus } from '~/data/query.cache';
import { useTimeFormatter, useToday } from '~/data/query.clock';
import { useUpcomingProgramme } from '~/data/query.guide';
import { getFullTitle } from '~/domain/programmeText';

/** Says what is next on the channel and when, or else why nothing is known. */
export function useNextProgrammeText(channelId: string, isEnabled = true): string {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormatter();
  const status = useDateStatus(useToday());
  const programme = useUpcomingProgramme(channelId, isEnabled);
  if (!programme) return t(status === 'loading' ? 'status.loading' : 'status.noSchedule');
  return t('channel.next', { time: formatTime(programme.start), title: getFullTitle(programme) });
}
