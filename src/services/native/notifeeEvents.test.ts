import notifee, { EventType } from '@notifee/react-native';

import { createNotifeeEvents } from './notifeeEvents';

jest.mock('@notifee/react-native', () => {
  jest.requireActual('react-native').NativeModules.NotifeeApiModule = {
    addListener: () => {},
    removeListeners: () => {},
  };
  return jest.requireActual('@notifee/react-native');
});

const NOTIFICATION = { id: 'reminder-1', data: { programmeId: 'p1', requestedAt: '1000' } };
const EXPECTED_PRESS = { type: 'pressed', notificationId: 'reminder-1', programmeId: 'p1' };

function createSubscription(initialNotification = null) {
  const observers = {};
  jest.spyOn(notifee, 'onBackgroundEvent').mockImplementation((observer) => {
    observers.background = observer;
  });
  jest.spyOn(notifee, 'onForegroundEvent').mockImplementation((observer) => {
    observers.foreground = observer;
    return () => delete observers.foreground;
  });
  jest
    .spyOn(notifee, 'getInitialNotification')
    .mockResolvedValue(initialNotification && { notification: initialNotification });

  const { getLaunchEvent, subscribe } = createNotifeeEvents();
  const listener = jest.fn();
  return {
    getLaunchEvent,
    listener,
    unsubscribe: subscribe(listener),
    emitEvent: (appState, type, notification = NOTIFICATION) =>
      observers[appState]?.({ type, detail: { notification } }),
  };
}

describe.each(['foreground', 'background'])('in the %s', (appState) => {
  test('a delivery and its press are both reported', async () => {
    const { emitEvent, listener } = createSubscription();
    await emitEvent(appState, EventType.DELIVERED);
    await emitEvent(appState, EventType.PRESS);

    expect(listener.mock.calls).toEqual([
      [{ ...EXPECTED_PRESS, type: 'delivered' }],
      [EXPECTED_PRESS],
    ]);
  });

  test('other event types are ignored', async () => {
    const { emitEvent, listener } = createSubscription();
    await emitEvent(appState, EventType.DISMISSED);
    await emitEvent(appState, EventType.APP_BLOCKED, null);

    expect(listener).not.toHaveBeenCalled();
  });

  test('nothing is reported after unsubscribe', async () => {
    const { emitEvent, listener, unsubscribe } = createSubscription();
    unsubscribe();
    await emitEvent(appState, EventType.PRESS);

    expect(listener).not.toHaveBeenCalled();
  });
});

test('the background handler settles with the listener', async () => {
  const { emitEvent, listener } = createSubscription();
  listener.mockRejectedValue(new Error('Write failed'));

  await expect(emitEvent('background', EventType.DELIVERED)).rejects.toThrow('Write failed');
});

test('a launch without a press has no launch event', async () => {
  expect(await createSubscription().getLaunchEvent()).toBeNull();
});

test('a launch press that the listener received is not a launch event', async () => {
  const { emitEvent, getLaunchEvent, listener } = createSubscription(NOTIFICATION);
  await emitEvent('background', EventType.PRESS);

  expect(await getLaunchEvent()).toBeNull();
  expect(listener.mock.calls).toEqual([[EXPECTED_PRESS]]);
});

test('a launch event is not reported again', async () => {
  const { emitEvent, getLaunchEvent, listener } = createSubscription(NOTIFICATION);
  expect(await getLaunchEvent()).toEqual(EXPECTED_PRESS);
  await emitEvent('foreground', EventType.PRESS);

  expect(listener).not.toHaveBeenCalled();
  expect(await getLaunchEvent()).toBeNull();
});

test('a press on a later request with the same id is reported', async () => {
  const { emitEvent, listener } = createSubscription();
  await emitEvent('foreground', EventType.PRESS, { id: 'test', data: { requestedAt: '1000' } });
  await emitEvent('foreground', EventType.PRESS, { id: 'test', data: { requestedAt: '2000' } });

  const expectedEvent = { type: 'pressed', notificationId: 'test', programmeId: null };
  expect(listener.mock.calls).toEqual([[expectedEvent], [expectedEvent]]);
});
