import { createStore, type StoreApi } from 'zustand';

import type { NetworkService } from '@services/networkService';

interface ConnectivityState {
  isOnline: boolean;
}

export type ConnectivityStore = StoreApi<ConnectivityState>;

export function createConnectivityStore(network: NetworkService): ConnectivityStore {
  const store = createStore<ConnectivityState>(() => ({ isOnline: true }));
  network.subscribeToConnectivity((isOnline) => store.setState({ isOnline }));
  return store;
}
