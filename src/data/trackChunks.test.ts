import type { TrackDraft } from '@core/track/track';
import { startLibrary } from '@test/stores/libraryHarness';
import {
  createPoint,
  createRandomWalk,
  createSyntheticDraft,
  immediateCheckpoint,
} from '@test/tracks/syntheticTracks';

import { createTrackRepository } from './trackRepository';

async function storeAndRead(draft: TrackDraft) {
  const { addDrafts, keyValueStore } = await startLibrary();
  const [track] = await addDrafts(draft);
  const repository = createTrackRepository(keyValueStore);
  return { keyValueStore, content: await repository.readContent(track!, immediateCheckpoint) };
}

function getMaxDifference(first: Float64Array, second: Float64Array): number {
  return first.reduce((max, value, index) => Math.max(max, Math.abs(value - second[index]!)), 0);
}

test('rounding errors do not accumulate within or across chunks', async () => {
  const draft = await createSyntheticDraft(createRandomWalk(25_000));
  const expected = draft.content.geometry;
  const { geometry } = (await storeAndRead(draft)).content;
  expect(getMaxDifference(expected.lats, geometry.lats)).toBeLessThan(0.51e-6);
  expect(getMaxDifference(expected.lons, geometry.lons)).toBeLessThan(0.51e-6);
  expect(getMaxDifference(expected.elevationsM, geometry.elevationsM)).toBeLessThan(0.051);
  expect(getMaxDifference(expected.timesMs, geometry.timesMs)).toBe(0);
});

test('missing elevations and times stay missing', async () => {
  const draft = await createSyntheticDraft(
    [undefined, 0, undefined, -12.5, undefined].map((eleM, index) => createPoint(0, index, eleM)),
  );
  const { geometry } = (await storeAndRead(draft)).content;
  expect([...geometry.elevationsM]).toEqual([NaN, 0, NaN, -12.5, NaN]);
  expect([...geometry.timesMs]).toEqual(Array(5).fill(NaN));
});

test('segment starts at and around a chunk boundary are kept', async () => {
  const points = createRandomWalk(10_010);
  const starts = [0, 9998, 10_000, 10_002];
  const draft = await createSyntheticDraft(
    starts.map((start, index) => points.slice(start, starts[index + 1])),
  );
  expect((await storeAndRead(draft)).content.geometry.segmentStartIndices).toEqual(starts);
});

test('a recording takes at most 16 bytes a point', async () => {
  const { keyValueStore } = await storeAndRead(await createSyntheticDraft(createRandomWalk(2000)));
  expect(keyValueStore.getSizeBytes() / 2000).toBeLessThanOrEqual(16);
});

test('the largest deltas, segment list and waypoints stay under 1 MB a key', async () => {
  const segments = Array.from({ length: 5000 }, () => [
    { lat: -80, lon: -170, eleM: -500, timeMs: 1000 },
    { lat: 80, lon: 170, eleM: 9000, timeMs: 4e12 },
  ]);
  // JSON escapes a lone surrogate as six bytes.
  const text = '\uD800'.repeat(80);
  const waypoints = Array(3000).fill({ ...createPoint(1, 1, 1234.5678), name: text, symbol: text });
  const draft = await createSyntheticDraft(segments, { waypoints });
  const { keyValueStore, content } = await storeAndRead(draft);
  const byteCounts = Object.values(keyValueStore.getEntries()).map((value) =>
    Buffer.byteLength(value),
  );
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  expect(content.waypoints).toEqual(draft.content.waypoints);
});
