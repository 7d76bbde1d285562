import { createStore, type StoreApi } from 'zustand';

import type { Fix } from '@core/follow/fix';
import type { FollowSession } from '@core/follow/followSession';

export type GpsStatus = 'off' | 'waiting' | 'good' | 'weak' | 'lost';

/** Everything that changes with each fix. It is not updated while the app is in the background. */
interface PositionState {
  fix: Fix | null;
  /** Smoothed. Null when there is no recent fix. */
  speedMps: number | null;
  /** The direction of travel while moving, otherwise the compass heading. */
  headingDeg: number | null;
  gpsStatus: GpsStatus;
  session: FollowSession | null;
}

export type PositionStore = StoreApi<PositionState>;

export function createPositionStore(): PositionStore {
  return createStore<PositionState>(() => ({
    fix: null,
    speedMps: null,
    headingDeg: null,
    gpsStatus: 'off',
    session: null,
  }));
}
