import { createFakeKeyValueStore } from '@dev/fakes/fakeKeyValueStore';
import { createFakeSystemService } from '@dev/fakes/fakeSystemService';
import { createI18n } from '@i18n/createI18n';
import { createLibraryHarness, restartLibrary } from '@test/stores/libraryHarness';

import { createSettingsStore } from './settingsStore';
import { createToastStore } from './toastStore';

const STORED_SETTINGS = '{"schemaVersion":1,"language":"es","thresholdM":120}';

test("starts in the phone's language", () => {
  const system = createFakeSystemService();
  system.setLocaleTags(['de-CH', 'fr-CH']);
  const i18n = createI18n();
  const services = { system, keyValueStore: createFakeKeyValueStore() };
  createSettingsStore(services, { i18n, toasts: createToastStore() });
  expect(i18n.language).toBe('fr');
});

test('loads stored values over the defaults', async () => {
  const { getSettings, i18n } = createLibraryHarness({ settings: STORED_SETTINGS });
  await getSettings().loadSettings();
  expect(getSettings()).toMatchObject({
    isLoaded: true,
    settings: { thresholdM: 120, beep: true },
  });
  expect(i18n.language).toBe('es');
});

test('reads the stored settings once', async () => {
  const { getSettings, keyValueStore } = createLibraryHarness();
  await Promise.all([getSettings().loadSettings(), getSettings().loadSettings()]);
  expect(keyValueStore.readKeys).toEqual(['settings']);
});

test('changes the language and the formatter before the write ends', () => {
  const { getSettings, i18n } = createLibraryHarness();
  void getSettings().updateSettings({ language: 'fr', units: 'imperial' });
  expect(i18n.language).toBe('fr');
  expect(getSettings().formatter.getDistanceQuantity(2414)).toEqual({ value: '1,5', unit: 'mi' });
});

test('keeps the formatter when a change does not concern it', async () => {
  const { getSettings } = createLibraryHarness();
  const { formatter } = getSettings();
  await getSettings().updateSettings({ beep: false });
  expect(getSettings().formatter).toBe(formatter);
});

test('stores the last of several concurrent changes', async () => {
  const harness = createLibraryHarness();
  await Promise.all(
    [60, 70, 80].map((thresholdM) => harness.getSettings().updateSettings({ thresholdM })),
  );
  expect((await restartLibrary(harness)).getSettings().settings.thresholdM).toBe(80);
});

test('a change made during the load keeps both itself and the other stored values', async () => {
  const harness = createLibraryHarness({ settings: STORED_SETTINGS });
  const { loadSettings, updateSettings } = harness.getSettings();
  await Promise.all([loadSettings(), updateSettings({ thresholdM: 30 })]);
  for (const { getSettings } of [harness, await restartLibrary(harness)]) {
    expect(getSettings().settings).toMatchObject({ language: 'es', thresholdM: 30 });
  }
});

test('rejects a threshold out of range', async () => {
  const { getSettings } = createLibraryHarness();
  await expect(getSettings().updateSettings({ thresholdM: 501 })).rejects.toThrow('thresholdM');
  expect(getSettings().settings.thresholdM).toBe(50);
});

test('a failed write shows a toast and keeps the change', async () => {
  const { getSettings, getToastKey, keyValueStore } = createLibraryHarness();
  keyValueStore.setWritesFailing(true);
  await getSettings().updateSettings({ theme: 'dark' });
  expect(getToastKey()).toBe('writeFailed');
  expect(getSettings().settings.theme).toBe('dark');
});

test('the next write also saves a change whose write failed', async () => {
  const harness = createLibraryHarness();
  harness.keyValueStore.failWrite(1);
  await harness.getSettings().updateSettings({ theme: 'dark' });
  await harness.getSettings().updateSettings({ beep: false });
  expect((await restartLibrary(harness)).getSettings().settings.theme).toBe('dark');
});

test.each([
  ['malformed', '{"schemaVer'],
  ['out-of-range', '{"schemaVersion":1,"thresholdM":5}'],
  ['newer', '{"schemaVersion":2,"thresholdM":120}'],
])('a %s record gives the defaults and a toast, and is left untouched', async (_, text) => {
  const { getSettings, getToastKey, keyValueStore } = createLibraryHarness({ settings: text });
  await getSettings().loadSettings();
  expect(getSettings()).toMatchObject({ isLoaded: true, settings: { thresholdM: 50 } });
  expect(getToastKey()).toBe('settingsUnreadable');
  expect(keyValueStore.writes).toEqual([]);
});

test('a change does not overwrite a record from a newer version', async () => {
  const harness = createLibraryHarness({ settings: '{"schemaVersion":2}' });
  await harness.getSettings().updateSettings({ beep: false });
  expect(harness.keyValueStore.writes).toEqual([]);
  expect(harness.getToastKey()).toBe('writeFailed');
});

test('a change after a failed read does not lose the stored values', async () => {
  const harness = createLibraryHarness({ settings: STORED_SETTINGS });
  harness.keyValueStore.setReadsFailing(true);
  await harness.getSettings().loadSettings();
  harness.keyValueStore.setReadsFailing(false);
  await harness.getSettings().updateSettings({ beep: false });
  const { settings } = (await restartLibrary(harness)).getSettings();
  expect(settings).toMatchObject({ thresholdM: 120, beep: false });
});
