import dayjs, { extend } from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import { assert, integer, property } from 'fast-check';

import { getDateRange, getDateStart, getWibDate, listGuideDates } from './time';
import { setDeviceTimeZone } from '../../test/timeZone';

extend(timezone);

const instants = integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) });
const ZONES = ['Asia/Jakarta', 'Asia/Jayapura', 'America/New_York', 'Pacific/Kiritimati'];

describe.each(ZONES)('in the device zone %s', (zone) => {
  beforeEach(() => setDeviceTimeZone(zone));

  test('getWibDate agrees with the timezone plugin', async () => {
    await assert(
      property(instants, (instant) => {
        expect(getWibDate(instant)).toBe(dayjs(instant).tz('Asia/Jakarta').format('YYYY-MM-DD'));
      }),
      { seed: 1 }
    );
  });

  test('a date starts at the midnight of the timezone plugin', async () => {
    await assert(
      property(instants, (instant) => {
        const expected = dayjs.tz(getWibDate(instant), 'Asia/Jakarta').valueOf();
        expect(getDateRange(getWibDate(instant)).start).toBe(expected);
        expect(getDateStart(instant)).toBe(expected);
      }),
      { seed: 2 }
    );
  });
});

test('the date changes at 17:00 UTC', () => {
  expect(getWibDate(Date.parse('2025-03-01T16:59:59.999Z'))).toBe('2025-03-01');
  expect(getWibDate(Date.parse('2025-03-01T17:00:00Z'))).toBe('2025-03-02');
});

test('the guide has today and the next six dates', () => {
  const dates = listGuideDates('2026-12-29');
  expect([dates.length, dates[0], dates[6]]).toEqual([7, '2026-12-29', '2027-01-04']);
});
