import type { Profile } from '@core/track/track';
import { createProfilePoints, prepareSyntheticTrack } from '@test/tracks/syntheticTracks';

import { getGradeBands } from './gradeBands';

test.each([
  [-30, 0, 0],
  [1, 0, 0],
  [5, 1, 2],
  [10, 2, 3],
  [25, 3, 4],
  [40, 4, 4],
])('classes a grade of %d percent as %d on foot and %d by bike', async (grade, hiking, cycling) => {
  const points = createProfilePoints([
    [0, 1000],
    [1000, 1000 + grade * 10],
  ]);
  const track = await prepareSyntheticTrack(points);
  const getClass = (profile: Profile) =>
    getGradeBands({ ...track, profile }, 0, 1000, 1)[0]?.gradeClass;

  expect([getClass('hiking'), getClass('cycling')]).toEqual([hiking, cycling]);
});

test('colours a climb that is shorter than the steps of a long track', async () => {
  const track = await prepareSyntheticTrack(
    createProfilePoints([
      [0, 1000],
      [10_000, 1000],
      [12_000, 1500],
      [14_000, 1000],
      [40_000, 1000],
    ]),
  );

  expect(getGradeBands(track, 0, 40_000, 4).map(({ gradeClass }) => gradeClass)).toEqual([0, 3, 0]);
});

test('merges neighbouring steps of one class', async () => {
  const track = await prepareSyntheticTrack(
    createProfilePoints([
      [0, 1000],
      [2000, 1000],
      [4000, 1500],
      [6000, 1000],
    ]),
  );

  expect(getGradeBands(track, 0, 6000, 6)).toEqual([
    { fromM: 0, toM: 2000, gradeClass: 0 },
    { fromM: 2000, toM: 4000, gradeClass: 3 },
    { fromM: 4000, toM: 6000, gradeClass: 0 },
  ]);
});

test('makes no step shorter than 200 m', async () => {
  const track = await prepareSyntheticTrack(
    createProfilePoints([
      [0, 1000],
      [150, 1050],
      [300, 1000],
    ]),
  );

  expect(getGradeBands(track, 0, 300, 100)).toHaveLength(1);
});
