import { WebView } from 'react-native-webview';

import type { Services } from '../services';
import { createBackgroundRefresh } from './backgroundRefresh';
import { createDevice } from './device';
import { createExpoCalendarGateway } from './expoCalendarGateway';
import { createMmkvStorage } from './mmkvStorage';
import { createNetworkMonitor } from './networkMonitor';
import { createNotifeeScheduler } from './notifeeScheduler';
import { USER_STORAGE_ID } from './resourceNames';
import { createSystemDialogs } from './systemDialogs';

/** Importing this module throws in a browser, which has no native modules. */
export function createNativeServices(options: {
  guideStorageId: string;
}): Omit<Services, 'guideSource'> {
  return {
    reminderScheduler: createNotifeeScheduler(),
    calendarGateway: createExpoCalendarGateway(),
    userStorage: createMmkvStorage(USER_STORAGE_ID),
    guideStorage: createMmkvStorage(options.guideStorageId),
    networkMonitor: createNetworkMonitor(),
    device: createDevice(),
    dialogs: createSystemDialogs(),
    backgroundRefresh: createBackgroundRefresh(),
    WebView,
  };
}
