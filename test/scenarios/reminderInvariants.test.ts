import { array, assert, constantFrom, nat, property, tuple } from 'fast-check';

import { getFollowId } from '~/domain/follows';
import { reconcileReminders } from '~/domain/reconcileReminders';
import { LEAD_MINUTES_OPTIONS } from '~/domain/settings';
import { MINUTE_MS } from '~/domain/time';
import { createStores } from '~/store/stores';

import { finishAction, installFakeClock } from '../clock';
import { createFakeServices } from '../fakes/fakeServices';
import {
  getProgramme,
  killApp,
  launchApp,
  listActiveReminders,
  listPendingNotifications,
} from '../launchApp';
import { CHANNELS, createAirings, TODAY, TOMORROW } from '../sampleFeed';

const TITLES = [...'ABCDEFGHI'].map((letter) => `Serial${letter}`);
const RECORDS = TITLES.flatMap((title, index) =>
  createAirings(title, CHANNELS[index % 3].id, `${20 + (index % 4)}:45`, 8)
);

/** Few records make commands collide on one programme, and many reach the limits. */
const SETUPS = [
  { recordCount: 4, manualCount: 2, followCount: 0 },
  { recordCount: 8, manualCount: 1, followCount: 1 },
  { recordCount: 16, manualCount: 3, followCount: 2 },
  { recordCount: 72, manualCount: 0, followCount: 9 },
  { recordCount: 72, manualCount: 40, followCount: 9 },
  { recordCount: 72, manualCount: 60, followCount: 9 },
];

const selectItem = (items, index) => items[index % items.length];

let app, services, scheduler, failureCount, lastDeliveries;

async function toggleReminder({ id }) {
  const programme = getProgramme(app, id);
  if (!(await app.actions.cancelReminder(id)) && programme)
    await app.actions.setReminder(programme);
}

function toggleFollow(text) {
  const target = { kind: 'query', text };
  const isFollowed = app.stores.follows$.peek().some((follow) => follow.text === text);
  return isFollowed ? app.actions.removeFollow(getFollowId(target)) : app.actions.addFollow(target);
}

const selectRecord = (index) => selectItem(services.guideSource.programmes, index) ?? RECORDS[0];

function publishChange(index, createChanges) {
  const record = selectRecord(index);
  services.guideSource.updateProgramme(record.id, createChanges(record));
  return app.actions.refreshGuide('all');
}

function shiftTimes({ start, end }, index) {
  const shiftMs = selectItem([-150, -20, 0, 5, 45, 120, 200], index) * MINUTE_MS;
  const shiftIso = (text) => new Date(Date.parse(text) + shiftMs).toISOString();
  return { start: shiftIso(start), end: shiftIso(end) };
}

function advanceClock(index) {
  jest.setSystemTime(Date.now() + selectItem([1, 5, 10, 20, 65], index) * MINUTE_MS);
  scheduler.fireDueNotifications();
}

const COMMANDS = {
  toggleReminder: (index) => toggleReminder(selectRecord(index)),
  toggleFollow: (index) => toggleFollow(selectItem(TITLES, index)),
  changeLeadTime: (index) =>
    app.actions.updateSettings({ leadMinutes: selectItem(LEAD_MINUTES_OPTIONS, index) }),
  moveProgramme: (index) => publishChange(index, (record) => shiftTimes(record, index)),
  renameProgramme: (index) => publishChange(index, () => ({ title: selectItem(TITLES, index) })),
  changeProgrammeId: (index) =>
    publishChange(index, (record) => ({ id: `${record.id}+`, ...shiftTimes(record, index) })),
  removeProgramme(index) {
    services.guideSource.removeProgramme(selectRecord(index).id);
    return app.actions.refreshGuide('all');
  },
  setFailingDates(index) {
    services.guideSource.failingResources = selectItem(
      [[], [], [TODAY], [TOMORROW], [TODAY, TOMORROW]],
      index
    );
  },
  clearCache: () => app.actions.clearGuideCache(),
  advanceClock(index) {
    advanceClock(index);
    services.device.resumeApp();
  },
  failScheduler(index) {
    failureCount = selectItem([1, 3, 70], index);
  },
  restartApp(index) {
    killApp();
    if (index % 2 === 0) scheduler.pending.clear();
    advanceClock(index);
    return launchApp(services).then((launchedApp) => (app = launchedApp));
  },
};

