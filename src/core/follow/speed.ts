import { getBearingDeg, getDistanceM } from '@core/geo/coordinates';

import type { Fix } from './fix';

/** The speed and course, with the state that the next fix needs. */
export interface Motion {
  lastFix: Fix;
  /** The fix from which the next course is measured. */
  courseOrigin: Fix;
  speedSamplesMps: number[];
  /** True once a fix has carried a positive speed, which shows that the receiver measures it. */
  hasMeasuredSpeed: boolean;
  /** Smoothed. Null until a speed is known. */
  speedMps: number | null;
  /** The direction of travel, clockwise from north. Null while not moving. */
  courseDeg: number | null;
}

const SPEED_SAMPLE_COUNT = 3;
const MIN_SPEED_MPS = 0.5 / 3.6;
const MAX_SAMPLE_AGE_MS = 15_000;
/** Over a shorter distance, the bearing between two fixes is mostly noise. */
const MIN_COURSE_DISTANCE_M = 8;
/** Above it, a reported speed of 0 is contradicted by the fixes themselves. */
const MAX_DRIFT_SPEED_MPS = 0.8;

/** Adds a usable fix to `motion`, which is null before the first one. */
export function updateMotion(motion: Motion | null, fix: Fix): Motion {
  const elapsedMs = motion === null ? Infinity : Math.abs(fix.timestamp - motion.lastFix.timestamp);
  const previous = elapsedMs <= MAX_SAMPLE_AGE_MS ? motion : null;
  const sampleMps = getSpeedSampleMps(previous, fix);
  const speedSamplesMps =
    sampleMps === null
      ? []
      : [...(previous?.speedSamplesMps ?? []), sampleMps].slice(-SPEED_SAMPLE_COUNT);
  const speedMps = getSmoothedSpeedMps(speedSamplesMps);
  const hasMeasuredSpeed = (fix.speedMps ?? 0) > 0 || (previous?.hasMeasuredSpeed ?? false);
  const course = getCourse(speedMps === 0 ? null : previous, fix);
  return { lastFix: fix, speedSamplesMps, hasMeasuredSpeed, speedMps, ...course };
}

function getSpeedSampleMps(previous: Motion | null, fix: Fix): number | null {
  if (fix.speedMps !== null && fix.speedMps > 0) return fix.speedMps;
  const isReportedZero = fix.speedMps === 0;
  if (previous === null || fix.timestamp <= previous.lastFix.timestamp) {
    return isReportedZero ? 0 : null;
  }
  const elapsedS = (fix.timestamp - previous.lastFix.timestamp) / 1000;
  const derivedMps = getDistanceM(previous.lastFix, fix) / elapsedS;
  // Android reports an unknown speed as 0, so 0 alone does not mean that the user is stationary.
  const isStationary =
    isReportedZero && previous.hasMeasuredSpeed && derivedMps < MAX_DRIFT_SPEED_MPS;
  return isStationary ? 0 : derivedMps;
}

function getSmoothedSpeedMps(samplesMps: number[]): number | null {
  if (samplesMps.length === 0) return null;
  const meanMps = samplesMps.reduce((sum, sampleMps) => sum + sampleMps, 0) / samplesMps.length;
  return meanMps < MIN_SPEED_MPS ? 0 : meanMps;
}

function getCourse(previous: Motion | null, fix: Fix): Pick<Motion, 'courseOrigin' | 'courseDeg'> {
  if (previous === null) return { courseOrigin: fix, courseDeg: null };
  const { courseOrigin, courseDeg } = previous;
  return getDistanceM(courseOrigin, fix) < MIN_COURSE_DISTANCE_M
    ? { courseOrigin, courseDeg }
    : { courseOrigin: fix, courseDeg: getBearingDeg(courseOrigin, fix) };
}
