import { createProfilePoints, prepareSyntheticTrack } from '@test/syntheticTracks';

import { getGradeBands, getGradeClass } from './gradeBands';

test.each([
  [-30, 0, 0],
  [1, 0, 0],
  [5, 1, 2],
  [10, 2, 3],
  [25, 3, 4],
  [40, 4, 4],
])('classes a grade of %d percent as %d on foot and %d by bike', (grade, hiking, cycling) => {
  expect([getGradeClass(grade, 'hiking'), getGradeClass(grade, 'cycling')]).toEqual([
    hiking,
    cycling,
  ]);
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
