import { advanceClockTo, finishAction, flushTasks, jumpClockTo } from '../../test/clock';
import { createFakeServices } from '../../test/fakes/fakeServices';
import {
  getProgramme,
  launchApp,
  listActiveReminders,
  listPendingNotifications,
  refetchGuide,
  setReminder,
} from '../../test/launchApp';
import { createAirings, createTimes, parseWib, PROGRAMMES, TOMORROW } from '../../test/sampleFeed';

let app, services, scheduler;

beforeEach(async () => {
  services = createFakeServices({
    programmes: [...PROGRAMMES, ...createAirings('Kuis', 'rcti', `${TOMORROW} 06:00`, 61)],
  });
  scheduler = services.reminderScheduler;
  app = await launchApp(services);
});

describe('setReminder', () => {
  test.each([
    [10, '20:35'],
    [0, '20:45'],
  ])('with lead time %i schedules the notification for %s', async (leadMinutes, time) => {
    await app.actions.updateSettings({ leadMinutes });
    expect(await setReminder(app, 'match')).toEqual({ status: 'set' });
    expect(listPendingNotifications(app)).toMatchObject([
      {
        fireAt: parseWib(time),
        title: 'Liga 1: Persija vs PSM',
        body: 'Starts at 20:45 on Indosiar',
        programmeId: 'match',
      },
    ]);
    await advanceClockTo(services, '20:50');
    expect(scheduler.delivered).toHaveLength(1);
  });

  test('notifies at once when fireAt has passed', async () => {
    jumpClockTo(services, '20:38');
    await setReminder(app, 'match');
    expect(scheduler.delivered).toMatchObject([
      { body: 'Starting in 7 min, at 20:45 on Indosiar' },
    ]);
    expect(listActiveReminders(app)).toMatchObject([{ state: 'fired' }]);
  });

  test('refuses a programme that has started', async () => {
    expect(await setReminder(app, 'series')).toEqual({ status: 'alreadyStarted' });
    expect(listActiveReminders(app)).toEqual([]);
  });

  test('reports an overlapping reminder and sets both', async () => {
    await setReminder(app, 'match');
    expect(await setReminder(app, 'quiz')).toMatchObject({
      overlappingReminder: { programmeId: 'match' },
    });
    expect(scheduler.pending.size).toBe(2);
  });

  test('stores nothing when scheduleNotification throws', async () => {
    scheduler.scheduleNotification.mockRejectedValueOnce(new Error('Alarm service unavailable'));
    expect(await setReminder(app, 'match')).toEqual({ status: 'failed' });
    expect(app.stores.reminders$.peek()).toEqual([]);
  });
});

