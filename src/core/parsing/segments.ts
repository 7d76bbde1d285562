import { getHaversineM } from '@core/geo/coordinates';
import { forEachRange, type Checkpoint } from '@core/scheduling/checkpoint';
import type { TrackGeometry } from '@core/track/track';
import { createTrackGeometry, type IndexRange } from '@core/track/trackGeometry';

import {
  countPoints,
  createPointColumns,
  POINT_COLUMN_NAMES,
  type PointColumns,
} from './trackDocument';
import { clearFalseZeros } from './zeroElevations';

const MAX_JOINED_GAP_M = 200;

/** Groups the segments that become one. A group of one point is dropped, unless all are. */
async function groupSegments(
  { lats, lons }: PointColumns,
  segments: IndexRange[],
  checkpoint: Checkpoint,
): Promise<IndexRange[][]> {
  function getGapM({ end }: IndexRange, { start }: IndexRange): number {
    return getHaversineM(lats[end - 1]!, lons[end - 1]!, lats[start]!, lons[start]!);
  }

  const groups: IndexRange[][] = [];
  let group: IndexRange[] = [];
  await forEachRange(0, segments.length, checkpoint, (start, end) => {
    for (let index = start; index < end; index++) {
      const segment = segments[index]!;
      const nextSegment = segments[index + 1];
      group.push(segment);
      if (nextSegment && getGapM(segment, nextSegment) <= MAX_JOINED_GAP_M) continue;
      if (group.length > 1 || segment.end - segment.start > 1) groups.push(group);
      group = [];
    }
  });
  return groups.length > 0 ? groups : [segments];
}

/** Builds one geometry from `segments`, which must hold at least 2 points in all. */
export async function assembleGeometry(
  points: PointColumns,
  segments: IndexRange[],
  checkpoint: Checkpoint,
): Promise<TrackGeometry> {
  const groups = await groupSegments(points, segments, checkpoint);
  const pointCount = groups.reduce((count, group) => count + countPoints(group), 0);
  const { lats, lons, elevationsM, timesMs } = createPointColumns(pointCount);
  const columns = { lats, lons, elevationsM, timesMs };
  const segmentStartIndices: number[] = [];
  let offset = 0;
  for (const group of groups) {
    segmentStartIndices.push(offset);
    for (const { start, end } of group) {
      for (const columnName of POINT_COLUMN_NAMES) {
        columns[columnName].set(points[columnName].subarray(start, end), offset);
      }
      offset += end - start;
      await checkpoint();
    }
  }
  await clearFalseZeros(elevationsM, checkpoint);
  return createTrackGeometry({ ...columns, segmentStartIndices }, checkpoint);
}
