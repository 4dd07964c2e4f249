import { array, assert, boolean, integer, property, record } from 'fast-check';

import { getOffsetX, layOutBlocks } from './gridLayout';
import { findCurrentInGuide, findUpcomingProgramme, getChannelSchedule, getPhase } from './guide';
import { getDateRange, getWibDate, isOverlapping, MINUTE_MS } from './time';
import { createFakeGuide } from '../../test/fakes/fakeGuide';
import { createRecord, parseWib, TODAY, TOMORROW } from '../../test/sampleFeed';

test.each([
  ['18:59', undefined, 'news'],
  ['19:00', 'news', 'series'],
  ['20:00', undefined, 'series'],
  ['22:00', undefined, 'morning'],
])('at %s the current programme is %s and the next is %s', (time, currentId, nextId) => {
  const guide = createFakeGuide({
    [TODAY]: [
      createRecord('series', 'rcti', 'Sinetron', '21:00'),
      createRecord('news', 'rcti', 'Berita', '19:00', '20:00'),
    ],
    [TOMORROW]: [createRecord('morning', 'rcti', 'Berita Pagi', `${TOMORROW} 05:00`)],
  });
  expect(findCurrentInGuide(guide, 'rcti', parseWib(time))?.id).toBe(currentId);
  expect(findUpcomingProgramme(guide, 'rcti', parseWib(time))?.id).toBe(nextId);
});

describe('for random overlapping and repeated records around midnight', () => {
  const STEP_MS = 15 * MINUTE_MS;
  const instants = integer({ min: -16, max: 16 }).map(
    (step) => getDateRange(TOMORROW).start + step * STEP_MS
  );
  const ranges = record({ start: instants, stepCount: integer({ min: 1, max: 16 }) }).map(
    ({ start, stepCount }) => ({ start, end: start + stepCount * STEP_MS })
  );

  function listRecords(timeRanges, date, listsOnlyUnderStartDate) {
    return timeRanges.flatMap((range, index) => {
      const isListed = listsOnlyUnderStartDate
        ? getWibDate(range.start) === date
        : isOverlapping(range, getDateRange(date));
      const [start, end] = [range.start, range.end].map((instant) =>
        new Date(instant).toISOString()
      );
      const feedRecord = {
        id: `p${index}`,
        channelId: 'rcti',
        title: `Acara ${index}`,
        start,
        end,
      };
      return isListed ? [feedRecord, feedRecord] : [];
    });
  }

  function assertForAllSchedules(checkSchedule) {
    return assert(
      property(array(ranges), boolean(), instants, (timeRanges, listsOnlyUnderStartDate, now) => {
        const guide = createFakeGuide({
          [TODAY]: listRecords(timeRanges, TODAY, listsOnlyUnderStartDate),
          [TOMORROW]: listRecords(timeRanges, TOMORROW, listsOnlyUnderStartDate),
        });
        const dateRange = getDateRange(getWibDate(now));
        checkSchedule({
          guide,
          schedule: getChannelSchedule(guide, 'rcti', dateRange),
          timeRanges,
          dateRange,
          now,
        });
      }),
      { seed: 5, numRuns: 500 }
    );
  }

  test('a schedule is sorted and has each id once', async () => {
    await assertForAllSchedules(({ schedule }) => {
      const starts = schedule.map(({ start }) => start);
      expect(starts).toEqual(starts.toSorted((first, second) => first - second));
      expect(new Set(schedule.map(({ id }) => id)).size).toBe(schedule.length);
    });
  });

  test('grid blocks do not overlap and stay inside the date', async () => {
    await assertForAllSchedules(({ schedule, dateRange }) => {
      const blockEdges = layOutBlocks(schedule, dateRange).flatMap(({ left, width }) => [
        left,
        left + width,
      ]);
      const edges = [0, ...blockEdges, getOffsetX(dateRange.end, dateRange)];
      expect(edges).toEqual(edges.toSorted((first, second) => first - second));
    });
  });

  test('the running programme that started last is on air', async () => {
    await assertForAllSchedules(({ guide, timeRanges, now }) => {
      const starts = timeRanges
        .filter(({ start, end }) => start <= now && now < end)
        .map(({ start }) => start);
      expect(findCurrentInGuide(guide, 'rcti', now)?.start ?? -Infinity).toBe(Math.max(...starts));
    });
  });

  test('at most one programme is current', async () => {
    await assertForAllSchedules(({ guide, schedule, now }) => {
      const phases = schedule.map((programme) => getPhase(guide, programme, now));
      expect(phases.filter((phase) => phase === 'current').length).toBeLessThanOrEqual(1);
    });
  });
});
