import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { createNetworkMonitor } from './networkMonitor';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const monitor = createNetworkMonitor();

describe.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
  [{}, true],
])('with the network state %j', (state, expected) => {
  test(`checkIsOnline returns ${expected}`, async () => {
    getNetworkStateAsync.mockResolvedValue(state);

    expect(await monitor.checkIsOnline()).toBe(expected);
  });

  test(`subscribe reports ${expected}`, () => {
    const listener = jest.fn();
    monitor.subscribe(listener);
    const [emitState] = addNetworkStateListener.mock.lastCall;
    emitState(state);

    expect(listener.mock.calls).toEqual([[expected]]);
  });
});

test('unsubscribing removes the network listener', () => {
  const subscription = { remove: jest.fn() };
  addNetworkStateListener.mockReturnValue(subscription);
  const unsubscribe = monitor.subscribe(jest.fn());
  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
