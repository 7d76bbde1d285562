import {
  EARTH_RADIUS_M,
  offsetPosition,
  RADIANS_PER_DEGREE,
  unwrapLon,
  type Bounds,
  type LatLon,
} from '@core/geo/coordinates';
import { projectToMercator, unprojectFromMercator } from '@core/geo/mercator';

export interface Size {
  width: number;
  height: number;
}

export interface Padding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface CameraPosition {
  center: LatLon;
  zoom: number;
}

const WORLD_SIZE_AT_ZOOM_0 = 512;
const MAX_FIT_ZOOM = 16;

function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

/**
 * Returns the north-up camera that centres `bounds` inside `padding`. The zoom is rounded down to
 * two decimals, as Mapbox's static images require.
 */
export function fitBounds(bounds: Bounds, size: Size, padding: Padding): CameraPosition {
  const [minLon, minLat, maxLon, maxLat] = bounds;
  const topLeft = projectToMercator({ lat: maxLat, lon: minLon });
  const bottomRight = projectToMercator({ lat: minLat, lon: maxLon });
  const fittedWorldSize = Math.min(
    Math.max(1, size.width - padding.left - padding.right) / (bottomRight.x - topLeft.x),
    Math.max(1, size.height - padding.top - padding.bottom) / (bottomRight.y - topLeft.y),
  );
  const exactZoom = Math.log2(fittedWorldSize / WORLD_SIZE_AT_ZOOM_0);
  const zoom = Math.floor(Math.max(0, Math.min(MAX_FIT_ZOOM, exactZoom)) * 100) / 100;
  const worldSize = getWorldSize(zoom);
  const { lat, lon } = unprojectFromMercator({
    x: (topLeft.x + bottomRight.x + (padding.right - padding.left) / worldSize) / 2,
    y: (topLeft.y + bottomRight.y + (padding.bottom - padding.top) / worldSize) / 2,
  });
  return { center: { lat, lon: unwrapLon(lon, 0) }, zoom };
}

/** Returns the offset of `position` from the centre of a north-up view, in logical pixels. */
export function getPixelOffset(position: LatLon, { center, zoom }: CameraPosition) {
  const point = projectToMercator({ lat: position.lat, lon: unwrapLon(position.lon, center.lon) });
  const centerPoint = projectToMercator(center);
  const worldSize = getWorldSize(zoom);
  return { x: (point.x - centerPoint.x) * worldSize, y: (point.y - centerPoint.y) * worldSize };
}

export function getMetresPerPixel(lat: number, zoom: number): number {
  return (2 * Math.PI * EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE)) / getWorldSize(zoom);
}

/** Returns the centre that shows `position` lower on the screen by `pixelCount`. */
export function getRaisedCenter(
  position: LatLon,
  pixelCount: number,
  zoom: number,
  bearingDeg: number,
): LatLon {
  const distanceM = pixelCount * getMetresPerPixel(position.lat, zoom);
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  return offsetPosition(position, distanceM * Math.sin(bearing), distanceM * Math.cos(bearing));
}

/** Returns the highest whole zoom at which `distanceM` spans at most `pixelCount`. */
export function getZoomForDistance(lat: number, distanceM: number, pixelCount: number): number {
  return Math.max(0, Math.floor(Math.log2((getMetresPerPixel(lat, 0) * pixelCount) / distanceM)));
}
