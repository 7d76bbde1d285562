import { forEachRange, type Checkpoint } from '@core/scheduling/checkpoint';

import type { DistanceSeries } from './distanceSeries';
import type { ElevationRun } from './elevationRuns';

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
    const { length } = elevationsM;
    let referenceM = getMovingAverage(elevationsM, 0, length);
    await forEachRange(1, length, checkpoint, (start, end) => {
      for (let index = start; index < end; index++) {
        const averageM = getMovingAverage(elevationsM, index, length);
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

/** The 5-point window is truncated at both ends of `values`. */
function getMovingAverage(values: Float64Array, index: number, length: number): number {
  if (index >= 2 && index + 2 < length) {
    const leadingSum = values[index - 2]! + values[index - 1]! + values[index]!;
    return (leadingSum + values[index + 1]! + values[index + 2]!) / 5;
  }
  const truncated = values.subarray(Math.max(0, index - 2), index + 3);
  return truncated.reduce((sum, value) => sum + value) / truncated.length;
}
