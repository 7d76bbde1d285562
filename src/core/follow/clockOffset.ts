import type { Fix } from './fix';
import { MAX_FIX_AGE_MS } from './fixFilter';

const AGE_TOLERANCE_MS = 3000;
const MIN_EVIDENCE_DURATION_MS = 10_000;

/**
 * How far the phone's clock is ahead of the receiver's. Android stamps fixes with satellite time,
 * so a clock that was set by hand would otherwise make every fix look stale.
 */
export interface ClockOffset {
  offsetMs: number;
  /** The first of a run of fixes that all arrived with about the same unexplained age. */
  candidate: { ageMs: number; timestamp: number } | null;
}

export const NO_CLOCK_OFFSET: ClockOffset = { offsetMs: 0, candidate: null };

/** A cached or delayed fix keeps ageing; only a live receiver gives new fixes of a constant age. */
export function updateClockOffset(
  current: ClockOffset,
  { timestamp }: Fix,
  nowMs: number,
): ClockOffset {
  const { offsetMs, candidate } = current;
  const ageMs = nowMs - timestamp;
  if (Math.abs(ageMs) <= MAX_FIX_AGE_MS) return NO_CLOCK_OFFSET;
  if (Math.abs(ageMs - offsetMs) <= MAX_FIX_AGE_MS) return { offsetMs, candidate: null };
  if (candidate === null || Math.abs(ageMs - candidate.ageMs) > AGE_TOLERANCE_MS) {
    return { offsetMs, candidate: { ageMs, timestamp } };
  }
  const isConfirmed = timestamp - candidate.timestamp >= MIN_EVIDENCE_DURATION_MS;
  return isConfirmed ? { offsetMs: ageMs, candidate: null } : current;
}
