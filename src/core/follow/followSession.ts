import type { LatLon } from '@core/geo/coordinates';
import type { PreparedTrack } from '@core/track/preparedTrack';

import type { Fix } from './fix';
import type { ProgressHypothesis } from './progressHypothesis';

export const FOLLOW_PHASES = ['starting', 'approaching', 'following', 'arrived'] as const;

/** `starting` lasts until a fix shows whether the track is within 1 km: normally the first. */
type FollowPhase = (typeof FOLLOW_PHASES)[number];

/** The way from the last fix to the track, or to the next segment from inside a gap. */
export interface TrackGuidance {
  target: LatLon;
  distanceM: number;
  bearingDeg: number;
  isInGap: boolean;
}

export interface FollowSession {
  trackId: string;
  isReversed: boolean;
  followPhase: FollowPhase;
  startedAt: number;
  arrivedAt: number | null;
  lastFix: Fix | null;
  /** The timestamp of the last fix. Unlike `lastFix`, it is stored. */
  lastFixAt: number | null;
  /** Distance along the track in the direction of travel. */
  progressM: number;
  /** The one for `progressM` comes first. Empty until a fix has been on the track. */
  progressHypotheses: ProgressHypothesis[];
  /** Net forward movement along the track, without the parts that the user skipped. */
  coveredM: number;
  /** Recent net backward movement along the track. */
  backtrackM: number;
  /** The smallest deviation of an approach that has come within 1 km, otherwise null. */
  nearestApproachM: number | null;
  /** Shortest distance from `lastFix` to any segment. */
  deviationM: number | null;
  guidance: TrackGuidance | null;
  /** True from the first alert until the user is back within the threshold. */
  offTrack: boolean;
  offSince: number | null;
  offTrackFixCount: number;
  lastAlertAt: number | null;
  /** The deviation at which the user muted the alert, or null when not muted. */
  mutedAtDeviationM: number | null;
  shouldOfferReverse: boolean;
  isReverseOfferDismissed: boolean;
}

export function createFollowSession(
  trackId: string,
  isReversed: boolean,
  nowMs: number,
): FollowSession {
  return {
    trackId,
    isReversed,
    followPhase: 'starting',
    startedAt: nowMs,
    arrivedAt: null,
    lastFix: null,
    lastFixAt: null,
    progressM: 0,
    progressHypotheses: [],
    coveredM: 0,
    backtrackM: 0,
    nearestApproachM: null,
    deviationM: null,
    guidance: null,
    offTrack: false,
    offSince: null,
    offTrackFixCount: 0,
    lastAlertAt: null,
    mutedAtDeviationM: null,
    shouldOfferReverse: false,
    isReverseOfferDismissed: false,
  };
}

/** Mutes the active alert. Without one it does nothing, so it cannot silence a later departure. */
export function muteFollowSession(session: FollowSession): FollowSession {
  return session.offTrack ? { ...session, mutedAtDeviationM: session.deviationM } : session;
}

/** Mirrors the progress onto `reversedTrack`. An active alert and an approach carry over. */
export function reverseFollowSession(
  session: FollowSession,
  reversedTrack: PreparedTrack,
  nowMs: number,
): FollowSession {
  const hasArrived = session.followPhase === 'arrived';
  const hasProgress = session.progressHypotheses.length > 0;
  const mirroredM = hasProgress ? Math.max(0, reversedTrack.distanceM - session.progressM) : 0;
  const progressM = hasArrived ? 0 : mirroredM;
  return {
    ...session,
    isReversed: reversedTrack.isReversed,
    followPhase: hasArrived ? 'following' : session.followPhase,
    startedAt: hasArrived ? nowMs : session.startedAt,
    arrivedAt: null,
    progressM,
    progressHypotheses: hasProgress ? [{ distanceM: progressM, velocityMps: 0, cost: 0 }] : [],
    coveredM: session.backtrackM,
    backtrackM: 0,
    // The segment after a gap depends on the direction; the next fix finds it.
    guidance: session.guidance?.isInGap ? null : session.guidance,
    shouldOfferReverse: false,
    isReverseOfferDismissed: false,
  };
}

export function dismissReverseOffer(session: FollowSession): FollowSession {
  return { ...session, shouldOfferReverse: false, isReverseOfferDismissed: true };
}
