import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useClockValue } from '~/data/query.clock';
import { getOffsetX, getTonight } from '~/domain/gridLayout';
import type { TimeRange } from '~/domain/types';

import type { GridContext } from './gridContext';
import type { IconName } from '../../common/Icon';
import { PillButton } from '../../common/PillButton';

/** A scroll offset can differ from its target by a fraction of a dp. */
const TOLERANCE = 1;

type JumpButtonProps = {
  context: GridContext;
  offsetX: number;
  icon: IconName;
  text: string;
  onPress(): void;
};

/** Shows only while `offsetX` is out of view. */
function JumpButton({
  context: { scrollX, viewportWidth },
  offsetX,
  ...props
}: JumpButtonProps): ReactElement | null {
  const [isInViewport, setIsInViewport] = useState(true);
  useAnimatedReaction(
    () => offsetX + TOLERANCE >= scrollX.get() && offsetX <= scrollX.get() + viewportWidth,
    (isVisible, wasVisible) => {
      if (isVisible !== wasVisible) scheduleOnRN(setIsInViewport, isVisible);
    }
  );
  return isInViewport ? null : <PillButton {...props} />;
}

type NowButtonProps = { context: GridContext; dateRange: TimeRange; onPress(): void };

function NowButton({ context, dateRange, onPress }: NowButtonProps): ReactElement {
  const nowX = useClockValue((now) =>
    now < dateRange.start ? -Infinity : getOffsetX(now, dateRange)
  );
  const text = context.t('guide.now');
  return <JumpButton context={context} offsetX={nowX} icon="time" text={text} onPress={onPress} />;
}

type Props = {
  context: GridContext;
  dateRange: TimeRange;
  onJumpToNow(): void;
  onJump(offsetX: number): void;
};

export function JumpButtons({ context, dateRange, onJumpToNow, onJump }: Props): ReactElement {
  const tonightX = getOffsetX(getTonight(dateRange), dateRange);
  return (
    <View
      className="absolute inset-x-4 bottom-3 flex-row flex-wrap justify-end gap-2"
      style={styles.overlay}>
      <NowButton context={context} dateRange={dateRange} onPress={onJumpToNow} />
      <JumpButton
        context={context}
        offsetX={tonightX}
        icon="moon"
        text={context.t('guide.tonight')}
        onPress={() => onJump(tonightX)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'box-none' } });
