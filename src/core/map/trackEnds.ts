import { getDistanceM, type LatLon } from '@core/geo/coordinates';
import type { PreparedTrack } from '@core/track/preparedTrack';
import { getTrackPosition } from '@core/track/trackQueries';

import type { PointOfInterest } from './pointOfInterest';

const MAX_WAYPOINT_DISTANCE_M = 50;

export interface TrackEnd extends LatLon {
  kind: 'start' | 'finish' | 'both';
  /** The waypoint that the end's marker covers, such as the hut at the end of a stage. */
  waypoint: PointOfInterest | undefined;
}

/** Returns the finish and then the start, or one end for a loop. */
export function getTrackEnds(track: PreparedTrack, waypoints: PointOfInterest[]): TrackEnd[] {
  function createEnd(kind: TrackEnd['kind'], distanceM: number): TrackEnd {
    const { lat, lon } = getTrackPosition(track, distanceM);
    const waypoint = waypoints.find(
      (point) => getDistanceM(point, { lat, lon }) <= MAX_WAYPOINT_DISTANCE_M,
    );
    return { kind, lat, lon, waypoint };
  }
  return track.isLoop
    ? [createEnd('both', 0)]
    : [createEnd('finish', track.distanceM), createEnd('start', 0)];
}
