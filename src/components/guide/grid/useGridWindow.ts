import { useMemo, useState } from 'react';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TICK_WIDTH } from './gridMetrics';

/** Includes `start` and excludes `end`, in dp or in row indices. */
export type Span = { start: number; end: number };

export type TimeWindow = {
  mounted: Span;
  /** The scroll offset, rounded down to `TIME_STEP`. */
  leftEdge: number;
};

export const TIME_STEP = TICK_WIDTH;
const TIME_OVERSCAN = TICK_WIDTH;
const ROW_STEP = 2;
const ROW_OVERSCAN = 2;

/** Returns `offset` in whole steps. React renders once a step, and not once a scroll event. */
function useScrollStep(
  offset: SharedValue<number>,
  stepSize: number,
  initialOffset: number
): number {
  const [step, setStep] = useState(Math.floor(initialOffset / stepSize));
  useAnimatedReaction(
    () => Math.max(0, Math.floor(offset.get() / stepSize)),
    (nextStep, previousStep) => {
      if (nextStep !== previousStep) scheduleOnRN(setStep, nextStep);
    }
  );
  return step;
}

export function useTimeWindow(
  scrollX: SharedValue<number>,
  initialX: number,
  viewportWidth: number
): TimeWindow {
  const start = useScrollStep(scrollX, TIME_STEP, initialX) * TIME_STEP;
  return useMemo(
    () => ({
      mounted: {
        start: start - TIME_OVERSCAN,
        end: start + TIME_STEP + viewportWidth + TIME_OVERSCAN,
      },
      leftEdge: start,
    }),
    [start, viewportWidth]
  );
}

/** Returns the indices of the rows to mount. */
export function useRowWindow(
  scrollY: SharedValue<number>,
  rowHeight: number,
  viewportHeight: number
): Span {
  const firstIndex = useScrollStep(scrollY, ROW_STEP * rowHeight, 0) * ROW_STEP;
  return {
    start: Math.max(0, firstIndex - ROW_OVERSCAN),
    end: firstIndex + ROW_STEP + Math.ceil(viewportHeight / rowHeight) + ROW_OVERSCAN,
  };
}
