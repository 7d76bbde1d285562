import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection, Position } from 'geojson';

import type { Bounds } from '@core/geo/coordinates';
import type { DownloadPlan } from '@core/offline/offlineRegion';

import { createFeature, createFeatureCollection } from './geoJson';

export const DOWNLOAD_AREA_SOURCE_ID = 'senda-download-area';

function buildRing([minLon, minLat, maxLon, maxLat]: Bounds): Position[] {
  return [
    [minLon, minLat],
    [maxLon, minLat],
    [maxLon, maxLat],
    [minLon, maxLat],
    [minLon, minLat],
  ];
}

/** A box is shown by shading what lies outside it; a corridor by highlighting its packs. */
export function buildDownloadAreaSource(plan: DownloadPlan): FeatureCollection {
  if (plan.shape === 'corridor') {
    const detailAreas = plan.packAreas.filter((area) => area.maxZoom === plan.maxZoom);
    return createFeatureCollection(
      detailAreas.map(({ bounds }) =>
        createFeature({ type: 'Polygon', coordinates: [buildRing(bounds)] }, { kind: 'pack' }),
      ),
    );
  }
  const centerLon = (plan.bounds[0] + plan.bounds[2]) / 2;
  const worldRing = buildRing([centerLon - 180, -85, centerLon + 180, 85]);
  const boxRing = buildRing(plan.bounds);
  return createFeatureCollection([
    createFeature(
      { type: 'Polygon', coordinates: [worldRing, [...boxRing].reverse()] },
      { kind: 'outside' },
    ),
    createFeature({ type: 'LineString', coordinates: boxRing }, { kind: 'border' }),
  ]);
}

export function buildDownloadAreaLayers(colors: {
  shade: string;
  border: string;
  highlight: string;
}): LayerSpecification[] {
  const source = DOWNLOAD_AREA_SOURCE_ID;
  return [
    {
      id: 'senda-download-outside',
      type: 'fill',
      source,
      filter: ['==', ['get', 'kind'], 'outside'],
      paint: { 'fill-color': colors.shade, 'fill-opacity': 0.5 },
    },
    {
      id: 'senda-download-packs',
      type: 'fill',
      source,
      filter: ['==', ['get', 'kind'], 'pack'],
      paint: { 'fill-color': colors.highlight, 'fill-opacity': 0.25 },
    },
    {
      id: 'senda-download-border',
      type: 'line',
      source,
      filter: ['==', ['get', 'kind'], 'border'],
      layout: { 'line-join': 'round' },
      paint: { 'line-color': colors.border, 'line-width': 2.5 },
    },
  ];
}
