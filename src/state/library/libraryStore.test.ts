import { TRACK_COLORS } from '@core/track/trackColors';
import { sortTracks } from '@core/track/trackList';
import { getTrackInterval } from '@core/track/trackQueries';
import {
  createLibraryHarness,
  createNamedDraft,
  restartLibrary,
  startLibrary,
} from '@test/stores/libraryHarness';

describe('adding', () => {
  test('a restart shows the same summaries in the same order', async () => {
    const harness = await startLibrary('A', 'B', 'C');
    expect((await restartLibrary(harness)).getLibrary().tracks).toEqual(
      harness.getLibrary().tracks,
    );
  });

  test("the stages of a trek sort newest first in the file's order", async () => {
    const harness = await startLibrary();
    await harness.addDrafts(await createNamedDraft('Day 1'), await createNamedDraft('Day 2'));
    const { tracks } = (await restartLibrary(harness)).getLibrary();
    const names = sortTracks(tracks, 'newest', 'en').map(({ name }) => name);
    expect(names).toEqual(['Day 1', 'Day 2']);
  });

  test('concurrent imports take consecutive colours', async () => {
    const harness = await startLibrary();
    const draft = await createNamedDraft('A');
    await Promise.all([harness.addDrafts(draft, draft), harness.addDrafts(draft)]);
    const colors = harness.getLibrary().tracks.map(({ color }) => color);
    expect(colors).toEqual([TRACK_COLORS.orange, TRACK_COLORS.red, TRACK_COLORS.magenta]);
  });

  test('a new track takes the default profile', async () => {
    const harness = await startLibrary();
    await harness.getSettings().updateSettings({ defaultProfile: 'cycling' });
    const [track] = await harness.addDrafts(await createNamedDraft('A'));
    expect(track!.profile).toBe('cycling');
  });

  test('a load during an import does not remove its chunks', async () => {
    const harness = createLibraryHarness();
    let loading = Promise.resolve();
    const drafts = [await createNamedDraft('A', 10_001)];
    const [track] = await harness.getLibrary().addTracks(drafts, 'file', async () => {
      loading = harness.getLibrary().loadLibrary();
      await new Promise((resolve) => setTimeout(resolve, 0));
    });
    await loading;
    expect((await harness.getLibrary().openTrack(track!)).geometry.lats).toHaveLength(10_001);
  });
});

describe('loading', () => {
  test('1,000 tracks load without reading any point', async () => {
    const harness = await startLibrary();
    await harness.addDrafts(...Array(1000).fill(await createNamedDraft('A', 3)));
    const { getLibrary, keyValueStore } = await restartLibrary(harness);
    expect(getLibrary().tracks).toHaveLength(1000);
    expect(keyValueStore.readKeys.filter((key) => key.startsWith('trackChunk:'))).toEqual([]);
  });

  test('a summary can be read before the library has loaded', async () => {
    const harness = await startLibrary('A');
    const track = harness.getLibrary().tracks[0]!;
    const { getLibrary } = createLibraryHarness(harness.keyValueStore.getEntries());
    expect(await getLibrary().loadTrackSummary(track.id)).toEqual(track);
  });

  test('the summary of an unknown track is null', async () => {
    expect(await createLibraryHarness().getLibrary().loadTrackSummary('unknown')).toBeNull();
  });
});

