import {
  createRandomWalk,
  createSyntheticGeometry,
  immediateCheckpoint,
  prepareSyntheticTrack,
} from '@test/tracks/syntheticTracks';

import { buildSpatialIndex, findNearestMatch } from './spatialIndex';
import { thinLine } from './thinnedLine';

const MAX_ERROR_M = 40;
const points = createRandomWalk(2000);

test('keeps every drawn point within the error of the thinned line', async () => {
  const track = await prepareSyntheticTrack(points);
  const thinnedPoints = thinLine(track, MAX_ERROR_M)[0]!.map((index) => points[index]!);
  const geometry = await createSyntheticGeometry(thinnedPoints);
  const spatialIndex = await buildSpatialIndex(geometry, immediateCheckpoint);

  const errorsM = track.lineIndices[0]!.map(
    (index) => findNearestMatch(spatialIndex, points[index]!).deviationM,
  );

  expect(Math.max(...errorsM)).toBeLessThanOrEqual(MAX_ERROR_M);
});

test('keeps only the ends of each segment when the error exceeds its length', async () => {
  const track = await prepareSyntheticTrack([points.slice(0, 100), points.slice(500, 600)]);

  expect(thinLine(track, 1000)).toEqual([
    [0, 99],
    [100, 199],
  ]);
});
