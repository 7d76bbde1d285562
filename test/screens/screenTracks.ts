import type { LatLon } from '@core/geo/coordinates';
import type { Waypoint } from '@core/track/track';

import {
  createPoint,
  createProfilePoints,
  type SyntheticPoint,
} from '@test/tracks/syntheticTracks';

export interface TrackSeed {
  name: string;
  points: SyntheticPoint[] | SyntheticPoint[][];
  waypoints?: (LatLon & Partial<Waypoint>)[];
}

/**
 * 3 km due north, so a fix's `eastM` is its deviation and its `northM` is its progress. It is flat
 * at 1,000 m, climbs 200 m from km 1 to km 2, and descends 100 m.
 */
export const RIDGE: TrackSeed = {
  name: 'Ridge',
  points: createProfilePoints([
    [0, 1000],
    [1000, 1000],
    [2000, 1200],
    [2100, 1200],
    [2600, 1100],
    [3000, 1100],
  ]),
  waypoints: [{ ...createPoint(0, 500), name: 'Old spring', symbol: 'Drinking Water' }],
};

/** Returns a straight track due east with no elevations. */
export function createFlatTrack(name: string, lengthM: number): TrackSeed {
  return { name, points: [createPoint(0, 0), createPoint(lengthM, 0)] };
}
