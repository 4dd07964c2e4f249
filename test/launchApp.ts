import { createApp } from '~/data/createApp';

import { flushTasks, installFakeClock } from './clock';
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

beforeEach(() => installFakeClock());
afterEach(killApp);
