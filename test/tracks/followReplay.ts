import type { Fix } from '@core/follow/fix';
import { createFollowSession, type FollowSession } from '@core/follow/followSession';
import type { FollowUpdate } from '@core/follow/offTrackAlert';
import {
  restoreFollowSession,
  shouldStoreFollowSession,
  toStoredFollowSession,
} from '@core/follow/storedFollowSession';
import { updateFollowSession } from '@core/follow/updateFollowSession';
import { offsetPosition, type LatLon } from '@core/geo/coordinates';
import type { PreparedTrack } from '@core/track/preparedTrack';
import { getTrackPosition } from '@core/track/trackQueries';

import { createSeededRandom } from '@test/tracks/syntheticTracks';
import { createPolyline, type Offset } from '@test/tracks/trackShapes';

/** A true position. `trueProgressM` is set while the user is on the track. */
export type Step = LatLon & { trueProgressM?: number };
export type SimulatedFix = Fix & Pick<Step, 'trueProgressM'>;

export interface Replay {
  updates: (FollowUpdate & { fix: SimulatedFix })[];
  /** The session after the last fix. */
  session: FollowSession;
  /** The indices of the fixes that raised an alert. */
  alertIndices: number[];
  writeCount: number;
}

interface FixOptions {
  startMs?: number;
  intervalMs?: number;
  accuracyM?: number | null;
  /** The standard deviation of the error on each axis. */
  noiseM?: number;
  seed?: number;
}

interface ReplayOptions {
  session?: FollowSession;
  thresholdM?: number;
  /** Rebuilds the session from its last stored form before every fix. */
  isHeadless?: boolean;
}

/** The distance walked in the 5 s between two fixes. */
const STEP_M = 6.5;

/** Returns the steps along `track`, backwards when `toM` is less than `fromM`. */
export function walkTrack(
  track: PreparedTrack,
  fromM: number,
  toM: number,
  stepM = STEP_M,
): Step[] {
  const stepCount = Math.ceil(Math.abs(toM - fromM) / stepM);
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const trueProgressM = fromM + ((toM - fromM) * step) / stepCount;
    const { lat, lon } = getTrackPosition(track, trueProgressM);
    return { lat, lon, trueProgressM };
  });
}

export function walkOffTrack(corners: Offset[], stepM = STEP_M): Step[] {
  return createPolyline(corners, stepM);
}

export function repeatStep(step: Step, stepCount: number): Step[] {
  return Array.from({ length: stepCount }, () => step);
}

export function createFixes(steps: Step[], options: FixOptions = {}): SimulatedFix[] {
  const { startMs = 0, intervalMs = 5000, accuracyM = 5, noiseM = 0, seed = 1 } = options;
  const getRandom = createSeededRandom(seed);
  return steps.map((step, index) => {
    // The Box-Muller transform.
    const errorM = noiseM * Math.sqrt(-2 * Math.log(1 - getRandom()));
    const angle = 2 * Math.PI * getRandom();
    return {
      ...offsetPosition(step, errorM * Math.cos(angle), errorM * Math.sin(angle)),
      speedMps: null,
      accuracyM,
      timestamp: startMs + index * intervalMs,
      trueProgressM: step.trueProgressM,
    };
  });
}

export function replayFixes(
  track: PreparedTrack,
  fixes: SimulatedFix[],
  options: ReplayOptions = {},
): Replay {
  const { thresholdM = 50, isHeadless = false } = options;
  let session = options.session ?? createFollowSession(track.id, track.isReversed, 0);
  let stored = toStoredFollowSession(session);
  let writeCount = 0;
  const updates = fixes.map((fix) => {
    const previous = isHeadless ? restoreFollowSession(stored) : session;
    const update = updateFollowSession(previous, fix, track, { thresholdM });
    session = update.session;
    if (shouldStoreFollowSession(stored, session)) {
      stored = toStoredFollowSession(session);
      writeCount++;
    }
    return { ...update, fix };
  });
  const alertIndices = updates.flatMap(({ shouldAlert }, index) => (shouldAlert ? [index] : []));
  return { updates, session, alertIndices, writeCount };
}

/** Replays error-free fixes 5 s apart, continuing in time from `options.session`. */
export function replaySteps(
  track: PreparedTrack,
  steps: Step[],
  options: ReplayOptions = {},
): Replay {
  const startMs = (options.session?.lastFixAt ?? 0) + 5000;
  return replayFixes(track, createFixes(steps, { startMs }), options);
}

/** Returns the share of on-track fixes whose progress is within 50 m of the truth. */
export function getProgressAccuracy({ updates }: Pick<Replay, 'updates'>): number {
  const errorsM = updates.flatMap(({ fix, session }) =>
    fix.trueProgressM === undefined ? [] : [Math.abs(session.progressM - fix.trueProgressM)],
  );
  return errorsM.filter((errorM) => errorM <= 50).length / errorsM.length;
}
