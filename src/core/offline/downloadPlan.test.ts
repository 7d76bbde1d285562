import * as fc from 'fast-check';

import {
  isInsideBounds,
  offsetPosition,
  unwrapLon,
  type Bounds,
  type LatLon,
} from '@core/geo/coordinates';
import { projectToMercator, unprojectFromMercator } from '@core/geo/mercator';
import { createPoint, createRandomWalk, prepareSyntheticTrack } from '@test/tracks/syntheticTracks';

import { getDownloadRefusal, planBoxDownload, planCorridorDownload } from './downloadPlan';
import type { DownloadPlan } from './offlineRegion';

// The expected counts come from enumerating tiles with OpenStreetMap's slippy-map formula.
const CHAMONIX: Bounds = [6.8, 45.85, 6.98, 45.98];
const TAVEUNI: Bounds = [179.95, -16.85, 180.05, -16.75];

function isCovered(plan: DownloadPlan, position: LatLon): boolean {
  return plan.packAreas.some((area) => isInsideBounds(position, area.bounds));
}

/** Checks each point and eight positions 2 km around it. */
function findUncoveredPositions(plan: DownloadPlan, points: LatLon[]): LatLon[] {
  const angles = Array.from({ length: 8 }, (_, index) => (index * Math.PI) / 4);
  return points
    .flatMap((point) => [
      point,
      ...angles.map((angle) =>
        offsetPosition(point, 2000 * Math.cos(angle), 2000 * Math.sin(angle)),
      ),
    ])
    .filter((position) => !isCovered(plan, position));
}

/** Returns 51 points on the line that the map draws between two points. */
function sampleLine(from: LatLon, to: LatLon): LatLon[] {
  const start = projectToMercator(from);
  const end = projectToMercator({ lat: to.lat, lon: unwrapLon(to.lon, from.lon) });
  return Array.from({ length: 51 }, (_, index) =>
    unprojectFromMercator({
      x: start.x + ((end.x - start.x) * index) / 50,
      y: start.y + ((end.y - start.y) * index) / 50,
    }),
  );
}

describe('a box', () => {
  test('adds 2 km on every side', () => {
    const expectedBounds = [6.774108, 45.832014, 7.005892, 45.997986];
    expect(planBoxDownload(CHAMONIX, 'outdoors', 'hiking').bounds).toEqual(
      expectedBounds.map((value) => expect.closeTo(value, 5)),
    );
  });

  test.each([
    ['hiking', 16, 2633],
    ['cycling', 14, 192],
  ] as const)('for %s goes to zoom %i', (profile, maxZoom, tileCount) => {
    expect(planBoxDownload(CHAMONIX, 'outdoors', profile)).toMatchObject({ maxZoom, tileCount });
  });

  test('across the antimeridian is one pack on each side', () => {
    const { packAreas } = planBoxDownload(TAVEUNI, 'outdoors', 'hiking');
    expect(packAreas.map(({ bounds }) => [bounds[0], bounds[2]])).toEqual([
      [expect.closeTo(179.931205, 5), 180],
      [-180, expect.closeTo(-179.931205, 5)],
    ]);
  });

  test('across the antimeridian counts only the tiles on both sides of it', () => {
    expect(planBoxDownload(TAVEUNI, 'outdoors', 'hiking').tileCount).toBe(1007);
  });

  test('covers a margin that alone crosses the antimeridian', () => {
    const plan = planBoxDownload([-179.999, -16.85, -179.9, -16.75], 'outdoors', 'hiking');
    expect(isCovered(plan, { lat: -16.8, lon: 179.99 })).toBe(true);
  });

  test('around the world stays within the valid coordinates', () => {
    const { packAreas } = planBoxDownload([-180, -90, 180, 90], 'outdoors', 'hiking');
    expect(packAreas.map((area) => area.bounds)).toEqual([[-180, -85.05, 180, 85.05]]);
  });
});

describe('a corridor', () => {
  const DIAGONAL_600_KM = [createPoint(0, 0), createPoint(445_000, 424_000)];

  test('makes a 600 km ride fit as several packs when its box is too large', async () => {
    const plan = planCorridorDownload(
      await prepareSyntheticTrack(DIAGONAL_600_KM),
      'outdoors',
      'cycling',
    );
    const boxPlan = planBoxDownload(plan.bounds, 'outdoors', 'cycling');
    expect(getDownloadRefusal(boxPlan, Infinity)).toBe('tooLarge');
    expect(getDownloadRefusal(plan, Infinity)).toBeNull();
    expect(plan.packAreas.length).toBeGreaterThan(1);
  });

  test('holds 2 km around every point of a dense recording', async () => {
    const points = createRandomWalk(20_000);
    const plan = planCorridorDownload(await prepareSyntheticTrack(points), 'outdoors', 'hiking');
    expect(findUncoveredPositions(plan, points)).toEqual([]);
  });

  test('holds 2 km around the whole line of any sparse track', async () => {
    const offsetM = fc.integer({ min: -80_000, max: 80_000 });
    const origin = fc.record({
      lat: fc.integer({ min: -70, max: 70 }),
      lon: fc.constantFrom(-179.9, -70, 0.1, 179.9),
    });
    const offsets = fc.array(fc.tuple(offsetM, offsetM), { minLength: 2, maxLength: 6 });
    const property = fc.asyncProperty(origin, offsets, async (position, offsetsM) => {
      const points = offsetsM.map(([eastM, northM]) => offsetPosition(position, eastM, northM));
      const plan = planCorridorDownload(await prepareSyntheticTrack(points), 'outdoors', 'hiking');
      const linePoints = points.slice(1).flatMap((to, index) => sampleLine(points[index]!, to));
      expect(findUncoveredPositions(plan, linePoints)).toEqual([]);
    });
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });

  test('covers both segments and not the gap between them', async () => {
    const segments = [
      [createPoint(0, 0), createPoint(0, 1000)],
      [createPoint(0, 31_000), createPoint(0, 32_000)],
    ];
    const plan = planCorridorDownload(await prepareSyntheticTrack(segments), 'outdoors', 'hiking');
    expect(findUncoveredPositions(plan, segments.flat())).toEqual([]);
    expect(isCovered(plan, createPoint(0, 16_000))).toBe(false);
  });

  test('does not make a pack for each short gap', async () => {
    const segments = [0, 1000, 2000].map((y) => [createPoint(0, y), createPoint(0, y + 500)]);
    const plan = planCorridorDownload(await prepareSyntheticTrack(segments), 'outdoors', 'hiking');
    expect(plan.packAreas).toHaveLength(1);
  });

  test('has a bounded number of packs on a track that crosses continents', async () => {
    const points = Array.from({ length: 50 }, (_, index) => ({
      lat: index % 2 === 0 ? -40 : 50,
      lon: index % 2 === 0 ? index : 90 + index,
    }));
    const plan = planCorridorDownload(await prepareSyntheticTrack(points), 'outdoors', 'hiking');
    expect(plan.packAreas.length).toBeLessThan(250);
  });
});

describe('a refusal', () => {
  test.each([
    [500_000_000, Infinity, null],
    [500_000_001, Infinity, 'tooLarge'],
    [500_000_001, 0, 'tooLarge'],
    [100_000_000, 150_000_000, null],
    [100_000_000, 149_999_999, 'noSpace'],
  ])('for %d bytes with %d free is %p', (estimatedBytes, freeByteCount, refusal) => {
    const plan = { ...planBoxDownload(CHAMONIX, 'outdoors', 'hiking'), estimatedBytes };
    expect(getDownloadRefusal(plan, freeByteCount)).toBe(refusal);
  });
});
