import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature } from 'geojson';

import type { Language } from '@core/settings/settings';

import type { PoiCategory, PointOfInterest } from './pointOfInterest';

const CATEGORIES_BY_MAKI_ICON: Record<string, PoiCategory> = {
  'drinking-water': 'water',
  toilet: 'toilets',
  campsite: 'campsite',
  viewpoint: 'viewpoint',
  mountain: 'peak',
  volcano: 'peak',
  waterfall: 'waterfall',
};

/** Invisible layers over Mapbox's own tiles. They exist only so that the map can be queried. */
export const TILE_POINT_LAYERS: LayerSpecification[] = ['poi_label', 'natural_label'].map(
  (sourceLayer) => ({
    id: `senda-query-${sourceLayer}`,
    type: 'circle',
    source: 'composite',
    'source-layer': sourceLayer,
    filter: ['match', ['get', 'maki'], Object.keys(CATEGORIES_BY_MAKI_ICON), true, false],
    paint: { 'circle-radius': 1, 'circle-opacity': 0 },
  }),
);

export function readTilePoints(features: Feature[], language: Language): PointOfInterest[] {
  return features.flatMap(({ geometry, properties }) => {
    const category = CATEGORIES_BY_MAKI_ICON[properties?.maki];
    if (!category || geometry.type !== 'Point') return [];
    const [lon = 0, lat = 0] = geometry.coordinates;
    const name = String(properties?.[`name_${language}`] ?? properties?.name ?? '');
    return { id: `tile-${category}-${lat.toFixed(4)}-${lon.toFixed(4)}`, name, category, lat, lon };
  });
}
