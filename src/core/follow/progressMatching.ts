import { getDistanceM, type LatLon } from '@core/geo/coordinates';
import type { PreparedTrack } from '@core/track/preparedTrack';
import { findMatchesWithin, type TrackMatch } from '@core/track/spatialIndex';
import { getTrackPosition } from '@core/track/trackQueries';

import type { Fix } from './fix';
import type { FollowSession, ProgressHypothesis } from './followSession';

/*
 * An online Viterbi search. Each pass of the track near a fix is a hypothesis, whose cost is that
 * of the cheapest way to reach it from the hypotheses of the previous fix. Costs are scaled so
 * that moving 1 m backwards along one leg, and so forwards along an overlapping leg, separates
 * the two by 1. These terms telescope, so GPS noise cancels out instead of accumulating.
 */

interface ProgressMatch {
  /** Sorted by cost, which is 0 for the first. */
  hypotheses: ProgressHypothesis[];
  /** The signed movement along the track, or 0 when the progress jumped. */
  advanceM: number;
}

type LocatedHypothesis = ProgressHypothesis & { position: LatLon };

const SEARCH_MARGIN_M = 45;
const PASS_SEPARATION_M = 3;
const MAX_HYPOTHESIS_COUNT = 8;

const DIRECTION_COST_PER_M = 0.5;
const DETOUR_COST_PER_M = 0.7;
const DEVIATION_COST_PER_M = 0.5;
const NEXT_PASS_JUMP_COST = 60;
const JUMP_COST = 100;

/** Passes whose deviations differ by less are tied: the track's own points are noisy too. */
const TIE_TOLERANCE_M = 12;
/** Fixes closer in time share most of their error, so they count as partial evidence. */
const INDEPENDENT_FIX_INTERVAL_MS = 5000;
/** Over a longer step, the user may have turned around unseen. */
const MAX_CONTINUOUS_STEP_M = 120;
const ALONG_TRACK_NOISE_M = 50;
const MAX_SINUOSITY = 2;

/** `deviationM` is the distance from `fix` to the nearest point of `track`. */
export function matchProgress(
  session: FollowSession,
  fix: Fix,
  deviationM: number,
  track: PreparedTrack,
): ProgressMatch {
  const hasProgress = session.progressHypotheses.length > 0;
  const origins = (hasProgress ? session.progressHypotheses : [{ distanceM: 0, cost: 0 }]).map(
    ({ distanceM, cost }) => ({ distanceM, cost, position: getTrackPosition(track, distanceM) }),
  );
  const current = origins[0]!;
  const radiusM = deviationM + SEARCH_MARGIN_M;
  const passes = findMatchesWithin(track.spatialIndex, fix, radiusM, PASS_SEPARATION_M);
  const nextPass = findNextPass(passes, current.distanceM, deviationM);
  const evidenceWeight = getEvidenceWeight(fix, session.lastFixAt);

  const candidates = passes
    .map((pass) => {
      const jumpCost = pass === nextPass ? NEXT_PASS_JUMP_COST : JUMP_COST;
      const pathCost = Math.min(jumpCost, ...origins.map((origin) => getPathCost(origin, pass)));
      const excessM = Math.max(0, pass.deviationM - deviationM - TIE_TOLERANCE_M);
      const cost = pathCost + evidenceWeight * excessM * DEVIATION_COST_PER_M;
      return { distanceM: pass.distanceM, cost, position: pass };
    })
    .sort((first, second) => first.cost - second.cost);
  const best = candidates[0]!;
  const hypotheses = candidates
    .slice(0, MAX_HYPOTHESIS_COUNT)
    .map(({ distanceM, cost }) => ({ distanceM, cost: cost - best.cost }));

  if (!hasProgress) return { hypotheses, advanceM: 0 };
  if (!isJump(current, best)) return { hypotheses, advanceM: best.distanceM - current.distanceM };
  // The fix may be an outlier, so the next one can still continue from the previous progress.
  if (best.cost >= NEXT_PASS_JUMP_COST)
    hypotheses.splice(1, 0, { distanceM: current.distanceM, cost: 0 });
  return { hypotheses, advanceM: 0 };
}

/** Returns true when another hypothesis is about as likely as the first. */
export function isProgressAmbiguous(hypotheses: ProgressHypothesis[]): boolean {
  return (hypotheses[1]?.cost ?? Infinity) < NEXT_PASS_JUMP_COST;
}

/** Of the passes tied for nearest, returns the first that is not behind `progressM`. */
function findNextPass(passes: TrackMatch[], progressM: number, deviationM: number) {
  const tiedPasses = passes.filter((pass) => pass.deviationM <= deviationM + TIE_TOLERANCE_M);
  return (
    tiedPasses.find((pass) => pass.distanceM >= progressM - ALONG_TRACK_NOISE_M) ??
    tiedPasses[tiedPasses.length - 1]
  );
}

function getEvidenceWeight({ timestamp }: Fix, lastFixAt: number | null): number {
  if (lastFixAt === null) return 1;
  return Math.min(1, Math.abs(timestamp - lastFixAt) / INDEPENDENT_FIX_INTERVAL_MS);
}

/** Returns the cost of reaching `pass` along the track from `origin`. */
function getPathCost(origin: LocatedHypothesis, pass: TrackMatch): number {
  const chordM = getDistanceM(origin.position, pass);
  if (chordM > MAX_CONTINUOUS_STEP_M) return Infinity;
  const advanceM = pass.distanceM - origin.distanceM;
  const directM = Math.min(chordM, Math.abs(advanceM));
  const detourM = Math.abs(advanceM) - directM;
  const directionCost = -Math.sign(advanceM) * directM * DIRECTION_COST_PER_M;
  return origin.cost + directionCost + detourM * DETOUR_COST_PER_M;
}

function isJump(from: LocatedHypothesis, to: LocatedHypothesis): boolean {
  const chordM = getDistanceM(from.position, to.position);
  return Math.abs(to.distanceM - from.distanceM) > chordM * MAX_SINUOSITY + ALONG_TRACK_NOISE_M;
}
