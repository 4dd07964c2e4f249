import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useClockValue } from '~/data/query.clock';
import { getOffsetX, getTonight } from '~/domain/gridLayout';
import type { TimeRange } from '~/domain/types';

import type { GridContext } from './gridContext';
import { PillButton } from '../../common/PillButton';

/** A scroll offset can differ from its target by a fraction of a dp. */
const TOLERANCE = 1;

function useIsInViewport(
  offsetX: number,
  scrollX: SharedValue<number>,
  viewportWidth: number
): boolean {
  const [isInViewport, setIsInViewport] = useState(true);
  useAnimatedReaction(
    () => offsetX + TOLERANCE >= scrollX.get() && offsetX <= scrollX.get() + viewportWidth,
    (isVisible, wasVisible) => {
      if (isVisible !== wasVisible) scheduleOnRN(setIsInViewport, isVisible);
    }
  );
  return isInViewport;
}

type Props = {
  context: GridContext;
  dateRange: TimeRange;
  viewportWidth: number;
  onJumpToNow(): void;
  onJump(offsetX: number): void;
};

export function JumpButtons({
  context: { t, scrollX },
  dateRange,
  viewportWidth,
  onJumpToNow,
  onJump,
}: Props): ReactElement {
  const nowX = useClockValue((now) =>
    now < dateRange.start ? -Infinity : getOffsetX(now, dateRange)
  );
  const tonightX = getOffsetX(getTonight(dateRange), dateRange);
  const isNowVisible = useIsInViewport(nowX, scrollX, viewportWidth);
  const isTonightVisible = useIsInViewport(tonightX, scrollX, viewportWidth);
  return (
    <View
      className="absolute inset-x-4 bottom-3 flex-row flex-wrap justify-end gap-2"
      style={styles.overlay}>
      {!isNowVisible && <PillButton icon="time" text={t('guide.now')} onPress={onJumpToNow} />}
      {!isTonightVisible && (
        <PillButton icon="moon" text={t('guide.tonight')} onPress={() => onJump(tonightX)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'box-none' } });
