import { createFakeServices } from '@dev/fakes/createFakeServices';

import { createPermissionStore } from './permissionStore';

function createUndeterminedStore() {
  const services = createFakeServices();
  services.location.setAccess({
    foregroundLocation: 'undetermined',
    backgroundLocation: 'undetermined',
  });
  services.alerts.notificationPermission = 'undetermined';
  return { ...services, store: createPermissionStore(services) };
}

test('a refresh reads every permission and shows no prompt', async () => {
  const { store, location, alerts } = createUndeterminedStore();
  await store.getState().refreshPermissions();
  expect(store.getState().permissions).toEqual({
    foregroundLocation: 'undetermined',
    backgroundLocation: 'undetermined',
    notifications: 'undetermined',
    isLocationPrecise: true,
    areLocationServicesEnabled: true,
  });
  expect([location.shownPrompts, alerts.shownPromptCount]).toEqual([[], 0]);
});

test.each(['foregroundLocation', 'backgroundLocation', 'notifications'] as const)(
  'a request for %s stores the answer',
  async (name) => {
    const { store } = createUndeterminedStore();
    await store.getState().requestPermission(name);
    expect(store.getState().permissions?.[name]).toBe('granted');
  },
);

test('a refused request stores the refusal', async () => {
  const { store, location } = createUndeterminedStore();
  location.promptAnswers.foregroundLocation = 'denied';
  await store.getState().requestPermission('foregroundLocation');
  expect(store.getState().permissions?.foregroundLocation).toBe('denied');
});

test('a double tap requests once, and both calls wait for the answer', async () => {
  const { store, location } = createUndeterminedStore();
  const requestPermission = jest.spyOn(location, 'requestForegroundPermission');
  void store.getState().requestPermission('foregroundLocation');
  await store.getState().requestPermission('foregroundLocation');
  expect(requestPermission).toHaveBeenCalledTimes(1);
  expect(store.getState().permissions?.foregroundLocation).toBe('granted');
});

test('a failed check keeps the last known permissions', async () => {
  const { store, location } = createUndeterminedStore();
  await store.getState().refreshPermissions();
  const { permissions } = store.getState();
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(location, 'getAccess').mockRejectedValue(new Error('No location manager.'));
  await store.getState().refreshPermissions();
  warn.mockRestore();
  expect(store.getState().permissions).toBe(permissions);
});

test('opens the location settings', async () => {
  const { store, location } = createUndeterminedStore();
  await store.getState().openLocationSettings();
  expect(location.openedSettingsCount).toBe(1);
});
