import { isInsideBounds, type Bounds, type LatLon } from '@core/geo/coordinates';
import type { Waypoint } from '@core/track/track';

import { getPixelOffset, type CameraPosition } from './camera';
import type { PointOfInterest } from './pointOfInterest';
import { getWaypointCategory } from './waypointCategory';

const MAX_POINT_COUNT = 30;
const MIN_SPACING_PX = 36;

export function toPointOfInterest(waypoint: Waypoint, waypointIndex: number): PointOfInterest {
  const { name, lat, lon } = waypoint;
  return {
    id: `waypoint-${waypointIndex}`,
    name,
    category: getWaypointCategory(waypoint),
    lat,
    lon,
  };
}

/**
 * Returns the points to draw: inside the view, and clear of each other and of `reservedPositions`.
 * Earlier points win, which also removes a point that two sources both hold.
 */
export function selectVisiblePoints(
  points: PointOfInterest[],
  view: CameraPosition & { bounds: Bounds },
  reservedPositions: LatLon[],
): PointOfInterest[] {
  const occupiedOffsets = reservedPositions.map((position) => getPixelOffset(position, view));
  const visiblePoints: PointOfInterest[] = [];
  for (const point of points) {
    if (visiblePoints.length === MAX_POINT_COUNT) break;
    if (!isInsideBounds(point, view.bounds)) continue;
    const offset = getPixelOffset(point, view);
    const isOverlapping = occupiedOffsets.some(
      ({ x, y }) => Math.hypot(x - offset.x, y - offset.y) < MIN_SPACING_PX,
    );
    if (isOverlapping) continue;
    // Waypoints tend to be in track order, so the latest is the likeliest to overlap the next.
    occupiedOffsets.unshift(offset);
    visiblePoints.push(point);
  }
  return visiblePoints;
}
