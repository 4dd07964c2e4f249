import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '../services';

/**
 * `isInternetReachable` is not used: it is false on a working network that blocks Android's
 * connectivity probe. An unknown state counts as online, so that a fetch decides.
 */
function isOnline(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export function createNetworkMonitor(): NetworkMonitor {
  return {
    checkIsOnline: async () => isOnline(await getNetworkStateAsync()),

    subscribe(listener) {
      const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
      return () => subscription.remove();
    },
  };
}
