import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import type { RegionErrorCode } from '@core/offline/offlineRegion';
import type { PermissionState } from '@services/permission';

type GpsSignal = 'good' | 'weak' | 'lost';
type DownloadPace = 'slow' | 'normal' | 'fast';
type DownloadFailure = 'none' | RegionErrorCode;

/** The state of the simulated phone and its user. */
export interface Conditions {
  isWalking: boolean;
  isWalkingBackwards: boolean;
  speedKmh: number;
  /** The follow that `distanceM` refers to. */
  route: { trackId: string; isReversed: boolean } | null;
  distanceM: number;
  /** Displacement from the track, or null when on it. */
  offset: { distanceM: number; bearingDeg: number } | null;
  isFarAway: boolean;
  gpsSignal: GpsSignal;

  foregroundLocation: PermissionState;
  backgroundLocation: PermissionState;
  notifications: PermissionState;
  isLocationApproximate: boolean;
  areLocationServicesOff: boolean;
  arePromptsDenied: boolean;

  isOffline: boolean;
  isTokenMissing: boolean;
  isFreeSpaceLow: boolean;
  areSnapshotsFailing: boolean;
  areWritesFailing: boolean;
  areReadsFailing: boolean;
  downloadPace: DownloadPace;
  downloadFailure: DownloadFailure;
}

const DEFAULT_CONDITIONS: Conditions = {
  isWalking: false,
  isWalkingBackwards: false,
  speedKmh: 4,
  route: null,
  distanceM: 0,
  offset: null,
  isFarAway: false,
  gpsSignal: 'good',

  foregroundLocation: 'undetermined',
  backgroundLocation: 'undetermined',
  notifications: 'undetermined',
  isLocationApproximate: false,
  areLocationServicesOff: false,
  arePromptsDenied: false,

  isOffline: false,
  isTokenMissing: false,
  isFreeSpaceLow: false,
  areSnapshotsFailing: false,
  areWritesFailing: false,
  areReadsFailing: false,
  downloadPace: 'normal',
  downloadFailure: 'none',
};

/** Persisted in localStorage, so that the conditions survive a reload. */
export const conditionsStore = createStore<Conditions>()(
  persist(() => DEFAULT_CONDITIONS, { name: 'senda-preview/conditions' }),
);
