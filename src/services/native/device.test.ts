import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { AppState, Platform } from 'react-native';

import { createDevice } from './device';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageCode: 'in', languageTag: 'id-ID' },
    { languageCode: 'en', languageTag: 'en-GB' },
  ],
}));

const device = createDevice();
const subscription = { remove: jest.fn() };
const addEventListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue(subscription);

test('getLanguageCode returns id for a first locale with the obsolete code in', () => {
  expect(device.getLanguageCode()).toBe('id');
});

test('subscribeToResume reports only the active state', () => {
  const listener = jest.fn();
  device.subscribeToResume(listener);
  const [eventName, emitState] = addEventListener.mock.lastCall;
  for (const state of ['inactive', 'background', 'active']) emitState(state);

  expect(eventName).toBe('change');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('unsubscribing removes the AppState listener', () => {
  const unsubscribe = device.subscribeToResume(jest.fn());
  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

test('playHaptic uses the light haptic of the platform', () => {
  device.playHaptic();

  expect(performAndroidHapticsAsync.mock.calls).toEqual(
    Platform.select({ android: [['context-click']], ios: [] })
  );
  expect(impactAsync.mock.calls).toEqual(Platform.select({ android: [], ios: [['light']] }));
});
