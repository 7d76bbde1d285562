import Flatbush from 'flatbush';

import {
  getDistanceM,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  unwrapLon,
  type LatLon,
} from '@core/geo/coordinates';
import { forEachRange, type Checkpoint } from '@core/scheduling/checkpoint';

import type { TrackGeometry } from './track';
import { getSegmentRanges } from './trackGeometry';

/** A point of the track, `distanceM` along it and `deviationM` from the queried position. */
export type TrackMatch = LatLon & { distanceM: number; deviationM: number };

/**
 * An R-tree over groups of edges; edge `i` joins points `i` and `i + 1` of one segment.
 * Coordinates are Mercator degrees with a continuous longitude. The projection is conformal, so
 * the nearest edge on the plane is the nearest on the ground at every latitude.
 */
export interface SpatialIndex {
  xs: Float64Array;
  ys: Float64Array;
  cumDistM: Float64Array;
  groups: EdgeGroup[];
  tree: Flatbush;
}

/** The edges from point `startIndex` to point `endIndex`, with their bounding box. */
interface EdgeGroup {
  startIndex: number;
  endIndex: number;
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

interface PlanePoint {
  x: number;
  y: number;
}

/** The point at `fraction` of an edge, `planeDistance` from the queried point. */
interface EdgeProjection {
  edgeIndex: number;
  fraction: number;
  planeDistance: number;
}

const MIN_EDGES_PER_GROUP = 16;
/** Flatbush sorts its boxes in one block, so groups grow on tracks over 200,000 points. */
const TARGET_GROUP_COUNT = 12_500;
const MAX_RELATIVE_ERROR = 0.001;

export async function buildSpatialIndex(
  geometry: TrackGeometry,
  checkpoint: Checkpoint,
): Promise<SpatialIndex> {
  const { lats, lons, cumDistM } = geometry;
  const xs = new Float64Array(lats.length);
  const ys = new Float64Array(lats.length);
  await forEachRange(0, lats.length, checkpoint, (rangeStart, rangeEnd) => {
    for (let index = rangeStart; index < rangeEnd; index++) {
      xs[index] = unwrapLon(lons[index]!, index === 0 ? 0 : xs[index - 1]!);
      ys[index] = projectLat(lats[index]!);
    }
  });

  const edgesPerGroup = Math.max(MIN_EDGES_PER_GROUP, Math.ceil(lats.length / TARGET_GROUP_COUNT));
  const groups: EdgeGroup[] = [];
  for (const segment of getSegmentRanges(geometry)) {
    await forEachRange(segment.start, segment.end - 1, checkpoint, (rangeStart, rangeEnd) => {
      for (let index = rangeStart; index < rangeEnd; index += edgesPerGroup) {
        groups.push(createEdgeGroup(xs, ys, index, Math.min(index + edgesPerGroup, rangeEnd)));
      }
    });
  }

  const tree = new Flatbush(groups.length);
  for (const { minX, minY, maxX, maxY } of groups) tree.add(minX, minY, maxX, maxY);
  await checkpoint();
  tree.finish();
  return { xs, ys, cumDistM, groups, tree };
}

/** Returns the point nearest to `position` on any edge. */
export function findNearestMatch(index: SpatialIndex, position: LatLon): TrackMatch {
  const { tree, groups } = index;
  const point = projectPosition(index, position);
  const firstGroup = groups[tree.neighbors(point.x, point.y, 1)[0]!]!;
  let nearest = projectOntoEdges(index, point, firstGroup.startIndex, firstGroup.endIndex);
  // The nearest box need not hold the nearest edge. The neighbours are sorted by box distance.
  const searchDistance = getSearchDistance(nearest.planeDistance);
  for (const groupIndex of tree.neighbors(point.x, point.y, Infinity, searchDistance)) {
    const group = groups[groupIndex]!;
    if (getBoxDistance(group, point) >= nearest.planeDistance) break;
    const projection = projectOntoEdges(index, point, group.startIndex, group.endIndex);
    if (projection.planeDistance < nearest.planeDistance) nearest = projection;
  }
  return createMatch(index, nearest, position);
}

/**
 * Returns the nearest point of each pass within `radiusM` of `position`, in track order. A pass
 * ends where the track leaves the radius, or where it moves `separationM` away and comes back by
 * as much, as the legs of a hairpin do.
 */
export function findMatchesWithin(
  index: SpatialIndex,
  position: LatLon,
  radiusM: number,
  separationM = Infinity,
): TrackMatch[] {
  const { xs, ys, tree, groups } = index;
  const point = projectPosition(index, position);
  const metresPerUnit = METRES_PER_DEGREE * Math.cos(position.lat * RADIANS_PER_DEGREE);
  const radius = radiusM / metresPerUnit;
  const separation = separationM / metresPerUnit;
  const groupIndices = tree
    .search(point.x - radius, point.y - radius, point.x + radius, point.y + radius)
    .sort((first, second) => first - second);

  const passes: EdgeProjection[] = [];
  // The farthest that the track has been since the nearest point of the last pass.
  let peakDistance = Infinity;
  let previousEndIndex = -1;
  for (const groupIndex of groupIndices) {
    const { startIndex, endIndex } = groups[groupIndex]!;
    if (startIndex !== previousEndIndex) peakDistance = Infinity;
    previousEndIndex = endIndex;
    for (let edgeIndex = startIndex; edgeIndex < endIndex; edgeIndex++) {
      const projection = projectOntoEdges(index, point, edgeIndex, edgeIndex + 1);
      const distance = projection.planeDistance;
      if (distance > radius) {
        peakDistance = Infinity;
        continue;
      }
      const passDistance = passes[passes.length - 1]?.planeDistance ?? 0;
      const isNewPass =
        peakDistance > radius || peakDistance - Math.max(passDistance, distance) >= separation;
      if (isNewPass || distance < passDistance) {
        passes[isNewPass ? passes.length : passes.length - 1] = projection;
        peakDistance = 0;
      }
      const endDistance = Math.hypot(xs[edgeIndex + 1]! - point.x, ys[edgeIndex + 1]! - point.y);
      if (endDistance > peakDistance) peakDistance = endDistance;
    }
  }
  return passes.map((projection) => createMatch(index, projection, position));
}

/**
 * Far from the track, thousands of edges are almost equally near. Ignoring an improvement smaller
 * than the projection's own error (0.03 mm at 50 m, 0.1% beyond 100 km) avoids measuring them.
 */
function getSearchDistance(planeDistance: number): number {
  return planeDistance * (1 - Math.min(planeDistance, 1) * MAX_RELATIVE_ERROR);
}

/** Unlike the map's Web Mercator, this is not clamped at 85 degrees. */
function projectLat(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function projectPosition({ tree }: SpatialIndex, { lat, lon }: LatLon): PlanePoint {
  return { x: unwrapLon(lon, (tree.minX + tree.maxX) / 2), y: projectLat(lat) };
}

function createEdgeGroup(
  xs: Float64Array,
  ys: Float64Array,
  startIndex: number,
  endIndex: number,
): EdgeGroup {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (let index = startIndex; index <= endIndex; index++) {
    const x = xs[index]!;
    const y = ys[index]!;
    if (x < minX) minX = x;
    if (y < minY) minY = y;
    if (x > maxX) maxX = x;
    if (y > maxY) maxY = y;
  }
  return { startIndex, endIndex, minX, minY, maxX, maxY };
}

function getBoxDistance({ minX, minY, maxX, maxY }: EdgeGroup, { x, y }: PlanePoint): number {
  return Math.hypot(Math.max(minX - x, 0, x - maxX), Math.max(minY - y, 0, y - maxY));
}

/** Projects a point onto the nearest of the edges from `startIndex` to `endIndex`. */
function projectOntoEdges(
  { xs, ys }: SpatialIndex,
  { x, y }: PlanePoint,
  startIndex: number,
  endIndex: number,
): EdgeProjection {
  let edgeIndex = startIndex;
  let nearestFraction = 0;
  let nearestSquare = Infinity;
  let startX = xs[startIndex]! - x;
  let startY = ys[startIndex]! - y;
  for (let index = startIndex; index < endIndex; index++) {
    const edgeX = xs[index + 1]! - x - startX;
    const edgeY = ys[index + 1]! - y - startY;
    const dotProduct = -(startX * edgeX + startY * edgeY);
    const lengthSquare = edgeX * edgeX + edgeY * edgeY;
    let fraction = 0;
    if (dotProduct > 0) fraction = dotProduct < lengthSquare ? dotProduct / lengthSquare : 1;
    const offsetX = startX + fraction * edgeX;
    const offsetY = startY + fraction * edgeY;
    const square = offsetX * offsetX + offsetY * offsetY;
    if (square < nearestSquare) {
      edgeIndex = index;
      nearestFraction = fraction;
      nearestSquare = square;
    }
    startX += edgeX;
    startY += edgeY;
  }
  return { edgeIndex, fraction: nearestFraction, planeDistance: Math.sqrt(nearestSquare) };
}

function createMatch(
  { xs, ys, cumDistM }: SpatialIndex,
  { edgeIndex, fraction }: EdgeProjection,
  position: LatLon,
): TrackMatch {
  const interpolateColumn = (column: Float64Array) =>
    column[edgeIndex]! + fraction * (column[edgeIndex + 1]! - column[edgeIndex]!);
  const lat = Math.atan(Math.sinh(interpolateColumn(ys) * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  const lon = unwrapLon(interpolateColumn(xs), 0);
  const deviationM = getDistanceM(position, { lat, lon });
  return { lat, lon, distanceM: interpolateColumn(cumDistM), deviationM };
}
