import type { PreparedTrack } from '@core/track/preparedTrack';
import { createFixes, replayFixes, replaySteps } from '@test/tracks/followReplay';
import { createPoint, prepareSyntheticTrack } from '@test/tracks/syntheticTracks';
import { createPolyline, LINE } from '@test/tracks/trackShapes';

let track: PreparedTrack;

beforeAll(async () => {
  track = await prepareSyntheticTrack(createPolyline(LINE));
});

function replayDeviations(deviationsM: number[]) {
  return replaySteps(
    track,
    deviationsM.map((eastM) => createPoint(eastM, 500)),
  );
}

test('a follow that starts beyond 1 km approaches without alerts', () => {
  const { session, alertIndices } = replayDeviations([1001, 900, 300, 52]);

  expect(session).toMatchObject({ followPhase: 'approaching', offTrack: false, progressM: 0 });
  expect(alertIndices).toEqual([]);
});

test('a follow that starts within 1 km alerts at once', () => {
  expect(replayDeviations([999, 999]).alertIndices).toEqual([1]);
});

test('alerts start after the first fix within the threshold', () => {
  expect(replayDeviations([2000, 49, 80, 80]).alertIndices).toEqual([3]);
});

test('alerts start 500 m beyond the nearest approach', () => {
  expect(replayDeviations([2000, 600, 300, 799, 799, 801, 801]).alertIndices).toEqual([6]);
});

test('a detour that stays beyond 1 km starts no alerts', () => {
  expect(replayDeviations([3000, 1100, 5000, 5000]).alertIndices).toEqual([]);
});

test('a coarse first fix does not suspend the alerts of a user near the track', () => {
  const { session } = replayFixes(
    track,
    createFixes([createPoint(1500, 500)], { accuracyM: 2000 }),
  );
  const steps = [createPoint(200, 500), createPoint(200, 500)];

  expect(replaySteps(track, steps, { session }).alertIndices).toEqual([1]);
});
