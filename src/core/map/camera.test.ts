import type { Bounds } from '@core/geo/coordinates';

import {
  fitBounds,
  getMetresPerPixel,
  getPixelOffset,
  getRaisedCenter,
  getZoomForDistance,
} from './camera';

const SIZE = { width: 400, height: 400 };
const PADDING = { top: 50, right: 50, bottom: 50, left: 50 };
const BOUNDS: Bounds = [6, 45, 7, 46];

test('fits the limiting axis and rounds the zoom down to two decimals', () => {
  expect(fitBounds(BOUNDS, SIZE, PADDING)).toEqual({
    zoom: 7.2,
    center: { lat: expect.closeTo(45.50222, 5), lon: expect.closeTo(6.5, 9) },
  });
});

test('centres the bounds inside uneven padding', () => {
  const camera = fitBounds(BOUNDS, SIZE, { top: 0, right: 0, bottom: 200, left: 100 });
  const northWest = getPixelOffset({ lat: 46, lon: 6 }, camera);
  const southEast = getPixelOffset({ lat: 45, lon: 7 }, camera);

  expect((northWest.x + southEast.x) / 2).toBeCloseTo(50);
  expect((northWest.y + southEast.y) / 2).toBeCloseTo(-100);
});

test('limits the zoom for bounds with no area', () => {
  expect(fitBounds([6, 45, 6, 45], SIZE, PADDING).zoom).toBe(16);
});

test('keeps a valid zoom when the padding exceeds the size', () => {
  expect(fitBounds(BOUNDS, { width: 60, height: 60 }, PADDING).zoom).toBe(0);
});

test('wraps the centre of bounds that cross the antimeridian', () => {
  expect(fitBounds([179, 0, 183, 1], SIZE, PADDING).center.lon).toBeCloseTo(-179);
});

test('measures a pixel offset the short way across the antimeridian', () => {
  const camera = { center: { lat: 0, lon: 179 }, zoom: 0 };

  expect(getPixelOffset({ lat: 0, lon: -179 }, camera).x).toBeCloseTo((2 * 512) / 360);
});

test('gives 38.2 m a pixel at 60° N and zoom 10', () => {
  expect(getMetresPerPixel(60, 10)).toBeCloseTo(38.2, 1);
});

test('chooses the highest zoom that keeps a distance in view', () => {
  expect([3800, 3900].map((distanceM) => getZoomForDistance(60, distanceM, 100))).toEqual([10, 9]);
});

test.each([
  [0, { x: 0, y: 80 }],
  [90, { x: -80, y: 0 }],
])('moves the centre ahead of the position at a bearing of %d degrees', (bearingDeg, offset) => {
  const position = { lat: 45, lon: 6 };
  const center = getRaisedCenter(position, 80, 15, bearingDeg);

  expect(getPixelOffset(position, { center, zoom: 15 })).toEqual({
    x: expect.closeTo(offset.x, 1),
    y: expect.closeTo(offset.y, 1),
  });
});
