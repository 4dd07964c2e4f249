import { advanceClockTo, finishAction } from '../../test/clock';
import { createFakeServices } from '../../test/fakes/fakeServices';
import {
  launchApp,
  listActiveReminders,
  listPendingNotifications,
  refetchGuide,
  setReminder,
} from '../../test/launchApp';
import { createAirings, createRecord } from '../../test/sampleFeed';

const QUIZ_AIRINGS = createAirings('Kuis', 'rcti', '21:00', 8);

let app;

async function launchWith(programmes) {
  app = await launchApp(createFakeServices({ programmes }));
}
const followQuery = (text) => app.actions.addFollow({ kind: 'query', text });
const getFollow = () => app.stores.follows$.peek()[0];
const listProgrammeIds = () => listActiveReminders(app).map(({ programmeId }) => programmeId);
const expectQuizIndexes = (indexes) =>
  expect(listProgrammeIds()).toEqual(indexes.map((index) => `Kuis-${index}`));

describe('matching', () => {
  beforeEach(() =>
    launchWith([
      createRecord('started', 'rcti', 'Ikatan Cinta', '20:00'),
      createRecord('episode', 'rcti', 'Ikatan Cinta', '21:00', '21:30', { episodeTitle: 'Eps 9' }),
      createRecord('special', 'rcti', 'Ikatan Cinta Spesial', '21:30'),
      createRecord('replay', 'rcti', 'Ikatan Cinta (R)', '22:00'),
      createRecord('syndicated', 'trans7', 'Ikatan Cinta', '22:30'),
      createRecord('live', 'indosiar', 'BWF Malaysia Open (L)', '21:00'),
      createRecord('unmarked', 'indosiar', 'BWF Malaysia Open', '23:00'),
      createRecord('race', 'trans7', 'MotoGP', '23:00', '23:30', { episodeTitle: 'Mandalika' }),
    ])
  );

  test.each([
    [{ kind: 'title', text: 'Ikatan Cinta', channelId: 'rcti' }, ['episode']],
    [{ kind: 'query', text: 'cinta ikatan' }, ['episode', 'special', 'syndicated']],
    [{ kind: 'query', text: 'ikat' }, []],
    [{ kind: 'query', text: 'moto gp' }, ['race']],
    [{ kind: 'query', text: 'mandalika' }, ['race']],
    [{ kind: 'query', text: 'bwf' }, ['live']],
  ])('%j sets reminders for %j', async (target, expectedIds) => {
    await app.actions.addFollow(target);
    expect(listProgrammeIds()).toEqual(expectedIds);
  });

  test('switching liveOnly off adds the unmarked airings', async () => {
    await followQuery('bwf');
    await app.actions.saveFollow({ ...getFollow(), liveOnly: false });
    app = await launchApp(app.services);
    expect(listProgrammeIds()).toEqual(['live', 'unmarked']);
  });

  test('two follows share one reminder, which outlives the first follow', async () => {
    await followQuery('motogp');
    await followQuery('mandalika');
    await app.actions.removeFollow(getFollow().id);
    expect(listProgrammeIds()).toEqual(['race']);
    expect(app.services.reminderScheduler.scheduleNotification).toHaveBeenCalledTimes(1);
  });

  test('equivalent queries are one follow', async () => {
    await Promise.all([followQuery('MotoGP'), followQuery('moto gp')]);
    expect(app.stores.follows$.peek()).toHaveLength(1);
  });

  test('a denied permission stores no follow', async () => {
    app.services.reminderScheduler.permission.promptAnswer = 'denied';
    expect(await followQuery('bwf')).toBe('denied');
    expect(getFollow()).toBeUndefined();
  });
});

