import AsyncStorage from '@react-native-async-storage/async-storage';

import { createKeyValueStore } from './keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const keyValueStore = createKeyValueStore();

beforeEach(() => AsyncStorage.clear());

test('returns values in the order of the keys, with null for an absent key', async () => {
  await keyValueStore.setItem('a', '1');
  await keyValueStore.setItem('b', '2');
  expect(await keyValueStore.getItems(['b', 'absent', 'a'])).toEqual(['2', null, '1']);
});

test('lists the keys that remain after a removal', async () => {
  for (const key of ['a', 'b', 'c']) await keyValueStore.setItem(key, '1');
  await keyValueStore.removeItems(['a', 'c']);
  expect(await keyValueStore.listKeys()).toEqual(['b']);
});

test('rejects a failed read instead of reporting absent keys', async () => {
  jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(new Error('Database error'));
  await expect(keyValueStore.getItems(['a'])).rejects.toThrow('Database error');
});
