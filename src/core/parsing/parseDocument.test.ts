import * as fc from 'fast-check';

import {
  createGpx,
  createPointElements,
  createSingleTrackGpx,
  createTrackElement,
  readContent,
  readOutcome,
} from '@test/tracks/trackFiles';

import { MAX_FILE_BYTE_COUNT } from './parseDocument';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 150 };

const IRREGULAR_GPX = `<?xml version='1.0'?>\r
<!DOCTYPE gpx [ <!ENTITY region "Écrins"> ]>
<!-- <trk><trkpt lat="1" lon="1"/> <![CDATA[ -->
<g:gpx xmlns:g="urn:gpx" creator='a > "b"'>
  <g:wpt lat="45" lon="6"><g:name>Hut &#x1F3D4; &region;</g:name><g:type>hut</g:type></g:wpt>
  <trk>
    <extensions><name>Device</name><extensions><trk/></extensions></extensions>
    <name>Cr&#234;te <![CDATA[<!-- & ]]]]><![CDATA[>]]> 🥾 &amp; lac</name>
    <?editor <trkseg> ?>
    <trkseg>
      <trkpt lon='6' lat='45.001'><ele>10<!-- > -->01</ele></trkpt>
      <trkpt
        lat = "45.002"	lon="6" />
      <trkpt lat="45.003" lon="6"><extensions><ele>7</ele></extensions><ele>1003</ele></trkpt>
      <trkpt lat="45.004" lon="6"><x:data><ele>7</ele><time>2024-05-01</time></x:data></trkpt>
    </trkseg>
  </trk>
</g:gpx>`;
const IRREGULAR_BYTES = new TextEncoder().encode(IRREGULAR_GPX);

/** Returns the outcome and the number of checkpoints that came before it. */
async function readCountingCheckpoints(content: string | Uint8Array) {
  let checkpointCount = 0;
  const outcome = await readOutcome(content, { checkpoint: async () => void checkpointCount++ });
  return { outcome, checkpointCount };
}

describe('XML syntax', () => {
  test('decodes entities, references and CDATA in names', async () => {
    const { draft } = await readContent(IRREGULAR_GPX);
    expect(draft.name).toBe('Crête <!-- & ]]> 🥾 & lac');
    expect(draft.content.waypoints).toMatchObject([{ name: 'Hut 🏔 Écrins', symbol: 'hut' }]);
  });

  test('reads points in any attribute style, and none in comments', async () => {
    const { geometry } = (await readContent(IRREGULAR_GPX)).draft.content;
    expect([...geometry.lats]).toEqual([45.001, 45.002, 45.003, 45.004]);
  });

  test('ignores fields that are not direct children of the point', async () => {
    const { geometry } = (await readContent(IRREGULAR_GPX)).draft.content;
    expect([...geometry.elevationsM]).toEqual([1001, NaN, 1003, NaN]);
    expect([...geometry.timesMs]).toEqual([NaN, NaN, NaN, NaN]);
  });

  test('reads the points after an unclosed tag in a description', async () => {
    const content = `<trk><desc>a<br>b</desc><trkseg>${createPointElements(3)}</trkseg></trk>`;
    expect((await readContent(createGpx(content))).draft.statistics.pointCount).toBe(3);
  });

  test.each([
    ['ISO-8859-1', 'latin1', ''],
    ['UTF-16', 'utf16le', '\uFEFF'],
  ] as const)('decodes %s', async (label, encoding, bom) => {
    const text = bom + createSingleTrackGpx('Forêt').replace('UTF-8', label);
    expect((await readContent(Buffer.from(text, encoding))).draft.name).toBe('Forêt');
  });
});

