import type { FollowSession, TrackGuidance } from '@core/follow/followSession';

import type { PositionProblem } from './locationProblems';

export type FollowStatus =
  'waiting' | 'locationNeeded' | 'noGps' | 'approaching' | 'offTrack' | 'nearTrack' | 'onTrack';

/** Says "on track" only while a current fix supports it. */
export function getFollowStatus(
  session: FollowSession,
  problem: PositionProblem | null,
): FollowStatus {
  if (problem === 'gpsWaiting') return 'waiting';
  if (problem === 'locationNeeded') return 'locationNeeded';
  if (problem !== null && problem !== 'gpsWeak') return 'noGps';
  if (session.lastFix === null || session.followPhase === 'starting') return 'waiting';
  if (session.followPhase === 'approaching') return 'approaching';
  if (session.offTrack) return 'offTrack';
  return session.offTrackFixCount > 0 ? 'nearTrack' : 'onTrack';
}

/** Returns the way to the track while the user is away from it. */
export function getReturnGuidance(session: FollowSession | null): TrackGuidance | null {
  const isAway = session?.offTrack || session?.followPhase === 'approaching';
  return isAway ? session.guidance : null;
}
