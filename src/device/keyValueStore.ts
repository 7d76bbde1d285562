import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@services/keyValueStore';

/** AsyncStorage itself splits long key lists to stay under SQLite's 999 variables on Android. */
export function createKeyValueStore(): KeyValueStore {
  return {
    listKeys: () => AsyncStorage.getAllKeys(),
    async getItems(keys) {
      const entries = await AsyncStorage.multiGet(keys);
      // Despite its type, multiGet gives undefined for a key that the native module leaves out.
      return entries.map(([, value]) => value ?? null);
    },
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItems: (keys) => AsyncStorage.multiRemove(keys),
  };
}
