import { listGuideDates } from '~/domain/time';

import { flushTasks } from '../clock';
import { createFakeServices } from '../fakes/fakeServices';
import {
  getCurrentProgramme,
  launchApp,
  listRequestedDates,
  refetchGuide,
  setReminder,
} from '../launchApp';
import { CHANNELS, createRecord, TODAY } from '../sampleFeed';

const WEEK = listGuideDates(TODAY).map((date) =>
  createRecord(date, 'rcti', 'Berita', `${date} 20:00`)
);

let app, services;

beforeEach(async () => {
  services = createFakeServices({ programmes: WEEK });
  app = await launchApp(services);
  jest.clearAllMocks();
});

/** Returns the dates whose programmes were passed to or requested from `storageMethod`. */
function listAccessedDates(storageMethod) {
  return storageMethod.mock.calls.flatMap(([key]) => key.match(/^content:(\d.*)/)?.[1] ?? []);
}

test('a launch with a fresh cache makes no request', async () => {
  await launchApp(services);
  expect(listRequestedDates(services)).toEqual([]);
  expect(services.guideSource.fetchChannels).not.toHaveBeenCalled();
});

test('a launch reads only today for the current programmes', async () => {
  app = await launchApp(services);
  CHANNELS.forEach(({ id }) => getCurrentProgramme(app, id));
  expect(listAccessedDates(services.guideStorage.getString)).toEqual([TODAY]);
});

test('a launch reads only the date of a reminder to reconcile it', async () => {
  await setReminder(app, '2027-01-11');
  await launchApp(services);
  expect(listAccessedDates(services.guideStorage.getString)).toEqual(['2027-01-11']);
});

test('a refresh without changes keeps the guide object, so no row renders', async () => {
  const guide = app.stores.guideStore.getGuide();
  await refetchGuide(app);
  expect(app.stores.guideStore.getGuide()).toBe(guide);
});

test('a refresh rewrites only the date that changed', async () => {
  services.guideSource.updateProgramme('2027-01-11', { title: 'Berita Malam' });
  await refetchGuide(app);
  expect(listAccessedDates(services.guideStorage.set)).toEqual(['2027-01-11']);
});

test('a refresh yields to the event loop between dates', async () => {
  const observedCounts = new Set();
  function recordRequestCount() {
    observedCounts.add(listRequestedDates(services).length);
    setTimeout(recordRequestCount, 0);
  }
  setTimeout(recordRequestCount, 0);
  void app.actions.refreshGuide('all');
  await flushTasks();
  expect([...observedCounts]).toEqual([1, 2, 3, 4, 5, 6, 7]);
});

test('a later date is not requested while the one before it is pending', async () => {
  services.guideSource.deferReply('2027-01-08');
  void app.actions.refreshGuide('all');
  await flushTasks();
  expect(listRequestedDates(services)).toEqual(['2027-01-07', '2027-01-08']);
});

test('after a failure the remaining dates are requested together', async () => {
  services.guideSource.failingResources = ['2027-01-07'];
  services.guideSource.deferReply('2027-01-08');
  void app.actions.refreshGuide('all');
  await flushTasks();
  expect(listRequestedDates(services)).toHaveLength(7);
});
