import { registerApp } from '~/registerApp';
import type { SendRequest } from '~/services/http/httpGuideSource';
import { createDevice } from '~/services/native/device';
import { createMmkvStorage } from '~/services/native/mmkvStorage';
import { createNetworkMonitor } from '~/services/native/networkMonitor';
import { USER_STORAGE_ID } from '~/services/native/resourceNames';
import type { Services } from '~/services/services';

import { createBrowserCalendar } from './browserCalendar';
import { createBrowserDialogs } from './browserDialogs';
import { loadBrowserGuideStorage } from './browserGuideStorage';
import { createBrowserScheduler } from './browserScheduler';
import { BrowserWebView } from './BrowserWebView';
import { subscribeToPull } from './pullToRefresh';
import { createDevGuide } from '../devGuide';
import { FIXTURE_MODES } from '../fixture/fixtureGuideSource';

import './preview.css';

const DEFAULT_FONT_SIZE = 16;

// A request header would need a CORS preflight, which static hosts refuse. The browser's own
// cache revalidates instead.
const sendRequest: SendRequest = (url, { signal }) => fetch(url, { signal, cache: 'no-cache' });

const requestedMode = new URLSearchParams(location.search).get('fixture');
const fixtureMode = FIXTURE_MODES.find((mode) => mode === requestedMode) ?? 'normal';
const { guideSource, guideStorageId } = createDevGuide(sendRequest, () => fixtureMode);

const services: Omit<Services, 'guideStorage'> = {
  guideSource,
  userStorage: createMmkvStorage(USER_STORAGE_ID),
  reminderScheduler: createBrowserScheduler(),
  calendarGateway: createBrowserCalendar(),
  dialogs: createBrowserDialogs(),
  networkMonitor: createNetworkMonitor(),
  device: {
    ...createDevice(),
    getFontScale: () =>
      parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE,
  },
  // A closed page cannot run, so the preview has no background task.
  backgroundRefresh: { defineTask: () => undefined, setEnabled: async () => undefined },
  WebView: BrowserWebView,
};

void loadBrowserGuideStorage(guideStorageId).then((guideStorage) => {
  const { actions } = registerApp({ ...services, guideStorage });
  subscribeToPull(() => void actions.refreshGuide('all'));
});
