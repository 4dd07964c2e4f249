import dayjs, { extend } from 'dayjs';
import utc from 'dayjs/plugin/utc';

import type { Instant, TimeRange, WibDate } from './types';

extend(utc);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** WIB has no daylight saving time, so a fixed offset replaces the timezone plugin. */
const WIB_OFFSET_MS = 7 * HOUR_MS;
const GUIDE_DATE_COUNT = 7;

export function getWibDate(instant: Instant): WibDate {
  return dayjs
    .utc(instant + WIB_OFFSET_MS)
    .toISOString()
    .slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the range from 00:00 WIB on `date` to 00:00 WIB on the next date. */
export function getDateRange(date: WibDate): TimeRange {
  const start = dayjs.utc(date).valueOf() - WIB_OFFSET_MS;
  return { start, end: start + DAY_MS };
}

/** Like `getDateRange`, for the same calendar date in the device's zone. */
export function getDeviceDayRange(date: WibDate): TimeRange {
  return { start: dayjs(date).valueOf(), end: dayjs(date).add(1, 'day').valueOf() };
}

/** Returns 00:00 WIB of the date that contains `instant`. */
export function getDateStart(instant: Instant): Instant {
  return Math.floor((instant + WIB_OFFSET_MS) / DAY_MS) * DAY_MS - WIB_OFFSET_MS;
}

export function addDays(date: WibDate, dayCount: number): WibDate {
  return getWibDate(getDateRange(date).start + dayCount * DAY_MS);
}

/** Returns `today` and the six dates after it. */
export function listGuideDates(today: WibDate): WibDate[] {
  return Array.from({ length: GUIDE_DATE_COUNT }, (_, index) => addDays(today, index));
}

export function isOverlapping(first: TimeRange, second: TimeRange): boolean {
  return first.start < second.end && second.start < first.end;
}

export function isSameRange(first: TimeRange, second: TimeRange): boolean {
  return first.start === second.start && first.end === second.end;
}
