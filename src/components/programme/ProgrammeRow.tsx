import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useDayLabel, useTimeFormatter } from '~/data/query.clock';
import { useChannelName, usePhase } from '~/data/query.guide';
import { useSetting, useSystemValue } from '~/data/query.settings';
import { getFullTitle } from '~/domain/programmeText';
import { getGenre } from '~/domain/search';
import type { Programme } from '~/domain/types';

import { CalendarButton } from './CalendarButton';
import { MarkBadge } from './MarkBadge';
import { RemainingTime } from './RemainingTime';
import { ReminderButton } from './ReminderButton';
import { AppText } from '../common/AppText';
import { openProgramme } from '../common/navigation';
import { ProgressBar } from '../common/ProgressBar';
import { joinLabel, Touchable } from '../common/Touchable';
import { useIsCompact } from '../common/useIsCompact';

/**
 * A `schedule` row stands under its channel and day. `current` adds the remaining time, `otherDay`
 * the day, and `airing` the day and the channel.
 */
export type ProgrammeRowVariant = 'schedule' | 'current' | 'otherDay' | 'airing';

type Props = { programme: Programme; variant: ProgrammeRowVariant };

/** Wide enough for "00:00", "Tomorrow" or "10:00 pm". */
const TIME_COLUMN_WIDTHS = { schedule: 48, airing: 64, clock12: 70 };

/** The screen's edges, the row's padding and its two buttons. */
const FIXED_WIDTH = 148;
const MIN_TITLE_WIDTH = 120;

/** The times move above the title when they would leave it too little width. */
function useRowLayout(timeColumn: 'schedule' | 'airing'): {
  timeColumnWidth: number;
  isStacked: boolean;
} {
  const fontScale = useSystemValue('fontScale');
  const timeColumnWidth =
    TIME_COLUMN_WIDTHS[useSetting('clock24') ? timeColumn : 'clock12'] * fontScale;
  const titleWidth = useWindowDimensions().width - FIXED_WIDTH - timeColumnWidth;
  return { timeColumnWidth, isStacked: titleWidth < MIN_TITLE_WIDTH * fontScale };
}

export const ProgrammeRow = memo(function ProgrammeRow({
  programme,
  variant,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange } = useTimeFormatter();
  const isCompact = useIsCompact();
  const isAiring = variant === 'airing';
  const { timeColumnWidth, isStacked } = useRowLayout(isAiring ? 'airing' : 'schedule');
  const phase = usePhase(programme);
  const day = useDayLabel(programme.start);
  const channelName = useChannelName(programme.channelId);

  const title = getFullTitle(programme);
  const genre = getGenre(programme);
  const caption = isAiring
    ? channelName
    : joinLabel(variant === 'otherDay' && day, genre && t(`genre.${genre}`));
  const endText = (isStacked ? '– ' : '') + formatTime(programme.end);
  const color = phase === 'ended' ? 'muted' : 'text';
  const label = joinLabel(
    title,
    isAiring && day,
    formatTimeRange(programme),
    caption,
    programme.mark && t(`programme.mark.${programme.mark}`),
    phase === 'current' && t('channel.onNow'),
    phase === 'ended' && t('programme.ended')
  );

  return (
    <View className="flex-row items-center pr-1">
      <Touchable
        label={label}
        className={`flex-1 gap-x-3 py-2.5 pl-3 ${isStacked ? '' : 'flex-row items-center'}`}
        onPress={() => openProgramme(programme.id)}>
        <View
          className={isStacked ? 'flex-row flex-wrap items-baseline gap-x-1.5' : ''}
          style={{ minWidth: isStacked ? 0 : timeColumnWidth }}>
          <AppText variant="label" color={color}>
            {formatTime(programme.start)}
          </AppText>
          <AppText variant="caption" color="muted">
            {isAiring ? day : endText}
          </AppText>
        </View>
        <View className="shrink grow gap-0.5">
          <AppText variant="label" color={color} numberOfLines={3}>
            {title}
          </AppText>
          {(programme.mark !== null || caption !== '') && (
            <View className="flex-row flex-wrap items-center gap-x-1.5">
              {programme.mark && <MarkBadge mark={programme.mark} />}
              <AppText variant="caption" color="muted" className="shrink">
                {caption}
              </AppText>
            </View>
          )}
          {phase === 'current' && (
            <View className="gap-1 pr-1 pt-1">
              <ProgressBar programme={programme} />
              {variant === 'current' && <RemainingTime end={programme.end} />}
            </View>
          )}
        </View>
      </Touchable>
      <View className={isCompact ? '' : 'flex-row'}>
        <ReminderButton programme={programme} variant="icon" />
        <CalendarButton programme={programme} variant="icon" />
      </View>
    </View>
  );
});
