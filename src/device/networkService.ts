import { fetch } from 'expo/fetch';
import * as Network from 'expo-network';

import type { NetworkService } from '@services/networkService';

/** An unknown state counts as online, so that it never stops a download. */
function isOnline({ isConnected, isInternetReachable }: Network.NetworkState): boolean {
  return isConnected !== false && isInternetReachable !== false;
}

export function createNetworkService(): NetworkService {
  return {
    subscribeToConnectivity(listener) {
      let needsInitialState = true;
      const subscription = Network.addNetworkStateListener((state) => {
        needsInitialState = false;
        listener(isOnline(state));
      });
      void Network.getNetworkStateAsync()
        .then(isOnline, () => true)
        .then((isInitiallyOnline) => {
          if (needsInitialState) listener(isInitiallyOnline);
        });
      return () => {
        needsInitialState = false;
        subscription.remove();
      };
    },
    fetchUrl: (url, signal) => fetch(url, { signal, credentials: 'omit' }),
  };
}
