import { forEachRange, type Checkpoint } from '@core/scheduling/checkpoint';

import type { TrackGeometry } from './track';
import { getSegmentRanges } from './trackGeometry';

/** The points of one segment that have an elevation. Never empty. */
export interface ElevationRun {
  distancesM: Float64Array;
  elevationsM: Float64Array;
}

/** Returns one run per segment that has any elevation, in track order. */
export async function collectElevationRuns(
  geometry: TrackGeometry,
  checkpoint: Checkpoint,
): Promise<ElevationRun[]> {
  const { cumDistM, elevationsM } = geometry;
  const knownDistancesM = new Float64Array(cumDistM.length);
  const knownElevationsM = new Float64Array(cumDistM.length);
  const runs: ElevationRun[] = [];
  let knownCount = 0;
  for (const segment of getSegmentRanges(geometry)) {
    const runStart = knownCount;
    await forEachRange(segment.start, segment.end, checkpoint, (start, end) => {
      for (let index = start; index < end; index++) {
        const elevationM = elevationsM[index]!;
        if (Number.isNaN(elevationM)) continue;
        knownDistancesM[knownCount] = cumDistM[index]!;
        knownElevationsM[knownCount++] = elevationM;
      }
    });
    if (knownCount === runStart) continue;
    runs.push({
      distancesM: knownDistancesM.subarray(runStart, knownCount),
      elevationsM: knownElevationsM.subarray(runStart, knownCount),
    });
  }
  return runs;
}
