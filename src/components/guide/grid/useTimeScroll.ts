import { type RefObject, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import {
  type ScrollHandlerProcessed,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';

import { useApp } from '~/data/appContext';
import { useRefocusListener } from '~/data/query.clock';
import { getInstantAt, getOffsetX } from '~/domain/gridLayout';
import { type ChannelListing, findHiddenMatchStart, type GuideFilter } from '~/domain/guideFilter';
import { getDateRange, getWibDate, MINUTE_MS } from '~/domain/time';
import type { Instant, WibDate } from '~/domain/types';

import { CANVAS_WIDTH, TICK_WIDTH } from './gridMetrics';
import { useOffsetHandler } from './useOffsetHandler';

/** The now-line stays at least this far from the channel column. */
const MIN_NOW_INSET = 40;
/** After this long out of view, the grid counts as opened again. */
const REOPEN_AFTER_MS = 30 * MINUTE_MS;

export type TimeScroll = {
  scrollViewRef: RefObject<ScrollView | null>;
  scrollX: SharedValue<number>;
  initialOffset: { x: number; y: number };
  handleScroll: ScrollHandlerProcessed;
  scrollToOffset(offsetX: number): void;
  /** Like `scrollToOffset`, without animation. */
  jumpToOffset(offsetX: number): void;
  scrollToNow(): void;
};

function clampScrollX(x: number, viewportWidth: number): number {
  return Math.max(0, Math.min(x, CANVAS_WIDTH - viewportWidth));
}

/** Returns the offset of the last tick before `now`, so that the viewport starts at a label. */
function getNowScrollX(now: Instant, viewportWidth: number): number {
  const nowX = getOffsetX(now, getDateRange(getWibDate(now)));
  const tickX = Math.floor((nowX - MIN_NOW_INSET) / TICK_WIDTH) * TICK_WIDTH;
  return clampScrollX(tickX, viewportWidth);
}

type Options = {
  date: WibDate;
  today: WibDate;
  filter: GuideFilter;
  listings: readonly ChannelListing[];
  viewportWidth: number;
};

/**
 * Today opens at now, and another date keeps the time of day that is in view. When a genre has no
 * match at that time, the grid moves on to its next match.
 */
export function useTimeScroll({
  date,
  today,
  filter,
  listings,
  viewportWidth,
}: Options): TimeScroll {
  const { now$ } = useApp().stores;
  const animated = !useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [initialOffset] = useState(() => ({ x: getNowScrollX(now$.peek(), viewportWidth), y: 0 }));
  const scrollX = useSharedValue(initialOffset.x);
  const handleScroll = useOffsetHandler(scrollX, 'x');

  function jumpToOffset(x: number): void {
    scrollX.set(x);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  function revealNow(): void {
    if (date === today) jumpToOffset(getNowScrollX(now$.peek(), viewportWidth));
  }

  const revealMatch = useEffectEvent(() => {
    const x = scrollX.get();
    const dateRange = getDateRange(date);
    const visibleRange = {
      start: getInstantAt(x, dateRange),
      end: getInstantAt(x + viewportWidth, dateRange),
    };
    const matchStart = findHiddenMatchStart(listings, filter, visibleRange, now$.peek());
    jumpToOffset(
      matchStart === null ? x : clampScrollX(getOffsetX(matchStart, dateRange), viewportWidth)
    );
  });
  const handleDateChange = useEffectEvent(revealNow);

  // The second effect overrides the first when the date becomes today.
  useLayoutEffect(() => revealMatch(), [date, filter]);
  useLayoutEffect(() => handleDateChange(), [date]);
  useRefocusListener(REOPEN_AFTER_MS, revealNow);

  const scrollToOffset = (x: number): void => scrollViewRef.current?.scrollTo({ x, animated });
  return {
    scrollViewRef,
    scrollX,
    initialOffset,
    handleScroll,
    scrollToOffset,
    jumpToOffset,
    scrollToNow: () => scrollToOffset(getNowScrollX(now$.peek(), viewportWidth)),
  };
}
