import dayjs from 'dayjs';
import 'dayjs/locale/id';
import type { TFunction } from 'i18next';

import type { Language } from '~/domain/settings';
import { DAY_MS, getDateRange, getWibDate, MINUTE_MS } from '~/domain/time';
import type { Instant, TimeRange, WibDate } from '~/domain/types';

const ZONE_NAMES: Partial<Record<string, string>> = {
  '+07:00': 'WIB',
  '+08:00': 'WITA',
  '+09:00': 'WIT',
};

/**
 * Times are in the device's zone. A day that stands beside a time is the device's day too, so
 * that the two name one instant.
 */
export type TimeFormatter = {
  /** "19:00" or "7:00 pm". */
  formatTime(instant: Instant): string;
  formatTimeRange(range: TimeRange): string;
  /** "Today", "Tomorrow" or "Sat 9". */
  formatDate(date: WibDate, today: WibDate): string;
  /** Like `formatDate`, for the device's day at `instant`. */
  formatDay(instant: Instant, now: Instant): string;
  /** "Saturday". */
  formatWeekday(instant: Instant): string;
  /** "Saturday, 9 January". */
  formatLongDay(instant: Instant): string;
  /** Like `formatLongDay`, for the WIB date at `instant`. */
  formatLongWibDate(instant: Instant): string;
  /** "18:40" on the day of `now`, otherwise "18:40, 6 Jan". */
  formatTimestamp(instant: Instant, now: Instant): string;
  /** "WIB", "WITA", "WIT" or "UTC-05:00". */
  formatZone(instant: Instant): string;
  /** "2 h 15 min", rounded up to the minute. */
  formatDuration(durationMs: number): string;
};

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

// Each row and grid block calls these two, and dayjs's `format` is several times slower.
function getDeviceDate(instant: Instant): string {
  const time = dayjs(instant);
  return `${time.year()}-${padNumber(time.month() + 1)}-${padNumber(time.date())}`;
}

function getDeviceTime(instant: Instant, clock24: boolean): string {
  const time = dayjs(instant);
  const hour = time.hour();
  const minuteText = padNumber(time.minute());
  return clock24
    ? `${padNumber(hour)}:${minuteText}`
    : `${hour % 12 || 12}:${minuteText} ${hour < 12 ? 'am' : 'pm'}`;
}

export function createTimeFormatter(
  t: TFunction,
  language: Language,
  clock24: boolean
): TimeFormatter {
  const formatTime = (instant: Instant): string => getDeviceTime(instant, clock24);
  const formatCalendarDate = (date: string, template: string): string =>
    dayjs.utc(date).locale(language).format(template);
  const formatLongDate = (date: string): string => formatCalendarDate(date, 'dddd, D MMMM');

  function formatDate(date: string, today: string): string {
    if (date === today) return t('time.today');
    const offsetMs = getDateRange(date).start - getDateRange(today).start;
    if (offsetMs === DAY_MS) return t('time.tomorrow');
    if (offsetMs === -DAY_MS) return t('time.yesterday');
    return formatCalendarDate(date, 'ddd D');
  }

  return {
    formatTime,
    formatTimeRange: ({ start, end }) => `${formatTime(start)}–${formatTime(end)}`,
    formatDate,
    formatDay: (instant, now) => formatDate(getDeviceDate(instant), getDeviceDate(now)),
    formatWeekday: (instant) => formatCalendarDate(getDeviceDate(instant), 'dddd'),
    formatLongDay: (instant) => formatLongDate(getDeviceDate(instant)),
    formatLongWibDate: (instant) => formatLongDate(getWibDate(instant)),
    formatTimestamp(instant, now) {
      const date = getDeviceDate(instant);
      if (date === getDeviceDate(now)) return formatTime(instant);
      return `${formatTime(instant)}, ${formatCalendarDate(date, 'D MMM')}`;
    },
    formatZone(instant) {
      const offset = dayjs(instant).format('Z');
      return ZONE_NAMES[offset] ?? `UTC${offset}`;
    },
    formatDuration(durationMs) {
      const totalMinutes = Math.ceil(durationMs / MINUTE_MS);
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) return t('time.minutes', { minutes });
      if (minutes === 0) return t('time.hours', { hours });
      return t('time.hoursAndMinutes', { hours, minutes });
    },
  };
}
