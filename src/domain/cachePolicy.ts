import { addDays, DAY_MS, getDateStart, getWibDate, HOUR_MS, listGuideDates } from './time';
import type { FeedVersion, Instant, WibDate } from './types';

const MAX_AGE_MS = 6 * HOUR_MS;
const OVERNIGHT_END_MS = 6 * HOUR_MS;

/** The result of the last fetch of one date, or of the channel list. */
export type FetchRecord = {
  fetchedAt: Instant;
  status: 'ok' | 'failed';
  /** The remaining fields describe the cached data, which a failed fetch leaves as it is. */
  itemCount: number;
  lastSuccessAt: Instant | null;
  lastEnd: Instant;
  version: FeedVersion | null;
};

export type RefreshScope = 'all' | 'staleOrFailed' | 'stale';

export function isFetchDue(
  record: FetchRecord | undefined,
  scope: RefreshScope,
  now: Instant
): boolean {
  if (!record || scope === 'all') return true;
  if (record.status === 'failed' && scope === 'staleOrFailed') return true;
  const ageMs = now - record.fetchedAt;
  // A negative age means that the device clock was set backwards.
  return ageMs > MAX_AGE_MS || ageMs < 0;
}

/** Today is refreshed first, so a date with no fetch record or with older data is behind it. */
export function isPartlyRefreshed(
  records: Partial<Record<WibDate, FetchRecord>>,
  now: Instant
): boolean {
  const today = getWibDate(now);
  const todaySuccessAt = records[today]?.lastSuccessAt ?? 0;
  return listGuideDates(today)
    .map((date) => records[date])
    .some((record) => !record || (record.lastSuccessAt ?? Infinity) < todaySuccessAt);
}

/** Returns yesterday's date before 06:00 WIB, while its programmes may still be running. */
export function getOvernightDate(now: Instant): WibDate | null {
  return now - getDateStart(now) < OVERNIGHT_END_MS ? addDays(getWibDate(now), -1) : null;
}

/** A programme that ended before the returned instant is pruned. */
export function getPruneCutoff(now: Instant): Instant {
  return now - DAY_MS;
}
