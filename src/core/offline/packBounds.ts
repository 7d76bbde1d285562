import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  unwrapLon,
  type Bounds,
} from '@core/geo/coordinates';

/** Map tiles end just beyond this latitude. */
const MAX_TILE_LAT = 85.05;

/** Adds at least `marginM` on every side, within the latitudes that have tiles. */
export function padBounds([minLon, minLat, maxLon, maxLat]: Bounds, marginM: number): Bounds {
  const latMargin = marginM / METRES_PER_DEGREE;
  const south = clampLat(minLat - latMargin);
  const north = clampLat(maxLat + latMargin);
  // A degree of longitude is shortest on the edge nearest to a pole.
  const lonMargin = latMargin / Math.cos(Math.max(-south, north) * RADIANS_PER_DEGREE);
  return [minLon - lonMargin, south, maxLon + lonMargin, north];
}

export function mergeBounds(first: Bounds, second: Bounds): Bounds {
  return [
    Math.min(first[0], second[0]),
    Math.min(first[1], second[1]),
    Math.max(first[2], second[2]),
    Math.max(first[3], second[3]),
  ];
}

/** Shifts a box by whole turns until `minLon` is in [-180, 180), and caps it at one turn. */
export function normalizeBounds([minLon, minLat, maxLon, maxLat]: Bounds): Bounds {
  if (maxLon - minLon >= 360) return [-180, minLat, 180, maxLat];
  const lonShift = unwrapLon(minLon, 0) - minLon;
  return [minLon + lonShift, minLat, maxLon + lonShift, maxLat];
}

/** Returns one or two boxes with longitudes in [-180, 180], as native packs take them. */
export function splitAtAntimeridian(bounds: Bounds): Bounds[] {
  const [minLon, minLat, maxLon, maxLat] = normalizeBounds(bounds);
  if (maxLon <= 180) return [[minLon, minLat, maxLon, maxLat]];
  return [
    [minLon, minLat, 180, maxLat],
    [-180, minLat, maxLon - 360, maxLat],
  ];
}

function clampLat(lat: number): number {
  return Math.max(-MAX_TILE_LAT, Math.min(MAX_TILE_LAT, lat));
}
