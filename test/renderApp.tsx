import { act, cleanup } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppContext } from '~/data/appContext';
import { createApp } from '~/data/createApp';
import { parseProgrammes } from '~/domain/feedRecords';

import { flushTasks, installFakeClock } from './clock';
import { createFakeServices } from './fakes/fakeServices';
import { FakeWebView } from './fakes/FakeWebView';

/** Renders the real routes on fakes. A second call on the same `services` is a restart. */
export async function renderApp(initialUrl = '/', services = createFakeServices()) {
  await cleanup();
  const app = createApp({ ...services, WebView: FakeWebView });
  const wrapper = ({ children }) => <AppContext value={app}>{children}</AppContext>;
  await renderRouter('./src/app', { initialUrl, wrapper });
  await settleScreen();
  return app;
}

/** Runs `change`, then lets actions finish and lists lay out their rows. */
export async function settleScreen(change = () => undefined) {
  await act(async () => {
    await change();
    await flushTasks();
  });
  await act(flushTasks);
}

/** Sets a reminder on each of `programmeIds`, as the starting state of a test. */
export async function seedReminders({ actions, services }, programmeIds) {
  const programmes = parseProgrammes(services.guideSource.programmes);
  await settleScreen(async () => {
    for (const programmeId of programmeIds) {
      await actions.setReminder(programmes.find(({ id }) => id === programmeId));
    }
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  installFakeClock();
});
