import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection } from 'geojson';

import type { Fix } from '@core/follow/fix';
import { offsetPosition, type LatLon } from '@core/geo/coordinates';

import {
  createFeature,
  createFeatureCollection,
  createLineFeature,
  toContinuousCoordinates,
} from './geoJson';

export const POSITION_SOURCE_ID = 'senda-position';

const CIRCLE_VERTEX_COUNT = 40;

function buildAccuracyCircle(center: LatLon, radiusM: number): Feature {
  const ring = Array.from({ length: CIRCLE_VERTEX_COUNT + 1 }, (_, vertexIndex) => {
    const angle = ((vertexIndex % CIRCLE_VERTEX_COUNT) / CIRCLE_VERTEX_COUNT) * 2 * Math.PI;
    return offsetPosition(center, radiusM * Math.cos(angle), radiusM * Math.sin(angle));
  });
  const coordinates = [toContinuousCoordinates(ring)];
  return createFeature({ type: 'Polygon', coordinates }, { kind: 'accuracy' });
}

/** Holds the accuracy circle and, when `returnTarget` is set, the line back to the track. */
export function buildPositionSource(
  fix: Fix | null,
  returnTarget: LatLon | null,
): FeatureCollection {
  const features: Feature[] = [];
  if (fix?.accuracyM) features.push(buildAccuracyCircle(fix, fix.accuracyM));
  if (fix && returnTarget) {
    features.push(createLineFeature([fix, returnTarget], { kind: 'return' }));
  }
  return createFeatureCollection(features);
}

export function buildPositionLayers(color: string): LayerSpecification[] {
  return [
    {
      id: 'senda-accuracy',
      type: 'fill',
      source: POSITION_SOURCE_ID,
      filter: ['==', ['get', 'kind'], 'accuracy'],
      paint: { 'fill-color': color, 'fill-opacity': 0.18 },
    },
    {
      id: 'senda-return-line',
      type: 'line',
      source: POSITION_SOURCE_ID,
      filter: ['==', ['get', 'kind'], 'return'],
      layout: { 'line-cap': 'round' },
      paint: { 'line-color': color, 'line-width': 4.5, 'line-dasharray': [0.1, 2] },
    },
  ];
}
