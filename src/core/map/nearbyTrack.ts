import { getDistanceM, type LatLon } from '@core/geo/coordinates';
import type { TrackSummary } from '@core/track/track';

const MAX_START_DISTANCE_M = 20_000;

/** Returns the track whose start is nearest to `position`, if one starts within 20 km. */
export function findNearbyTrack(tracks: TrackSummary[], position: LatLon) {
  let nearest: { summary: TrackSummary; distanceM: number } | null = null;
  for (const summary of tracks) {
    const distanceM = getDistanceM(position, summary.isReversed ? summary.end : summary.start);
    if (distanceM < (nearest?.distanceM ?? MAX_START_DISTANCE_M)) nearest = { summary, distanceM };
  }
  return nearest;
}