describe('notification permission', () => {
  test('is requested on the first tap only', async () => {
    expect(scheduler.requestPermission).not.toHaveBeenCalled();
    await setReminder(app, 'match');
    await setReminder(app, 'race');
    expect(scheduler.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('a denial creates no reminder', async () => {
    scheduler.permission.promptAnswer = 'denied';
    expect(await setReminder(app, 'match')).toEqual({ status: 'denied' });
    expect(app.stores.reminders$.peek()).toEqual([]);
  });

  test('PermissionDenied from the scheduler creates no reminder', async () => {
    scheduler.getPermissionStatus.mockResolvedValueOnce('granted');
    expect(await setReminder(app, 'match')).toEqual({ status: 'denied' });
    expect(app.stores.reminders$.peek()).toEqual([]);
  });
});

describe('one reminder and one notification remain after', () => {
  function expectOneReminder(programmeId) {
    expect(listActiveReminders(app)).toMatchObject([{ programmeId }]);
    expect(scheduler.pending.size).toBe(1);
  }

  test('a double tap', async () => {
    void app.actions.setReminder(getProgramme(app, 'match'));
    await setReminder(app, 'match');
    expectOneReminder('match');
  });

  test('an id change and a second tap during the permission prompt', async () => {
    const prompt = Promise.withResolvers();
    scheduler.requestPermission.mockReturnValue(prompt.promise);
    void app.actions.setReminder(getProgramme(app, 'match'));
    services.guideSource.updateProgramme('match', { id: 'match-2' });
    await refetchGuide(app);
    void app.actions.setReminder(getProgramme(app, 'match-2'));
    scheduler.permission.status = 'granted';
    prompt.resolve('granted');
    await flushTasks();
    expectOneReminder('match-2');
  });

  test('a tap on a changed id while the refresh waits for another date', async () => {
    await setReminder(app, 'match');
    services.guideSource.updateProgramme('match', { id: 'match-2' });
    const sendReply = services.guideSource.deferReply(TOMORROW);
    const refresh = app.actions.refreshGuide('all');
    await flushTasks();
    await setReminder(app, 'match-2');
    sendReply();
    await finishAction(refresh);
    expectOneReminder('match-2');
  });
});

describe('with 60 reminders', () => {
  beforeEach(async () => {
    for (let index = 0; index < 60; index += 1)
      await app.actions.setReminder(getProgramme(app, `Kuis-${index}`));
  });

  test('the 61st is refused before any scheduler call', async () => {
    jest.clearAllMocks();
    expect(await setReminder(app, 'Kuis-60')).toEqual({ status: 'limitReached' });
    expect(Object.values(scheduler).flatMap((member) => member?.mock?.calls ?? [])).toEqual([]);
    expect(scheduler.pending.size).toBe(60);
  });

  test('two concurrent taps do not share the last slot', async () => {
    await app.actions.cancelReminder('Kuis-0');
    const results = await Promise.all(
      ['match', 'race'].map((id) => app.actions.setReminder(getProgramme(app, id)))
    );
    expect(results).toMatchObject([{ status: 'set' }, { status: 'limitReached' }]);
  });

  test('Undo does not exceed the limit', async () => {
    const reminder = await app.actions.cancelReminder('Kuis-0');
    await setReminder(app, 'match');
    await app.actions.restoreReminder(reminder);
    expect(listActiveReminders(app)).toHaveLength(60);
  });
});

describe('with one reminder', () => {
  beforeEach(() => setReminder(app, 'match'));

  test('cancelReminder cancels it and its notification', async () => {
    await app.actions.cancelReminder('match');
    expect(app.stores.reminders$.peek()).toMatchObject([{ state: 'cancelled' }]);
    expect(scheduler.pending.size).toBe(0);
  });

  test.each(['20:20', '20:36'])(
    'cancel and Undo at %s result in one notification',
    async (time) => {
      await advanceClockTo(services, time);
      await app.actions.restoreReminder(await app.actions.cancelReminder('match'));
      await advanceClockTo(services, '20:40');
      expect(listActiveReminders(app)).toHaveLength(1);
      expect(scheduler.delivered).toHaveLength(1);
    }
  );

  test('Undo reschedules a fired reminder whose start moved while it was cancelled', async () => {
    await advanceClockTo(services, '20:36');
    const reminder = await app.actions.cancelReminder('match');
    services.guideSource.updateProgramme('match', createTimes('21:45', '23:45'));
    await refetchGuide(app);
    await app.actions.restoreReminder(reminder);
    expect(listPendingNotifications(app)).toMatchObject([{ fireAt: parseWib('21:35') }]);
  });

  test('it is fired on delivery and expired at the start', async () => {
    scheduler.fireNotification(listPendingNotifications(app)[0]);
    await flushTasks();
    expect(listActiveReminders(app)).toMatchObject([{ state: 'fired' }]);
    await advanceClockTo(services, '20:44');
    expect(listActiveReminders(app)).toHaveLength(1);
    await advanceClockTo(services, '20:45');
    expect(app.stores.reminders$.peek()).toMatchObject([{ state: 'expired' }]);
  });

  test('a press on the notification requests the programme under its present id', async () => {
    const [request] = listPendingNotifications(app);
    services.guideSource.updateProgramme('match', { id: 'match-2' });
    await refetchGuide(app);
    await scheduler.pressNotification(request);
    expect(app.stores.system$.requestedProgrammeId.peek()).toBe('match-2');
  });

  test('a press that starts the app requests the programme', async () => {
    const [{ id, programmeId }] = listPendingNotifications(app);
    scheduler.launchEvent = { type: 'pressed', notificationId: id, programmeId };
    app = await launchApp(services);
    expect(app.stores.system$.requestedProgrammeId.peek()).toBe('match');
  });
});
