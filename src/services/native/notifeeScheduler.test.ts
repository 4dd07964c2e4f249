import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { openSettings } from 'expo-linking';
import { NativeModules, Platform } from 'react-native';

import { PALETTES } from '~/theme/colors';

import { PermissionDenied } from '../reminderScheduler';
import { createNotifeeScheduler } from './notifeeScheduler';

// Only the native module is replaced, so Notifee's own validators check every argument.
jest.mock('@notifee/react-native', () => {
  jest.requireActual('react-native').NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 34,
    addListener: () => {},
    removeListeners: () => {},
  };
  return jest.requireActual('@notifee/react-native');
});
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

const NOW = Date.parse('2025-03-01T11:00:00Z');
const REQUEST = {
  id: 'reminder-1',
  fireAt: NOW + 600_000,
  title: 'Liga 1',
  body: 'Indosiar, 19:00',
  programmeId: 'p1',
  categoryName: 'Pengingat',
};
const EXPECTED_NOTIFICATION = {
  id: 'reminder-1',
  title: 'Liga 1',
  body: 'Indosiar, 19:00',
  data: { programmeId: 'p1', requestedAt: String(NOW) },
  android: {
    channelId: 'reminders',
    importance: AndroidImportance.HIGH,
    sound: 'default',
    category: 'reminder',
    smallIcon: 'ic_notification',
    color: PALETTES.light.primary,
    showTimestamp: true,
    pressAction: { id: 'default', launchActivity: 'default' },
  },
  ios: {
    sound: 'default',
    foregroundPresentationOptions: { banner: true, list: true, sound: true, badge: false },
  },
};

const nativeModule = NativeModules.NotifeeApiModule;
const scheduler = createNotifeeScheduler();

function mockSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
  isChannelBlocked = false,
} = {}) {
  const settings = { authorizationStatus, android: { alarm } };
  nativeModule.getNotificationSettings = async () => settings;
  nativeModule.requestPermission = async () => settings;
  nativeModule.isChannelBlocked = async (channelId) =>
    channelId === 'reminders' && isChannelBlocked;
}

function stubMethod(name, result = undefined) {
  return jest.spyOn(notifee, name).mockResolvedValue(result);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  mockSettings();
  for (const name of ['createChannel', 'createTriggerNotification', 'displayNotification']) {
    nativeModule[name] = async () => {};
    jest.spyOn(notifee, name);
  }
  stubMethod('cancelTriggerNotification');
});

afterEach(() => {
  jest.restoreAllMocks();
});

