import { fetch } from 'expo/fetch';
import * as Network from 'expo-network';

import { createNetworkService } from './networkService';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
}));

const network = jest.mocked(Network);
const flushPromises = () => new Promise((resolve) => setTimeout(resolve, 0));

function subscribe() {
  const states: boolean[] = [];
  const unsubscribe = createNetworkService().subscribeToConnectivity((state) => states.push(state));
  return { states, unsubscribe, emitState: network.addNetworkStateListener.mock.lastCall![0] };
}

test('fetches with the signal and without cookies', async () => {
  const { signal } = new AbortController();
  await createNetworkService().fetchUrl('https://example.org/a', signal);
  expect(fetch).toHaveBeenCalledWith('https://example.org/a', { signal, credentials: 'omit' });
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false }, false],
  [{}, true],
])('reports the initial state %j as isOnline=%s', async (state, isOnline) => {
  network.getNetworkStateAsync.mockResolvedValue(state);
  const { states } = subscribe();
  await flushPromises();
  expect(states).toEqual([isOnline]);
});

test('ignores an initial state that arrives after a change', async () => {
  network.getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  const { states, emitState } = subscribe();
  emitState({ isConnected: false });
  await flushPromises();
  expect(states).toEqual([false]);
});

test('reports nothing after unsubscribing', async () => {
  network.getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  const { states, unsubscribe } = subscribe();
  unsubscribe();
  await flushPromises();
  expect(states).toEqual([]);
});
