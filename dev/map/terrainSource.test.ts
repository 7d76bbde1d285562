import type { Bounds } from '@core/geo/coordinates';

import { createTerrainSource, getTilePath } from './terrainSource';

const KHANGJIM_BOUNDS: Bounds = [85.35, 28.17, 85.36, 28.18];

function createTileUrl(tileId: string, coverage: Bounds[]): string {
  return createTerrainSource(coverage).tiles![0]!.replace('{z}/{x}/{y}', tileId);
}

test('serves a tile that touches the coverage', () => {
  expect(getTilePath(createTileUrl('13/6038/3427', [KHANGJIM_BOUNDS]))).toBe(
    '/terrain/13-6038-3427.mvt',
  );
});

test('withholds a tile outside the coverage', () => {
  expect(getTilePath(createTileUrl('13/6039/3427', [KHANGJIM_BOUNDS]))).toBeNull();
});
