import { RADIANS_PER_DEGREE, type LatLon } from './coordinates';

/** Web Mercator coordinates: the world spans 0 to 1 on each axis, with y growing southwards. */
export interface MercatorPoint {
  x: number;
  y: number;
}

const MAX_MERCATOR_LAT = 85.051129;

export function projectToMercator({ lat, lon }: LatLon): MercatorPoint {
  const clampedLat = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat));
  return {
    x: (lon + 180) / 360,
    y: 0.5 - Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function unprojectFromMercator({ x, y }: MercatorPoint): LatLon {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: x * 360 - 180,
  };
}
