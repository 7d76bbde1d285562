import { forEachRange, type Checkpoint } from '@core/scheduling/checkpoint';

import type { TrackGeometry } from './track';
import { getSegmentRanges } from './trackGeometry';

/** The points of one segment that have an elevation. Never empty. */
export interface ElevationRun {
  distancesM: Float64Array;
  elevationsM: Float64Array;
}

/** Returns one run per segment that has an elevation, in track order. */
export async function collectElevationRuns(
  geometry: TrackGeometry,
  checkpoint: Checkpoint,
): Promise<ElevationRun[]> {
  const runs: ElevationRun[] = [];
  for (const { start, end } of getSegmentRanges(geometry)) {
    const points = {
      distancesM: geometry.cumDistM.subarray(start, end),
      elevationsM: geometry.elevationsM.subarray(start, end),
    };
    const run = points.elevationsM.includes(NaN)
      ? await dropMissingElevations(points, checkpoint)
      : points;
    if (run.elevationsM.length > 0) runs.push(run);
    await checkpoint();
  }
  return runs;
}

async function dropMissingElevations(points: ElevationRun, checkpoint: Checkpoint) {
  const distancesM = points.distancesM.slice();
  const elevationsM = points.elevationsM.slice();
  let knownCount = 0;
  await forEachRange(0, elevationsM.length, checkpoint, (start, end) => {
    for (let index = start; index < end; index++) {
      if (Number.isNaN(elevationsM[index])) continue;
      distancesM[knownCount] = distancesM[index]!;
      elevationsM[knownCount++] = elevationsM[index]!;
    }
  });
  return {
    distancesM: distancesM.subarray(0, knownCount),
    elevationsM: elevationsM.subarray(0, knownCount),
  };
}
