import { readFileSync } from 'node:fs';

import expectedByFileName from '@test/fixtures/tracks/expected.json';
import {
  createGpx,
  createPointElements,
  createSingleTrackGpx,
  createTrackElement,
  readContent,
  readOutcome,
} from '@test/tracks/trackFiles';

const POINTS = createPointElements(3);
const ROUTE = `<rte><name>Route</name>${createPointElements(2, 45, 'rtept')}</rte>`;
const METADATA = '<metadata><name>Metadata</name></metadata>';

async function readSegments(...segments: string[]) {
  const { draft } = await readContent(createGpx(createTrackElement('Walk', ...segments)));
  return draft.content.geometry;
}

async function readElevations(elevations: (number | string)[]) {
  const points = elevations.map((text) => `<trkpt lat="45" lon="6"><ele>${text}</ele></trkpt>`);
  return [...(await readSegments(points.join(''))).elevationsM];
}

describe('fixtures', () => {
  const fixtures = Object.entries(expectedByFileName);
  const readFixture = (fileName: string) => readFileSync(`test/fixtures/tracks/${fileName}`);

  test.each(fixtures.filter(([, expected]) => 'name' in expected))(
    'reads %s',
    async (fileName, expected) => {
      const { draft } = await readContent(readFixture(fileName), { fileName });
      expect({
        ...draft.statistics,
        name: draft.name,
        segmentCount: draft.content.geometry.segmentStartIndices.length,
        distanceM: Number(draft.statistics.distanceM.toFixed(2)),
      }).toMatchObject(expected);
    },
  );

  test.each([
    ['indoor-activity.tcx', 'noPositions'],
    ['waypoints-only.gpx', 'onlyWaypoints'],
  ])('refuses %s as %s', async (fileName, code) => {
    expect(await readOutcome(readFixture(fileName))).toBe(code);
  });

  test('keeps TCX course points as waypoints', async () => {
    const { draft } = await readContent(readFixture('course.tcx'));
    expect(draft.content.waypoints).toEqual([
      { lat: 45.002, lon: 6, eleM: null, name: 'Turn', symbol: 'Left' },
    ]);
  });

  test('reports a file that is cut short', async () => {
    const { isTruncated } = await readContent(readFixture('truncated-inside-point.gpx'));
    expect(isTruncated).toBe(true);
  });
});

describe('points', () => {
  test.each([
    'lon="6"',
    'lat="" lon="6"',
    'lat="45" lon=" "',
    'lat="45abc" lon="6"',
    'lat="90.1" lon="6"',
    'lat="45" lon="-180.1"',
    'lat="0.0" lon="0"',
  ])('skips a point with %s', async (attributes) => {
    expect((await readSegments(`${POINTS}<trkpt ${attributes}/>`)).lats).toHaveLength(3);
  });

  test('keeps a point on the prime meridian', async () => {
    expect((await readSegments(`${POINTS}<trkpt lat="45" lon="0"/>`)).lons[3]).toBe(0);
  });

  test('reads a decimal comma', async () => {
    expect((await readSegments(`<trkpt lat="45,5" lon="6,25"/>${POINTS}`)).lons[0]).toBe(6.25);
  });

  test.each([
    ['2024-05-01T08:00:00Z', Date.UTC(2024, 4, 1, 8)],
    ['2024-05-01T10:00:00.500+02:00', Date.UTC(2024, 4, 1, 8, 0, 0, 500)],
    [' 2024-05-01T08:00:00 ', Date.UTC(2024, 4, 1, 8)],
    ['0001-01-01T00:00:00Z', NaN],
    ['yesterday', NaN],
  ])('reads the time "%s" as %d', async (text, timeMs) => {
    const point = `<trkpt lat="45" lon="6"><time>${text}</time></trkpt>`;
    expect((await readSegments(point + POINTS)).timesMs[0]).toBe(timeMs);
  });
});

