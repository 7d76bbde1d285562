import type { Fix } from './fix';
import { getKnownAccuracyM } from './fixFilter';
import type { FollowSession } from './followSession';

export interface FollowUpdate {
  session: FollowSession;
  /** True when this fix must vibrate, beep or notify. */
  shouldAlert: boolean;
}

export const MAX_ACCURACY_TOLERANCE_M = 30;
const ALERT_FIX_COUNT = 2;
const REPEAT_INTERVAL_MS = 30_000;
const UNMUTE_DISTANCE_M = 200;

const CLEARED_ALERT = {
  offTrack: false,
  offSince: null,
  offTrackFixCount: 0,
  lastAlertAt: null,
  mutedAtDeviationM: null,
} satisfies Partial<FollowSession>;

/** Returns the deviation above which `fix` counts as off track. */
export function getOffTrackLimitM(thresholdM: number, fix: Fix): number {
  return thresholdM + Math.min(getKnownAccuracyM(fix) ?? 0, MAX_ACCURACY_TOLERANCE_M);
}

export function updateOffTrackAlert(
  session: FollowSession,
  fix: Fix,
  deviationM: number,
  thresholdM: number,
): FollowUpdate {
  const isArmed = session.followPhase === 'following' || session.followPhase === 'arrived';
  // An active alert clears only within the threshold, so it does not flicker at the limit.
  const limitM = session.offTrack ? thresholdM : getOffTrackLimitM(thresholdM, fix);
  if (!isArmed || deviationM <= limitM) {
    return { session: { ...session, ...CLEARED_ALERT }, shouldAlert: false };
  }
  return session.offTrack ? repeatAlert(session, fix, deviationM) : countOffTrackFix(session, fix);
}

function countOffTrackFix(session: FollowSession, { timestamp }: Fix): FollowUpdate {
  const offTrackFixCount = session.offTrackFixCount + 1;
  const shouldAlert = offTrackFixCount >= ALERT_FIX_COUNT;
  return {
    session: {
      ...session,
      offTrackFixCount,
      offTrack: shouldAlert,
      offSince: session.offSince ?? timestamp,
      lastAlertAt: shouldAlert ? timestamp : null,
    },
    shouldAlert,
  };
}

function repeatAlert(session: FollowSession, { timestamp }: Fix, deviationM: number): FollowUpdate {
  const { mutedAtDeviationM, lastAlertAt, followPhase } = session;
  const isMuted = mutedAtDeviationM !== null && deviationM < mutedAtDeviationM + UNMUTE_DISTANCE_M;
  // The absolute value keeps the repeats going after the clock is set back.
  const isDue = lastAlertAt === null || Math.abs(timestamp - lastAlertAt) >= REPEAT_INTERVAL_MS;
  const shouldAlert = isDue && !isMuted && followPhase !== 'arrived';
  return {
    session: {
      ...session,
      mutedAtDeviationM: isMuted ? mutedAtDeviationM : null,
      lastAlertAt: shouldAlert ? timestamp : lastAlertAt,
    },
    shouldAlert,
  };
}
