import { array, assert, constantFrom, nat, option, property, record } from 'fast-check';

import { HOUR_MS } from '~/domain/time';

import { createDropCounts } from '../dropCounts';
import { buildSchedule } from './buildSchedule';
import { createProgramme, createSource, formatProgramme } from '../testing/sources';

const RANGE = { start: Date.parse('2027-01-07T02:00Z'), end: Date.parse('2027-01-07T22:00Z') };

function createFileSource(fileIndex, ...rows) {
  return createSource('AXN.id', { fileIndex, programmes: rows.map((row) => createProgramme(row)) });
}

function mergeSources(...sources) {
  const dropCounts = createDropCounts();
  const schedule = buildSchedule({ catalogEntry: null, sources }, RANGE, dropCounts);
  return { schedule, rows: schedule.map(formatProgramme), dropCounts };
}

describe('one source', () => {
  test.each([
    ['sorts by start', ['11:00-12:00 B', '10:00-11:00 A'], ['10:00-11:00 A', '11:00-12:00 B']],
    [
      'ends a programme with no stop at the next start',
      ['10:00- A', '12:00- B'],
      ['10:00-12:00 A', '12:00- B'],
    ],
    [
      'ends the last programme with no stop at a placeholder',
      ['10:00- A', '12:00- TBA'],
      ['10:00-12:00 A'],
    ],
    [
      'continues a programme with no stop over a placeholder',
      ['06:30- A', '07:00-08:00 Program AXN', '08:00-09:00 B'],
      ['06:30-08:00 A', '08:00-09:00 B'],
    ],
    [
      'ends a programme with no stop at a placeholder that fills a long gap',
      ['06:30- A', '07:00- TBA', '18:00-19:00 B'],
      ['06:30-07:00 A', '18:00-19:00 B'],
    ],
    [
      'keeps a programme whole around short ones',
      ['17:00-19:00 Liga 1', '17:10-17:15 Adzan', '18:00-18:05 Sekilas'],
      ['17:00-19:00 Liga 1'],
    ],
    [
      'cuts the overrun of a programme that contains a short one',
      ['17:00-19:01 Liga 1', '17:10-17:15 Adzan', '19:00-20:00 B'],
      ['17:00-19:00 Liga 1', '19:00-20:00 B'],
    ],
    [
      'cuts a programme that overruns several',
      ['10:00-13:00 A', '11:00-11:10 B', '11:10-14:00 C'],
      ['10:00-11:00 A', '11:00-11:10 B', '11:10-14:00 C'],
    ],
    [
      'cuts an all-day programme at the next start',
      ['03:00-21:00 A', '04:00-04:05 B'],
      ['03:00-04:00 A', '04:00-04:05 B'],
    ],
    [
      'keeps a full-length programme inside another',
      ['10:00-16:00 A', '11:00-12:00 B'],
      ['10:00-11:00 A', '11:00-12:00 B'],
    ],
    ['takes a next start from outside the range', ['21:00- A', '23:00- B'], ['21:00-23:00 A']],
    ['prefers the duplicate that has a stop', ['10:00- A', '10:00-11:00 A'], ['10:00-11:00 A']],
    ['cuts an overrun', ['10:00-12:00 A', '11:30-13:00 B'], ['10:00-11:30 A', '11:30-13:00 B']],
    [
      'does not cut a programme at a placeholder',
      ['10:00-11:30 A', '10:30-10:35 AXN'],
      ['10:00-11:30 A'],
    ],
    [
      'takes the fuller of two interleaved schedules',
      ['10:00-11:15 X', '10:00-11:00 A', '11:00-12:00 B', '11:15-13:00 Y', '12:00-13:00 C'],
      ['10:00-11:00 A', '11:00-12:00 B', '12:00-13:00 C'],
    ],
  ])('%s', (_, rows, expected) => {
    expect(mergeSources(createFileSource(0, ...rows)).rows).toEqual(expected);
  });

  test.each([
    ['zeroLength', '10:30-10:30 Iklan'],
    ['duplicate', '10:00-11:00 BERITA'],
    ['placeholder', '11:00-12:00 TBA'],
    ['overlap', '10:00-11:00 Sinema'],
    ['outsideRange', '01:00-02:00 Sinema'],
  ])('counts a drop as %s', (reason, row) => {
    const { rows, dropCounts } = mergeSources(createFileSource(0, '10:00-11:00 Berita', row));
    expect(rows).toEqual(['10:00-11:00 Berita']);
    expect(dropCounts).toEqual({ ...createDropCounts(), [reason]: 1 });
  });

  test('joins a clump in index order', () => {
    const programmes = [
      createProgramme('10:00-11:00 Cuaca', { clumpIndex: 1 }),
      createProgramme('10:00-11:00 Berita', { clumpIndex: 0 }),
    ];
    expect(mergeSources(createSource('AXN.id', { programmes })).rows).toEqual([
      '10:00-11:00 Berita / Cuaca',
    ]);
  });
});

