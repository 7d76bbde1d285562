import type {
  FilterSpecification,
  LayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

export const TRACK_SOURCE_ID = 'senda-track';
export const SECTION_REMAINDER_SOURCE_ID = 'senda-section-remainder';
export const ARROW_IMAGE_ID = 'senda-arrow';

const LINE_WIDTH = 6;
const CASING_WIDTH = 9.5;
/** Any darker, and the style's own dark labels and contours could not be read. */
const DIM_OPACITY = 0.58;

export interface TrackLineColors {
  line: string;
  casing: string;
  travelled: string;
}

function buildLineLayer(
  id: string,
  source: string,
  color: string,
  width: number,
): LineLayerSpecification {
  return {
    id,
    source,
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      // Thinner when zoomed out, so that switchbacks do not merge.
      'line-width': ['interpolate', ['linear'], ['zoom'], 10, width * 0.65, 14, width],
    },
  };
}

function buildArrowLayer(id: string, source: string): SymbolLayerSpecification {
  return {
    id,
    source,
    type: 'symbol',
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 70,
      'icon-image': ARROW_IMAGE_ID,
      'icon-size': ['interpolate', ['linear'], ['zoom'], 10, 0.6, 13, 0.9, 15, 1.55],
      'icon-rotation-alignment': 'map',
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
  };
}

/** The part ahead is drawn above the travelled part, so an out-and-back keeps its return leg. */
export function buildTrackLayers(
  colors: TrackLineColors,
  nextSectionIndex: number,
): LayerSpecification[] {
  const filter: FilterSpecification = ['>=', ['get', 'sectionIndex'], nextSectionIndex];
  return [
    buildLineLayer('senda-track-casing', TRACK_SOURCE_ID, colors.casing, CASING_WIDTH),
    buildLineLayer('senda-track-travelled', TRACK_SOURCE_ID, colors.travelled, LINE_WIDTH - 1),
    { ...buildLineLayer('senda-track-ahead', TRACK_SOURCE_ID, colors.line, LINE_WIDTH), filter },
    { ...buildArrowLayer('senda-track-arrows', TRACK_SOURCE_ID), filter },
    buildLineLayer('senda-remainder', SECTION_REMAINDER_SOURCE_ID, colors.line, LINE_WIDTH),
    buildArrowLayer('senda-remainder-arrows', SECTION_REMAINDER_SOURCE_ID),
  ];
}

/** Darkens the base map under the track. The layer always exists, so that the order is stable. */
export function buildDimLayer(color: string, isDimmed: boolean): LayerSpecification {
  return {
    id: 'senda-dim',
    type: 'background',
    paint: { 'background-color': color, 'background-opacity': isDimmed ? DIM_OPACITY : 0 },
  };
}
