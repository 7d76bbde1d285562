import {
  createLibraryHarness,
  createNamedDraft,
  restartLibrary,
  startLibrary,
  type LibraryHarness,
} from '@test/stores/libraryHarness';

/** Asserts that every listed track opens whole and that no other track has a stored key. */
async function expectConsistentStorage({ getLibrary, keyValueStore }: LibraryHarness) {
  const { tracks, unreadableTracks, openTrack } = getLibrary();
  expect(unreadableTracks).toEqual([]);
  for (const track of tracks) {
    expect((await openTrack(track)).geometry.lats).toHaveLength(track.pointCount);
  }
  const storedIds = (await keyValueStore.listKeys()).map((key) => key.split(':')[1]);
  expect(new Set(storedIds)).toEqual(new Set(tracks.map(({ id }) => id)));
}

describe.each(['failWrite', 'interruptAtWrite'] as const)('with %s', (injectFault) => {
  test.each([
    { trackCount: 1, writeCount: 3 },
    { trackCount: 2, writeCount: 9 },
  ])(
    'at each write, an import of $trackCount saves nothing',
    async ({ trackCount, writeCount }) => {
      const drafts = Array(trackCount).fill(await createNamedDraft('New', 10_001));
      const faultless = await startLibrary();
      await faultless.addDrafts(...drafts);
      expect(faultless.keyValueStore.writes).toHaveLength(writeCount);

      for (let writeNumber = 1; writeNumber <= writeCount; writeNumber++) {
        const harness = await startLibrary('Earlier');
        harness.keyValueStore[injectFault](writeNumber);
        await expect(harness.addDrafts(...drafts)).rejects.toThrow('write failure');
        expect(harness.getTrackNames()).toEqual(['Earlier']);
        const restarted = await restartLibrary(harness);
        expect(restarted.getTrackNames()).toEqual(['Earlier']);
        await expectConsistentStorage(restarted);
      }
    },
  );

  test('a rename shows a toast, lasts in memory and leaves the stored track whole', async () => {
    const harness = await startLibrary('A');
    harness.keyValueStore[injectFault](1);
    await harness.getLibrary().updateTrack(harness.getLibrary().tracks[0]!.id, { name: 'B' });
    expect(harness.getToastKey()).toBe('writeFailed');
    expect(harness.getTrackNames()).toEqual(['B']);
    const restarted = await restartLibrary(harness);
    expect(restarted.getTrackNames()).toEqual(['A']);
    await expectConsistentStorage(restarted);
  });

  test.each([
    { writeNumber: 1, isDeleted: false, names: ['A', 'B'], toastKey: 'deleteFailed' },
    { writeNumber: 2, isDeleted: true, names: ['B'], toastKey: undefined },
  ])('at write $writeNumber, a deletion leaves $names', async (expected) => {
    const harness = await startLibrary('A', 'B');
    const { tracks, deleteTrack } = harness.getLibrary();
    harness.keyValueStore[injectFault](expected.writeNumber);
    expect(await deleteTrack(tracks[0]!.id)).toBe(expected.isDeleted);
    expect(harness.getToastKey()).toBe(expected.toastKey);
    expect(harness.getTrackNames()).toEqual(expected.names);
    const restarted = await restartLibrary(harness);
    expect(restarted.getTrackNames()).toEqual(expected.names);
    await expectConsistentStorage(restarted);
  });
});

test.each([1, 2, 3])('a clean-up interrupted at write %d exposes no track', async (writeNumber) => {
  const importing = await startLibrary();
  const draft = await createNamedDraft('New');
  importing.keyValueStore.interruptAtWrite(7);
  await expect(importing.addDrafts(draft, draft)).rejects.toThrow('write failure');
  const cleaning = createLibraryHarness(importing.keyValueStore.getEntries());
  cleaning.keyValueStore.interruptAtWrite(writeNumber);
  await cleaning.getLibrary().loadLibrary();
  expect(cleaning.getLibrary()).toMatchObject({ status: 'ready', tracks: [] });
  expect((await restartLibrary(cleaning)).keyValueStore.getEntries()).toEqual({});
});

test('a cancelled import removes what it wrote', async () => {
  const { getLibrary, keyValueStore } = await startLibrary();
  const cancel = () => Promise.reject(new Error('Cancelled.'));
  const adding = getLibrary().addTracks([await createNamedDraft('A')], 'file', cancel);
  await expect(adding).rejects.toThrow('Cancelled.');
  expect(keyValueStore.getEntries()).toEqual({});
});

test('a failed read is a failure that can be retried, not an empty library', async () => {
  const harness = createLibraryHarness((await startLibrary('A')).keyValueStore.getEntries());
  harness.keyValueStore.setReadsFailing(true);
  await harness.getLibrary().loadLibrary();
  expect(harness.getLibrary().status).toBe('failed');
  harness.keyValueStore.setReadsFailing(false);
  await harness.getLibrary().loadLibrary();
  expect(harness.getLibrary()).toMatchObject({ status: 'ready', tracks: [{ name: 'A' }] });
});

describe.each([
  ['malformed', '{"schemaVersion":1,"na', 'corrupt'],
  ['incomplete', '{"schemaVersion":1,"name":"A"}', 'corrupt'],
  ['newer', '{"schemaVersion":2}', 'newerVersion'],
])('a %s summary', (_, text, reason) => {
  async function startWithUnreadableTrack() {
    const harness = await startLibrary('A', 'B');
    const { id } = harness.getLibrary().tracks[0]!;
    return { id, ...(await restartLibrary(harness, { [`track:${id}`]: text })) };
  }

  test('is reported beside the other tracks', async () => {
    const { id, getLibrary } = await startWithUnreadableTrack();
    expect(getLibrary()).toMatchObject({
      tracks: [{ name: 'B' }],
      unreadableTracks: [{ id, reason }],
    });
  });

  test('is left untouched, with its chunks', async () => {
    expect((await startWithUnreadableTrack()).keyValueStore.writes).toEqual([]);
  });

  test('is not mistaken for a deleted track', async () => {
    const { id, getLibrary } = await startWithUnreadableTrack();
    await expect(getLibrary().loadTrackSummary(id)).rejects.toThrow(reason);
  });

  test('can be deleted on request', async () => {
    const harness = await startWithUnreadableTrack();
    await harness.getLibrary().deleteTrack(harness.id);
    await expectConsistentStorage(harness);
  });
});

test.each([
  ['a delta that is not a number', { lats: ['1', 2], lons: [1, 2] }],
  ['columns of different lengths', { lons: [1] }],
  ['too few points', { lats: [1], lons: [1], elevations: [], times: [] }],
  ['a segment start beyond the last point', { segmentStartIndices: [0, 50] }],
  ['a successor that is absent', { chunkCount: 2 }],
])('a track whose chunk has %s does not open', async (_, changes) => {
  const harness = await startLibrary('A');
  const track = harness.getLibrary().tracks[0]!;
  const key = `trackChunk:${track.id}:0`;
  const chunk = { ...JSON.parse(harness.keyValueStore.getEntries()[key]!), ...changes };
  const { getLibrary } = await restartLibrary(harness, { [key]: JSON.stringify(chunk) });
  await expect(getLibrary().openTrack(track)).rejects.toThrow(track.id);
});
