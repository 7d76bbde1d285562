import { clear, del, entries, keys, set } from 'idb-keyval';

import { createFakeKeyValueStore, type FakeKeyValueStore } from '@dev/fakes/fakeKeyValueStore';

/** Returns the fake store, mirrored to IndexedDB because large tracks exceed localStorage. */
export async function loadKeyValueStore(): Promise<FakeKeyValueStore> {
  return createFakeKeyValueStore({
    initialEntries: Object.fromEntries(await entries<string, string>()),
    onChange: (key, value) => void (value === null ? del(key) : set(key, value)),
  });
}

export async function restartApp(): Promise<void> {
  // IndexedDB runs this read after every pending write.
  await keys();
  location.assign('/');
}

export async function resetBrowserStorage(): Promise<void> {
  await clear();
  localStorage.clear();
  location.assign('/');
}
