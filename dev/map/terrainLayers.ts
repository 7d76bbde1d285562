import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { TerrainPalette } from './terrainPalettes';

export const TERRAIN_SOURCE_ID = 'composite';
export const LABEL_FONT_NAME = 'Atkinson Hyperlegible Next Bold';

const ROUND_LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;
const IS_PATH: ExpressionSpecification = ['==', ['get', 'class'], 'path'];
const IS_RIVER: ExpressionSpecification = ['==', ['get', 'class'], 'river'];
const IS_INDEX_CONTOUR: ExpressionSpecification = ['>=', ['get', 'index'], 5];

type LineWidth = number | ExpressionSpecification;

function interpolateByZoom(...stops: [zoom: number, value: LineWidth][]): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat()];
}

function createLayerBase(sourceLayer: string, name = sourceLayer) {
  return { id: `terrain-${name}`, source: TERRAIN_SOURCE_ID, 'source-layer': sourceLayer };
}

function createLandcoverLayer(palette: TerrainPalette): LayerSpecification {
  const classColors = (['scrub', 'grass', 'crop', 'snow'] as const).flatMap((className) => [
    className,
    palette[className],
  ]);
  return {
    ...createLayerBase('landcover'),
    type: 'fill',
    paint: {
      'fill-antialias': false,
      'fill-color': ['match', ['get', 'class'], 'wood', palette.wood, ...classColors, palette.land],
    },
  };
}

function createReliefLayers({ shadow, highlight, contour }: TerrainPalette): LayerSpecification[] {
  return [
    {
      ...createLayerBase('hillshade'),
      type: 'fill',
      paint: {
        'fill-antialias': false,
        'fill-color': ['match', ['get', 'class'], 'shadow', shadow, highlight],
        'fill-opacity': interpolateByZoom([13, 1], [17, 0.45]),
      },
    },
    {
      ...createLayerBase('contour'),
      type: 'line',
      filter: ['any', IS_INDEX_CONTOUR, ['>=', ['zoom'], 12]],
      paint: {
        'line-color': contour,
        'line-width': ['case', IS_INDEX_CONTOUR, 0.9, 0.6],
        'line-opacity': interpolateByZoom(
          [11, ['case', IS_INDEX_CONTOUR, 0.45, 0.1]],
          [14, ['case', IS_INDEX_CONTOUR, 0.95, 0.55]],
        ),
      },
    },
  ];
}

function createWaterLayers({ water }: TerrainPalette): LayerSpecification[] {
  return [
    { ...createLayerBase('water'), type: 'fill', paint: { 'fill-color': water } },
    {
      ...createLayerBase('waterway'),
      type: 'line',
      layout: ROUND_LINE_LAYOUT,
      paint: {
        'line-color': water,
        'line-width': interpolateByZoom(
          [8, ['case', IS_RIVER, 0.8, 0.1]],
          [13, ['case', IS_RIVER, 3.5, 1]],
          [18, ['case', IS_RIVER, 12, 3]],
        ),
      },
    },
  ];
}

function createRoadLayers({ road, roadCasing, path }: TerrainPalette): LayerSpecification[] {
  const createRoadLayer = (name: string, color: string, casingPx: number): LayerSpecification => ({
    ...createLayerBase('road', name),
    type: 'line',
    filter: ['!', IS_PATH],
    layout: ROUND_LINE_LAYOUT,
    paint: {
      'line-color': color,
      'line-width': interpolateByZoom([8, 0.5], [13, 2.2 + casingPx], [18, 8 + casingPx]),
    },
  });
  return [
    createRoadLayer('road-casing', roadCasing, 1.4),
    createRoadLayer('road', road, 0),
    {
      ...createLayerBase('road', 'path'),
      type: 'line',
      minzoom: 10,
      filter: IS_PATH,
      paint: {
        'line-color': path,
        'line-dasharray': [3.5, 2.5],
        'line-width': interpolateByZoom([10, 0.7], [14, 1.4], [18, 2.4]),
      },
    },
  ];
}

function createLabelLayer({ label, labelHalo }: TerrainPalette): LayerSpecification {
  return {
    ...createLayerBase('place_label'),
    type: 'symbol',
    minzoom: 9,
    layout: {
      'symbol-sort-key': ['get', 'localrank'],
      'text-field': ['get', 'name_en'],
      'text-font': [LABEL_FONT_NAME],
      'text-padding': 14,
      'text-anchor': 'top-left',
      'text-offset': [0.7, 1],
      'text-size': interpolateByZoom([10, 11], [15, 13]),
    },
    paint: { 'text-color': label, 'text-halo-color': labelHalo, 'text-halo-width': 1.4 },
  };
}

export function createTerrainLayers(
  palette: TerrainPalette,
  isTerrainVisible: boolean,
): LayerSpecification[] {
  return [
    createLandcoverLayer(palette),
    ...(isTerrainVisible ? createReliefLayers(palette) : []),
    ...createWaterLayers(palette),
    ...createRoadLayers(palette),
    createLabelLayer(palette),
  ];
}
