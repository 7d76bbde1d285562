import type { Feature, FeatureCollection, GeoJsonProperties, Geometry, Position } from 'geojson';

import { unwrapLon, type LatLon } from '@core/geo/coordinates';

export function createFeature(geometry: Geometry, properties: GeoJsonProperties = {}): Feature {
  return { type: 'Feature', properties, geometry };
}

export function createFeatureCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

export const EMPTY_COLLECTION = createFeatureCollection([]);

/** Longitudes may leave ±180, so that a line across the antimeridian does not circle the globe. */
export function toContinuousCoordinates(positions: LatLon[]): Position[] {
  let previousLon = positions[0]?.lon ?? 0;
  return positions.map(({ lat, lon }) => {
    previousLon = unwrapLon(lon, previousLon);
    return [previousLon, lat];
  });
}

export function createLineFeature(positions: LatLon[], properties?: GeoJsonProperties): Feature {
  const coordinates = toContinuousCoordinates(positions);
  return createFeature({ type: 'LineString', coordinates }, properties);
}
