import { getDistanceM } from '@core/geo/coordinates';
import type { PreparedTrack } from '@core/track/preparedTrack';
import { findMatchesWithin, type TrackMatch } from '@core/track/spatialIndex';
import { getTrackPosition } from '@core/track/trackQueries';

import type { Fix } from './fix';
import type { FollowSession } from './followSession';
import {
  advanceHypothesis,
  getContinuity,
  MAX_DIRECTION_EVIDENCE_M,
  type ProgressHypothesis,
} from './progressHypothesis';

interface ProgressMatch {
  progressM: number;
  /** Sorted by cost, which is 0 for the first. */
  hypotheses: ProgressHypothesis[];
  /** The signed movement along the track, or 0 when the progress jumped. */
  advanceM: number;
}

interface Candidate {
  pass: TrackMatch;
  hypothesis: ProgressHypothesis;
  /** The hypothesis's cost plus that of the pass's deviation. */
  cost: number;
}

const START_HYPOTHESIS: ProgressHypothesis = { distanceM: 0, velocityMps: 0, cost: 0 };
const MAX_HYPOTHESIS_COUNT = 8;
const SEARCH_MARGIN_M = 45;
const PASS_SEPARATION_M = 3;

const JUMP_COST = 80;
/** The extra cost of jumping to any pass but the next, while the next continues the progress. */
const NEAR_PASS_SKIP_COST = 120;
/** The same when the next pass is itself a guess. It sends a tie to the earliest pass. */
const FAR_PASS_SKIP_COST = 40;
const MAX_NEAR_PASS_M = 120;
const TIE_TOLERANCE_M = 12;
/** Over an hour's rest, noise alone can put a fix this far behind the previous one. */
const MAX_NOISE_BACKTRACK_M = 80;

const DEVIATION_COST_PER_SQUARE_M = 0.015;
/** GPS error drifts slowly, so a steady offset towards the next leg must not outweigh direction. */
const MAX_PLAUSIBLE_DEVIATION_COST = 5;
/** A pass that is this much farther than the nearest is unlikely to be explained by noise. */
const PLAUSIBLE_EXCESS_M = 23;
const IMPLAUSIBLE_EXCESS_COST_PER_M = 3;
/** Fixes closer in time share most of their error, so each counts as partial evidence. */
const INDEPENDENT_FIX_INTERVAL_S = 5;
const TRAVEL_PER_WEIGHT_M = 10;
const MIN_ELAPSED_S = 1;
const MIN_MEAN_SPEED_INTERVAL_S = 8;

const ALONG_TRACK_NOISE_M = 50;
const MAX_SINUOSITY = 2;

/**
 * One step of an online Viterbi search, with one hypothesis for each pass of the track near `fix`.
 * `deviationM` is the distance from `fix` to the nearest point of `track`.
 */
export function matchProgress(
  session: FollowSession,
  fix: Fix,
  deviationM: number,
  track: PreparedTrack,
): ProgressMatch {
  const candidates = findCandidates(session, fix, deviationM, track);
  const best = candidates[0]!;
  const progressM = best.pass.distanceM;
  const hypotheses = candidates
    .slice(0, MAX_HYPOTHESIS_COUNT)
    .map(({ hypothesis, cost }) => ({ ...hypothesis, cost: cost - best.cost }));

  const [previous] = session.progressHypotheses;
  if (previous === undefined) return { progressM, hypotheses, advanceM: 0 };
  const advanceM = getAdvanceM(track, session.progressM, best.pass);
  // A jump may come from an outlier, so the next fix can still continue the previous hypothesis.
  if (advanceM === null && best.cost >= JUMP_COST) hypotheses.splice(1, 0, previous);
  return { progressM, hypotheses, advanceM: advanceM ?? 0 };
}

