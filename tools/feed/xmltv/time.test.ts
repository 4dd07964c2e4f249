import dayjs, { extend } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { assert, constantFrom, integer, property } from 'fast-check';

import { parseXmltvTime } from './time';

extend(utc);

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 1000 };
const instants = integer({ min: 0, max: 4_000_000_000 }).map((seconds) => seconds * 1000);
const padNumber = (value) => String(value).padStart(2, '0');

test.each([
  ['20270107190000 +0700', '2027-01-07T12:00:00Z'],
  ['20270107190000+07:00', '2027-01-07T12:00:00Z'],
  [' 20270107190000  +07 ', '2027-01-07T12:00:00Z'],
  ['20270107083000 -0330', '2027-01-07T12:00:00Z'],
  ['20270107120000', '2027-01-07T12:00:00Z'],
  ['202701071900 WIB', '2027-01-07T12:00:00Z'],
  ['202701072000 wita', '2027-01-07T12:00:00Z'],
  ['2027010721 WIT', '2027-01-07T12:00:00Z'],
  ['20270707130000 BST', '2027-07-07T12:00:00Z'],
  ['20270131240000', '2027-02-01T00:00:00Z'],
])('parses %j as %s', (text, expected) => {
  expect(parseXmltvTime(text)).toBe(Date.parse(expected));
});

test.each([
  '',
  '2027-01-07T19:00:00Z',
  '2027010719000',
  '20270107243000',
  '20270107196000',
  '20270107190060',
  '20270107190000 +2500',
  '20270107190000 +0760',
  '20270107190000 CST',
  '20270107190000 constructor',
  '00010101000000',
])('rejects %j', (text) => {
  expect(parseXmltvTime(text)).toBeNull();
});

test('recovers any instant from its local time and offset', async () => {
  const offsets = integer({ min: -12 * 60, max: 14 * 60 });
  await assert(
    property(instants, offsets, (instant, offsetMinutes) => {
      const localTime = dayjs.utc(instant).add(offsetMinutes, 'minute').format('YYYYMMDDHHmmss');
      const offset = dayjs.utc(0).add(Math.abs(offsetMinutes), 'minute').format('HHmm');
      expect(parseXmltvTime(`${localTime} ${offsetMinutes < 0 ? '-' : '+'}${offset}`)).toBe(
        instant
      );
    }),
    PROPERTY_OPTIONS
  );
});

test('reads any prefix as the UTC start of its period', async () => {
  const prefixes = constantFrom(
    ['YYYY', 'year'],
    ['YYYYMM', 'month'],
    ['YYYYMMDD', 'day'],
    ['YYYYMMDDHH', 'hour'],
    ['YYYYMMDDHHmm', 'minute']
  );
  await assert(
    property(instants, prefixes, (instant, [format, unit]) => {
      const time = dayjs.utc(instant);
      expect(parseXmltvTime(time.format(format))).toBe(time.startOf(unit).valueOf());
    }),
    PROPERTY_OPTIONS
  );
});

test('accepts exactly the dates that exist', async () => {
  const years = integer({ min: 1990, max: 2110 });
  await assert(
    property(
      years,
      integer({ min: 0, max: 13 }),
      integer({ min: 0, max: 32 }),
      (year, month, day) => {
        const dayCount = dayjs.utc(Date.UTC(year, month - 1)).daysInMonth();
        const isValid = month >= 1 && month <= 12 && day >= 1 && day <= dayCount;
        expect(parseXmltvTime(`${year}${padNumber(month)}${padNumber(day)}`) !== null).toBe(
          isValid
        );
      }
    ),
    PROPERTY_OPTIONS
  );
});
