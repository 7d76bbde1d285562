export interface LatLon {
  lat: number;
  lon: number;
}

/** A box that crosses the antimeridian has `maxLon` above 180, so `minLon <= maxLon` always. */
export type Bounds = [minLon: number, minLat: number, maxLon: number, maxLat: number];

export const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Within this span, about 100 m, the planar formula equals the haversine to a micrometre. */
const MAX_PLANAR_SPAN_DEG = 0.001;

/** Returns the haversine distance. Takes scalars so that loops over columns allocate nothing. */
export function getHaversineM(lat1: number, lon1: number, lat2: number, lon2: number): number {
  const latDelta = lat2 - lat1;
  const lonDelta = lon2 - lon1;
  // Nearly every edge of a recording is this short, and each Math call is costly without a JIT.
  if (latDelta * latDelta + lonDelta * lonDelta < MAX_PLANAR_SPAN_DEG * MAX_PLANAR_SPAN_DEG) {
    const eastDelta = lonDelta * Math.cos((lat1 + latDelta / 2) * RADIANS_PER_DEGREE);
    return Math.sqrt(latDelta * latDelta + eastDelta * eastDelta) * METRES_PER_DEGREE;
  }
  const latSine = Math.sin((latDelta * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin((lonDelta * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(lat1 * RADIANS_PER_DEGREE) * Math.cos(lat2 * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine > 1 ? 1 : haversine));
}

export function getDistanceM(from: LatLon, to: LatLon): number {
  return getHaversineM(from.lat, from.lon, to.lat, to.lon);
}

/** Returns the initial great-circle bearing, clockwise from north, in [0, 360). */
export function getBearingDeg(from: LatLon, to: LatLon): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns `lon` shifted by whole turns to within 180 degrees of `referenceLon`. */
export function unwrapLon(lon: number, referenceLon: number): number {
  const delta = lon - referenceLon;
  return delta > -180 && delta < 180 ? lon : lon - 360 * Math.round(delta / 360);
}

/** Moves `origin` on the local tangent plane. Accurate for offsets of a few kilometres. */
export function offsetPosition(origin: LatLon, eastM: number, northM: number): LatLon {
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lon: unwrapLon(origin.lon + eastM / metresPerLonDegree, 0),
  };
}

export function getBoundsCenter([minLon, minLat, maxLon, maxLat]: Bounds): LatLon {
  return { lat: (minLat + maxLat) / 2, lon: (minLon + maxLon) / 2 };
}

export function isInsideBounds({ lat, lon }: LatLon, bounds: Bounds): boolean {
  const [minLon, minLat, maxLon, maxLat] = bounds;
  const unwrappedLon = unwrapLon(lon, (minLon + maxLon) / 2);
  return lat >= minLat && lat <= maxLat && unwrappedLon >= minLon && unwrappedLon <= maxLon;
}
