import { createFakeCalendarGateway } from './fakeCalendarGateway';
import { createFakeGuideSource } from './fakeGuideSource';
import { createFakeReminderScheduler } from './fakeReminderScheduler';
import { createFakeStorage } from './fakeStorage';
import { CHANNELS, PROGRAMMES } from '../sampleFeed';

function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => listeners.forEach((listener) => listener(value)),
  };
}

/** Returns one phone. Its storage, alarms and calendar outlive the apps that run on it. */
export function createFakeServices({ channels = CHANNELS, programmes = PROGRAMMES } = {}) {
  const guideSource = createFakeGuideSource({ channels, programmes });
  const networkChanges = createEmitter();
  const resumes = createEmitter();
  let isOnline = true;

  const backgroundRefresh = {
    isEnabled: false,
    runTask: null,
    defineTask(runTask) {
      backgroundRefresh.runTask = runTask;
    },
    async setEnabled(isEnabled) {
      backgroundRefresh.isEnabled = isEnabled;
    },
  };

  return {
    guideSource,
    backgroundRefresh,
    reminderScheduler: createFakeReminderScheduler(),
    calendarGateway: createFakeCalendarGateway(),
    userStorage: createFakeStorage(),
    guideStorage: createFakeStorage(),
    networkMonitor: {
      checkIsOnline: async () => isOnline,
      subscribe: networkChanges.subscribe,
      setIsOnline(value) {
        isOnline = value;
        guideSource.isReachable = value;
        networkChanges.emit(value);
      },
    },
    device: {
      getLanguageCode: jest.fn(() => 'en'),
      getFontScale: jest.fn(() => 1),
      subscribeToResume: resumes.subscribe,
      resumeApp: resumes.emit,
      playHaptic: jest.fn(),
    },
    dialogs: {
      shareText: jest.fn(async () => undefined),
      confirmAction: jest.fn(async () => true),
      openAppSettings: jest.fn(async () => undefined),
      openExternalUrl: jest.fn(async () => undefined),
    },
  };
}
