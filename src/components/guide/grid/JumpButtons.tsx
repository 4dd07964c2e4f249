import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useClockValue } from '~/data/query.clock';
import { getEveningStart, getOffsetX } from '~/domain/gridLayout';
import type { TimeRange } from '~/domain/types';

import type { GridContext } from './gridContext';
import { CANVAS_WIDTH } from './gridMetrics';
import type { IconName } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { PillButton } from '../../common/PillButton';

/** A scroll offset can differ from its target by a fraction of a dp. */
const TOLERANCE = 1;
/** With larger text, labelled buttons would cover most of the grid. */
const MAX_LABELLED_SCALE = 1.3;

function useIsInViewport(
  { scrollX, viewportWidth }: GridContext,
  offsetX: number,
  initialValue: boolean
): boolean {
  const [isInViewport, setIsInViewport] = useState(initialValue);
  useAnimatedReaction(
    () =>
      offsetX + TOLERANCE >= scrollX.get() && offsetX - TOLERANCE <= scrollX.get() + viewportWidth,
    (isVisible, wasVisible) => {
      if (isVisible !== wasVisible) scheduleOnRN(setIsInViewport, isVisible);
    }
  );
  return isInViewport;
}

type ButtonProps = { context: GridContext; onPress(): void };

function JumpButton({
  context,
  icon,
  text,
  onPress,
}: ButtonProps & { icon: IconName; text: string }): ReactElement {
  if (context.fontScale <= MAX_LABELLED_SCALE)
    return <PillButton icon={icon} text={text} onPress={onPress} />;
  return (
    <View className="rounded-full bg-primary">
      <IconButton icon={icon} color="onPrimary" label={text} onPress={onPress} />
    </View>
  );
}

function NowButton({
  context,
  dateRange,
  onPress,
}: ButtonProps & { dateRange: TimeRange }): ReactElement | null {
  const nowX = useClockValue((now) =>
    now < dateRange.start ? -Infinity : getOffsetX(now, dateRange)
  );
  if (useIsInViewport(context, nowX, true)) return null;
  return (
    <JumpButton context={context} icon="time" text={context.t('guide.now')} onPress={onPress} />
  );
}

type Props = {
  context: GridContext;
  dateRange: TimeRange;
  onJumpToNow(): void;
  onJump(offsetX: number): void;
  /** Null on the last date of the guide. */
  onJumpToNextDate: (() => void) | null;
};

export function JumpButtons({
  context,
  dateRange,
  onJumpToNow,
  onJump,
  onJumpToNextDate,
}: Props): ReactElement {
  const { t } = context;
  const eveningX = getOffsetX(getEveningStart(dateRange), dateRange);
  const isEveningVisible = useIsInViewport(context, eveningX, true);
  const isAtEnd = useIsInViewport(context, CANVAS_WIDTH, false);
  return (
    <View
      className="absolute inset-x-4 bottom-3 flex-row flex-wrap justify-end gap-2"
      style={styles.overlay}>
      <NowButton context={context} dateRange={dateRange} onPress={onJumpToNow} />
      {isAtEnd && onJumpToNextDate ? (
        <JumpButton
          context={context}
          icon="arrow-forward"
          text={t('guide.nextDate')}
          onPress={onJumpToNextDate}
        />
      ) : (
        !isEveningVisible && (
          <JumpButton
            context={context}
            icon="moon"
            text={t('guide.tonight')}
            onPress={() => onJump(eveningX)}
          />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'box-none' } });
