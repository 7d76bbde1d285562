import * as fc from 'fast-check';

import {
  getDistanceM,
  offsetPosition,
  RADIANS_PER_DEGREE,
  unwrapLon,
  type LatLon,
} from '@core/geo/coordinates';
import {
  createPoint,
  createSyntheticGeometry,
  immediateCheckpoint,
} from '@test/tracks/syntheticTracks';
import { createPolyline, createSwitchbacks, LINE, OUT_AND_BACK } from '@test/tracks/trackShapes';

import { buildSpatialIndex, findMatchesWithin, findNearestMatch } from './spatialIndex';

async function createIndex(points: LatLon[] | LatLon[][]) {
  return buildSpatialIndex(await createSyntheticGeometry(points), immediateCheckpoint);
}

/** Measures every edge on the plane tangent at `position`, which the index does not use. */
function scanDeviationM(segments: LatLon[][], position: LatLon): number {
  const lonScale = Math.cos(position.lat * RADIANS_PER_DEGREE);
  const distancesM = segments.flatMap((points) =>
    points.slice(1).map((end, index) => {
      const start = points[index]!;
      const lonSpan = unwrapLon(end.lon, start.lon) - start.lon;
      const latSpan = end.lat - start.lat;
      const dotProduct =
        (unwrapLon(position.lon, start.lon) - start.lon) * lonSpan * lonScale ** 2 +
        (position.lat - start.lat) * latSpan;
      const ratio = dotProduct / ((lonSpan * lonScale) ** 2 + latSpan ** 2) || 0;
      const fraction = Math.max(0, Math.min(1, ratio));
      const nearest = { lat: start.lat + fraction * latSpan, lon: start.lon + fraction * lonSpan };
      return getDistanceM(position, nearest);
    }),
  );
  return Math.min(...distancesM);
}

function createOffsetArbitrary(maxM: number) {
  return fc.tuple(fc.integer({ min: -maxM, max: maxM }), fc.integer({ min: -maxM, max: maxM }));
}

/** Returns three segments, each a random walk that starts `segmentShiftDeg` north of the last. */
function createSegmentsArbitrary(origin: LatLon, segmentShiftDeg: number) {
  const stepsArbitrary = fc.array(createOffsetArbitrary(300), {
    minLength: 2,
    size: 'max',
    maxLength: 120,
  });
  return fc.array(stepsArbitrary, { minLength: 3, maxLength: 3 }).map((stepLists) =>
    stepLists.map((steps, segmentIndex) => {
      let position = { lat: origin.lat + segmentIndex * segmentShiftDeg, lon: origin.lon };
      return steps.map((step) => (position = offsetPosition(position, ...step)));
    }),
  );
}

describe('findNearestMatch', () => {
  test.each([
    ['crosses itself', { lat: 45.8, lon: 6.8 }, 0],
    ['crosses the antimeridian', { lat: -16.8, lon: 180 }, 0.01],
    ['spans 20 degrees of latitude', { lat: 48, lon: 15 }, 10],
    ['lies beyond the limit of the map', { lat: -86, lon: 40 }, 0.01],
  ])('equals a scan of every edge on a track that %s', async (_, origin, segmentShiftDeg) => {
    const property = fc.asyncProperty(
      createSegmentsArbitrary(origin, segmentShiftDeg),
      fc.nat(),
      fc.oneof(createOffsetArbitrary(100), createOffsetArbitrary(2000)),
      async (segments, pointNumber, offset) => {
        const points = segments.flat();
        const position = offsetPosition(points[pointNumber % points.length]!, ...offset);
        const expectedM = scanDeviationM(segments, position);

        const { deviationM } = findNearestMatch(await createIndex(segments), position);

        expect(Math.abs(deviationM - expectedM)).toBeLessThan(0.1 + expectedM * 1e-3);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 100 });
  });

  test('projects onto the middle of a long edge', async () => {
    const index = await createIndex(createPolyline(LINE, 3000));

    const match = findNearestMatch(index, createPoint(80, 1200));

    expect(match.deviationM).toBeCloseTo(80, 1);
    expect(match.distanceM).toBeCloseTo(1200, 0);
  });

  test('measures a position 100 km away', async () => {
    const index = await createIndex(createPolyline(LINE));

    expect(findNearestMatch(index, createPoint(0, 103_000)).deviationM).toBeCloseTo(100_000, 0);
  });

  test('does not match the line across a gap', async () => {
    const index = await createIndex([
      [createPoint(0, 0), createPoint(0, 100)],
      [createPoint(0, 1100), createPoint(0, 1200)],
    ]);

    expect(findNearestMatch(index, createPoint(0, 500)).deviationM).toBeCloseTo(400);
  });

  test('accepts a track whose points are all equal', async () => {
    const index = await createIndex([createPoint(0, 0), createPoint(0, 0)]);

    expect(findNearestMatch(index, createPoint(0, 30)).deviationM).toBeCloseTo(30);
  });

  test('returns a longitude within 180 degrees beyond the antimeridian', async () => {
    const index = await createIndex([
      { lat: 0, lon: 179.99 },
      { lat: 0, lon: -179.99 },
    ]);

    expect(findNearestMatch(index, { lat: 0.001, lon: -179.995 }).lon).toBeCloseTo(-179.995, 6);
  });
});

describe('findMatchesWithin', () => {
  async function findDistancesM(points: LatLon[], position: LatLon, separationM?: number) {
    const matches = findMatchesWithin(await createIndex(points), position, 50, separationM);
    return matches.map(({ distanceM }) => Math.round(distanceM));
  }

  test.each([1, 1000])('finds both passes of an out-and-back with %d m edges', async (stepM) => {
    const points = createPolyline(OUT_AND_BACK, stepM);

    expect(await findDistancesM(points, createPoint(10, 300))).toEqual([300, 3700]);
  });

  test('finds nothing beyond the radius', async () => {
    expect(await findDistancesM(createPolyline(LINE), createPoint(51, 300))).toEqual([]);
  });

  test('counts a hairpin inside the radius as one pass', async () => {
    const points = createPolyline(createSwitchbacks(2, 100, 20));

    expect(await findDistancesM(points, createPoint(75, 2))).toEqual([75]);
  });

  test('separates the legs of a hairpin when given separationM', async () => {
    const points = createPolyline(createSwitchbacks(2, 100, 20));

    expect(await findDistancesM(points, createPoint(75, 2), 3)).toEqual([75, 145]);
  });
});