describe('several sources', () => {
  const FULLER_ROWS = ['10:00-11:00 X', '11:00-12:00 Y'];

  test('the earlier file wins over a fuller schedule', () => {
    const { rows } = mergeSources(
      createFileSource(1, ...FULLER_ROWS),
      createFileSource(0, '10:00-12:00 A')
    );
    expect(rows).toEqual(['10:00-12:00 A']);
  });

  test('the fuller schedule wins within one file', () => {
    const { rows } = mergeSources(
      createFileSource(0, '10:00-12:00 A'),
      createFileSource(0, ...FULLER_ROWS)
    );
    expect(rows).toEqual(FULLER_ROWS);
  });

  test('placeholders and expired programmes do not make a schedule fuller', () => {
    const padded = createFileSource(
      0,
      '00:00-01:00 B',
      '01:00-02:00 C',
      '10:00-12:00 A',
      '12:00-13:00 TBA'
    );
    expect(mergeSources(padded, createFileSource(0, ...FULLER_ROWS)).rows).toEqual(FULLER_ROWS);
  });

  test.each([
    ['11:00-12:00 X', ['11:00-12:00 X']],
    ['11:00-12:15 X', ['11:00-12:00 X']],
    ['11:00- X', ['11:00-12:00 X']],
    ['11:55-13:00 X', []],
    ['10:59-12:00 X', ['11:00-12:00 X']],
    ['10:59-12:01 X', ['11:00-12:00 X']],
    ['10:59-12:00 A', ['11:00-12:00 A']],
    ['10:15-11:30 X', []],
    ['10:05-12:00 A', []],
  ])('%s fills an 11:00-12:00 gap as %j', (row, expected) => {
    const { rows } = mergeSources(
      createFileSource(0, '10:00-11:00 A', '12:00-13:00 B'),
      createFileSource(1, row)
    );
    expect(rows).toEqual(['10:00-11:00 A', ...expected, '12:00-13:00 B']);
  });

  test('a programme fills the gap after a short one that it contains', () => {
    const { rows } = mergeSources(
      createFileSource(0, '17:10-17:15 Adzan'),
      createFileSource(1, '17:00-19:00 Liga 1')
    );
    expect(rows).toEqual(['17:10-17:15 Adzan', '17:15-19:00 Liga 1']);
  });

  test.each(['18:55', '19:00', '19:05'])(
    'a programme with no stop takes the end of its duplicate at %s',
    (start) => {
      const { rows } = mergeSources(
        createFileSource(0, '19:00- Film'),
        createFileSource(1, `${start}-21:00 Film`)
      );
      expect(rows).toEqual(['19:00-21:00 Film']);
    }
  );

  test('the last programme of one file ends at the first of the next file', () => {
    const { rows } = mergeSources(
      createFileSource(0, '10:50- A'),
      createFileSource(1, '11:00-12:00 B')
    );
    expect(rows).toEqual(['10:50-11:00 A', '11:00-12:00 B']);
  });
});

describe('any sources', () => {
  const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 500 };
  const programmes = record({
    hour: nat(24),
    hourCount: option(nat(5)),
    title: constantFrom('A', 'B', 'C', 'TBA', 'AXN'),
    clumpIndex: constantFrom(null, null, null, 0, 1),
  }).map(({ hour, hourCount, ...fields }) => {
    const start = RANGE.start + (hour - 2) * HOUR_MS;
    const end = hourCount === null ? null : start + hourCount * HOUR_MS;
    return createProgramme('00:00- A', { ...fields, start, end });
  });
  const sourceLists = array(
    record({
      fileIndex: nat(1),
      programmes: array(programmes, { maxLength: 40, size: 'max' }),
    }).map((fields) => createSource('AXN.id', fields)),
    { maxLength: 4 }
  );

  test('give a sorted schedule with no overlap', async () => {
    await assert(
      property(sourceLists, (sources) => {
        const { schedule } = mergeSources(...sources);
        schedule.forEach(({ start, end }, index) => {
          expect(end ?? Infinity).toBeGreaterThan(start);
          expect(end ?? Infinity).toBeLessThanOrEqual(schedule[index + 1]?.start ?? Infinity);
        });
      }),
      PROPERTY_OPTIONS
    );
  });

  test('have each programme written or counted as dropped', async () => {
    await assert(
      property(sourceLists, (sources) => {
        const { schedule, dropCounts } = mergeSources(...sources);
        const dropCount = Object.values(dropCounts).reduce((sum, count) => sum + count);
        expect(schedule.length + dropCount).toBe(
          sources.flatMap((source) => source.programmes).length
        );
      }),
      PROPERTY_OPTIONS
    );
  });
});
