import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@core/geo/coordinates';
import {
  createPoint,
  createRandomWalk,
  createSyntheticGeometry,
  immediateCheckpoint,
  type SyntheticPoint,
} from '@test/tracks/syntheticTracks';

import { simplifyLine } from './simplifiedLine';

async function getLines(points: SyntheticPoint[] | SyntheticPoint[][]) {
  return simplifyLine(await createSyntheticGeometry(points), immediateCheckpoint);
}

function getEdgeDistanceM(point: SyntheticPoint, from: SyntheticPoint, to: SyntheticPoint) {
  const lonScale = Math.cos(point.lat * RADIANS_PER_DEGREE);
  const [fromX, fromY] = [(from.lon - point.lon) * lonScale, from.lat - point.lat];
  const [edgeX, edgeY] = [(to.lon - from.lon) * lonScale, to.lat - from.lat];
  const projection = -(fromX * edgeX + fromY * edgeY) / (edgeX ** 2 + edgeY ** 2);
  const fraction = Math.max(0, Math.min(1, projection));
  return Math.hypot(fromX + fraction * edgeX, fromY + fraction * edgeY) * METRES_PER_DEGREE;
}

function getMaxErrorM(points: SyntheticPoint[], line: number[]): number {
  let maxErrorM = 0;
  line.slice(1).forEach((toIndex, edgeIndex) => {
    const fromIndex = line[edgeIndex]!;
    for (const point of points.slice(fromIndex, toIndex)) {
      const errorM = getEdgeDistanceM(point, points[fromIndex]!, points[toIndex]!);
      maxErrorM = Math.max(maxErrorM, errorM);
    }
  });
  return maxErrorM;
}

test.each([
  [20_000, 2],
  [30_000, 5],
])('the line of %d points stays within %d m with a fraction of them', async (count, toleranceM) => {
  const points = createRandomWalk(count);
  const [line] = await getLines(points);
  expect(getMaxErrorM(points, line!)).toBeLessThanOrEqual(toleranceM);
  expect(line!.length).toBeLessThan(count / 4);
});

test('a short spur that returns to its start is kept', async () => {
  const points = [0, 10, 20, 10, 0].map((northM) => createPoint(0, northM));
  expect(await getLines(points)).toEqual([[0, 2, 4]]);
});

test('each segment has its own line from its first to its last point', async () => {
  const segments = [0, 1000].map((eastM) =>
    [0, 10, 20].map((northM) => createPoint(eastM, northM)),
  );
  expect(await getLines(segments)).toEqual([
    [0, 2],
    [3, 5],
  ]);
});

test('a corner at the antimeridian is kept', async () => {
  const points = [
    { lat: 10, lon: 179.999 },
    { lat: 10.001, lon: -179.9999 },
    { lat: 10, lon: -179.999 },
  ];
  expect(await getLines(points)).toEqual([[0, 1, 2]]);
});
