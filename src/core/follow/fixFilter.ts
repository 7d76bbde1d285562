import { getDistanceM } from '@core/geo/coordinates';
import type { Profile } from '@core/track/track';

import type { Fix } from './fix';

/** A fix is due after either the distance or the interval. */
export const PROFILE_CADENCES: Record<Profile, { distanceM: number; intervalMs: number }> = {
  hiking: { distanceM: 5, intervalMs: 5000 },
  cycling: { distanceM: 15, intervalMs: 2000 },
};

export const MAX_FIX_AGE_MS = 30_000;
/** Without it, a fix 4.99 s after the last would be skipped and the interval would double. */
const INTERVAL_TOLERANCE = 0.1;

/** Returns the accuracy radius, or null when it is unknown, which Android reports as 0. */
export function getKnownAccuracyM({ accuracyM }: Fix): number | null {
  return accuracyM !== null && accuracyM > 0 ? accuracyM : null;
}

/** Rejects a fix that is invalid, stale at `nowMs`, or not newer than `lastFixAt`. */
export function isUsableFix(fix: Fix, lastFixAt: number | null, nowMs: number): boolean {
  const hasValidCoordinates = Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180;
  // iOS marks invalid coordinates with a negative accuracy.
  const hasValidAccuracy = fix.accuracyM === null || fix.accuracyM >= 0;
  const isFresh = nowMs - fix.timestamp <= MAX_FIX_AGE_MS;
  return hasValidCoordinates && hasValidAccuracy && isFresh && isNewFix(fix, lastFixAt, nowMs);
}

function isNewFix({ timestamp }: Fix, lastFixAt: number | null, nowMs: number): boolean {
  if (lastFixAt === null) return true;
  // After the clock is set back, `lastFixAt` is in the future and must not block every later fix.
  const isClockSetBack = lastFixAt - nowMs > MAX_FIX_AGE_MS;
  return isClockSetBack ? timestamp !== lastFixAt : timestamp > lastFixAt;
}

/** Applies the profile's cadence. `lastDueFix` is the last fix for which this returned true. */
export function isFixDue(fix: Fix, lastDueFix: Fix | null, profile: Profile): boolean {
  if (lastDueFix === null) return true;
  const { distanceM, intervalMs } = PROFILE_CADENCES[profile];
  const elapsedMs = Math.abs(fix.timestamp - lastDueFix.timestamp);
  return (
    elapsedMs >= intervalMs * (1 - INTERVAL_TOLERANCE) || getDistanceM(lastDueFix, fix) >= distanceM
  );
}