/** Reaches each pass in the cheapest way, from a previous hypothesis or by a jump. Sorts by cost. */
function findCandidates(
  { progressM, progressHypotheses, lastFixAt }: FollowSession,
  fix: Fix,
  deviationM: number,
  track: PreparedTrack,
): Candidate[] {
  const origins = progressHypotheses.length > 0 ? progressHypotheses : [START_HYPOTHESIS];
  const current = origins[0]!;
  const elapsedS = getElapsedS(fix, lastFixAt);
  const radiusM = deviationM + SEARCH_MARGIN_M;
  const passes = findMatchesWithin(track.spatialIndex, fix, radiusM, PASS_SEPARATION_M);
  const nextPass = findNextPass(passes, progressM, deviationM);
  const nextAdvanceM = getAdvanceM(track, progressM, nextPass);
  const jumpVelocityMps = getJumpVelocityMps(current, nextAdvanceM, elapsedS);

  function reachPass({ distanceM }: TrackMatch, jumpCost: number): ProgressHypothesis {
    let cheapest = { distanceM, velocityMps: jumpVelocityMps, cost: jumpCost };
    for (const origin of origins) {
      const advanced = advanceHypothesis(origin, distanceM, elapsedS);
      if (advanced.cost < cheapest.cost) cheapest = advanced;
    }
    return cheapest;
  }

  const nextHypothesis = reachPass(nextPass, JUMP_COST * getContinuity(elapsedS));
  const isNextPassNear = Math.abs(nextPass.distanceM - progressM) <= MAX_NEAR_PASS_M;
  const skipCost =
    nextHypothesis.cost + (isNextPassNear ? NEAR_PASS_SKIP_COST : FAR_PASS_SKIP_COST);
  const evidenceWeight = getEvidenceWeight(current.velocityMps, elapsedS);
  return passes
    .map((pass) => {
      const hypothesis = pass === nextPass ? nextHypothesis : reachPass(pass, skipCost);
      const cost = hypothesis.cost + evidenceWeight * getDeviationCost(pass, deviationM);
      return { pass, hypothesis, cost };
    })
    .sort((first, second) => first.cost - second.cost);
}

function getElapsedS({ timestamp }: Fix, lastFixAt: number | null): number {
  if (lastFixAt === null) return INDEPENDENT_FIX_INTERVAL_S;
  return Math.max(MIN_ELAPSED_S, (timestamp - lastFixAt) / 1000);
}

/** Of the passes tied for nearest, returns the first that is not behind `progressM`. */
function findNextPass(passes: TrackMatch[], progressM: number, deviationM: number): TrackMatch {
  const tiedPasses = passes.filter((pass) => pass.deviationM <= deviationM + TIE_TOLERANCE_M);
  return (
    tiedPasses.find((pass) => pass.distanceM >= progressM - MAX_NOISE_BACKTRACK_M) ??
    tiedPasses[tiedPasses.length - 1]!
  );
}

/** Over a long interval the mean speed is reliable, and the filter may be too far off to adapt. */
function getJumpVelocityMps(
  current: ProgressHypothesis,
  advanceM: number | null,
  elapsedS: number,
): number {
  const isMeanReliable = advanceM !== null && elapsedS >= MIN_MEAN_SPEED_INTERVAL_S;
  return Math.abs(isMeanReliable ? advanceM / elapsedS : current.velocityMps);
}

/** The evidence of direction grows with the distance travelled, so that of deviation must too. */
function getEvidenceWeight(velocityMps: number, elapsedS: number): number {
  const travelM = Math.min(Math.abs(velocityMps) * elapsedS, MAX_DIRECTION_EVIDENCE_M);
  return Math.max(
    Math.min(1, elapsedS / INDEPENDENT_FIX_INTERVAL_S),
    travelM / TRAVEL_PER_WEIGHT_M,
  );
}

/** Returns the cost of `pass` being farther from the fix than the nearest point is. */
function getDeviationCost(pass: TrackMatch, deviationM: number): number {
  const gaussianCost = (pass.deviationM ** 2 - deviationM ** 2) * DEVIATION_COST_PER_SQUARE_M;
  const plausibleCost = Math.min(gaussianCost, MAX_PLAUSIBLE_DEVIATION_COST);
  const implausibleM = Math.max(0, pass.deviationM - deviationM - PLAUSIBLE_EXCESS_M);
  return plausibleCost + implausibleM * IMPLAUSIBLE_EXCESS_COST_PER_M;
}

/** Returns null when `pass` is much farther from `fromM` along the track than in a straight line. */
function getAdvanceM(track: PreparedTrack, fromM: number, pass: TrackMatch): number | null {
  const advanceM = pass.distanceM - fromM;
  const chordM = getDistanceM(getTrackPosition(track, fromM), pass);
  return Math.abs(advanceM) <= chordM * MAX_SINUOSITY + ALONG_TRACK_NOISE_M ? advanceM : null;
}
