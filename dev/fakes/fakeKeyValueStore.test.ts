import { createFakeKeyValueStore } from './fakeKeyValueStore';

test('refuses a value over 2 MB of UTF-8', async () => {
  const write = createFakeKeyValueStore().setItem('key', 'é'.repeat(1024 * 1024 + 1));
  await expect(write).rejects.toThrow('2097154 bytes');
});

test('refuses a write beyond the capacity until space is freed', async () => {
  const store = createFakeKeyValueStore({ initialEntries: { a: '123' }, capacityBytes: 5 });
  await expect(store.setItem('b', '123')).rejects.toThrow('capacityBytes=5');
  await store.removeItems(['a']);
  await store.setItem('b', '123');
  expect(store.getEntries()).toEqual({ b: '123' });
});

test.each([
  ['failWrite', ['a', 'c']],
  ['interruptAtWrite', ['a']],
] as const)('%s(2) keeps the keys %j of three writes', async (method, expectedKeys) => {
  const store = createFakeKeyValueStore();
  store[method](2);
  await Promise.allSettled(['a', 'b', 'c'].map((key) => store.setItem(key, '1')));
  expect(await store.listKeys()).toEqual(expectedKeys);
});
