import simplify from 'simplify-js';

import {
  getHaversineM,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  unwrapLon,
} from '@core/geo/coordinates';
import type { Checkpoint } from '@core/scheduling/checkpoint';

import { findIndexAfter } from './distanceSeries';
import type { TrackGeometry } from './track';
import { getSegmentRanges } from './trackGeometry';

const LARGE_TRACK_POINT_COUNT = 20_000;

/** The two errors add up to 2 m and 5 m, less a margin for the projection and stored precision. */
const TOLERANCES = { skipM: 0.8, simplifyM: 1 };
const LARGE_TRACK_TOLERANCES = { skipM: 2.6, simplifyM: 2.2 };

/** Slices bound Douglas-Peucker's quadratic worst case and the error of the projection. */
const MAX_SLICE_POINT_COUNT = 128;
const MAX_SLICE_LENGTH_M = 2000;

interface LinePoint {
  x: number;
  y: number;
  index: number;
}

/**
 * Returns, per segment, the indices of a line that stays within 2 m (5 m on a large track).
 * `geometry.cumDistM` must be the unscaled haversine distance.
 */
export async function simplifyLine(
  geometry: TrackGeometry,
  checkpoint: Checkpoint,
): Promise<number[][]> {
  const { cumDistM } = geometry;
  const { skipM, simplifyM } =
    cumDistM.length > LARGE_TRACK_POINT_COUNT ? LARGE_TRACK_TOLERANCES : TOLERANCES;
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
      const candidates = selectCandidates(geometry, firstIndex, lastIndex, skipM);
      // simplify-js returns the objects that it was given. Its radial pre-pass would add error.
      const points = simplify(projectPoints(geometry, candidates), simplifyM, true) as LinePoint[];
      indices.push(...points.slice(1).map((point) => point.index));
      firstIndex = lastIndex;
      await checkpoint();
    }
    lines.push(indices);
  }
  return lines;
}

/**
 * Skips nearly straight stretches without visiting their points. A path of length L between two
 * points C apart lies in an ellipse, so it is never more than sqrt(L² - C²) / 2 from the chord.
 */
function selectCandidates(
  { lats, lons, cumDistM }: TrackGeometry,
  firstIndex: number,
  lastIndex: number,
  toleranceM: number,
): number[] {
  const indices = [firstIndex];
  let from = firstIndex;
  let stride = 8;
  while (from < lastIndex) {
    const to = Math.min(from + stride, lastIndex);
    const pathM = cumDistM[to]! - cumDistM[from]!;
    const chordM = getHaversineM(lats[from]!, lons[from]!, lats[to]!, lons[to]!);
    if (to === from + 1 || pathM * pathM - chordM * chordM <= 4 * toleranceM * toleranceM) {
      indices.push(to);
      from = to;
      stride++;
    } else {
      stride = Math.floor(((to - from) * 2) / 3);
    }
  }
  return indices;
}

function projectPoints({ lats, lons }: TrackGeometry, indices: number[]): LinePoint[] {
  const originLat = lats[indices[0]!]!;
  const originLon = lons[indices[0]!]!;
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(originLat * RADIANS_PER_DEGREE);
  return indices.map((index) => ({
    x: unwrapLon(lons[index]!, originLon) * metresPerLonDegree,
    y: lats[index]! * METRES_PER_DEGREE,
    index,
  }));
}
