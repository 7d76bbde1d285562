import type { Fix } from '@core/follow/fix';
import {
  getBearingDeg,
  offsetPosition,
  RADIANS_PER_DEGREE,
  type LatLon,
} from '@core/geo/coordinates';
import type { PreparedTrack } from '@core/track/preparedTrack';
import { findNearestMatch } from '@core/track/spatialIndex';
import { getTrackPosition } from '@core/track/trackQueries';

import type { Conditions } from './conditions';

/** In Syabru Bensi, about 90 m from the start of the sample hike. */
const IDLE_POSITION: LatLon = { lat: 28.16521, lon: 85.34282 };
const FAR_AWAY_OFFSET = { distanceM: 3000, bearingDeg: 225 };
const GOOD_ACCURACY_M = 5;
const WEAK_ACCURACY_M = 60;
const APPROXIMATE_ACCURACY_M = 2000;
/** The app reads a speed of exactly 0 as unknown, and would derive one from each simulated jump. */
const STATIONARY_SPEED_MPS = 0.01;
const HEADING_BASELINE_M = 10;
const CANDIDATE_BEARINGS_DEG = Array.from({ length: 72 }, (_, index) => index * 5);

function applyOffset(origin: LatLon, offset: Conditions['offset']): LatLon {
  const { distanceM, bearingDeg } = offset ?? { distanceM: 0, bearingDeg: 0 };
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  return offsetPosition(origin, distanceM * Math.sin(bearing), distanceM * Math.cos(bearing));
}

function getAccuracyM({ isLocationApproximate, gpsSignal }: Conditions): number {
  if (isLocationApproximate) return APPROXIMATE_ACCURACY_M;
  return gpsSignal === 'weak' ? WEAK_ACCURACY_M : GOOD_ACCURACY_M;
}

export function clampToTrack(track: PreparedTrack, distanceM: number): number {
  return Math.max(0, Math.min(track.distanceM, distanceM));
}

export function getSpeedMps({ isWalking, speedKmh }: Conditions): number {
  return isWalking ? speedKmh / 3.6 : STATIONARY_SPEED_MPS;
}

/** Returns the bearing in which `offsetM` from the track at `distanceM` deviates the most. */
export function findExitBearingDeg(track: PreparedTrack, distanceM: number, offsetM: number) {
  const origin = getTrackPosition(track, distanceM);
  const deviationsM = CANDIDATE_BEARINGS_DEG.map((bearingDeg) => {
    const position = applyOffset(origin, { distanceM: offsetM, bearingDeg });
    return findNearestMatch(track.spatialIndex, position).deviationM;
  });
  return CANDIDATE_BEARINGS_DEG[deviationsM.indexOf(Math.max(...deviationsM))]!;
}

export function getSimulatedHeadingDeg(conditions: Conditions, track: PreparedTrack): number {
  const { distanceM, isWalkingBackwards } = conditions;
  const behind = getTrackPosition(track, distanceM - HEADING_BASELINE_M);
  const ahead = getTrackPosition(track, distanceM + HEADING_BASELINE_M);
  return isWalkingBackwards ? getBearingDeg(ahead, behind) : getBearingDeg(behind, ahead);
}

export function createSimulatedFix(
  conditions: Conditions,
  track: PreparedTrack | null,
  timestamp: number,
): Fix {
  const origin = track ? getTrackPosition(track, conditions.distanceM) : IDLE_POSITION;
  return {
    ...applyOffset(origin, conditions.isFarAway ? FAR_AWAY_OFFSET : conditions.offset),
    speedMps: getSpeedMps(conditions),
    accuracyM: getAccuracyM(conditions),
    timestamp,
  };
}