test('a future request becomes an exact alarm that is allowed while idle', async () => {
  await scheduler.scheduleNotification(REQUEST);

  const expectedTrigger = {
    type: TriggerType.TIMESTAMP,
    timestamp: REQUEST.fireAt,
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  };
  expect(notifee.createTriggerNotification.mock.calls).toEqual([
    [EXPECTED_NOTIFICATION, expectedTrigger],
  ]);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('rescheduling reuses the id and does not cancel the pending trigger first', async () => {
  await scheduler.scheduleNotification(REQUEST);
  await scheduler.scheduleNotification({ ...REQUEST, fireAt: NOW + 60_000 });

  expect(notifee.createTriggerNotification).toHaveBeenLastCalledWith(
    EXPECTED_NOTIFICATION,
    expect.objectContaining({ timestamp: NOW + 60_000 })
  );
  expect(notifee.cancelTriggerNotification).not.toHaveBeenCalled();
});

test.each([-60_000, 0, 1999])(
  'a request with a delay of %i ms is displayed at once in place of its pending trigger',
  async (delayMs) => {
    await scheduler.scheduleNotification({ ...REQUEST, fireAt: NOW + delayMs });

    expect(notifee.cancelTriggerNotification.mock.calls).toEqual([['reminder-1']]);
    expect(notifee.displayNotification.mock.calls).toEqual([[EXPECTED_NOTIFICATION]]);
    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  }
);

test('a request whose fireAt passes during the call is displayed', async () => {
  const scheduling = scheduler.scheduleNotification(REQUEST);
  jest.setSystemTime(REQUEST.fireAt + 1);
  await scheduling;

  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
});

test('a request without a programme passes no programmeId', async () => {
  await scheduler.scheduleNotification({ ...REQUEST, programmeId: null });

  const [notification] = notifee.createTriggerNotification.mock.lastCall;
  expect(notification.data).toStrictEqual({ requestedAt: String(NOW) });
});

test('markup is escaped on Android only', async () => {
  const text = '<b>{{count}}</b> $t(home.title) 100%\n&amp;';
  await scheduler.scheduleNotification({ ...REQUEST, title: text, body: text });

  const expectedText = Platform.select({
    android: '&lt;b&gt;{{count}}&lt;/b&gt; $t(home.title) 100%<br>&amp;amp;',
    ios: text,
  });
  const [notification] = notifee.createTriggerNotification.mock.lastCall;
  expect(notification).toMatchObject({ title: expectedText, body: expectedText });
});

test('a native failure rejects the request', async () => {
  nativeModule.createTriggerNotification = () => Promise.reject(new Error('Alarm limit'));

  await expect(scheduler.scheduleNotification(REQUEST)).rejects.toThrow('Alarm limit');
});

test.each(['DENIED', 'NOT_DETERMINED'])(
  'a request with status %s rejects with PermissionDenied',
  async (statusName) => {
    mockSettings({ authorizationStatus: AuthorizationStatus[statusName] });

    await expect(scheduler.scheduleNotification(REQUEST)).rejects.toThrow(PermissionDenied);
    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  }
);

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('status %s maps to %s', async (statusName, expectedStatus) => {
  mockSettings({ authorizationStatus: AuthorizationStatus[statusName] });

  expect(await scheduler.getPermissionStatus()).toBe(expectedStatus);
  expect(await scheduler.requestPermission()).toBe(expectedStatus);
});

test('requestPermission asks for alerts and sound only', async () => {
  const requestPermission = jest.spyOn(notifee, 'requestPermission');
  await scheduler.requestPermission();

  expect(requestPermission.mock.calls).toEqual([
    [{ alert: true, sound: true, badge: false, carPlay: false }],
  ]);
});

test('cancelNotification passes the id', async () => {
  const cancelNotification = stubMethod('cancelNotification');
  await scheduler.cancelNotification('reminder-1');

  expect(cancelNotification.mock.calls).toEqual([['reminder-1']]);
});

test('listPendingNotificationIds returns the trigger ids', async () => {
  stubMethod('getTriggerNotificationIds', ['reminder-1']);

  expect(await scheduler.listPendingNotificationIds()).toEqual(['reminder-1']);
});

if (Platform.OS === 'android') {
  test('a request creates a high-importance channel with sound', async () => {
    await scheduler.scheduleNotification(REQUEST);

    expect(notifee.createChannel.mock.calls).toEqual([
      [
        {
          id: 'reminders',
          name: 'Pengingat',
          importance: AndroidImportance.HIGH,
          sound: 'default',
        },
      ],
    ]);
  });

  test('a request falls back to an inexact alarm when exact alarms are denied', async () => {
    mockSettings({ alarm: AndroidNotificationSetting.DISABLED });
    await scheduler.scheduleNotification(REQUEST);

    const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
    expect(trigger.alarmManager).toEqual({ type: AlarmType.SET_AND_ALLOW_WHILE_IDLE });
  });

  test('a blocked channel is a denied permission', async () => {
    mockSettings({ isChannelBlocked: true });

    expect(await scheduler.getPermissionStatus()).toBe('denied');
    expect(await scheduler.requestPermission()).toBe('denied');
    await expect(scheduler.scheduleNotification(REQUEST)).rejects.toThrow(PermissionDenied);
  });

  test.each([
    ['DISABLED', { isExactAlarmDenied: true, isBatteryRestricted: false }],
    ['ENABLED', { isExactAlarmDenied: false, isBatteryRestricted: true }],
  ])('alarm setting %s gives the restrictions %j', async (settingName, expected) => {
    mockSettings({ alarm: AndroidNotificationSetting[settingName] });
    stubMethod('isBatteryOptimizationEnabled', expected.isBatteryRestricted);

    expect(await scheduler.getDeliveryRestrictions()).toEqual(expected);
  });

  test.each([
    ['exactAlarms', 'openAlarmPermissionSettings'],
    ['battery', 'openBatteryOptimizationSettings'],
  ])('the %s screen opens through %s', async (screen, methodName) => {
    const openScreen = stubMethod(methodName);
    await scheduler.openSystemSettings(screen);

    expect(openScreen.mock.calls).toEqual([[]]);
  });

  test.each([
    ['AUTHORIZED', false, undefined],
    ['AUTHORIZED', true, 'reminders'],
    ['DENIED', true, undefined],
  ])(
    'with status %s and isChannelBlocked %s, the notifications screen gets the channel id %s',
    async (statusName, isChannelBlocked, expectedChannelId) => {
      mockSettings({ authorizationStatus: AuthorizationStatus[statusName], isChannelBlocked });
      const openScreen = stubMethod('openNotificationSettings');
      await scheduler.openSystemSettings('notifications');

      expect(openScreen.mock.calls).toEqual([[expectedChannelId]]);
    }
  );
} else {
  test('there are no delivery restrictions', async () => {
    expect(await scheduler.getDeliveryRestrictions()).toBeNull();
  });

  test('the notifications screen is the app settings screen', async () => {
    await scheduler.openSystemSettings('notifications');

    expect(openSettings.mock.calls).toEqual([[]]);
  });
}
