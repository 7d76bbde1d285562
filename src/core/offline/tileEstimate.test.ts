import type { Bounds } from '@core/geo/coordinates';

import type { PackArea } from './offlineRegion';
import { estimateDownload } from './tileEstimate';

// The expected counts come from enumerating tiles with OpenStreetMap's slippy-map formula.
const CHAMONIX: Bounds = [6.8, 45.85, 6.98, 45.98];
const ARGENTIERE: Bounds = [6.9, 45.9, 7.1, 46.05];

function createArea(bounds: Bounds, maxZoom: number): PackArea {
  return { bounds, minZoom: 0, maxZoom };
}

test.each([
  [14, 130],
  [16, 1644],
])('counts the vector tiles of a box to zoom %i', (maxZoom, tileCount) => {
  expect(estimateDownload([createArea(CHAMONIX, maxZoom)], 'outdoors').tileCount).toBe(tileCount);
});

test('counts 4 to the power of the zoom for the whole world', () => {
  const world = createArea([-180, -85.05, 180, 85.05], 3);
  expect(estimateDownload([world], 'streets').tileCount).toBe(1 + 4 + 16 + 64);
});

test('adds satellite rasters from zoom 1 to one zoom deeper', () => {
  expect(estimateDownload([createArea(CHAMONIX, 16)], 'satellite').tileCount).toBe(1644 + 6266);
});

test('counts a tile that two areas share once', () => {
  const areas = [createArea(CHAMONIX, 16), createArea(ARGENTIERE, 16)];
  expect(estimateDownload(areas, 'outdoors').tileCount).toBe(3206);
});

test('estimates 15 MB, plus 60 KB a tile to zoom 14 and 25 KB above', () => {
  expect(estimateDownload([createArea(CHAMONIX, 16)], 'outdoors').estimatedBytes).toBe(60_650_000);
});

test('estimates 60 KB more for each satellite raster', () => {
  expect(estimateDownload([createArea(CHAMONIX, 16)], 'satellite').estimatedBytes).toBe(
    60_650_000 + 6266 * 60_000,
  );
});
