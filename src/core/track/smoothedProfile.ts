import { forEachRange, type Checkpoint } from '@core/scheduling/checkpoint';

import { findIndexAfter, type DistanceSeries } from './distanceSeries';
import type { ElevationRun } from './elevationRuns';

/**
 * Elevation averaged over distance and resampled at even steps, so that grades do not depend on
 * the recording rate. It spans the whole track. A NaN node separates consecutive runs, so an
 * edge across a gap or a stretch without elevation has a NaN rise.
 */
export type SmoothedProfile = DistanceSeries;

const MIN_STEP_M = 25;
/** Bounds the work on tracks over 250 km, whose steps grow instead. */
const MAX_STEP_COUNT = 10_000;
const WINDOW_RADIUS_STEPS = 2;
/** Over a shorter run, a grade would measure only elevation noise. */
const MIN_RUN_LENGTH_M = 20;
const STEEPEST_GRADE_SPAN_M = 100;

export async function buildSmoothedProfile(
  runs: ElevationRun[],
  totalDistanceM: number,
  checkpoint: Checkpoint,
): Promise<SmoothedProfile> {
  const targetStepM = Math.max(MIN_STEP_M, totalDistanceM / MAX_STEP_COUNT);
  const distancesM = [0];
  const values = [NaN];
  for (const run of runs) {
    const startM = run.distancesM[0]!;
    const endM = run.distancesM[run.distancesM.length - 1]!;
    if (endM - startM < MIN_RUN_LENGTH_M) continue;
    const stepCount = Math.ceil((endM - startM) / targetStepM);
    const stepM = (endM - startM) / stepCount;
    const areas = await integrateElevation(run, stepM, stepCount, checkpoint);
    distancesM.push(startM);
    values.push(run.elevationsM[0]!);
    await forEachRange(1, stepCount, checkpoint, (start, end) => {
      for (let step = start; step < end; step++) {
        // The window shrinks symmetrically at the ends, which keeps a constant slope unchanged.
        const radius = Math.min(WINDOW_RADIUS_STEPS, step, stepCount - step);
        distancesM.push(startM + step * stepM);
        values.push((areas[step + radius]! - areas[step - radius]!) / (2 * radius * stepM));
      }
    });
    distancesM.push(endM, endM);
    values.push(run.elevationsM[run.elevationsM.length - 1]!, NaN);
  }
  distancesM.push(totalDistanceM);
  values.push(NaN);
  return { distancesM, values };
}

/** Returns the integral of elevation over distance from the run's start to each step boundary. */
async function integrateElevation(
  { distancesM, elevationsM }: ElevationRun,
  stepM: number,
  stepCount: number,
  checkpoint: Checkpoint,
): Promise<Float64Array> {
  const areas = new Float64Array(stepCount + 1);
  let area = 0;
  let step = 1;
  let boundaryM = distancesM[0]! + stepM;
  await forEachRange(1, distancesM.length, checkpoint, (start, end) => {
    let fromM = distancesM[start - 1]!;
    let fromElevationM = elevationsM[start - 1]!;
    for (let index = start; index < end; index++) {
      const toM = distancesM[index]!;
      const toElevationM = elevationsM[index]!;
      for (; boundaryM < toM && step < stepCount; boundaryM += stepM) {
        const offsetM = boundaryM - fromM;
        const slope = (toElevationM - fromElevationM) / (toM - fromM);
        areas[step++] = area + offsetM * (fromElevationM + (slope * offsetM) / 2);
      }
      area += ((toM - fromM) * (fromElevationM + toElevationM)) / 2;
      fromM = toM;
      fromElevationM = toElevationM;
    }
  });
  areas[stepCount] = area;
  return areas;
}

/** Returns rise over run of the edge that ends at `toIndex`, or NaN where it is unknown. */
export function getEdgeSlope({ distancesM, values }: SmoothedProfile, toIndex: number): number {
  const riseM = values[toIndex]! - values[toIndex - 1]!;
  return riseM / (distancesM[toIndex]! - distancesM[toIndex - 1]!);
}

export function getGradePercent(profile: SmoothedProfile, distanceM: number): number | null {
  const { distancesM } = profile;
  let toIndex = Math.min(findIndexAfter(distancesM, distanceM), distancesM.length - 1);
  // At the end of the track, step back over the NaN nodes to the last edge that has a length.
  while (toIndex > 1 && distancesM[toIndex] === distancesM[toIndex - 1]) toIndex--;
  return toGradePercent(getEdgeSlope(profile, toIndex));
}

/** Returns the largest absolute grade over 100 m, or null when no run is that long. */
export async function findSteepestGradePercent(
  profile: SmoothedProfile,
  checkpoint: Checkpoint,
): Promise<number | null> {
  const { distancesM, values } = profile;
  let steepestPercent = -Infinity;
  let fromIndex = 1;
  await forEachRange(1, values.length, checkpoint, (start, end) => {
    for (let index = start; index < end; index++) {
      if (Number.isNaN(values[index])) {
        fromIndex = index + 1;
        continue;
      }
      const latestFromM = distancesM[index]! - STEEPEST_GRADE_SPAN_M;
      if (distancesM[fromIndex]! > latestFromM) continue;
      while (distancesM[fromIndex + 1]! <= latestFromM) fromIndex++;
      const riseM = Math.abs(values[index]! - values[fromIndex]!);
      const runM = distancesM[index]! - distancesM[fromIndex]!;
      steepestPercent = Math.max(steepestPercent, (riseM / runM) * 100);
    }
  });
  return steepestPercent === -Infinity ? null : steepestPercent;
}

/** Returns the net rise between two distances over their length, counting only known edges. */
export function getMeanGradePercent(
  profile: SmoothedProfile,
  fromM: number,
  toM: number,
): number | null {
  const { distancesM } = profile;
  let riseM = 0;
  let runM = 0;
  let toIndex = findIndexAfter(distancesM, fromM);
  for (; toIndex < distancesM.length && distancesM[toIndex - 1]! < toM; toIndex++) {
    const slope = getEdgeSlope(profile, toIndex);
    if (Number.isNaN(slope)) continue;
    const overlapM =
      Math.min(toM, distancesM[toIndex]!) - Math.max(fromM, distancesM[toIndex - 1]!);
    riseM += slope * overlapM;
    runM += overlapM;
  }
  return toGradePercent(riseM / runM);
}

function toGradePercent(slope: number): number | null {
  return Number.isNaN(slope) ? null : slope * 100;
}
