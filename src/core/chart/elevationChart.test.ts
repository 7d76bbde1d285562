import { scaleLinear } from 'd3-scale';

import {
  createProfilePoints,
  prepareSyntheticTrack,
  type SyntheticPoint,
} from '@test/tracks/syntheticTracks';

import { buildElevationChart, getAxisTicks, getUpcomingRange } from './elevationChart';

const SIZE = { width: 300, height: 100 };

async function buildChart(points: SyntheticPoint[]) {
  const track = await prepareSyntheticTrack(points);
  const chart = buildElevationChart(track, { fromM: 0, toM: track.distanceM }, SIZE);
  const vertices = chart.linePath
    .slice(1)
    .split('L')
    .map((vertex) => vertex.split(',').map(Number));
  return { ...chart, xs: vertices.map(([x]) => x!), ys: vertices.map(([, y]) => y!) };
}

function createSlope(lengthM: number, gainM: number): SyntheticPoint[] {
  return createProfilePoints([
    [0, 1000],
    [lengthM, 1000 + gainM],
  ]);
}

test('draws a climb across the whole width, rising inside the plot', async () => {
  const { xs, ys } = await buildChart(createSlope(5000, 600));

  expect([xs[0], xs.at(-1)]).toEqual([0, SIZE.width]);
  expect(ys[0]).toBeLessThan(SIZE.height);
  expect(ys.at(-1)).toBeGreaterThan(0);
  expect(ys[0]! - ys.at(-1)!).toBeGreaterThan(0.75 * SIZE.height);
});

test('keeps a nearly flat track nearly flat', async () => {
  const { ys } = await buildChart(createSlope(5000, 5));

  expect(Math.max(...ys) - Math.min(...ys)).toBeLessThan(0.1 * SIZE.height);
});

test('keeps a one-point peak when it reduces 20,000 points to a few per pixel', async () => {
  const points = createSlope(200_000, 100);
  points[12_345]!.eleM = 2000;

  const { ys, elevationScale } = await buildChart(points);

  expect(ys.length).toBeLessThan(3 * SIZE.width);
  expect(elevationScale.invert(Math.min(...ys))).toBeCloseTo(2000, -1);
});

test('clamps a touch beyond the plot to the ends of the track', async () => {
  const { distanceScale } = await buildChart(createSlope(5000, 600));

  expect([distanceScale.invert(-20), distanceScale.invert(400)]).toEqual([0, expect.closeTo(5000)]);
});

test('puts axis ticks on round values of the display unit', () => {
  const mileM = 1609.344;

  expect(getAxisTicks(scaleLinear([0, 2.5 * mileM], [0, 250]), mileM, 3)).toEqual(
    [0, 1, 2].map((value) => ({ value, position: expect.closeTo(100 * value) })),
  );
});

test.each([
  [0, 0],
  [1200, 1000],
  [1499, 1000],
  [19_000, 15_000],
])('at a progress of %d m, starts the next 5 km at %d m', (progressM, fromM) => {
  expect(getUpcomingRange(progressM, 5000, 20_000)).toEqual({ fromM, toM: fromM + 5000 });
});
