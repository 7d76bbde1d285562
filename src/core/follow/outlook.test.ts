import {
  createPoint,
  createProfilePoints,
  prepareSyntheticTrack,
} from '@test/tracks/syntheticTracks';
import { createPolyline, LINE, OUT_AND_BACK } from '@test/tracks/trackShapes';

import { getOutlook } from './outlook';

const TWO_CLIMBS = createProfilePoints([
  [0, 500],
  [1000, 700],
  [2000, 500],
  [3000, 800],
  [4000, 500],
]);
const SPRING = { ...createPoint(5, 500), name: 'Spring' };

test('gives what is left of the current climb', async () => {
  const { currentClimb } = getOutlook(await prepareSyntheticTrack(TWO_CLIMBS), 2500);

  expect(currentClimb).toMatchObject({ climbNumber: 2, climbCount: 2 });
  expect(currentClimb?.interval.gainM).toBeCloseTo(150, -1.5);
});

test('has no current climb on a descent', async () => {
  expect(getOutlook(await prepareSyntheticTrack(TWO_CLIMBS), 1500).currentClimb).toBeNull();
});

test.each([
  ['outbound', 100, 400],
  ['return', 600, 2900],
])('finds the next waypoint on the %s pass', async (_, progressM, expectedM) => {
  const track = await prepareSyntheticTrack(createPolyline(OUT_AND_BACK), { waypoints: [SPRING] });

  const { nextWaypoint } = getOutlook(track, progressM);

  expect(nextWaypoint?.waypoint.name).toBe('Spring');
  expect(nextWaypoint?.interval.distanceM).toBeCloseTo(expectedM, -1);
});

test('has no next waypoint after the last', async () => {
  const track = await prepareSyntheticTrack(createPolyline(LINE), { waypoints: [SPRING] });

  expect(getOutlook(track, 600).nextWaypoint).toBeNull();
});
