import { MINUTE_MS } from '~/domain/time';

import { createI18n } from './i18n';
import { createTimeFormatter } from './timeFormatter';
import { parseWib, TODAY, TOMORROW } from '../../test/sampleFeed';
import { setDeviceTimeZone } from '../../test/timeZone';

const createFormatter = (language, clock24 = true) =>
  createTimeFormatter(createI18n(language).t, language, clock24);

describe.each(['en', 'id'])('in the language %s', (language) => {
  test.each([
    ['Asia/Jakarta', '19:00', '7:00 pm', 'WIB'],
    ['Asia/Makassar', '20:00', '8:00 pm', 'WITA'],
    ['Asia/Jayapura', '21:00', '9:00 pm', 'WIT'],
    ['Asia/Kolkata', '17:30', '5:30 pm', 'UTC+05:30'],
    ['America/New_York', '07:00', '7:00 am', 'UTC-05:00'],
    ['Europe/London', '12:00', '12:00 pm', 'UTC+00:00'],
    ['Pacific/Tarawa', '00:00', '12:00 am', 'UTC+12:00'],
  ])('12:00 UTC in %s is %s or %s, %s', (zone, time24, time12, zoneName) => {
    setDeviceTimeZone(zone);
    const instant = Date.parse('2027-01-07T12:00:00Z');
    expect(createFormatter(language).formatTime(instant)).toBe(time24);
    expect(createFormatter(language, false).formatTime(instant)).toBe(time12);
    expect(createFormatter(language).formatZone(instant)).toBe(zoneName);
  });
});

test.each([
  ['formatDate', 'Today', 'Hari ini', [TODAY, TODAY]],
  ['formatDate', 'Tomorrow', 'Besok', [TOMORROW, TODAY]],
  ['formatDate', 'Yesterday', 'Kemarin', [TODAY, TOMORROW]],
  ['formatDate', 'Sat 9', 'Sab 9', ['2027-01-09', TODAY]],
  ['formatLongDay', 'Thursday, 7 January', 'Kamis, 7 Januari', [parseWib('19:00')]],
  ['formatTimestamp', '18:40', '18:40', [parseWib('18:40'), parseWib('23:59')]],
  [
    'formatTimestamp',
    '18:40, 31 Dec',
    '18:40, 31 Des',
    [parseWib('2026-12-31 18:40'), parseWib('19:00')],
  ],
  ['formatDuration', '1 min', '1 mnt', [4000]],
  ['formatDuration', '2 h', '2 jam', [120 * MINUTE_MS]],
  ['formatDuration', '2 h 15 min', '2 j 15 mnt', [135 * MINUTE_MS]],
])('%s returns %j and %j', (method, english, indonesian, parameters) => {
  expect(createFormatter('en')[method](...parameters)).toBe(english);
  expect(createFormatter('id')[method](...parameters)).toBe(indonesian);
});

test('the day beside a time is the day of the device, not the WIB date', () => {
  setDeviceTimeZone('Asia/Jayapura');
  const formatter = createFormatter('en');
  expect(formatter.formatDay(parseWib('23:30'), parseWib('20:15'))).toBe('Tomorrow');
  expect(formatter.formatWeekday(parseWib('23:30'))).toBe('Friday');
  expect(formatter.formatLongWibDate(parseWib('23:30'))).toBe('Thursday, 7 January');
});

test('a range across a daylight saving change uses the offset of each end', () => {
  setDeviceTimeZone('America/New_York');
  const range = {
    start: Date.parse('2027-03-14T06:30:00Z'),
    end: Date.parse('2027-03-14T07:30:00Z'),
  };
  expect(createFormatter('en').formatTimeRange(range)).toBe('01:30–03:30');
});
