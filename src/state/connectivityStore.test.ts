import { createFakeNetworkService } from '@dev/fakes/fakeNetworkService';

import { createConnectivityStore } from './connectivityStore';

test('starts offline in airplane mode, and follows the connection back', () => {
  const network = createFakeNetworkService();
  network.setOnline(false);

  const store = createConnectivityStore(network);
  expect(store.getState().isOnline).toBe(false);

  network.setOnline(true);
  expect(store.getState().isOnline).toBe(true);
});
