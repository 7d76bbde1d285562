import {
  createTwoPackPlan,
  DARK_PLAN,
  flushPromises,
  OUTDOORS_PLAN,
  startOfflineHarness,
  type OfflineHarness,
} from '@test/stores/offlineHarness';

let app: OfflineHarness;
let trackId: string;

beforeEach(async () => {
  app = await startOfflineHarness();
  trackId = await app.addTrack();
});

async function retryDownload(): Promise<void> {
  await app.offline.getState().retryDownload(app.getRegions()[0]!.id);
  await flushPromises();
}

describe('the queue', () => {
  test('completes a region with its size and date', async () => {
    await app.completeDownload(trackId);
    expect(app.getRegions()).toMatchObject([
      {
        state: 'complete',
        progress: 1,
        sizeBytes: OUTDOORS_PLAN.estimatedBytes,
        completedAt: expect.any(String),
      },
    ]);
  });

  test('starts a second region only after the first', async () => {
    await app.startDownload(trackId);
    await app.startDownload(await app.addTrack());
    expect(app.getStates()).toEqual(['downloading', 'queued']);
    await app.advanceDownload(1);
    expect(app.getStates()).toEqual(['complete', 'downloading']);
  });

  test('downloads a corridor one pack at a time', async () => {
    await app.startDownload(trackId, await createTwoPackPlan());
    expect(app.maps.packRequests).toMatchObject([{ areaIndex: 0 }]);
    await app.advanceDownload(1);
    expect(app.getStates()).toEqual(['downloading']);
    await app.advanceDownload(1);
    expect(app.getStates()).toEqual(['complete']);
  });

  test('reports progress without writing to storage', async () => {
    await app.startDownload(trackId);
    const writeCount = app.keyValueStore.writes.length;
    await app.advanceDownload(0.25);
    await app.advanceDownload(0.25);
    expect(app.getRegions()[0]!.progress).toBeCloseTo(0.5);
    expect(app.keyValueStore.writes).toHaveLength(writeCount);
  });

  test('does not list the packs again for a new download', async () => {
    const listPacks = jest.spyOn(app.maps, 'listPacks');
    await app.startDownload(trackId);
    expect(listPacks).not.toHaveBeenCalled();
  });

  test('queues one region for a double tap', async () => {
    await Promise.all([app.startDownload(trackId), app.startDownload(trackId)]);
    expect(app.getStates()).toEqual(['downloading']);
    expect(app.maps.packRequests).toHaveLength(1);
  });

  test('does not queue a plan over 500 MB', async () => {
    await app.startDownload(trackId, { ...OUTDOORS_PLAN, estimatedBytes: 500_000_001 });
    expect(app.getRegions()).toEqual([]);
  });
});

describe('network loss', () => {
  test('pauses every unfinished region and stops the pack', async () => {
    await app.startDownload(trackId);
    await app.startDownload(await app.addTrack());
    await app.setOnline(false);
    expect(app.getStates()).toEqual(['paused', 'paused']);
    expect(app.maps.getRunningRequest()).toBeNull();
  });

  test('ends with a resume at the same progress, although the counters restart', async () => {
    await app.startDownload(trackId);
    await app.advanceDownload(0.5);
    await app.setOnline(false);
    await app.setOnline(true);
    expect(app.getRegions()).toMatchObject([
      { state: 'downloading', progress: expect.closeTo(0.5) },
    ]);
  });

  test('that ends before the pack has stopped still resumes', async () => {
    await app.startDownload(trackId);
    await Promise.all([app.setOnline(false), app.setOnline(true)]);
    await app.advanceDownload(1);
    expect(app.getStates()).toEqual(['complete']);
  });

  test('pauses a new download before it requests anything', async () => {
    await app.setOnline(false);
    await app.startDownload(trackId);
    expect(app.getStates()).toEqual(['paused']);
    expect(app.maps.packRequests).toEqual([]);
  });
});

describe('a failure', () => {
  test.each(['unauthorized', 'tileLimit'] as const)('keeps its reason %s', async (error) => {
    app.maps.failDownload(error);
    await app.startDownload(trackId);
    expect(app.getRegions()).toMatchObject([{ state: 'failed', error }]);
  });

  test('follows a pack that completes with no tiles', async () => {
    app.maps.completeWithoutTiles();
    await app.startDownload(trackId);
    expect(app.getRegions()).toMatchObject([{ state: 'failed', error: 'noTiles' }]);
  });

  test('of the tile database has the reason unknown', async () => {
    app.maps.setOperationFailing('downloadPack', true);
    await app.startDownload(trackId);
    expect(app.getRegions()).toMatchObject([{ state: 'failed', error: 'unknown' }]);
  });

  test('for lack of space comes before any request', async () => {
    app.files.setFreeByteCount(OUTDOORS_PLAN.estimatedBytes);
    await app.startDownload(trackId);
    expect(app.getRegions()).toMatchObject([{ state: 'failed', error: 'noSpace' }]);
    expect(app.maps.packRequests).toEqual([]);
  });

  test('stops a download when the storage fills up', async () => {
    await app.startDownload(trackId);
    app.files.setFreeByteCount(1000);
    await app.advanceDownload(0.1);
    expect(app.getRegions()).toMatchObject([{ state: 'failed', error: 'noSpace' }]);
    expect(app.maps.getRunningRequest()).toBeNull();
  });

  test('lets the next region start', async () => {
    await app.startDownload(trackId);
    await app.startDownload(await app.addTrack());
    app.maps.failDownload('unauthorized');
    await flushPromises();
    expect(app.getStates()).toEqual(['failed', 'downloading']);
  });

  test('is retried once for a double tap, keeping its progress', async () => {
    await app.startDownload(trackId);
    await app.advanceDownload(0.5);
    app.maps.failDownload('unauthorized');
    await flushPromises();
    await Promise.all([retryDownload(), retryDownload()]);
    expect(app.getRegions()).toMatchObject([
      { state: 'downloading', error: null, progress: expect.closeTo(0.5) },
    ]);
    expect(app.maps.packRequests).toHaveLength(2);
  });

  test('is retried by starting the same download again', async () => {
    app.maps.failDownload('unauthorized');
    await app.startDownload(trackId);
    const { id } = app.getRegions()[0]!;
    await app.startDownload(trackId);
    expect(app.getRegions()).toMatchObject([{ id, state: 'downloading' }]);
  });
});

describe('a new plan for a track', () => {
  test('keeps the saved region while it downloads', async () => {
    await app.completeDownload(trackId);
    await app.startDownload(trackId, DARK_PLAN);
    expect(app.getStates()).toEqual(['complete', 'downloading']);
  });

  test('replaces the saved region and its packs once complete', async () => {
    await app.completeDownload(trackId);
    await app.completeDownload(trackId, DARK_PLAN);
    expect(app.getRegions()).toMatchObject([{ styleId: 'dark', state: 'complete' }]);
    expect(app.maps.getPacks()).toMatchObject([{ regionId: app.getRegions()[0]!.id }]);
  });

  test('replaces an unfinished region at once', async () => {
    await app.startDownload(trackId);
    await app.startDownload(trackId, DARK_PLAN);
    expect(app.getRegions()).toMatchObject([{ styleId: 'dark', state: 'downloading' }]);
    expect(app.maps.getPacks()).toHaveLength(1);
  });
});
