import { advanceClockTo } from '../clock';
import { createFakeServices } from '../fakes/fakeServices';
import {
  getProgramme,
  launchApp,
  listActiveReminders,
  refetchGuide,
  setReminder,
} from '../launchApp';
import { createRecord, parseWib, PROGRAMMES, TOMORROW } from '../sampleFeed';

const OTHER_CHANNEL_RECORDS = PROGRAMMES.filter(({ channelId }) => channelId !== 'indosiar');

let app;

/** A time before 06:00 is tomorrow's. */
const resolveTime = (time) => (time < '06:00' ? `${TOMORROW} ${time}` : time);

function createAiring(id, times, episodeTitle) {
  const [start, end] = times.split('-').map(resolveTime);
  return createRecord(id, 'indosiar', 'Futsal', start, end, { episodeTitle });
}

function publishAirings(...airings) {
  app.services.guideSource.programmes = [...OTHER_CHANNEL_RECORDS, ...airings];
  return refetchGuide(app);
}

async function addReminderAndEvent(programmeId) {
  await setReminder(app, programmeId);
  await app.actions.addToCalendar(getProgramme(app, programmeId), 'Indosiar');
}

function expectReminderStarts(...times) {
  expect(listActiveReminders(app)).toMatchObject(
    times.map((time) => ({ startSnapshot: parseWib(resolveTime(time)), isScheduleChanged: false }))
  );
}

/** Events are in the order of their creation. */
function expectEventStarts(...times) {
  expect([...app.services.calendarGateway.events.values()]).toMatchObject(
    times.map((time) => ({ start: parseWib(resolveTime(time)) }))
  );
}

beforeEach(async () => {
  app = await launchApp(createFakeServices({ programmes: OTHER_CHANNEL_RECORDS }));
});

describe('while today is refreshed before tomorrow', () => {
  const MOVES = [
    ['23:00-01:00', '23:05-01:05'],
    ['23:00-01:00', '22:00-00:00'],
    ['00:15-02:15', '23:45-01:45'],
    ['23:45-01:45', '00:15-02:15'],
  ];

  async function followAiring(times) {
    await publishAirings(createAiring('old', times));
    await app.actions.addFollow({ kind: 'query', text: 'futsal' });
  }

  test.each(MOVES)(
    'a followed airing that moves from %s to %s has one reminder',
    async (from, to) => {
      await followAiring(from);
      await publishAirings(createAiring('new', to));
      expectReminderStarts(to.split('-')[0]);
    }
  );

  test.each(MOVES)(
    'a cancelled airing that moves from %s to %s stays cancelled',
    async (from, to) => {
      await followAiring(from);
      await app.actions.cancelReminder('old');
      await publishAirings(createAiring('new', to));
      expect(listActiveReminders(app)).toEqual([]);
    }
  );

  test.each(['22:00-00:00', '22:15-00:15'])(
    'an early start at %s is announced once',
    async (times) => {
      await followAiring('23:00-01:00');
      await advanceClockTo(app.services, '22:20');
      await publishAirings(createAiring('new', times));
      await advanceClockTo(app.services, '23:00');
      expect(app.services.reminderScheduler.delivered).toMatchObject([
        { body: expect.stringContaining('On now') },
      ]);
    }
  );

  test('a fired reminder does not notify again for a regenerated id', async () => {
    await followAiring('23:00-01:00');
    await advanceClockTo(app.services, '22:52');
    await publishAirings(createAiring('new', '23:00-01:00'));
    expect(app.services.reminderScheduler.delivered).toHaveLength(1);
  });

  test.each(['old', 'new'])(
    "tomorrow's copy does not hide an earlier start under the id %s when that date fails",
    async (id) => {
      await publishAirings(createAiring('old', '23:00-01:00'));
      await setReminder(app, 'old');
      app.services.guideSource.failingResources = [TOMORROW];
      await publishAirings(createAiring(id, '22:00-00:00'));
      expectReminderStarts('22:00');
    }
  );

  test.each(['second', 'new'])(
    'an earlier airing does not replace one that moves to tomorrow under the id %s',
    async (id) => {
      const firstAiring = createAiring('first', '21:00-22:00');
      await publishAirings(firstAiring, createAiring('second', '23:00-00:00'));
      await addReminderAndEvent('second');
      await publishAirings(firstAiring, createAiring(id, '00:00-01:00'));
      expectReminderStarts('00:00');
      expectEventStarts('00:00');
    }
  );
});

