import { getSnapshotProgramme } from '~/domain/reminders';

import { advanceClockTo, finishAction, flushTasks, jumpClockTo } from '../../test/clock';
import {
  getProgramme,
  killApp,
  launchApp,
  listActiveReminders,
  listPendingNotifications,
  refetchGuide,
  setReminder,
} from '../../test/launchApp';
import { createRecord, createTimes, parseWib, PROGRAMMES, TOMORROW } from '../../test/sampleFeed';

let app, services, scheduler, source;

beforeEach(async () => {
  app = await launchApp();
  ({ services } = app);
  ({ reminderScheduler: scheduler, guideSource: source } = services);
  await setReminder(app, 'match');
});

function expectPendingAt(time) {
  expect(listPendingNotifications(app)).toMatchObject([{ fireAt: parseWib(time) }]);
}

describe('a settings change', () => {
  test('of the lead time reschedules every scheduled reminder', async () => {
    await setReminder(app, 'quiz');
    await app.actions.updateSettings({ leadMinutes: 15 });
    expect(listPendingNotifications(app)).toMatchObject([
      { fireAt: parseWib('20:30') },
      { fireAt: parseWib('21:15') },
    ]);
  });

  test('that puts fireAt in the past notifies at once, and later changes do not repeat it', async () => {
    for (const leadMinutes of [60, 5, 60]) await app.actions.updateSettings({ leadMinutes });
    await advanceClockTo(services, '20:45');
    expect(scheduler.delivered).toMatchObject([
      { body: 'Starting in 30 min, at 20:45 on Indosiar' },
    ]);
  });

  test.each([
    [{ clock24: false }, 'Starts at 8:45 pm on Indosiar'],
    [{ language: 'id' }, 'pukul 20:45 di Indosiar'],
  ])('to %j rewrites the pending notification', async (changes, text) => {
    await finishAction(app.actions.updateSettings(changes));
    expect(listPendingNotifications(app)).toMatchObject([{ body: expect.stringContaining(text) }]);
  });
});

describe('a refetch', () => {
  test.each([
    ['match', '21:00', '20:50'],
    ['match', `${TOMORROW} 19:00`, `${TOMORROW} 18:50`],
    ['match-2', '20:50', '20:40'],
    ['match-2', '22:45', '22:35'],
  ])('with id %s and start %s moves the reminder', async (id, start, fireTime) => {
    source.updateProgramme('match', { id, ...createTimes(start) });
    await refetchGuide(app);
    expect(listActiveReminders(app)).toMatchObject([{ programmeId: id, isScheduleChanged: false }]);
    expectPendingAt(fireTime);
  });

  test.each([
    ['removes the programme', { id: 'other', title: 'Mega Film' }],
    ['gives the id to another title', { title: 'Mega Film', ...createTimes('21:00') }],
    ['changes the id and shifts by over two hours', { id: 'other', ...createTimes('22:46') }],
    ['changes the id and the channel', { id: 'other', channelId: 'trans7' }],
  ])('that %s marks the reminder and keeps its snapshot', async (_name, changes) => {
    const [reminder] = listActiveReminders(app);
    source.updateProgramme('match', changes);
    await refetchGuide(app);
    expect(listActiveReminders(app)).toEqual([{ ...reminder, isScheduleChanged: true }]);
    expectPendingAt('20:35');
  });

  test('that lists the programme again removes the mark', async () => {
    source.removeProgramme('match');
    await refetchGuide(app);
    source.programmes = PROGRAMMES;
    await refetchGuide(app);
    expect(listActiveReminders(app)).toMatchObject([{ isScheduleChanged: false }]);
  });

  test('without the id selects the nearest airing that has no reminder', async () => {
    const airings = ['21:00', '21:30', '22:00'].map((time) =>
      createRecord(time, 'indosiar', 'Liga 1', time)
    );
    source.programmes = [...PROGRAMMES, ...airings];
    await refetchGuide(app);
    await setReminder(app, '21:00');
    source.removeProgramme('match');
    await refetchGuide(app);
    expect(listActiveReminders(app)).toMatchObject([
      { programmeId: '21:00' },
      { programmeId: '21:30' },
    ]);
  });

  test.each([
    ['20:45', 1],
    ['21:00', 2],
  ])(
    'after delivery with start %s gives %i notifications in total',
    async (start, expectedCount) => {
      await advanceClockTo(services, '20:36');
      source.updateProgramme('match', { id: 'match-2', ...createTimes(start, '23:00') });
      await refetchGuide(app);
      await advanceClockTo(services, '21:00');
      expect(scheduler.delivered).toHaveLength(expectedCount);
    }
  );
});

