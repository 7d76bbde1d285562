import { forEachRange, type Checkpoint } from '@core/scheduling/checkpoint';

import type { DistanceSeries } from './distanceSeries';
import type { ElevationRun } from './elevationRuns';

const AVERAGE_RADIUS = 2;
/** 3 m, less a margin so that floating-point error cannot hide a change of exactly 3 m. */
const MIN_CHANGE_M = 3 - 1e-9;

interface ElevationGain {
  gainM: number;
  lossM: number;
  cumulativeGainM: DistanceSeries;
}

/** Sums the changes of at least 3 m in a centred 5-point average, within each run. */
export async function computeElevationGain(
  runs: ElevationRun[],
  checkpoint: Checkpoint,
): Promise<ElevationGain> {
  const gainDistancesM = [0];
  const gainValuesM = [0];
  let gainM = 0;
  let lossM = 0;
  for (const { distancesM, elevationsM } of runs) {
    let referenceM = getMovingAverage(elevationsM, 0);
    await forEachRange(1, elevationsM.length, checkpoint, (start, end) => {
      for (let index = start; index < end; index++) {
        const averageM = getMovingAverage(elevationsM, index);
        const changeM = averageM - referenceM;
        if (changeM >= MIN_CHANGE_M) {
          gainDistancesM.push(distancesM[index - 1]!, distancesM[index]!);
          gainValuesM.push(gainM, gainM + changeM);
          gainM += changeM;
          referenceM = averageM;
        } else if (-changeM >= MIN_CHANGE_M) {
          lossM -= changeM;
          referenceM = averageM;
        }
      }
    });
  }
  return { gainM, lossM, cumulativeGainM: { distancesM: gainDistancesM, values: gainValuesM } };
}

/** The window is truncated at both ends of `values`. */
function getMovingAverage(values: Float64Array, centerIndex: number): number {
  const start = Math.max(0, centerIndex - AVERAGE_RADIUS);
  const end = Math.min(values.length, centerIndex + AVERAGE_RADIUS + 1);
  let sum = 0;
  for (let index = start; index < end; index++) sum += values[index]!;
  return sum / (end - start);
}
