import type { Fix } from './fix';
import { getKnownAccuracyM } from './fixFilter';
import type { FollowSession } from './followSession';
import { MAX_ACCURACY_TOLERANCE_M } from './offTrackAlert';

const APPROACH_RADIUS_M = 1000;
const RETREAT_DISTANCE_M = 500;

/** Moves a session from `starting` or `approaching` to `following`, where alerts begin. */
export function updateApproach(
  session: FollowSession,
  fix: Fix,
  deviationM: number,
  thresholdM: number,
): FollowSession {
  const { followPhase, nearestApproachM } = session;
  if (followPhase === 'starting') {
    if (deviationM <= APPROACH_RADIUS_M) return { ...session, followPhase: 'following' };
    return isTooCoarse(fix, deviationM) ? session : { ...session, followPhase: 'approaching' };
  }
  if (followPhase !== 'approaching') return session;

  const hasRetreated =
    nearestApproachM !== null && deviationM >= nearestApproachM + RETREAT_DISTANCE_M;
  if (deviationM <= thresholdM || hasRetreated) {
    return { ...session, followPhase: 'following', nearestApproachM: null };
  }
  const isNearest = deviationM <= (nearestApproachM ?? APPROACH_RADIUS_M);
  return isNearest ? { ...session, nearestApproachM: deviationM } : session;
}

/** A first fix from a cell tower must not suspend the alerts of a user who is near the track. */
function isTooCoarse(fix: Fix, deviationM: number): boolean {
  const accuracyM = getKnownAccuracyM(fix) ?? 0;
  return accuracyM > MAX_ACCURACY_TOLERANCE_M && deviationM - accuracyM <= APPROACH_RADIUS_M;
}