describe('a follow with 8 airings', () => {
  beforeEach(async () => {
    await launchWith(QUIZ_AIRINGS);
    await followQuery('kuis');
  });

  test('holds the next 5 as time passes', async () => {
    expectQuizIndexes([0, 1, 2, 3, 4]);
    await advanceClockTo(app.services, '21:00');
    expectQuizIndexes([1, 2, 3, 4, 5]);
  });

  test('does not restore a cancelled reminder after an id change, a cache clear and a restart', async () => {
    await app.actions.cancelReminder('Kuis-1');
    app.services.guideSource.updateProgramme('Kuis-1', { id: 'other' });
    await finishAction(app.actions.clearGuideCache());
    app = await launchApp(app.services);
    expectQuizIndexes([0, 2, 3, 4, 5]);
  });

  test('on removal cancels its own reminders and leaves a manual one', async () => {
    await app.actions.cancelReminder('Kuis-2');
    await setReminder(app, 'Kuis-2');
    await app.actions.removeFollow(getFollow().id);
    expectQuizIndexes([2]);
    expect(listPendingNotifications(app)).toHaveLength(1);
  });

  test('on removal releases its airings to a reminder whose programme is gone', async () => {
    await app.actions.cancelReminder('Kuis-0');
    await setReminder(app, 'Kuis-0');
    app.services.guideSource.removeProgramme('Kuis-0');
    await refetchGuide(app);
    await app.actions.removeFollow(getFollow().id);
    expectQuizIndexes([1]);
  });

  test('keeps its reminders when the cache is cleared offline', async () => {
    app.services.networkMonitor.setIsOnline(false);
    await finishAction(app.actions.clearGuideCache());
    app = await launchApp(app.services);
    expectQuizIndexes([0, 1, 2, 3, 4]);
  });

  test('keeps a reminder marked as changed and its next 5 when the cache is cleared offline', async () => {
    app.services.guideSource.updateProgramme('Kuis-0', { title: 'Breaking News' });
    await refetchGuide(app);
    app.services.networkMonitor.setIsOnline(false);
    await finishAction(app.actions.clearGuideCache());
    expectQuizIndexes([0, 1, 2, 3, 4, 5]);
  });

  test('does not notify twice for a fired airing when 5 earlier ones are published', async () => {
    await advanceClockTo(app.services, '20:50');
    const earlierAirings = ['20:52', '20:53', '20:54', '20:55', '20:56'].map((time) =>
      createRecord(time, 'trans7', 'Kuis', time)
    );
    app.services.guideSource.programmes = [...QUIZ_AIRINGS, ...earlierAirings];
    await refetchGuide(app);
    await advanceClockTo(app.services, '20:59');
    const { delivered } = app.services.reminderScheduler;
    expect(delivered.filter(({ programmeId }) => programmeId === 'Kuis-0')).toHaveLength(1);
    expect(delivered).toHaveLength(6);
  });
});

test.each([
  [0, 40, 3],
  [30, 30, 2],
])(
  'beside %i manual reminders, 10 follows hold the earliest %i airings',
  async (manualCount, expectedCount, lastIndex) => {
    const titles = [...'ABCDEFGHIJ'].map((letter) => `Serial${letter}`);
    const manualAirings = createAirings('Berita', 'trans7', '21:00', manualCount);
    await launchWith([
      ...manualAirings,
      ...titles.flatMap((title) => createAirings(title, 'rcti', '21:00', 5)),
    ]);
    for (const { id } of manualAirings) await setReminder(app, id);
    for (const title of titles) await followQuery(title);

    const followReminders = listActiveReminders(app).filter(({ followId }) => followId);
    expect(followReminders).toHaveLength(expectedCount);
    expect(followReminders.at(-1).programmeId).toContain(`-${lastIndex}`);
    expect(listPendingNotifications(app)).toHaveLength(manualCount + expectedCount);
  }
);

test('a follow reports the limit when its next airing gets no reminder', async () => {
  const manualAirings = createAirings('Berita', 'trans7', '21:00', 60);
  await launchWith([...manualAirings, ...QUIZ_AIRINGS]);
  for (const { id } of manualAirings) await setReminder(app, id);

  expect(await followQuery('kuis')).toBe('limitReached');
  expect(getFollow()).toMatchObject({ text: 'kuis' });
});
