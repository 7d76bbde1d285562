import { forEachRange, type Checkpoint } from '@core/scheduling/checkpoint';

import type { DistanceSeries } from './distanceSeries';
import { getEdgeSlope, type SmoothedProfile } from './smoothedProfile';
import type { Profile } from './track';

/** The Swiss signpost polynomial (SchweizMobil): minutes per km in powers of 10 × slope. */
const SWISS_COEFFICIENTS = [
  14.271, 3.6991, 2.5922, -1.4384, 0.32105, 0.81542, -0.090261, -0.20757, 0.010192, 0.028588,
  -0.00057466, -0.0021842, 1.5176e-5, 8.6894e-5, -1.3584e-7, -1.4026e-6,
];
const SWISS_POLYNOMIAL_LIMIT = 4;
const SWISS_STEEP_ASCENT_FACTOR = 17;
const SWISS_STEEP_DESCENT_FACTOR = -9;

const CYCLING_FLAT_KMH = 20;
const CYCLING_MAX_KMH = 40;
const CYCLING_KMH_PER_DESCENT_PERCENT = 2.5;
const CYCLING_SECONDS_PER_ASCENT_M = 4;

/** Paces are in seconds per metre; `slope` is rise over run. */
function getHikingPace(slope: number): number {
  const scaledSlope = 10 * slope;
  let minutesPerKm = 0;
  if (Math.abs(scaledSlope) >= SWISS_POLYNOMIAL_LIMIT) {
    const factor = slope > 0 ? SWISS_STEEP_ASCENT_FACTOR : SWISS_STEEP_DESCENT_FACTOR;
    minutesPerKm = factor * scaledSlope;
  } else {
    for (let power = SWISS_COEFFICIENTS.length - 1; power >= 0; power--) {
      minutesPerKm = minutesPerKm * scaledSlope + SWISS_COEFFICIENTS[power]!;
    }
  }
  return (minutesPerKm * 60) / 1000;
}

function getCyclingPace(slope: number): number {
  if (slope >= 0) return 3.6 / CYCLING_FLAT_KMH + slope * CYCLING_SECONDS_PER_ASCENT_M;
  const speedKmh = CYCLING_FLAT_KMH - slope * 100 * CYCLING_KMH_PER_DESCENT_PERCENT;
  return 3.6 / Math.min(speedKmh, CYCLING_MAX_KMH);
}

const PACE_MODELS: Record<Profile, (slope: number) => number> = {
  hiking: getHikingPace,
  cycling: getCyclingPace,
};

/**
 * Returns the cumulative moving time along `smoothedProfile`. Edges of unknown slope count as
 * flat. With `slopeSign` -1 each edge is travelled backwards, so the total is the return trip's.
 */
export async function estimateDurations(
  smoothedProfile: SmoothedProfile,
  profile: Profile,
  slopeSign: 1 | -1,
  checkpoint: Checkpoint,
): Promise<DistanceSeries> {
  const { distancesM } = smoothedProfile;
  const getPace = PACE_MODELS[profile];
  const values = new Float64Array(distancesM.length);
  await forEachRange(1, distancesM.length, checkpoint, (start, end) => {
    for (let index = start; index < end; index++) {
      const slope = getEdgeSlope(smoothedProfile, index);
      const pace = getPace(Number.isNaN(slope) ? 0 : slopeSign * slope);
      values[index] = values[index - 1]! + pace * (distancesM[index]! - distancesM[index - 1]!);
    }
  });
  return { distancesM, values };
}
