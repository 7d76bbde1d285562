import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { createLocationService, LOCATION_TASK_NAME } from './locationService';

jest.mock('expo-linking', () => ({ sendIntent: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4, Highest: 5 },
  ActivityType: { Fitness: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';
const expectedAccuracy = isAndroid ? Location.Accuracy.High : Location.Accuracy.Highest;
const mockedLocation = jest.requireMock<Record<keyof typeof Location, jest.Mock>>('expo-location');
const remove = jest.fn();

function stubPermissions(foreground: object, background: object = foreground): void {
  mockedLocation.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  mockedLocation.getBackgroundPermissionsAsync.mockResolvedValue(background);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockedLocation.watchPositionAsync.mockResolvedValue({ remove });
  mockedLocation.watchHeadingAsync.mockResolvedValue({ remove });
});

test('reports a refused permission as denied only when it cannot be requested again', async () => {
  stubPermissions(
    { status: 'denied', canAskAgain: true },
    { status: 'denied', canAskAgain: false },
  );
  expect(await createLocationService().getAccess()).toMatchObject({
    foregroundLocation: 'undetermined',
    backgroundLocation: 'denied',
  });
});

test.each([
  [{ android: { accuracy: 'fine' } }, true],
  [{ android: { accuracy: 'coarse' } }, false],
  [{ ios: { accuracy: 'full' } }, true],
  [{ ios: { accuracy: 'reduced' } }, false],
])('reads the precision of a granted permission with %j', async (details, isLocationPrecise) => {
  stubPermissions({ status: 'granted', canAskAgain: true, ...details });
  expect(await createLocationService().getAccess()).toMatchObject({
    foregroundLocation: 'granted',
    isLocationPrecise,
  });
});

test('watches every second with no distance filter and no system dialog', async () => {
  await createLocationService().watchFixes(jest.fn());
  expect(mockedLocation.watchPositionAsync.mock.calls[0][0]).toEqual({
    accuracy: expectedAccuracy,
    distanceInterval: 0,
    timeInterval: 1000,
    mayShowUserSettingsDialog: false,
  });
});

test('passes a watched location on as a fix', async () => {
  const listener = jest.fn();
  await createLocationService().watchFixes(listener);
  const coords = { latitude: 45, longitude: 6, speed: -1, accuracy: null };
  mockedLocation.watchPositionAsync.mock.calls[0][1]({ coords, timestamp: 7 });
  expect(listener).toHaveBeenCalledWith({
    lat: 45,
    lon: 6,
    speedMps: -1,
    accuracyM: null,
    timestamp: 7,
  });
});

test('removes the native subscription on unsubscribe', async () => {
  const unsubscribe = await createLocationService().watchFixes(jest.fn());
  unsubscribe();
  expect(remove).toHaveBeenCalledTimes(1);
});

test.each([
  [{ trueHeading: 92, magHeading: 90 }, 92],
  [{ trueHeading: -1, magHeading: 90 }, 90],
])('reports the heading %j as %d', async (heading, expectedDeg) => {
  const listener = jest.fn();
  await createLocationService().watchHeading(listener);
  mockedLocation.watchHeadingAsync.mock.calls[0][0](heading);
  expect(listener).toHaveBeenCalledWith(expectedDeg);
});

test('starts a task that never pauses and survives a swipe-away', async () => {
  const text = { notificationTitle: 'Following Ridge', notificationBody: 'Body' };
  await createLocationService().startBackgroundTask({ intervalMs: 5000, ...text });
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(LOCATION_TASK_NAME, {
    accuracy: expectedAccuracy,
    distanceInterval: 0,
    timeInterval: 5000,
    pausesUpdatesAutomatically: false,
    activityType: Location.ActivityType.Fitness,
    showsBackgroundLocationIndicator: true,
    foregroundService: { ...text, killServiceOnDestroy: false },
  });
});

test.each([
  [true, [[LOCATION_TASK_NAME]]],
  [false, []],
])('stops the task only if it has started (%s)', async (hasStarted, expectedCalls) => {
  mockedLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);
  await createLocationService().stopBackgroundTask();
  expect(mockedLocation.stopLocationUpdatesAsync.mock.calls).toEqual(expectedCalls);
});

test('opens the location switch on Android and the app settings on iOS', async () => {
  await createLocationService().openLocationSettings();
  expect(jest.mocked(Linking.sendIntent).mock.calls).toEqual(
    isAndroid ? [['android.settings.LOCATION_SOURCE_SETTINGS']] : [],
  );
  expect(Linking.openSettings).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});