describe('elevations', () => {
  test.each([
    ['outside -500 to 9,000 m', [-501, -500, 9000, 9001], [NaN, -500, 9000, NaN]],
    ['of an all-zero track', [0, 0, 0], [NaN, NaN, NaN]],
    ['of zero before a high value', [0, '', 0, 51], [NaN, NaN, NaN, 51]],
    ['of zero after a high value', [51, 0, 2, 60, 0], [51, NaN, 2, 60, NaN]],
  ])('drops elevations %s', async (_title, elevations, expected) => {
    expect(await readElevations(elevations)).toEqual(expected);
  });

  test('keeps zeros at the coast', async () => {
    expect(await readElevations([0, 50, 0, 0])).toEqual([0, 50, 0, 0]);
  });
});

describe('segments', () => {
  test('joins segments 189 m apart', async () => {
    const geometry = await readSegments(POINTS, createPointElements(2, 45.0037));
    expect(geometry.segmentStartIndices).toEqual([0]);
  });

  test('keeps a gap of 211 m', async () => {
    const geometry = await readSegments(POINTS, createPointElements(2, 45.0039));
    expect(geometry.segmentStartIndices).toEqual([0, 3]);
  });

  test('drops an isolated point', async () => {
    expect((await readSegments(createPointElements(1, 50), POINTS)).lats).toHaveLength(3);
  });

  test('makes one segment when every point is isolated', async () => {
    const geometry = await readSegments(createPointElements(1, 45), createPointElements(1, 46));
    expect([...geometry.lats]).toEqual([45, 46]);
  });
});

describe('names', () => {
  const track = createTrackElement('Track', POINTS);
  const unnamedTrack = createTrackElement('', POINTS);

  test.each([
    ['the track before the metadata', METADATA + track, 'Track'],
    ['the metadata for an unnamed track', METADATA + ROUTE + unnamedTrack, 'Metadata'],
    ['the metadata for several tracks', METADATA + track + track, 'Metadata'],
    ['the root of GPX 1.0', `<name>Root</name>${unnamedTrack}`, 'Root'],
    ['a route when nothing else is named', ROUTE + unnamedTrack, 'Route'],
    ['the file, never a waypoint', `<wpt><name>Hut</name></wpt>${unnamedTrack}`, 'day.1'],
  ])('takes the name of %s', async (_title, content, name) => {
    expect((await readContent(createGpx(content), { fileName: 'day.1.gpx' })).draft.name).toBe(
      name,
    );
  });

  test('uses defaultName when the file has no name at all', async () => {
    expect((await readContent(createGpx(unnamedTrack))).draft.name).toBe('Imported track');
  });

  test.each([
    ['007', '007'],
    [' Col\n  du\tLac ', 'Col du Lac'],
    ['x'.repeat(81), 'x'.repeat(80)],
    ['A <![CDATA[<b> <i>&amp;]]> B', 'A <b> <i>&amp; B'],
  ])('reads the name %j', async (text, name) => {
    expect((await readContent(createSingleTrackGpx(text))).draft.name).toBe(name);
  });
});

describe('parts', () => {
  test('lists no parts for a single track', async () => {
    expect((await readContent(createSingleTrackGpx('Walk'))).parts).toEqual([]);
  });

  test('lists a route that the default import leaves out', async () => {
    const { parts } = await readContent(createGpx(ROUTE + createTrackElement('Track', POINTS)));
    expect(parts).toMatchObject([
      { kind: 'route', isInDefault: false, draft: { name: 'Route' } },
      { kind: 'track', isInDefault: true, draft: { name: 'Track' } },
    ]);
  });

  test('takes the routes when the tracks hold one point', async () => {
    const track = createTrackElement('Track', createPointElements(1));
    expect((await readContent(createGpx(track + ROUTE))).draft.name).toBe('Route');
  });

  test('gives the parts distinct names', async () => {
    const tracks = ['Day', 'Day (2)', 'Day', ''].map((name) => createTrackElement(name, POINTS));
    const { parts } = await readContent(createGpx(tracks.join('')));
    expect(parts.map(({ draft }) => draft.name)).toEqual(['Day', 'Day (2)', 'Day (3)', 'Day (4)']);
  });

  test('keeps a numbered name within 80 characters', async () => {
    const tracks = createTrackElement('x'.repeat(80), POINTS).repeat(2);
    const { parts } = await readContent(createGpx(tracks));
    expect(parts[1]!.draft.name).toBe(`${'x'.repeat(76)} (2)`);
  });
});
