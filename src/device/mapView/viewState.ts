import type { CameraCenterStop, ViewState } from '@maplibre/maplibre-react-native';

import type { MapCamera, MapViewport } from '@services/mapView';

export type CameraView = Pick<CameraCenterStop, 'center' | 'zoom' | 'bearing'>;

/** Omits the keys of absent values, so that spreading the result keeps earlier ones. */
export function toCameraView(camera: Omit<MapCamera, 'durationMs'>): CameraView {
  const { center, zoom, bearingDeg } = camera;
  return {
    center: [center.lon, center.lat],
    ...(zoom !== undefined && { zoom }),
    ...(bearingDeg !== undefined && { bearing: bearingDeg }),
  };
}

/** Returns null for the events that Android sends without `center` or `bounds`. */
export function toViewport(viewState: Partial<ViewState>): MapViewport | null {
  const { center, zoom, bearing, bounds } = viewState;
  if (!center || !bounds || zoom === undefined || bearing === undefined) return null;
  const [west, south, east, north] = bounds;
  // Across the antimeridian, the native bounds have `west` below -180 or `east` above 180.
  const lonOffset = west < -180 ? 360 : 0;
  return {
    center: { lat: center[1], lon: center[0] },
    zoom,
    bearingDeg: bearing,
    bounds: [west + lonOffset, south, east + lonOffset, north],
  };
}
