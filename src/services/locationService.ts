import type { Fix } from '@core/follow/fix';

import type { PermissionState } from './permission';
import type { Unsubscribe } from './subscription';

export interface LocationAccess {
  foregroundLocation: PermissionState;
  backgroundLocation: PermissionState;
  /** False when the user granted approximate location only. */
  isLocationPrecise: boolean;
  areLocationServicesEnabled: boolean;
}

export interface BackgroundTaskOptions {
  /** Android only. iOS delivers about one fix a second. */
  intervalMs: number;
  /** The text of Android's foreground service notification. */
  notificationTitle: string;
  notificationBody: string;
}

export interface LocationService {
  /** Never shows a prompt. */
  getAccess(): Promise<LocationAccess>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  /** Opens the system's location switch where the platform allows it, else the app's settings. */
  openLocationSettings(): Promise<void>;
  /** Reports about one fix a second, only while the app is active. */
  watchFixes(listener: (fix: Fix) => void): Promise<Unsubscribe>;
  /** Reports the compass heading, clockwise from north, in [0, 360). */
  watchHeading(listener: (headingDeg: number) => void): Promise<Unsubscribe>;
  /**
   * Starts or restarts the task, whose fixes go to the handler that the entry point registered.
   * Android rejects the call unless the app is active.
   */
  startBackgroundTask(options: BackgroundTaskOptions): Promise<void>;
  /** Does nothing when the task is not running. */
  stopBackgroundTask(): Promise<void>;
}
