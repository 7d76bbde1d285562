import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next';
import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { Asset } from 'expo-asset';

import type { Bounds } from '@core/geo/coordinates';
import type { MapViewProps } from '@services/mapView';

import { createTerrainLayers, LABEL_FONT_NAME, TERRAIN_SOURCE_ID } from './terrainLayers';
import { TERRAIN_PALETTES } from './terrainPalettes';
import { createTerrainSource } from './terrainSource';

type MapContent = Pick<
  MapViewProps,
  'styleId' | 'backgroundColor' | 'isTerrainVisible' | 'sources' | 'layers'
>;

/** Returns the terrain inside `coverage`, with the app's sources and layers above it. */
export function createMapStyle(content: MapContent, coverage: Bounds[]): StyleSpecification {
  const palette = content.styleId && TERRAIN_PALETTES[content.styleId];
  const fontUrl = new URL(Asset.fromModule(AtkinsonHyperlegibleNext_700Bold).uri, location.origin);
  const geoJsonSources = Object.entries(content.sources).map(
    ([sourceId, data]) => [sourceId, { type: 'geojson', data }] as const,
  );
  return {
    version: 8,
    'font-faces': { [LABEL_FONT_NAME]: fontUrl.href },
    transition: { duration: 0 },
    sources: {
      [TERRAIN_SOURCE_ID]: createTerrainSource(coverage),
      ...Object.fromEntries(geoJsonSources),
    },
    layers: [
      {
        id: 'terrain-background',
        type: 'background',
        paint: { 'background-color': palette?.land ?? content.backgroundColor },
      },
      ...(palette ? createTerrainLayers(palette, content.isTerrainVisible) : []),
      ...content.layers,
    ],
  };
}
