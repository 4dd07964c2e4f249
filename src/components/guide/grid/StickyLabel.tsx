import type { ReactElement, ReactNode } from 'react';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import type { GridContext } from './gridContext';

/** The label leaves the viewport with the last part of its block. */
export const MIN_VISIBLE_WIDTH = 40;

type Props = { context: GridContext; left: number; width: number; children: ReactNode };

/** Keeps `children` at the left edge of the viewport, on the UI thread, while their block is there. */
export function StickyLabel({ context: { scrollX }, left, width, children }: Props): ReactElement {
  const maxOffset = Math.max(0, width - MIN_VISIBLE_WIDTH);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(scrollX.get() - left, 0, maxOffset) }],
  }));
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
