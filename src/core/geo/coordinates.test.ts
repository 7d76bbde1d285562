import { getCompassDirection } from './compass';
import {
  getBearingDeg,
  getDistanceM,
  isInsideBounds,
  offsetPosition,
  unwrapLon,
  type Bounds,
} from './coordinates';

const ORIGIN = { lat: 0, lon: 0 };

test.each([
  ['one degree of latitude', ORIGIN, { lat: 1, lon: 0 }, 111_195],
  ['Paris to London', { lat: 48.8566, lon: 2.3522 }, { lat: 51.5074, lon: -0.1278 }, 343_556],
  ['across the antimeridian', { lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, 111_195],
  ['antipodes', { lat: 10, lon: 20 }, { lat: -10, lon: -160 }, 20_015_087],
])('measures %s on a sphere of 6,371 km', (_title, from, to, expectedM) => {
  expect(getDistanceM(from, to)).toBeCloseTo(expectedM, 0);
});

test.each([
  [{ lat: 1, lon: 0 }, 0],
  [{ lat: 0, lon: 1 }, 90],
  [{ lat: -1, lon: 0 }, 180],
  [{ lat: 0, lon: -1 }, 270],
  [{ lat: 45, lon: 90 }, 45],
])('gives %j a bearing of %d degrees from the origin', (to, expectedDeg) => {
  expect(getBearingDeg(ORIGIN, to)).toBeCloseTo(expectedDeg);
});

test.each([
  [22, 'n'],
  [23, 'ne'],
  [180, 's'],
  [270, 'w'],
  [337, 'nw'],
  [359, 'n'],
])('rounds a bearing of %d degrees to %s', (bearingDeg, expectedDirection) => {
  expect(getCompassDirection(bearingDeg)).toBe(expectedDirection);
});

test('unwraps a longitude to the side of its reference', () => {
  expect([unwrapLon(-179, 179), unwrapLon(179, -179), unwrapLon(10, 20)]).toEqual([181, -181, 10]);
});

test('offsets a position in metres at a high latitude', () => {
  const origin = { lat: 60, lon: 10 };

  expect(getDistanceM(origin, offsetPosition(origin, 300, 400))).toBeCloseTo(500, 0);
});

test('wraps an offset across the antimeridian', () => {
  expect(offsetPosition({ lat: 0, lon: 179.995 }, 1112, 0).lon).toBeCloseTo(-179.995, 4);
});

test.each([
  [{ lat: 0, lon: -179.5 }, true],
  [{ lat: 0, lon: 179.5 }, true],
  [{ lat: 0, lon: -178 }, false],
  [{ lat: 2, lon: 180 }, false],
])('tests %j against bounds that cross the antimeridian', (position, isInside) => {
  const bounds: Bounds = [179, -1, 181, 1];

  expect(isInsideBounds(position, bounds)).toBe(isInside);
});
