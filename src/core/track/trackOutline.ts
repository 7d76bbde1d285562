import simplify from 'simplify-js';

import { getBoundsCenter, unwrapLon, type Bounds } from '@core/geo/coordinates';
import { projectToMercator, type MercatorPoint } from '@core/geo/mercator';
import type { Checkpoint } from '@core/scheduling/checkpoint';

import { findIndexAfter } from './distanceSeries';
import type { TrackGeometry, TrackOutline } from './track';
import { getSegmentRanges, getTotalDistanceM, type IndexRange } from './trackGeometry';

const BOX_SIZE = 100;
const MAX_POINT_COUNT = 100;
/** A segment keeps at least its two ends, so this must stay below half of `MAX_POINT_COUNT`. */
const MAX_SEGMENT_COUNT = 40;
const SAMPLE_COUNT = 500;
const INITIAL_TOLERANCE = 0.5;
const TOLERANCE_GROWTH = 1.4;

/** Returns the track's shape in Web Mercator, centred in the box with its aspect ratio kept. */
export async function createTrackOutline(
  geometry: TrackGeometry,
  bounds: Bounds,
  checkpoint: Checkpoint,
): Promise<TrackOutline> {
  const projectToBox = createBoxProjection(bounds);
  let lines = selectLongestSegments(geometry).map((segment) =>
    sampleSegment(geometry, segment).map((index) =>
      projectToBox(geometry.lats[index]!, geometry.lons[index]!),
    ),
  );
  let tolerance = INITIAL_TOLERANCE;
  do {
    await checkpoint();
    lines = lines.map((line) => simplify(line, tolerance));
    tolerance *= TOLERANCE_GROWTH;
  } while (lines.flat().length > MAX_POINT_COUNT);
  return lines.map((line) => line.flatMap(({ x, y }) => [Math.round(x), Math.round(y)]));
}

function createBoxProjection(bounds: Bounds): (lat: number, lon: number) => MercatorPoint {
  const [minLon, minLat, maxLon, maxLat] = bounds;
  const centerLon = getBoundsCenter(bounds).lon;
  const topLeft = projectToMercator({ lat: maxLat, lon: minLon });
  const bottomRight = projectToMercator({ lat: minLat, lon: maxLon });
  const width = bottomRight.x - topLeft.x;
  const height = bottomRight.y - topLeft.y;
  const scale = width === 0 && height === 0 ? 0 : BOX_SIZE / Math.max(width, height);
  const marginX = Math.max(0, BOX_SIZE - width * scale) / 2;
  const marginY = Math.max(0, BOX_SIZE - height * scale) / 2;
  return (lat, lon) => {
    const { x, y } = projectToMercator({ lat, lon: unwrapLon(lon, centerLon) });
    return { x: marginX + (x - topLeft.x) * scale, y: marginY + (y - topLeft.y) * scale };
  };
}

function selectLongestSegments(geometry: TrackGeometry): IndexRange[] {
  const { cumDistM } = geometry;
  const getLengthM = ({ start, end }: IndexRange) => cumDistM[end - 1]! - cumDistM[start]!;
  const segments = getSegmentRanges(geometry);
  const sortedLengthsM = Float64Array.from(segments, getLengthM).sort();
  const minLengthM = sortedLengthsM[segments.length - MAX_SEGMENT_COUNT] ?? 0;
  return segments
    .filter((segment) => getLengthM(segment) >= minLengthM)
    .slice(0, MAX_SEGMENT_COUNT);
}

function sampleSegment(geometry: TrackGeometry, { start, end }: IndexRange): number[] {
  const { cumDistM } = geometry;
  const stepM = getTotalDistanceM(geometry) / SAMPLE_COUNT;
  const indices: number[] = [];
  let index = start;
  while (index < end - 1) {
    indices.push(index);
    index = findIndexAfter(cumDistM, cumDistM[index]! + stepM);
  }
  return [...indices, end - 1];
}
