import { getCompassDirection } from '@core/geo/compass';
import type { PreparedTrack } from '@core/track/preparedTrack';
import { replaySteps, walkTrack, type Step } from '@test/tracks/followReplay';
import { createPoint, prepareSyntheticTrack } from '@test/tracks/syntheticTracks';
import { createPolyline } from '@test/tracks/trackShapes';

let track: PreparedTrack;

beforeAll(async () => {
  track = await prepareSyntheticTrack([
    createPolyline([
      [0, 0],
      [0, 1000],
    ]),
    createPolyline([
      [0, 2000],
      [0, 3000],
    ]),
  ]);
});

function describeGuidance(steps: Step[]) {
  const { distanceM, bearingDeg, isInGap } = replaySteps(track, steps).session.guidance!;
  return { distanceM: Math.round(distanceM), direction: getCompassDirection(bearingDeg), isInGap };
}

test('points to the nearest point of the track', () => {
  expect(describeGuidance([createPoint(80, 500)])).toEqual({
    distanceM: 80,
    direction: 'w',
    isInGap: false,
  });
});

test('points to the next segment inside a gap, although the last one is nearer', () => {
  const steps = [...walkTrack(track, 800, 990), createPoint(0, 1100)];

  expect(describeGuidance(steps)).toEqual({ distanceM: 900, direction: 'n', isInGap: true });
});

test('points to the next segment when the follow starts inside a gap', () => {
  expect(describeGuidance([createPoint(0, 1300)])).toMatchObject({ direction: 'n', isInGap: true });
});

test('points back to the track when the user leaves it away from the gap', () => {
  const steps = [...walkTrack(track, 800, 990), createPoint(300, 950)];

  expect(describeGuidance(steps)).toMatchObject({ direction: 'w', isInGap: false });
});

test('a gap counts as off track', () => {
  const steps = [createPoint(0, 990), createPoint(0, 1100), createPoint(0, 1110)];

  expect(replaySteps(track, steps).alertIndices).toEqual([2]);
});

test('progress resumes after a gap without counting its length', () => {
  const steps = [...walkTrack(track, 800, 990), createPoint(0, 1500), createPoint(0, 2050)];

  expect(replaySteps(track, steps).session.progressM).toBeCloseTo(1050, 0);
});
