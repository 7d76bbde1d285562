import type { LatLon } from '@core/geo/coordinates';

import type { Fix } from './fix';

/** `starting` lasts until the first fix. */
export type FollowPhase = 'starting' | 'approaching' | 'following' | 'arrived';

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
  /** Distance along the track in the direction of travel. */
  progressM: number;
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
}