test('clearing the cache offline leaves the reminder unmarked, with its snapshot', async () => {
  const { id, title, start, end } = getProgramme(app, 'match');
  services.networkMonitor.setIsOnline(false);
  await finishAction(app.actions.clearGuideCache());
  const [reminder] = listActiveReminders(app);
  expect(getProgramme(app, 'match')).toBeUndefined();
  expect(reminder.isScheduleChanged).toBe(false);
  expect(getSnapshotProgramme(reminder)).toMatchObject({ id, title, start, end });
  expectPendingAt('20:35');
});

describe('a launch', () => {
  test('restores dropped alarms under the same id', async () => {
    const requests = listPendingNotifications(app);
    scheduler.pending.clear();
    expect(listPendingNotifications(await launchApp(services))).toEqual(requests);
  });

  test('recovers from a kill between the storage write and the scheduler call', async () => {
    scheduler.scheduleNotification.mockReturnValueOnce(new Promise(() => {}));
    void app.actions.setReminder(getProgramme(app, 'race'));
    await flushTasks();
    expect(listPendingNotifications(await launchApp(services))).toMatchObject([
      { programmeId: 'match' },
      { programmeId: 'race' },
    ]);
  });

  test.each([
    ['20:40', 'fired'],
    ['20:45', 'expired'],
    ['23:00', 'expired'],
  ])('at %s sets the state %s with no new notification', async (time, state) => {
    killApp();
    jumpClockTo(services, time);
    app = await launchApp(services);
    expect(app.stores.reminders$.peek()).toMatchObject([{ state, isScheduleChanged: false }]);
    expect(scheduler.scheduleNotification).toHaveBeenCalledTimes(1);
  });

  test('after fireAt notifies at once when the last attempt to schedule failed', async () => {
    scheduler.pending.clear();
    scheduler.scheduleNotification.mockRejectedValueOnce(new Error('Alarm service unavailable'));
    await launchApp(services);
    killApp();
    jumpClockTo(services, '20:40');
    await launchApp(services);
    expect(scheduler.delivered).toHaveLength(1);
  });

  test('that fails to restore a dropped alarm retries on the next minute', async () => {
    scheduler.pending.clear();
    scheduler.scheduleNotification.mockRejectedValueOnce(new Error('Alarm service unavailable'));
    await launchApp(services);
    await advanceClockTo(services, '20:16');
    expectPendingAt('20:35');
  });
});

describe('a resume', () => {
  test('cancels a notification that no reminder owns', async () => {
    scheduler.pending.set('orphan', { id: 'orphan', fireAt: parseWib('23:00') });
    await finishAction(services.device.resumeApp());
    expectPendingAt('20:35');
  });

  test('keeps an inexact alarm that is overdue', async () => {
    jest.setSystemTime(parseWib('20:46'));
    await finishAction(services.device.resumeApp());
    expectPendingAt('20:35');
  });

  test.each([
    [true, 0],
    [false, 1],
  ])(
    'with isExactAlarmDenied %s after a denial makes %i scheduler calls',
    async (isExactAlarmDenied, callCount) => {
      scheduler.restrictions = { isExactAlarmDenied: true, isBatteryRestricted: false };
      await launchApp(services);
      scheduler.scheduleNotification.mockClear();
      scheduler.restrictions.isExactAlarmDenied = isExactAlarmDenied;
      await finishAction(services.device.resumeApp());
      expect(scheduler.scheduleNotification).toHaveBeenCalledTimes(callCount);
    }
  );
});
