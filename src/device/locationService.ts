import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { Fix } from '@core/follow/fix';
import type { LocationService } from '@services/locationService';

import { toPermissionState } from './permissionState';

/** The system stores this name with the running task, so it must not change between releases. */
export const LOCATION_TASK_NAME = 'senda-follow-location';

const WATCH_INTERVAL_MS = 1000;

export function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    speedMps: coords.speed,
    accuracyM: coords.accuracy,
    timestamp,
  };
}

export function createLocationService(): LocationService {
  const isAndroid = Platform.OS === 'android';
  const fixOptions = {
    accuracy: isAndroid ? Location.Accuracy.High : Location.Accuracy.Highest,
    // With a distance filter, a user who stands still off the track would get no further fix.
    distanceInterval: 0,
  };

  return {
    async getAccess() {
      const [foreground, background, areLocationServicesEnabled] = await Promise.all([
        Location.getForegroundPermissionsAsync(),
        Location.getBackgroundPermissionsAsync(),
        Location.hasServicesEnabledAsync(),
      ]);
      return {
        foregroundLocation: toPermissionState(foreground),
        backgroundLocation: toPermissionState(background),
        isLocationPrecise:
          foreground.android?.accuracy !== 'coarse' && foreground.ios?.accuracy !== 'reduced',
        areLocationServicesEnabled,
      };
    },

    async requestForegroundPermission() {
      await Location.requestForegroundPermissionsAsync();
    },

    async requestBackgroundPermission() {
      await Location.requestBackgroundPermissionsAsync();
    },

    openLocationSettings: () =>
      isAndroid
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),

    async watchFixes(listener) {
      const subscription = await Location.watchPositionAsync(
        // Android's dialog asks for network location, and declining it would reject the watch.
        { ...fixOptions, timeInterval: WATCH_INTERVAL_MS, mayShowUserSettingsDialog: false },
        (location) => listener(toFix(location)),
      );
      return () => subscription.remove();
    },

    async watchHeading(listener) {
      // `trueHeading` is negative until the phone knows the magnetic declination.
      const subscription = await Location.watchHeadingAsync(({ trueHeading, magHeading }) =>
        listener(((trueHeading < 0 ? magHeading : trueHeading) + 360) % 360),
      );
      return () => subscription.remove();
    },

    startBackgroundTask: ({ intervalMs, notificationTitle, notificationBody }) =>
      Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
        ...fixOptions,
        timeInterval: intervalMs,
        // The native default is true, and iOS does not resume after a pause.
        pausesUpdatesAutomatically: false,
        activityType: Location.ActivityType.Fitness,
        showsBackgroundLocationIndicator: true,
        foregroundService: { notificationTitle, notificationBody, killServiceOnDestroy: false },
      }),

    async stopBackgroundTask() {
      // Stopping an unregistered task throws.
      if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
      }
    },
  };
}
