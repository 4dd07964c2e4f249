import { createApp } from '~/data/createApp';

import { finishAction, jumpClockTo } from '../clock';
import {
  killApp,
  launchApp,
  listPendingNotifications,
  listRequestedDates,
  setReminder,
} from '../launchApp';
import { createRecord, createTimes, parseWib, PROGRAMMES, TOMORROW } from '../sampleFeed';

let app, services;

beforeEach(async () => {
  app = await launchApp();
  ({ services } = app);
});

/** Starts a new process that mounts no screen, so `startApp` is never called. */
async function runTaskAt(time) {
  killApp();
  jumpClockTo(services, time);
  jest.clearAllMocks();
  createApp(services);
  await finishAction(services.backgroundRefresh.runTask());
}

test('a run schedules the notification of a match that the feed has just added', async () => {
  await app.actions.addFollow({ kind: 'query', text: 'persib' });
  services.guideSource.programmes = [
    ...PROGRAMMES,
    createRecord('derby', 'indosiar', 'Persib vs Arema', '2027-01-10 19:00'),
  ];
  await runTaskAt(`${TOMORROW} 08:00`);
  expect(listPendingNotifications(app)).toMatchObject([
    { title: 'Persib vs Arema', fireAt: parseWib('2027-01-10 18:50') },
  ]);
});

test('a run reschedules the reminder of a moved programme', async () => {
  await setReminder(app, 'race');
  services.guideSource.updateProgramme('race', createTimes(`${TOMORROW} 13:00`));
  await runTaskAt(`${TOMORROW} 08:00`);
  expect(listPendingNotifications(app)).toMatchObject([{ fireAt: parseWib(`${TOMORROW} 12:50`) }]);
});

test('a run with a fresh cache makes no request', async () => {
  await setReminder(app, 'race');
  await runTaskAt('23:00');
  expect(listRequestedDates(services)).toEqual([]);
});

test('a run after the last reminder has expired makes no request and unregisters the task', async () => {
  await setReminder(app, 'match');
  expect(services.backgroundRefresh.isEnabled).toBe(true);
  await runTaskAt(`${TOMORROW} 08:00`);
  expect(listRequestedDates(services)).toEqual([]);
  expect(services.backgroundRefresh.isEnabled).toBe(false);
});

test('a follow without airings registers the task', async () => {
  expect(services.backgroundRefresh.isEnabled).toBe(false);
  await app.actions.addFollow({ kind: 'query', text: 'persib' });
  expect(services.backgroundRefresh.isEnabled).toBe(true);
});
