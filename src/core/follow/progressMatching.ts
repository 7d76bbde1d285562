import { getDistanceM } from '@core/geo/coordinates';
import type { PreparedTrack } from '@core/track/preparedTrack';
import { findMatchesWithin, type TrackMatch } from '@core/track/spatialIndex';
import { getTrackPosition } from '@core/track/trackQueries';

import type { Fix } from './fix';
import type { FollowSession } from './followSession';
import { advanceHypothesis, getContinuity, type ProgressHypothesis } from './progressHypothesis';

interface ProgressMatch {
  progressM: number;
  /** Sorted by cost, which is 0 for the first. */
  hypotheses: ProgressHypothesis[];
  /** The signed movement along the track, or 0 when the progress jumped. */
  advanceM: number;
}

const START_HYPOTHESIS: ProgressHypothesis = { distanceM: 0, velocityMps: 0, cost: 0 };
const MAX_HYPOTHESIS_COUNT = 8;
const SEARCH_MARGIN_M = 45;
const PASS_SEPARATION_M = 3;

const JUMP_COST = 80;
/** Added to a jump to any pass but the next, so that a tie goes to the earliest. */
const SKIPPED_PASS_COST = 40;
const AMBIGUOUS_COST = 50;
const TIE_TOLERANCE_M = 12;

const DEVIATION_COST_PER_SQUARE_M = 0.02;
/** A pass that is this much farther than the nearest is unlikely to be explained by noise. */
const PLAUSIBLE_EXCESS_M = 18;
const IMPLAUSIBLE_EXCESS_COST_PER_M = 3;
/** Fixes closer in time share most of their error, so each counts as partial evidence. */
const INDEPENDENT_FIX_INTERVAL_S = 5;
const MIN_ELAPSED_S = 1;

const ALONG_TRACK_NOISE_M = 50;
const MAX_SINUOSITY = 2;

/**
 * One step of an online Viterbi search. Each pass of the track near `fix` becomes a hypothesis,
 * reached in the cheapest way: from a hypothesis of the previous fix, or by a jump.
 * `deviationM` is the distance from `fix` to the nearest point of `track`.
 */
export function matchProgress(
  session: FollowSession,
  fix: Fix,
  deviationM: number,
  track: PreparedTrack,
): ProgressMatch {
  const hasProgress = session.progressHypotheses.length > 0;
  const origins = hasProgress ? session.progressHypotheses : [START_HYPOTHESIS];
  const current = origins[0]!;
  const elapsedS = getElapsedS(fix, session.lastFixAt);
  const radiusM = deviationM + SEARCH_MARGIN_M;
  const passes = findMatchesWithin(track.spatialIndex, fix, radiusM, PASS_SEPARATION_M);
  const nextPass = findNextPass(passes, session.progressM, deviationM);
  const jumpCost = JUMP_COST * getContinuity(elapsedS);

  const candidates = passes.map((pass) => {
    let hypothesis: ProgressHypothesis = {
      distanceM: pass.distanceM,
      velocityMps: Math.abs(current.velocityMps),
      cost: pass === nextPass ? jumpCost : jumpCost + SKIPPED_PASS_COST,
    };
    for (const origin of origins) {
      const advanced = advanceHypothesis(origin, pass.distanceM, elapsedS);
      if (advanced.cost < hypothesis.cost) hypothesis = advanced;
    }
    return {
      pass,
      hypothesis,
      cost: hypothesis.cost + getDeviationCost(pass, deviationM, elapsedS),
    };
  });
  candidates.sort((first, second) => first.cost - second.cost);
  const best = candidates[0]!;
  const hypotheses = candidates
    .slice(0, MAX_HYPOTHESIS_COUNT)
    .map(({ hypothesis, cost }) => ({ ...hypothesis, cost: cost - best.cost }));

  const progressM = best.pass.distanceM;
  const advanceM = hasProgress ? getAdvanceM(track, session.progressM, best.pass) : 0;
  if (advanceM !== null) return { progressM, hypotheses, advanceM };
  // A jump may come from an outlier, so the next fix can still continue the previous hypothesis.
  if (best.cost >= jumpCost) hypotheses.splice(1, 0, current);
  return { progressM, hypotheses, advanceM: 0 };
}

/** Returns true when another hypothesis is about as likely as the first. */
export function isProgressAmbiguous(hypotheses: ProgressHypothesis[]): boolean {
  return (hypotheses[1]?.cost ?? Infinity) < AMBIGUOUS_COST;
}

function getElapsedS({ timestamp }: Fix, lastFixAt: number | null): number {
  if (lastFixAt === null) return INDEPENDENT_FIX_INTERVAL_S;
  return Math.max(MIN_ELAPSED_S, (timestamp - lastFixAt) / 1000);
}

/** Of the passes tied for nearest, returns the first that is not behind `progressM`. */
function findNextPass(
  passes: TrackMatch[],
  progressM: number,
  deviationM: number,
): TrackMatch | undefined {
  const tiedPasses = passes.filter((pass) => pass.deviationM <= deviationM + TIE_TOLERANCE_M);
  return (
    tiedPasses.find((pass) => pass.distanceM >= progressM - ALONG_TRACK_NOISE_M) ??
    tiedPasses[tiedPasses.length - 1]
  );
}

/** Returns the cost of `pass` being farther from the fix than the nearest point is. */
function getDeviationCost(pass: TrackMatch, deviationM: number, elapsedS: number): number {
  const gaussianCost = (pass.deviationM ** 2 - deviationM ** 2) * DEVIATION_COST_PER_SQUARE_M;
  const implausibleM = Math.max(0, pass.deviationM - deviationM - PLAUSIBLE_EXCESS_M);
  const weight = Math.min(1, elapsedS / INDEPENDENT_FIX_INTERVAL_S);
  return weight * (gaussianCost + implausibleM * IMPLAUSIBLE_EXCESS_COST_PER_M);
}

/** Returns null when `pass` is much farther from `fromM` along the track than in a straight line. */
function getAdvanceM(track: PreparedTrack, fromM: number, pass: TrackMatch): number | null {
  const advanceM = pass.distanceM - fromM;
  const chordM = getDistanceM(getTrackPosition(track, fromM), pass);
  return Math.abs(advanceM) <= chordM * MAX_SINUOSITY + ALONG_TRACK_NOISE_M ? advanceM : null;
}