describe('with two consecutive episodes', () => {
  const FIRST_EPISODE = createAiring('21:00', '21:00-22:00', 'Bintang vs Cosmo');
  const SECOND_EPISODE = createAiring('22:00', '22:00-23:00', 'Unggul vs Halus');

  /** As in the converter's output, the id depends on the start and not on the episode. */
  const moveEpisode = ({ episodeTitle }, times) =>
    createAiring(times.split('-')[0], times, episodeTitle);

  beforeEach(() => publishAirings(FIRST_EPISODE, SECOND_EPISODE));

  test('a 40-minute delay moves each reminder and event with its own episode', async () => {
    await addReminderAndEvent('21:00');
    await addReminderAndEvent('22:00');
    await publishAirings(
      moveEpisode(FIRST_EPISODE, '21:40-22:40'),
      moveEpisode(SECOND_EPISODE, '22:40-23:40')
    );
    expectReminderStarts('21:40', '22:40');
    expectEventStarts('21:40', '22:40');
  });

  test("a started episode that is delayed to the other's time gets its reminder back", async () => {
    await setReminder(app, '21:00');
    await advanceClockTo(app.services, '21:05');
    await publishAirings(
      moveEpisode(FIRST_EPISODE, '22:00-23:00'),
      moveEpisode(SECOND_EPISODE, '23:00-00:00')
    );
    expectReminderStarts('22:00');
  });

  test('a reminder stays with its id when the episode titles are exchanged', async () => {
    await setReminder(app, '21:00');
    await publishAirings(
      moveEpisode(SECOND_EPISODE, '21:00-22:00'),
      moveEpisode(FIRST_EPISODE, '22:00-23:00')
    );
    expectReminderStarts('21:00');
  });

  test('the second does not replace the first when that is removed', async () => {
    await setReminder(app, '21:00');
    await publishAirings(SECOND_EPISODE);
    expect(listActiveReminders(app)).toMatchObject([
      { programmeId: '21:00', isScheduleChanged: true },
    ]);
  });

  test('the second, delayed, does not replace the first once that has started', async () => {
    await addReminderAndEvent('21:00');
    await advanceClockTo(app.services, '21:10');
    await publishAirings(moveEpisode(SECOND_EPISODE, '22:05-23:05'));
    expect(listActiveReminders(app)).toEqual([]);
    expectEventStarts('21:00');
  });
});

test.each(['second', 'regenerated'])(
  'a neighbour that was listed later does not replace a started airing under the id %s',
  async (id) => {
    const firstAiring = createAiring('first', '21:00-22:00');
    await publishAirings(firstAiring);
    await addReminderAndEvent('first');
    await publishAirings(firstAiring, createAiring('second', '22:00-23:00'));
    await advanceClockTo(app.services, '21:10');

    await publishAirings(createAiring(id, '22:00-23:00'));

    expect(listActiveReminders(app)).toEqual([]);
    expectEventStarts('21:00');
  }
);

describe('with two airings that have no episode title', () => {
  beforeEach(() =>
    publishAirings(createAiring('first', '20:30-21:30'), createAiring('second', '22:15-23:15'))
  );

  test('an ended reminder does not return for the second when both shift', async () => {
    await addReminderAndEvent('first');
    await advanceClockTo(app.services, '21:45');
    await publishAirings(
      createAiring('new-1', '20:35-21:35'),
      createAiring('new-2', '22:20-23:20')
    );
    expect(listActiveReminders(app)).toEqual([]);
    expectEventStarts('20:30');
  });

  test('a cancellation stays with the first when both shift', async () => {
    await app.actions.addFollow({ kind: 'query', text: 'futsal' });
    await app.actions.cancelReminder('first');
    await publishAirings(
      createAiring('new-1', '21:15-22:15'),
      createAiring('new-2', '23:30-00:00')
    );
    expectReminderStarts('23:30');
  });

  test('the first, shifted and ended, does not replace the second', async () => {
    await setReminder(app, 'second');
    await advanceClockTo(app.services, '21:45');
    await publishAirings(createAiring('new-1', '20:35-21:35'));
    expect(listActiveReminders(app)).toMatchObject([{ isScheduleChanged: true }]);
  });

  test('the first, shifted, does not replace the second when another title takes its id', async () => {
    await setReminder(app, 'second');
    await publishAirings(
      createAiring('first', '20:35-21:35'),
      createRecord('second', 'indosiar', 'Fokus', '22:15', '23:15')
    );
    expect(listActiveReminders(app)).toMatchObject([{ isScheduleChanged: true }]);
  });
});

test('a reminder does not follow an episode title that its neighbour shared', async () => {
  const secondAiring = createAiring('second', '22:00-23:00', 'TBA');
  await publishAirings(createAiring('first', '21:00-22:00', 'TBA'), secondAiring);
  await setReminder(app, 'first');
  await publishAirings(createAiring('new', '21:05-22:00', 'Bintang vs Cosmo'), secondAiring);
  expectReminderStarts('21:05');
});

test('a reminder returns for a postponement that also names the teams', async () => {
  await publishAirings(createAiring('old', '21:00-22:00', 'TBA'));
  await setReminder(app, 'old');
  await advanceClockTo(app.services, '21:05');
  await publishAirings(createAiring('new', '22:00-23:00', 'Bintang vs Cosmo'));
  expectReminderStarts('22:00');
});

test('reminders stay with their airings when an inserted programme shifts the ids', async () => {
  await publishAirings(createAiring('p1', '21:00-22:00'), createAiring('p2', '00:00-01:00'));
  await app.actions.addFollow({ kind: 'query', text: 'futsal' });

  await publishAirings(
    createRecord('p1', 'indosiar', 'Fokus', '20:45', '21:00'),
    createAiring('p2', '21:00-22:00'),
    createAiring('p3', '00:00-01:00')
  );

  expectReminderStarts('21:00', '00:00');
});
