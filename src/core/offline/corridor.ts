import {
  getDistanceM,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  unwrapLon,
  type Bounds,
  type LatLon,
} from '@core/geo/coordinates';
import { projectToMercator, unprojectFromMercator } from '@core/geo/mercator';
import type { PreparedTrack } from '@core/track/preparedTrack';
import { thinLine } from '@core/track/thinnedLine';

import { mergeBounds } from './packBounds';

const STEPS_PER_BOX_SIDE = 4;
/** The distance by which the drawn line may leave the boxes. */
const MAX_LINE_ERROR_M = 90;

/**
 * Covers the drawn line with consecutive boxes of at most `boxSideM` squared in area, without
 * margin. A gap longer than `maxCoveredGapM` always ends a box. Longitudes are continuous along
 * the track, so they may leave [-180, 180].
 */
export function getLineBoxes(
  track: PreparedTrack,
  boxSideM: number,
  maxCoveredGapM: number,
): Bounds[] {
  const { lats, lons } = track.geometry;
  const boxes: Bounds[] = [];
  let previous: LatLon | null = null;

  function extendLine(from: LatLon, to: LatLon): void {
    const extendedBox = mergeBounds(boxes[boxes.length - 1]!, getPointBounds(to));
    if (getAreaM2(extendedBox) <= boxSideM ** 2) boxes[boxes.length - 1] = extendedBox;
    else boxes.push(mergeBounds(getPointBounds(from), getPointBounds(to)));
  }

  for (const segmentIndices of thinLine(track, MAX_LINE_ERROR_M)) {
    for (const index of segmentIndices) {
      const point: LatLon = { lat: lats[index]!, lon: unwrapLon(lons[index]!, previous?.lon ?? 0) };
      const isSegmentStart = index === segmentIndices[0];
      if (previous === null || (isSegmentStart && getDistanceM(previous, point) > maxCoveredGapM)) {
        boxes.push(getPointBounds(point));
      } else {
        let from: LatLon = previous;
        for (const to of interpolateSteps(previous, point, boxSideM / STEPS_PER_BOX_SIDE)) {
          extendLine(from, to);
          from = to;
        }
      }
      previous = point;
    }
  }
  return boxes;
}

/** Returns points about `stepM` apart on the line that the map draws, ending with `to`. */
function interpolateSteps(from: LatLon, to: LatLon, stepM: number): LatLon[] {
  const stepCount = Math.ceil(getDistanceM(from, to) / stepM);
  if (stepCount <= 1) return [to];
  const start = projectToMercator(from);
  const end = projectToMercator(to);
  const innerPoints = Array.from({ length: stepCount - 1 }, (_, stepIndex) => {
    const fraction = (stepIndex + 1) / stepCount;
    return unprojectFromMercator({
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    });
  });
  return [...innerPoints, to];
}

function getPointBounds({ lat, lon }: LatLon): Bounds {
  return [lon, lat, lon, lat];
}

function getAreaM2([minLon, minLat, maxLon, maxLat]: Bounds): number {
  const widthM = (maxLon - minLon) * METRES_PER_DEGREE * Math.cos(minLat * RADIANS_PER_DEGREE);
  return widthM * (maxLat - minLat) * METRES_PER_DEGREE;
}
