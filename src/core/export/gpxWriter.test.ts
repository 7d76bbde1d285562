import * as fc from 'fast-check';
import { XMLValidator } from 'fast-xml-parser';

import type { TrackContent } from '@core/track/track';
import { createTrackGeometry } from '@core/track/trackGeometry';
import { normalizeTrackName } from '@core/track/trackName';
import {
  createRandomWalk,
  createSyntheticDraft,
  immediateCheckpoint,
} from '@test/tracks/syntheticTracks';
import { readContent } from '@test/tracks/trackFiles';

import { writeGpx } from './gpxWriter';

const CONTROL_CHARACTERS = ['\u0000', '\u0007', '\u001B'];
const NAME_PIECES = ['<', '>', '&', '&amp;', '"', "'", ']]>', '<!--', '🥾', 'é', '7', ' ', '\n'];

const names = fc
  .array(fc.constantFrom(...NAME_PIECES, ...CONTROL_CHARACTERS))
  .map((pieces) => `N${pieces.join('')}`);
const createDecimals = (min: number, max: number, scale: number) =>
  fc.integer({ min: min * scale, max: max * scale }).map((value) => value / scale);
const lons = createDecimals(-180, 180, 1e6);
const elevations = createDecimals(1, 9000, 10);
const timesMs = fc.integer({ min: 1, max: 2e9 }).map((timeS) => timeS * 1000);
const points = fc.record({
  lon: lons,
  eleM: fc.option(elevations, { nil: NaN }),
  timeMs: fc.option(timesMs, { nil: NaN }),
});
const waypoints = fc.record({
  lat: createDecimals(1, 90, 1e6),
  lon: lons,
  eleM: fc.option(elevations),
  name: names,
  symbol: fc.constantFrom('', 'Water & food'),
});
const segmentLists = fc.array(fc.array(points, { minLength: 2 }), { minLength: 1 });

async function writeChunks(name: string, content: TrackContent): Promise<string[]> {
  const chunks: string[] = [];
  for await (const chunk of writeGpx(name, content, immediateCheckpoint)) chunks.push(chunk);
  return chunks;
}

function getExpectedName(name: string): string {
  const characters = [...name].filter((character) => !CONTROL_CHARACTERS.includes(character));
  return normalizeTrackName(characters.join(''));
}

/** Puts each segment on a latitude of its own, so that import keeps the gaps. */
function createGeometry(segments: { lon: number; eleM: number; timeMs: number }[][]) {
  const rows = segments.flatMap((segment, index) =>
    segment.map((point) => ({ ...point, lat: index + 1 })),
  );
  const columns = {
    lats: Float64Array.from(rows, (row) => row.lat),
    lons: Float64Array.from(rows, (row) => row.lon),
    elevationsM: Float64Array.from(rows, (row) => row.eleM),
    timesMs: Float64Array.from(rows, (row) => row.timeMs),
    segmentStartIndices: segments.map((_, index) => segments.slice(0, index).flat().length),
  };
  return createTrackGeometry(columns, immediateCheckpoint);
}

test('an exported track imports to the same track', async () => {
  await fc.assert(
    fc.asyncProperty(
      names,
      segmentLists,
      fc.array(waypoints),
      async (name, segments, waypoints) => {
        const geometry = await createGeometry(segments);
        const gpx = (await writeChunks(name, { geometry, waypoints })).join('');
        const { draft } = await readContent(gpx);
        expect(draft.name).toBe(getExpectedName(name));
        expect(draft.content).toEqual({
          geometry,
          waypoints: waypoints.map((point) => ({ ...point, name: getExpectedName(point.name) })),
        });
      },
    ),
    { seed: 20270110 },
  );
});

test('writes well-formed XML for a name with markup and illegal characters', async () => {
  const { content } = await createSyntheticDraft(createRandomWalk(2));
  const gpx = (await writeChunks('</name>&\u0001\uD83E', content)).join('');
  expect(gpx).toContain('<name>&lt;/name&gt;&amp;</name>');
  expect(XMLValidator.validate(gpx)).toBe(true);
});

test('writes a long track in chunks of bounded length', async () => {
  const { content } = await createSyntheticDraft(createRandomWalk(5000));
  const chunkLengths = (await writeChunks('Walk', content)).map(({ length }) => length);
  expect(Math.max(...chunkLengths)).toBeLessThan(128 * 1024);
});
