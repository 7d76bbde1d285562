import { getWaypointCategory } from '@core/map/waypointCategory';
import type { Checkpoint } from '@core/scheduling/checkpoint';

import type { WaypointPass } from './preparedTrack';
import { findMatchesWithin, type SpatialIndex } from './spatialIndex';
import type { Waypoint } from './track';

const PASS_RADIUS_M = 50;
/** Huts and campsites often stand a short walk from the path. */
const OVERNIGHT_PASS_RADIUS_M = 200;
/** A passage this much farther than the nearest one is another bend, such as a switchback above. */
const PASS_TOLERANCE_M = 30;

/** Returns every passage of the track by a waypoint, sorted by distance along the track. */
export async function findWaypointPasses(
  waypoints: Waypoint[],
  spatialIndex: SpatialIndex,
  checkpoint: Checkpoint,
): Promise<WaypointPass[]> {
  const passes: WaypointPass[] = [];
  for (const waypoint of waypoints) {
    const matches = findMatchesWithin(spatialIndex, waypoint, getPassRadiusM(waypoint));
    const maxDeviationM = Math.min(...matches.map((match) => match.deviationM)) + PASS_TOLERANCE_M;
    for (const { distanceM, deviationM } of matches) {
      if (deviationM <= maxDeviationM) passes.push({ waypoint, distanceM, deviationM });
    }
    await checkpoint();
  }
  return passes.sort((first, second) => first.distanceM - second.distanceM);
}

function getPassRadiusM(waypoint: Waypoint): number {
  const category = getWaypointCategory(waypoint);
  return category === 'shelter' || category === 'campsite'
    ? OVERNIGHT_PASS_RADIUS_M
    : PASS_RADIUS_M;
}
