import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Programme } from '~/domain/types';

import type { GridContext } from './gridContext';
import { estimateTextWidth } from './gridMetrics';
import { GridText } from './GridText';
import { Icon } from '../../common/Icon';

/** At the default text size. */
const MIN_TEXT_WIDTH = 36;
const HORIZONTAL_INSETS = 14;
const BELL_WIDTH = 16;

export type BlockLabelProps = {
  context: GridContext;
  programme: Programme;
  title: string;
  times: string;
  width: number;
  hasReminder: boolean;
  isDimmed: boolean;
};

/** Shows as much of the title, times and mark as fits in `width`. */
export function BlockLabel({
  context,
  programme,
  title,
  times,
  width,
  hasReminder,
  isDimmed,
}: BlockLabelProps): ReactElement {
  const { t, formatter, styles, fontScale } = context;
  const bell = hasReminder && <Icon name="notifications" size={12} color="primary" />;
  if (width < MIN_TEXT_WIDTH * fontScale) {
    return (
      <View style={[styles.narrowLabel, { maxWidth: width }]}>
        {bell || <Icon name="ellipsis-vertical" size={12} />}
      </View>
    );
  }

  const detailWidth = width - HORIZONTAL_INSETS - (hasReminder ? BELL_WIDTH : 0);
  const hasWidthFor = (text: string): boolean => estimateTextWidth(text, fontScale) <= detailWidth;
  const timeText = hasWidthFor(times) ? times : formatter.formatTime(programme.start);
  const markText = programme.mark && t(`programme.mark.${programme.mark}`);
  const badgeStyle =
    programme.mark === 'live' && !isDimmed ? styles.liveBadge : styles.outlinedBadge;
  const time = hasWidthFor(timeText) && <GridText style={styles.detail}>{timeText}</GridText>;
  const badge = markText !== null && hasWidthFor(`${timeText} ${markText} `) && (
    <GridText style={badgeStyle}>{markText}</GridText>
  );
  return (
    <View style={[styles.label, { width: width - HORIZONTAL_INSETS }]}>
      <GridText style={isDimmed ? styles.mutedTitle : styles.title}>{title}</GridText>
      {bell || badge ? (
        <View style={styles.detailRow}>
          {bell}
          {time}
          {badge}
        </View>
      ) : (
        time
      )}
    </View>
  );
}
