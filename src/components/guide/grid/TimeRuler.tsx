import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { Rect, Svg } from 'react-native-svg';

import { useClockValue } from '~/data/query.clock';
import { getOffsetX } from '~/domain/gridLayout';
import { MINUTE_MS } from '~/domain/time';
import type { TimeRange } from '~/domain/types';
import { useColors } from '~/theme/ThemeProvider';

import type { GridContext } from './gridContext';
import { CANVAS_WIDTH, estimateTextWidth, TICK_MINUTES, TICK_WIDTH } from './gridMetrics';
import { GridText } from './GridText';
import type { Span } from './useGridWindow';

/** Android allocates a bitmap of an Svg's size, so the line's is no larger than the line. */
const LINE_WIDTH = 2;
const TICK_INDICES = [...Array(CANVAS_WIDTH / TICK_WIDTH).keys()];

type Props = { context: GridContext; dateRange: TimeRange; mountedSpan: Span; height: number };

/** The ticks and the now-line. They lie over the blocks and follow them on the UI thread. */
export const TimeRuler = memo(function TimeRuler({
  context,
  dateRange,
  mountedSpan,
  height,
}: Props): ReactElement {
  const { t, formatter, styles, fontScale, scrollX } = context;
  const colors = useColors();
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  const now = useClockValue((instant) =>
    instant >= dateRange.start && instant < dateRange.end ? instant - (instant % MINUTE_MS) : null
  );

  const nowText = now === null ? '' : formatter.formatTime(now);
  const nowWidth = 2 * Math.round(estimateTextWidth(nowText, fontScale) / 2) + 6;
  const nowX = getOffsetX(now ?? 0, dateRange);
  const nowLeft = now === null ? Infinity : clamp(nowX - nowWidth / 2, 0, CANVAS_WIDTH - nowWidth);

  function renderTick(index: number): ReactElement | null {
    const left = index * TICK_WIDTH;
    if (left < mountedSpan.start || left >= mountedSpan.end) return null;
    const text = formatter.formatTime(dateRange.start + index * TICK_MINUTES * MINUTE_MS);
    const isUnderNowLabel =
      left < nowLeft + nowWidth && left + estimateTextWidth(text, fontScale) > nowLeft;
    return isUnderNowLabel ? null : (
      <GridText key={index} aria-hidden style={[styles.tick, { left }]}>
        {text}
      </GridText>
    );
  }

  return (
    <Animated.View style={[{ width: CANVAS_WIDTH, height }, animatedStyle]}>
      {TICK_INDICES.map(renderTick)}
      {now !== null && (
        <>
          <View className="absolute top-3" style={{ left: nowX - LINE_WIDTH / 2 }}>
            <Svg testID="now-line" width={LINE_WIDTH} height={height}>
              <Rect width={LINE_WIDTH} height={height} fill={colors.live} />
            </Svg>
          </View>
          <GridText
            accessibilityLabel={t('guide.nowAt', { time: nowText })}
            role="timer"
            style={[styles.nowLabel, { left: nowLeft, width: nowWidth }]}>
            {nowText}
          </GridText>
        </>
      )}
    </Animated.View>
  );
});
