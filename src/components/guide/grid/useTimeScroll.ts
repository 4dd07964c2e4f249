import { type RefObject, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import {
  type ScrollHandlerProcessed,
  type SharedValue,
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';

import { useApp } from '~/data/appContext';
import { getOffsetX } from '~/domain/gridLayout';
import { getDateRange, getWibDate } from '~/domain/time';
import type { Instant, WibDate } from '~/domain/types';

import { CANVAS_WIDTH, TICK_WIDTH } from './gridMetrics';

/** The now-line stays at least this far from the channel column. */
const MIN_NOW_INSET = 40;

export type TimeScroll = {
  scrollViewRef: RefObject<ScrollView | null>;
  scrollX: SharedValue<number>;
  initialOffset: { x: number; y: number };
  handleScroll: ScrollHandlerProcessed;
  scrollToOffset(offsetX: number): void;
  scrollToNow(): void;
};

/** Returns the offset of the last tick before `now`, so that the viewport starts at a label. */
function getNowScrollX(now: Instant, viewportWidth: number): number {
  const nowX = getOffsetX(now, getDateRange(getWibDate(now)));
  const tickX = Math.floor((nowX - MIN_NOW_INSET) / TICK_WIDTH) * TICK_WIDTH;
  return Math.max(0, Math.min(tickX, CANVAS_WIDTH - viewportWidth));
}

/** Today opens at now. Another date keeps the time of day that is in view. */
export function useTimeScroll(date: WibDate, today: WibDate, viewportWidth: number): TimeScroll {
  const { now$ } = useApp().stores;
  const animated = !useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [initialOffset] = useState(() => ({ x: getNowScrollX(now$.peek(), viewportWidth), y: 0 }));
  const scrollX = useSharedValue(initialOffset.x);
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));

  const restoreOffset = useEffectEvent((isToday: boolean) => {
    const x = isToday ? getNowScrollX(now$.peek(), viewportWidth) : scrollX.get();
    scrollX.set(x);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  });
  useLayoutEffect(() => restoreOffset(date === today), [date, today]);

  const scrollToOffset = (x: number): void => scrollViewRef.current?.scrollTo({ x, animated });
  return {
    scrollViewRef,
    scrollX,
    initialOffset,
    handleScroll,
    scrollToOffset,
    scrollToNow: () => scrollToOffset(getNowScrollX(now$.peek(), viewportWidth)),
  };
}
