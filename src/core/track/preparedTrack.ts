import type { LatLon } from '@core/geo/coordinates';

import type { DistanceSeries } from './distanceSeries';
import type { ElevationIndex } from './elevationIndex';
import type { SmoothedProfile } from './smoothedProfile';
import type { SpatialIndex } from './spatialIndex';
import type { Profile, TrackGeometry, Waypoint } from './track';

export interface Climb {
  startM: number;
  endM: number;
  gainM: number;
  averageGradePercent: number;
}

/** One passage of the track by a waypoint. An out-and-back passes most waypoints twice. */
export interface WaypointPass {
  waypoint: Waypoint;
  distanceM: number;
  /** How far the waypoint is from the track here. */
  deviationM: number;
}

/** A stored track, oriented in the direction of travel and ready to draw and follow. */
export interface PreparedTrack {
  id: string;
  isReversed: boolean;
  profile: Profile;
  geometry: TrackGeometry;
  distanceM: number;
  isLoop: boolean;
  /** Gain and estimated duration in the direction of travel. They equal the summary's. */
  gainM: number | null;
  durationS: number;
  hasElevation: boolean;
  /** Indices into `geometry` of the simplified line to draw, one array per segment. */
  lineIndices: number[][];
  waypoints: Waypoint[];
  /** Sorted by `distanceM`. */
  waypointPasses: WaypointPass[];
  /** Sorted by `startM`. */
  climbs: Climb[];
  /** The largest absolute smoothed grade over 100 m. */
  steepestGradePercent: number | null;
  spatialIndex: SpatialIndex;
  /** The remaining fields serve `trackQueries`. */
  elevationIndex: ElevationIndex;
  smoothedProfile: SmoothedProfile;
  cumulativeGainM: DistanceSeries;
  cumulativeDurationS: DistanceSeries;
}

export interface TrackPosition extends LatLon {
  distanceM: number;
  eleM: number | null;
  gradePercent: number | null;
}

/** What lies between two distances along a track. */
export interface TrackInterval {
  distanceM: number;
  gainM: number | null;
  durationS: number;
}

export interface ElevationSample {
  distanceM: number;
  eleM: number;
}
