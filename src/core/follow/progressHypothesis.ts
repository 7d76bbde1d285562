/** Where along the track the user may be, as the state of an alpha-beta filter. */
export interface ProgressHypothesis {
  /** Smoothed, so it lags or leads the matched point by a few metres. */
  distanceM: number;
  /** Negative when the user moves backwards along the track. */
  velocityMps: number;
  /** A lower cost is more likely. One unit equals the evidence of 1 m in the wrong direction. */
  cost: number;
}

const FIX_ERROR_M = 10;
const BASE_PREDICTION_ERROR_M = 8;
const VELOCITY_ERROR_MPS = 0.2;
const RELATIVE_VELOCITY_ERROR = 0.1;

const RESIDUAL_COST = 2.5;
/** Half is credited to the leg that runs forwards and half charged to the one that runs back. */
const DIRECTION_COST_PER_M = 0.5;
export const MAX_DIRECTION_EVIDENCE_M = 50;
const UNOBSERVED_TRAVEL_COST = 25;
/** Longer than a walker takes between two stored values of the progress. */
const MAX_CONTINUOUS_INTERVAL_S = 100;

/** Returns 1 for consecutive fixes, falling towards 0 as the time between them grows. */
export function getContinuity(elapsedS: number): number {
  return Math.min(1, MAX_CONTINUOUS_INTERVAL_S / elapsedS);
}

/**
 * Moves `hypothesis` to a fix that projects at `measuredM`, `elapsedS` later. The cost grows with
 * the distance from the predicted point and falls with forward movement. The direction terms of
 * successive fixes telescope, so GPS noise cancels out instead of accumulating.
 */
export function advanceHypothesis(
  { distanceM, velocityMps, cost }: ProgressHypothesis,
  measuredM: number,
  elapsedS: number,
): ProgressHypothesis {
  const travelM = velocityMps * elapsedS;
  const predictionVariance =
    BASE_PREDICTION_ERROR_M ** 2 +
    (VELOCITY_ERROR_MPS * elapsedS) ** 2 +
    (RELATIVE_VELOCITY_ERROR * travelM) ** 2;
  const residualVariance = predictionVariance + FIX_ERROR_M ** 2;
  const residualM = measuredM - distanceM - travelM;
  const alpha = predictionVariance / residualVariance;
  // The Benedict-Bordner relation.
  const beta = alpha ** 2 / (2 - alpha);
  const advanceM = travelM + alpha * residualM;

  const residualCost = (RESIDUAL_COST * residualM ** 2) / residualVariance;
  const evidenceM = Math.sign(advanceM) * Math.min(Math.abs(advanceM), MAX_DIRECTION_EVIDENCE_M);
  const continuity = getContinuity(elapsedS);
  const movementCost =
    (1 - continuity) * UNOBSERVED_TRAVEL_COST - continuity * evidenceM * DIRECTION_COST_PER_M;
  return {
    distanceM: distanceM + advanceM,
    velocityMps: velocityMps + (beta * residualM) / elapsedS,
    cost: cost + residualCost + movementCost,
  };
}