describe('refusals', () => {
  test.each([
    ['<!DOCTYPE html><html><body>Sign in</body></html>', 'webPage'],
    [`<!doctype html><title>A</title>${'<br>'.repeat(200)}`, 'webPage'],
    ['<?xml version="1.0"?><kml><Document/></kml>', 'kmlFile'],
    ['\x0e\x10\x00\x00\x00\x00\x00\x00.FIT', 'fitFile'],
    ['PK\x03\x04track.gpx', 'archive'],
    ['', 'emptyFile'],
    [' \n', 'emptyFile'],
    ['lat,lon\n45,6', 'unknownFormat'],
    ['<svg/>', 'unknownFormat'],
    ['<gpx><trk><trkseg><trkpt lat="4', 'cutShort'],
    ['<gpx/>', 'tooFewPoints'],
    ['<gpx><trk><trkpt lat="45" lon="6"/></trk></gpx>', 'tooFewPoints'],
    ['<TrainingCenterDatabase><Activity/></TrainingCenterDatabase>', 'noPositions'],
  ])('refuses %j as %s', async (content, code) => {
    expect(await readOutcome(content)).toBe(code);
  });

  test('refuses a 21 MB file without parsing it', async () => {
    const result = await readCountingCheckpoints(new Uint8Array(MAX_FILE_BYTE_COUNT + 1024 ** 2));
    expect(result).toEqual({ outcome: 'tooLarge', checkpointCount: 0 });
  });

  test('refuses 10,000 levels of nesting in the first slice', async () => {
    const content = createGpx('<a>'.repeat(10_000) + '</a>'.repeat(10_000));
    const result = await readCountingCheckpoints(content);
    expect(result).toEqual({ outcome: 'malformed', checkpointCount: 0 });
  });

  test.each([
    ['nested entities', '<!ENTITY a "lol"><!ENTITY b "&a;&a;&a;&a;">', '&b;'],
    ['a long entity used often', `<!ENTITY a "${'x'.repeat(3000)}">`, '&a;'.repeat(1000)],
    ['an external entity', '<!ENTITY a SYSTEM "other.xml">', '&a;'],
  ])('refuses %s in the first slice', async (_title, entities, name) => {
    const track = createTrackElement(name, createPointElements(2));
    const result = await readCountingCheckpoints(`<!DOCTYPE gpx [${entities}]><gpx>${track}</gpx>`);
    expect(result).toEqual({ outcome: 'malformed', checkpointCount: 0 });
  });

  test('refuses a large file without XML before reading all of it', async () => {
    const { outcome, checkpointCount } = await readCountingCheckpoints('45,6\n'.repeat(1e6));
    expect(outcome).toBe('unknownFormat');
    expect(checkpointCount).toBeLessThan(20);
  });
});

describe('slices', () => {
  test.each([
    ['text', '', ''],
    ['a comment', '<!--', '-->'],
    ['a CDATA section', '<![CDATA[', ']]>'],
  ])('yields during 1 MB of %s', async (_title, opener, terminator) => {
    const description = `<desc>${opener}${'x'.repeat(1024 ** 2)}${terminator}</desc>`;
    const content = createGpx(description + createTrackElement('Walk', createPointElements(2)));
    const { outcome, checkpointCount } = await readCountingCheckpoints(content);
    expect(outcome).toMatchObject({ draft: { name: 'Walk' } });
    expect(checkpointCount).toBeGreaterThan(60);
  });

  test('gives the same result for every slice length', async () => {
    const expected = await readContent(IRREGULAR_BYTES);
    const sliceByteCounts = fc.integer({ min: 1, max: IRREGULAR_BYTES.length });
    await fc.assert(
      fc.asyncProperty(sliceByteCounts, async (sliceByteCount) => {
        expect(await readContent(IRREGULAR_BYTES, { sliceByteCount })).toEqual(expected);
      }),
      { ...PROPERTY_OPTIONS, examples: [[1], [2], [3]] },
    );
  });

  test('keeps only complete points of a file cut at any byte', async () => {
    const { geometry } = (await readContent(IRREGULAR_BYTES)).draft.content;
    const pointCounts = new Set<number>();
    for (let byteCount = 0; byteCount < IRREGULAR_BYTES.length; byteCount++) {
      const outcome = await readOutcome(IRREGULAR_BYTES.subarray(0, byteCount));
      if (typeof outcome === 'string') continue;
      const { elevationsM } = outcome.draft.content.geometry;
      pointCounts.add(elevationsM.length);
      expect(outcome.isTruncated).toBe(true);
      expect(elevationsM).toEqual(geometry.elevationsM.slice(0, elevationsM.length));
    }
    expect([...pointCounts]).toEqual([2, 3, 4]);
  });

  test('gives a named error for arbitrary bytes', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 2000, size: 'max' }), async (bytes) => {
        expect(typeof (await readOutcome(bytes))).toBe('string');
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('gives a track or a named error for a corrupted file', async () => {
    const corruption = fc.tuple(fc.nat(IRREGULAR_BYTES.length - 1), fc.nat(255));
    await fc.assert(
      fc.asyncProperty(fc.array(corruption), async (corruptions) => {
        const bytes = IRREGULAR_BYTES.slice();
        for (const [index, byte] of corruptions) bytes[index] = byte;
        const outcome = await readOutcome(bytes, { sliceByteCount: 64 });
        return typeof outcome === 'string' || outcome.draft.statistics.distanceM >= 0;
      }),
      PROPERTY_OPTIONS,
    );
  });
});
