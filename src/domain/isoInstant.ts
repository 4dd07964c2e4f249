import * as v from 'valibot';

import { HOUR_MS, MINUTE_MS } from './time';
import type { Instant } from './types';

const ISO_DATE_TIME =
  /^(\d{4})-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])[T ]([01]\d|2[0-3]|24(?=:00)):([0-5]\d)(?::([0-5]\d(?:\.\d+)?))?(?:Z|([+-])([01]\d)(?::?([0-5]\d))?)?$/i;

/** Parses an ISO 8601 date and time, as UTC when it has no offset. Returns NaN when invalid. */
export function parseIsoInstant(text: string): Instant {
  const match = ISO_DATE_TIME.exec(text);
  if (!match) return NaN;

  const [, year, month, day, hour, minute, second = 0, sign, offsetHour = 0, offsetMinute = 0] =
    match;
  const midnight = Date.UTC(Number(year), Number(month) - 1, Number(day));
  const nextMonthStart = Date.UTC(Number(year), Number(month));
  if (midnight >= nextMonthStart) return NaN;

  const timeMs = Number(hour) * HOUR_MS + Number(minute) * MINUTE_MS + Number(second) * 1000;
  const offsetMs = Number(offsetHour) * HOUR_MS + Number(offsetMinute) * MINUTE_MS;
  return Math.round(midnight + timeMs + (sign === '-' ? offsetMs : -offsetMs));
}

export const isoInstantSchema = v.pipe(v.string(), v.transform(parseIsoInstant), v.finite());
