import { getHaversineM } from '@core/geo/coordinates';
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

function hasArrived({ progressM, coveredM }: FollowSession, fix: Fix, track: PreparedTrack) {
  const { lats, lons } = track.geometry;
  const endIndex = lats.length - 1;
  const minCoveredM = track.isLoop ? MIN_LOOP_COVERED_M : MIN_COVERED_M;
  return (
    track.distanceM - progressM <= MAX_REMAINING_M &&
    coveredM >= Math.min(minCoveredM, track.distanceM / 2) &&
    getHaversineM(fix.lat, fix.lon, lats[endIndex]!, lons[endIndex]!) <= MAX_END_DISTANCE_M
  );
}

/** The end of a loop is also its start, so the user can leave it along the track both ways. */
function hasResumed({ progressM }: FollowSession, track: PreparedTrack): boolean {
  const remainingM = track.distanceM - progressM;
  return (track.isLoop ? Math.min(remainingM, progressM) : remainingM) >= RESUME_DISTANCE_M;
}
