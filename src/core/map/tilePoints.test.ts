import type { GeoJsonProperties } from 'geojson';

import { createFeature } from './geoJson';
import { readTilePoints } from './tilePoints';

function createPointFeature(properties: GeoJsonProperties) {
  return createFeature({ type: 'Point', coordinates: [6.86, 45.83] }, properties);
}

test('reads the category and position of a tile feature', () => {
  expect(readTilePoints([createPointFeature({ maki: 'drinking-water' })], 'en')).toEqual([
    { id: expect.any(String), name: '', category: 'water', lat: 45.83, lon: 6.86 },
  ]);
});

test.each([
  ['fr', 'Cervin'],
  ['es', 'Matterhorn'],
] as const)('takes the name in %s, or else the local name', (language, expectedName) => {
  const peak = createPointFeature({ maki: 'mountain', name: 'Matterhorn', name_fr: 'Cervin' });

  expect(readTilePoints([peak], language)[0]?.name).toBe(expectedName);
});

test('skips other icons and features that are not points', () => {
  const features = [
    createPointFeature({ maki: 'bank' }),
    createPointFeature(null),
    createFeature({ type: 'LineString', coordinates: [] }, { maki: 'waterfall' }),
  ];

  expect(readTilePoints(features, 'en')).toEqual([]);
});
