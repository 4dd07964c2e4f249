import { createApp } from '~/data/createApp';
import { findProgramme, findCurrentInGuide } from '~/domain/guide';
import { compareReminders, isActive } from '~/domain/reminders';

import { finishAction, flushTasks, installFakeClock } from './clock';
import { createFakeServices } from './fakes/fakeServices';

let stopRunningApp = null;

/** Ends the running app, as the system ends its process. */
export function killApp() {
  stopRunningApp?.();
  stopRunningApp = null;
}

/** Starts the app without screens. A second call on the same `services` is a restart. */
export async function launchApp(services = createFakeServices()) {
  killApp();
  const app = createApp(services);
  const stopApp = app.startApp();
  stopRunningApp = () => {
    stopApp();
    services.reminderScheduler.removeListener();
  };
  await flushTasks();
  return app;
}

export function getProgramme(app, programmeId) {
  return findProgramme(app.stores.guideStore.getGuide(), programmeId, Date.now());
}

export function getCurrentProgramme(app, channelId) {
  return findCurrentInGuide(app.stores.guideStore.getGuide(), channelId, app.stores.now$.peek());
}

export function getFetchRecord(app, resource) {
  return app.stores.guideStore.fetchRecords$.peek()[resource];
}

export function listActiveReminders(app) {
  return app.stores.reminders$.peek().filter(isActive).sort(compareReminders);
}

export function listPendingNotifications(app) {
  return [...app.services.reminderScheduler.pending.values()];
}

export function listRequestedDates(services) {
  return services.guideSource.fetchDay.mock.calls.map(([date]) => date);
}

export function setReminder(app, programmeId) {
  return finishAction(app.actions.setReminder(getProgramme(app, programmeId)));
}

/** Fetches every date, as pull to refresh does. */
export function refetchGuide(app) {
  return finishAction(app.actions.refreshGuide('all'));
}

beforeEach(() => installFakeClock());
afterEach(killApp);
