import { getHaversineM, type LatLon } from '@core/geo/coordinates';
import type { PreparedTrack } from '@core/track/preparedTrack';

import type { Fix } from './fix';
import type { FollowSession } from './followSession';

const MAX_REMAINING_M = 30;
const MAX_END_DISTANCE_M = 50;
const MIN_COVERED_M = 100;
/** A short walk from the start and back also ends at the end of a loop. */
const MIN_LOOP_COVERED_M = 1000;
const RESUME_DISTANCE_M = 200;

/** Moves a session between `following` and `arrived`. `fix` must be on the track. */
export function updateArrival(
  session: FollowSession,
  fix: Fix,
  track: PreparedTrack,
): FollowSession {
  if (session.followPhase === 'following' && hasArrived(session, fix, track)) {
    return { ...session, followPhase: 'arrived', arrivedAt: fix.timestamp };
  }
  if (session.followPhase === 'arrived' && hasResumed(session, track)) {
    return { ...session, followPhase: 'following', arrivedAt: null };
  }
  return session;
}

function hasArrived(session: FollowSession, fix: Fix, track: PreparedTrack): boolean {
  const minCoveredM = track.isLoop ? MIN_LOOP_COVERED_M : MIN_COVERED_M;
  return (
    track.distanceM - session.progressM <= MAX_REMAINING_M &&
    session.coveredM >= Math.min(minCoveredM, track.distanceM / 2) &&
    getDistanceToEndM(fix, track) <= MAX_END_DISTANCE_M
  );
}

/** The user can leave the end of a loop along its last part or along its first. */
function hasResumed({ progressM }: FollowSession, track: PreparedTrack): boolean {
  const remainingM = track.distanceM - progressM;
  const fromEndM = track.isLoop ? Math.min(remainingM, progressM) : remainingM;
  return fromEndM >= RESUME_DISTANCE_M;
}

function getDistanceToEndM({ lat, lon }: LatLon, { geometry }: PreparedTrack): number {
  const endIndex = geometry.lats.length - 1;
  return getHaversineM(lat, lon, geometry.lats[endIndex]!, geometry.lons[endIndex]!);
}
