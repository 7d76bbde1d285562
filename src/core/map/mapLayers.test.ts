import { validateStyleMin, type SourceSpecification } from '@maplibre/maplibre-gl-style-spec';

import { buildDownloadAreaLayers, DOWNLOAD_AREA_SOURCE_ID } from './downloadAreaOverlay';
import { EMPTY_COLLECTION } from './geoJson';
import { buildPositionLayers, POSITION_SOURCE_ID } from './positionOverlay';
import { TILE_POINT_LAYERS } from './tilePoints';
import {
  buildDimLayer,
  buildTrackLayers,
  SECTION_REMAINDER_SOURCE_ID,
  TRACK_SOURCE_ID,
} from './trackLayers';

const COLOR = '#D62F2F';

test('every layer is valid under the style specification, with a unique id and a known source', () => {
  const geoJsonSource: SourceSpecification = { type: 'geojson', data: EMPTY_COLLECTION };

  const errors = validateStyleMin({
    version: 8,
    sources: {
      composite: { type: 'vector', url: 'mapbox://mapbox.mapbox-streets-v8' },
      [TRACK_SOURCE_ID]: geoJsonSource,
      [SECTION_REMAINDER_SOURCE_ID]: geoJsonSource,
      [POSITION_SOURCE_ID]: geoJsonSource,
      [DOWNLOAD_AREA_SOURCE_ID]: geoJsonSource,
    },
    layers: [
      buildDimLayer(COLOR, true),
      ...buildTrackLayers({ line: COLOR, casing: COLOR, travelled: COLOR }, 3),
      ...buildPositionLayers(COLOR),
      ...buildDownloadAreaLayers({ shade: COLOR, border: COLOR, highlight: COLOR }),
      ...TILE_POINT_LAYERS,
    ],
  });

  expect(errors).toEqual([]);
});