describe('updating', () => {
  test('a change applies before its write ends', async () => {
    const { getLibrary, getTrackNames } = await startLibrary('A');
    void getLibrary().updateTrack(getLibrary().tracks[0]!.id, { name: '  Ridge  Loop ' });
    expect(getTrackNames()).toEqual(['Ridge Loop']);
  });

  test('a blank name is ignored', async () => {
    const { getLibrary, getTrackNames } = await startLibrary('A');
    await getLibrary().updateTrack(getLibrary().tracks[0]!.id, { name: ' ' });
    expect(getTrackNames()).toEqual(['A']);
  });

  test('concurrent changes are all stored', async () => {
    const harness = await startLibrary('A');
    const { tracks, updateTrack, loadLibrary } = harness.getLibrary();
    await Promise.all([
      loadLibrary(),
      updateTrack(tracks[0]!.id, { name: 'B' }),
      updateTrack(tracks[0]!.id, { isReversed: true }),
    ]);
    const { getLibrary } = await restartLibrary(harness);
    expect(getLibrary().tracks).toMatchObject([{ name: 'B', isReversed: true }]);
  });

  test('a change made before the library has loaded is stored', async () => {
    const previous = await startLibrary('A');
    const harness = createLibraryHarness(previous.keyValueStore.getEntries());
    await harness.getLibrary().updateTrack(previous.getLibrary().tracks[0]!.id, { name: 'B' });
    expect((await restartLibrary(harness)).getTrackNames()).toEqual(['B']);
  });
});

describe('deleting', () => {
  test('removes every key of the track and no other', async () => {
    const harness = await startLibrary('A');
    const expectedEntries = harness.keyValueStore.getEntries();
    const [track] = await harness.addDrafts(await createNamedDraft('B'));
    await harness.getLibrary().deleteTrack(track!.id);
    expect(harness.keyValueStore.getEntries()).toEqual(expectedEntries);
    expect(harness.getTrackNames()).toEqual(['A']);
  });

  test('a double tap deletes once, without an error', async () => {
    const { tracks, deleteTrack } = (await startLibrary('A')).getLibrary();
    const results = await Promise.all([deleteTrack(tracks[0]!.id), deleteTrack(tracks[0]!.id)]);
    expect(results).toEqual([true, true]);
  });

  test('a rename during the deletion does not restore the track', async () => {
    const { getLibrary, keyValueStore } = await startLibrary('A');
    const { tracks, deleteTrack, updateTrack } = getLibrary();
    await Promise.all([deleteTrack(tracks[0]!.id), updateTrack(tracks[0]!.id, { name: 'B' })]);
    expect(getLibrary().tracks).toEqual([]);
    expect(keyValueStore.getEntries()).toEqual({});
  });
});

describe('opening', () => {
  test.each([
    ['hiking', false],
    ['cycling', true],
  ] as const)("totals equal the summary's for %s, isReversed=%s", async (profile, isReversed) => {
    const harness = await startLibrary();
    const summary = (await harness.addDrafts(await createNamedDraft('A', 3000)))[0]!;
    const track = await harness.getLibrary().openTrack({ ...summary, profile, isReversed });
    expect(getTrackInterval(track, 0, track.distanceM)).toEqual({
      distanceM: summary.distanceM,
      gainM: isReversed ? summary.lossM : summary.gainM,
      durationS: summary.estimatedDurationsS[profile][isReversed ? 'reversed' : 'forward'],
    });
  });

  test('a renamed track comes from the cache', async () => {
    const { tracks, openTrack } = (await startLibrary('A')).getLibrary();
    expect(await openTrack({ ...tracks[0]!, name: 'B' })).toBe(await openTrack(tracks[0]!));
  });

  test('the cache drops the least recently used track', async () => {
    const { tracks, openTrack } = (await startLibrary('A', 'B', 'C', 'D')).getLibrary();
    const [first] = await Promise.all(tracks.map(openTrack));
    expect(await openTrack(tracks[0]!)).not.toBe(first);
  });

  test('a failed read is not cached', async () => {
    const { getLibrary, keyValueStore } = await startLibrary('A');
    const { tracks, openTrack } = getLibrary();
    keyValueStore.setReadsFailing(true);
    await expect(openTrack(tracks[0]!)).rejects.toThrow('read failure');
    keyValueStore.setReadsFailing(false);
    expect((await openTrack(tracks[0]!)).id).toBe(tracks[0]!.id);
  });

  test('a deleted track no longer opens', async () => {
    const { tracks, openTrack, deleteTrack } = (await startLibrary('A')).getLibrary();
    await openTrack(tracks[0]!);
    await deleteTrack(tracks[0]!.id);
    await expect(openTrack(tracks[0]!)).rejects.toThrow('absent');
  });
});