function injectFailures(method) {
  const implementation = method.getMockImplementation();
  method.mockImplementation(async (argument) => {
    if (failureCount === 0) return implementation(argument);
    failureCount -= 1;
    throw new Error('Alarm service unavailable');
  });
}

async function setUpApp({ recordCount, manualCount, followCount }) {
  killApp();
  installFakeClock();
  services = createFakeServices({ programmes: RECORDS.slice(0, recordCount) });
  scheduler = services.reminderScheduler;
  failureCount = 0;
  lastDeliveries = new Map();
  [scheduler.scheduleNotification, scheduler.cancelNotification].forEach(injectFailures);
  app = await launchApp(services);
  await Promise.all(RECORDS.slice(0, manualCount).map(toggleReminder));
  await Promise.all(TITLES.slice(0, followCount).map(toggleFollow));
}

async function runCommand(name, index) {
  const initialFailureCount = failureCount;
  const result = COMMANDS[name](index);
  await (name === 'restartApp' ? result : finishAction(result));
  // The invariants hold after the first reconciliation that follows a scheduler failure.
  if (failureCount < initialFailureCount) {
    failureCount = 0;
    await finishAction(services.device.resumeApp());
  }
}

function expectOneToOneMatch(reminders) {
  const scheduled = reminders.filter(({ state }) => state === 'scheduled');
  expect(
    listPendingNotifications(app)
      .map(({ id, fireAt }) => `${id} ${fireAt}`)
      .sort()
  ).toEqual(scheduled.map(({ notificationId, fireAt }) => `${notificationId} ${fireAt}`).sort());
  expect(new Set(reminders.map(({ programmeId }) => programmeId)).size).toBe(reminders.length);
}

/** `lastDeliveries` maps each delivered notification id to its start, until that start moves. */
function expectNoRepeatedDelivery(reminders) {
  const starts = new Map(reminders.map((item) => [item.notificationId, item.startSnapshot]));
  for (const [id, start] of starts) {
    if (lastDeliveries.get(id) !== start) lastDeliveries.delete(id);
  }
  for (const { id, body } of scheduler.delivered.splice(0)) {
    expect([...lastDeliveries.keys()]).not.toContain(id);
    const isForPresentStart = body.includes(
      app.localization.getFormatter().formatTime(starts.get(id) ?? 0)
    );
    if (isForPresentStart) lastDeliveries.set(id, starts.get(id));
  }
}

function expectFixedPoint() {
  const { reminders$, follows$, settings$, guideStore } = app.stores;
  const context = {
    ...guideStore.getMatchContext(Date.now()),
    leadMinutes: settings$.leadMinutes.peek(),
  };
  const reminders = reminders$.peek();
  expect(reconcileReminders(reminders, follows$.peek(), context)).toEqual({ reminders, calls: [] });
}

test('the reminder invariants hold after every command of a random sequence', async () => {
  const commands = array(tuple(constantFrom(...Object.keys(COMMANDS)), nat(999)), {
    maxLength: 30,
    size: 'max',
  });
  await assert(
    property(constantFrom(...SETUPS), commands, async (setup, sequence) => {
      await setUpApp(setup);
      for (const [name, index] of sequence) {
        await runCommand(name, index);
        const reminders = listActiveReminders(app);
        expect(reminders.length).toBeLessThanOrEqual(60);
        expect(reminders.filter(({ followId }) => followId).length).toBeLessThanOrEqual(40);
        expectOneToOneMatch(reminders);
        expectNoRepeatedDelivery(reminders);
        expectFixedPoint();
      }
      expect(createStores(services).reminders$.peek()).toEqual(app.stores.reminders$.peek());
    }),
    { seed: 4, numRuns: 100 }
  );
});
