import { readFileSync } from 'node:fs';

import { readTrackFile } from '@core/parsing/readTrackFile';
import { immediateCheckpoint as checkpoint } from '@test/tracks/syntheticTracks';

import { prepareTrack } from './prepareTrack';

async function readSampleHike() {
  const bytes = readFileSync('assets/data/sample-hike.gpx');
  return (await readTrackFile(bytes, { fileName: null, defaultName: 'Track', checkpoint })).draft;
}

test('the sample hike has its reference statistics', async () => {
  expect((await readSampleHike()).statistics).toMatchObject({
    distanceM: expect.closeTo(8159.23),
    gainM: expect.closeTo(843.93),
    lossM: expect.closeTo(842.77),
    minEleM: 1451.3,
    maxEleM: 2275.6,
    isLoop: true,
  });
});

test.each([false, true])('the sample hike has one climb, isReversed=%s', async (isReversed) => {
  const { statistics, content } = await readSampleHike();
  const summary = { ...statistics, id: 'sample', profile: 'hiking' as const, isReversed };
  const { climbs } = await prepareTrack(summary, content, checkpoint);
  expect(climbs).toHaveLength(1);
  expect(climbs[0]!.gainM).toBeGreaterThan(750);
});
