import { advanceClockTo, flushTasks, jumpClockTo } from '../clock';
import {
  killApp,
  launchApp,
  listActiveReminders,
  listPendingNotifications,
  refetchGuide,
  setReminder,
} from '../launchApp';
import { createRecord, createTimes, parseWib, TOMORROW } from '../sampleFeed';

let app, scheduler, source;

beforeEach(async () => {
  app = await launchApp();
  ({ reminderScheduler: scheduler, guideSource: source } = app.services);
});

async function publishMatch(changes) {
  source.updateProgramme('match', changes);
  await refetchGuide(app);
}

describe('a manual reminder', () => {
  beforeEach(() => setReminder(app, 'match'));

  test.each(['match', 'match-2'])(
    'that has expired returns when the match is postponed under the id %s',
    async (id) => {
      killApp();
      jumpClockTo(app.services, '20:46');
      app = await launchApp(app.services);
      expect(listActiveReminders(app)).toEqual([]);

      await publishMatch({ id, ...createTimes('21:45', '23:45') });

      expect(listPendingNotifications(app)).toMatchObject([{ fireAt: parseWib('21:35') }]);
    }
  );

  test('returns when the postponement is fetched after the listed end', async () => {
    await advanceClockTo(app.services, '22:50');
    await publishMatch(createTimes('23:15', '23:59'));
    expect(listPendingNotifications(app)).toMatchObject([{ fireAt: parseWib('23:05') }]);
  });

  test('is rescheduled when the alarm that a failed call left in place fires', async () => {
    scheduler.permission.status = 'denied';
    await publishMatch(createTimes('21:45', '23:45'));
    scheduler.permission.status = 'granted';
    jumpClockTo(app.services, '20:35');
    await flushTasks();
    expect(listPendingNotifications(app)).toMatchObject([{ fireAt: parseWib('21:35') }]);
  });

  test('repeats a failed notification of an early start', async () => {
    scheduler.scheduleNotification.mockRejectedValueOnce(new Error('Alarm service unavailable'));
    await publishMatch(createTimes('20:00', '22:00'));
    expect(scheduler.delivered).toMatchObject([{ body: expect.stringContaining('On now') }]);
  });

  test('that has expired does not notify again when the clock goes back a minute', async () => {
    await advanceClockTo(app.services, '20:45');
    jumpClockTo(app.services, '20:44');
    await launchApp(app.services);
    expect(scheduler.delivered).toHaveLength(1);
  });

  test('notifies once when the match has moved earlier and is already on', async () => {
    await publishMatch(createTimes('20:00', '22:00'));
    await advanceClockTo(app.services, '21:00');
    expect(scheduler.delivered).toMatchObject([
      { body: 'On now: it started early, at 20:00 on Indosiar' },
    ]);
  });

  test('says in its notification that the match is no longer listed', async () => {
    source.removeProgramme('match');
    await refetchGuide(app);
    expect(listPendingNotifications(app)).toMatchObject([
      { fireAt: parseWib('20:35'), body: 'Schedule changed: it was listed at 20:45 on Indosiar' },
    ]);
  });

  test('moves before the later dates have arrived', async () => {
    source.deferReply(TOMORROW);
    source.updateProgramme('match', createTimes('21:00', '23:00'));
    void app.actions.refreshGuide('all');
    await flushTasks();
    expect(listPendingNotifications(app)).toMatchObject([{ fireAt: parseWib('20:50') }]);
  });

  test('names the teams that a refetch has corrected', async () => {
    await publishMatch({ episodeTitle: 'Persija vs Persib' });
    expect(listPendingNotifications(app)).toMatchObject([{ title: 'Liga 1: Persija vs Persib' }]);
  });
});

describe("a follow's reminder", () => {
  const REFINED_TITLE = 'Liga 1 Pekan 17 (L)';

  beforeEach(() => app.actions.addFollow({ kind: 'query', text: 'persija' }));

  test.each(['match', 'match-2'])('moves with a refined title under the id %s', async (id) => {
    await publishMatch({ id, title: REFINED_TITLE, ...createTimes('20:30', '22:30') });
    expect(listPendingNotifications(app)).toMatchObject([{ fireAt: parseWib('20:20') }]);
  });

  test.each([REFINED_TITLE, 'Liga BRI 1 (L)'])(
    'stays cancelled under the title "%s"',
    async (title) => {
      await app.actions.cancelReminder('match');
      await publishMatch({ id: 'match-2', title });
      expect(listActiveReminders(app)).toEqual([]);
    }
  );

  test.each([
    ['Liga 1', 1],
    ['Liga 1 (R)', 0],
  ])('of a live match that becomes "%s" leaves %d notifications', async (title, expectedCount) => {
    await publishMatch({ title });
    expect(listPendingNotifications(app)).toHaveLength(expectedCount);
  });

  test('does not notify again when its follow is removed and restored', async () => {
    const [follow] = app.stores.follows$.peek();
    await advanceClockTo(app.services, '20:36');

    await app.actions.restoreFollow(follow, await app.actions.removeFollow(follow.id));

    expect(listActiveReminders(app)).toMatchObject([{ state: 'fired' }]);
    expect(scheduler.delivered).toHaveLength(1);
  });
});

describe('a programme that was already listed beside the match', () => {
  async function publishNeighbour(title, start, end) {
    source.programmes = [
      ...source.programmes,
      createRecord('other', 'indosiar', title, start, end),
    ];
    await refetchGuide(app);
  }

  async function removeMatch() {
    source.removeProgramme('match');
    await refetchGuide(app);
  }

  test('does not take the reminder of a match that the feed drops once it has started', async () => {
    await publishNeighbour('Liga 1', '22:45', '23:45');
    await setReminder(app, 'match');
    await advanceClockTo(app.services, '20:50');
    await removeMatch();
    expect(listPendingNotifications(app)).toEqual([]);
  });

  test('is not announced as an early start of a removed match', async () => {
    await publishNeighbour('Liga 1', '20:00', '20:45');
    await setReminder(app, 'match');
    await removeMatch();
    expect(scheduler.delivered).toEqual([]);
    expect(listActiveReminders(app)).toMatchObject([{ isScheduleChanged: true }]);
  });

  test("does not take the cancellation of a follow's match that moves", async () => {
    await publishNeighbour('Jelang Liga 1 Persija', '20:30', '20:45');
    await app.actions.addFollow({ kind: 'query', text: 'persija' });
    await app.actions.cancelReminder('match');
    await publishMatch({ id: 'match-2', ...createTimes('21:15', '23:15') });
    expect(listActiveReminders(app)).toEqual([]);
  });
});

test("a follow's cancelled airing does not cancel an unrelated title that replaces it", async () => {
  await app.actions.addFollow({ kind: 'query', text: 'persija' });
  await app.actions.cancelReminder('match');
  await publishMatch({ id: 'cup', title: 'Piala Presiden (L)' });
  expect(listActiveReminders(app)).toMatchObject([{ programmeId: 'cup' }]);
});
