import simplify from 'simplify-js';

import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, unwrapLon } from '@core/geo/coordinates';
import type { Checkpoint } from '@core/scheduling/checkpoint';

import { findIndexAfter } from './distanceSeries';
import type { TrackGeometry } from './track';
import { getSegmentRanges } from './trackGeometry';

const LARGE_TRACK_POINT_COUNT = 20_000;
/** 2 m and 5 m, less a margin for the planar projection and the stored precision. */
const TOLERANCE_M = 1.8;
const LARGE_TRACK_TOLERANCE_M = 4.8;

/** Slices bound Douglas-Peucker's quadratic worst case and the error of the projection. */
const MAX_SLICE_POINT_COUNT = 128;
const MAX_SLICE_LENGTH_M = 2000;

interface LinePoint {
  x: number;
  y: number;
  index: number;
}

/** Returns, per segment, the indices of a line that stays within 2 m (5 m on a large track). */
export async function simplifyLine(
  geometry: TrackGeometry,
  checkpoint: Checkpoint,
): Promise<number[][]> {
  const { cumDistM } = geometry;
  const toleranceM =
    cumDistM.length > LARGE_TRACK_POINT_COUNT ? LARGE_TRACK_TOLERANCE_M : TOLERANCE_M;
  const lines: number[][] = [];
  for (const { start, end } of getSegmentRanges(geometry)) {
    const indices = [start];
    let firstIndex = start;
    while (firstIndex < end - 1) {
      const lastIndex = Math.min(
        end - 1,
        firstIndex + MAX_SLICE_POINT_COUNT,
        findIndexAfter(cumDistM, cumDistM[firstIndex]! + MAX_SLICE_LENGTH_M),
      );
      // simplify-js returns the objects that it was given. Its radial pre-pass stays off, because
      // that would add a second tolerance to the error.
      const points = projectSlice(geometry, firstIndex, lastIndex);
      const keptPoints = simplify(points, toleranceM, true) as LinePoint[];
      indices.push(...keptPoints.slice(1).map((point) => point.index));
      firstIndex = lastIndex;
      await checkpoint();
    }
    lines.push(indices);
  }
  return lines;
}

function projectSlice({ lats, lons }: TrackGeometry, firstIndex: number, lastIndex: number) {
  const originLon = lons[firstIndex]!;
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(lats[firstIndex]! * RADIANS_PER_DEGREE);
  const points: LinePoint[] = [];
  for (let index = firstIndex; index <= lastIndex; index++) {
    const x = unwrapLon(lons[index]!, originLon) * metresPerLonDegree;
    points.push({ x, y: lats[index]! * METRES_PER_DEGREE, index });
  }
  return points;
}
