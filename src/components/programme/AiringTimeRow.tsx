import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTimeFormatter } from '~/data/query.clock';
import { usePhase } from '~/data/query.guide';
import type { Programme } from '~/domain/types';

import { RemainingTime } from './RemainingTime';
import { AppText } from '../common/AppText';
import { IconDisc } from '../common/IconDisc';
import { ProgressBar } from '../common/ProgressBar';

export function AiringTimeRow({ programme }: { programme: Programme }): ReactElement {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const phase = usePhase(programme);
  const { start, end } = programme;
  const day = formatter.formatLongDay(start);
  const wibDate = formatter.formatLongWibDate(start);
  const times = `${formatter.formatTimeRange(programme)} ${formatter.formatZone(start)}`;
  return (
    <View className="flex-row items-center gap-3 p-3">
      <IconDisc name="time-outline" size={40} />
      <View className="flex-1">
        <AppText variant="label">{day}</AppText>
        <AppText
          variant="caption"
          color="muted">{`${times} · ${formatter.formatDuration(end - start)}`}</AppText>
        {day !== wibDate && (
          <AppText variant="caption" color="muted">
            {t('programme.guideDate', { date: wibDate })}
          </AppText>
        )}
        {phase === 'ended' && (
          <AppText variant="smallLabel" color="muted">
            {t('programme.ended')}
          </AppText>
        )}
        {phase === 'current' && (
          <View className="gap-1 pt-2">
            <ProgressBar programme={programme} />
            <RemainingTime end={end} />
          </View>
        )}
      </View>
    </View>
  );
}
