import { createMMKV } from 'react-native-mmkv';

import { createNativeServices } from './nativeServices';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn(({ id }) => ({ id })) }));
jest.mock('react-native-webview', () => ({}));
jest.mock('./backgroundRefresh', () => ({ createBackgroundRefresh: jest.fn() }));
jest.mock('./expoCalendarGateway', () => ({ createExpoCalendarGateway: jest.fn() }));
jest.mock('./notifeeScheduler', () => ({ createNotifeeScheduler: jest.fn() }));

test('user data and the guide cache are separate MMKV instances that recover from errors', () => {
  const services = createNativeServices({ guideStorageId: 'guide' });

  expect(createMMKV.mock.calls).toEqual([
    [{ id: 'user', recoveryStrategy: 'recover-on-error' }],
    [{ id: 'guide', recoveryStrategy: 'recover-on-error' }],
  ]);
  expect(services).toMatchObject({ userStorage: { id: 'user' }, guideStorage: { id: 'guide' } });
});
