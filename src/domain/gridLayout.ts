import dayjs from 'dayjs';

import type { Schedule } from './schedule';
import { MINUTE_MS } from './time';
import type { Instant, Programme, TimeRange } from './types';

export const PIXELS_PER_MINUTE = 4;
const TONIGHT_HOUR = 19;

export type GridBlock = { programme: Programme; left: number; width: number };

/** Returns the distance in dp from the start of `dateRange` to `instant`. */
export function getOffsetX(instant: Instant, dateRange: TimeRange): number {
  return ((instant - dateRange.start) / MINUTE_MS) * PIXELS_PER_MINUTE;
}

export function getInstantAt(offsetX: number, dateRange: TimeRange): Instant {
  return dateRange.start + (offsetX / PIXELS_PER_MINUTE) * MINUTE_MS;
}

/** A block ends where the next one starts, if not before, and stays inside `dateRange`. */
export function layOutBlocks(schedule: Schedule, dateRange: TimeRange): GridBlock[] {
  return schedule
    .map((programme, index) => {
      const nextStart = schedule[index + 1]?.start ?? Infinity;
      const left = getOffsetX(Math.max(programme.start, dateRange.start), dateRange);
      const right = getOffsetX(Math.min(programme.end, nextStart, dateRange.end), dateRange);
      return { programme, left, width: right - left };
    })
    .filter((block) => block.width > 0);
}

/** Returns the instant in `dateRange` at which the device's clock shows 19:00. */
export function getEveningStart(dateRange: TimeRange): Instant {
  const evening = dayjs(dateRange.start).startOf('day').hour(TONIGHT_HOUR);
  return (evening.isBefore(dateRange.start) ? evening.add(1, 'day') : evening).valueOf();
}
