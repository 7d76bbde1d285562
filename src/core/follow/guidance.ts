import { getBearingDeg, getDistanceM, type LatLon } from '@core/geo/coordinates';
import type { TrackMatch } from '@core/track/spatialIndex';
import type { TrackGeometry } from '@core/track/track';

import type { TrackGuidance } from './followSession';

/** How far before the end of a segment a user may leave it and still be crossing the gap. */
const MAX_DISTANCE_TO_GAP_M = 200;
const ROUNDING_TOLERANCE_M = 0.01;

/** Points to `gapExit` when the user is inside a gap, otherwise to the `nearest` point. */
export function getGuidance(
  position: LatLon,
  nearest: TrackMatch,
  gapExit: LatLon | null,
): TrackGuidance {
  const target = gapExit ?? { lat: nearest.lat, lon: nearest.lon };
  return {
    target,
    distanceM: getDistanceM(position, target),
    bearingDeg: getBearingDeg(position, target),
    isInGap: gapExit !== null,
  };
}

/**
 * Returns the first point of the next segment when `position` lies between the two ends of a gap
 * that is just ahead of one of `distancesM` along the track.
 */
export function findGapExit(
  { lats, lons, cumDistM, segmentStartIndices }: TrackGeometry,
  position: LatLon,
  distancesM: number[],
): LatLon | null {
  for (const distanceM of distancesM) {
    for (let segmentIndex = 1; segmentIndex < segmentStartIndices.length; segmentIndex++) {
      const exitIndex = segmentStartIndices[segmentIndex]!;
      const distanceToGapM = cumDistM[exitIndex]! - distanceM;
      if (distanceToGapM < -ROUNDING_TOLERANCE_M) continue;
      if (distanceToGapM > MAX_DISTANCE_TO_GAP_M) break;
      const entry = { lat: lats[exitIndex - 1]!, lon: lons[exitIndex - 1]! };
      const exit = { lat: lats[exitIndex]!, lon: lons[exitIndex]! };
      const fartherEndM = Math.max(getDistanceM(position, entry), getDistanceM(position, exit));
      if (fartherEndM <= getDistanceM(entry, exit)) return exit;
    }
  }
  return null;
}
