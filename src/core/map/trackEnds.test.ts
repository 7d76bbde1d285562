import { createPoint, prepareSyntheticTrack } from '@test/tracks/syntheticTracks';

import type { PointOfInterest } from './pointOfInterest';
import { getTrackEnds } from './trackEnds';

test('a loop has one end', async () => {
  const track = await prepareSyntheticTrack([
    createPoint(0, 0),
    createPoint(0, 900),
    createPoint(60, 0),
  ]);

  expect(getTrackEnds(track, []).map(({ kind }) => kind)).toEqual(['both']);
});

test('an end names the waypoint that it covers', async () => {
  const track = await prepareSyntheticTrack([createPoint(0, 0), createPoint(0, 900)]);
  const hut: PointOfInterest = {
    ...createPoint(20, 900),
    id: 'hut',
    name: 'Hut',
    category: 'shelter',
  };

  expect(getTrackEnds(track, [hut])).toMatchObject([
    { kind: 'finish', waypoint: hut },
    { kind: 'start', waypoint: undefined },
  ]);
});
