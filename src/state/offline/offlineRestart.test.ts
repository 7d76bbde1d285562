import {
  createOfflineHarness,
  createTwoPackPlan,
  DARK_PLAN,
  flushPromises,
  startOfflineHarness,
  type OfflineHarness,
} from '@test/stores/offlineHarness';

let app: OfflineHarness;
let trackId: string;

beforeEach(async () => {
  app = await startOfflineHarness();
  trackId = await app.addTrack();
});

function restartApp(): Promise<OfflineHarness> {
  return startOfflineHarness(app.getStoredData());
}

describe('a restart', () => {
  test('restores a complete region with no network', async () => {
    await app.completeDownload(trackId);
    const restarted = createOfflineHarness(app.getStoredData());
    await restarted.setOnline(false);
    await restarted.loadStores();
    expect(restarted.getRegions()).toEqual(app.getRegions());
  });

  test('resumes a download at the progress of its packs', async () => {
    await app.startDownload(trackId, await createTwoPackPlan());
    await app.advanceDownload(1);
    await app.advanceDownload(0.5);
    const restarted = await restartApp();
    expect(restarted.getRegions()).toEqual(app.getRegions());
    expect(restarted.maps.getRunningRequest()).toMatchObject({ areaIndex: 1 });
  });

  test('keeps a failed region failed', async () => {
    app.maps.failDownload('unauthorized');
    await app.startDownload(trackId);
    expect((await restartApp()).getRegions()).toMatchObject([
      { state: 'failed', error: 'unauthorized' },
    ]);
  });

  test('keeps the request order although the clock was set back', async () => {
    await app.completeDownload(trackId);
    const clock = jest.spyOn(Date, 'now').mockReturnValue(0);
    await app.startDownload(trackId, DARK_PLAN);
    clock.mockRestore();
    expect((await restartApp()).getStates()).toEqual(['complete', 'downloading']);
  });
});

describe('the check at start', () => {
  test('fails a complete record that lacks one of its packs', async () => {
    await app.completeDownload(trackId, await createTwoPackPlan());
    await app.advanceDownload(1);
    app.maps.setPacks(app.maps.getPacks().slice(1));
    expect((await restartApp()).getRegions()).toMatchObject([
      { state: 'failed', error: 'packsMissing', completedAt: null },
    ]);
  });

  test('never shows a record with an incomplete pack as complete', async () => {
    await app.completeDownload(trackId);
    app.maps.setPacks(app.maps.getPacks().map((pack) => ({ ...pack, isComplete: false })));
    const restarted = createOfflineHarness(app.getStoredData());
    const shownStates: string[] = [];
    restarted.offline.subscribe(() => shownStates.push(...restarted.getStates()));
    await restarted.loadStores();
    expect(new Set(shownStates)).toEqual(new Set(['failed']));
  });

  test('lets a retry download the missing packs', async () => {
    await app.completeDownload(trackId);
    app.maps.setPacks([]);
    const restarted = await restartApp();
    await restarted.offline.getState().retryDownload(restarted.getRegions()[0]!.id);
    await restarted.advanceDownload(1);
    expect(restarted.getStates()).toEqual(['complete']);
  });

  test('removes packs that have no record', async () => {
    await app.completeDownload(trackId);
    await app.keyValueStore.removeItems(app.getRegionKeys());
    expect((await restartApp()).maps.getPacks()).toEqual([]);
  });

  test('shows a toast and keeps the regions when the packs cannot be listed', async () => {
    await app.completeDownload(trackId);
    const restarted = createOfflineHarness(app.getStoredData());
    restarted.maps.setOperationFailing('listPacks', true);
    await restarted.loadStores();
    expect(restarted.getToastKey()).toBe('regionsUnreadable');
    expect(restarted.getRegions()).toEqual(app.getRegions());
  });

  test('shows a toast and deletes nothing when the records cannot be read', async () => {
    await app.completeDownload(trackId);
    const restarted = createOfflineHarness(app.getStoredData());
    restarted.keyValueStore.setReadsFailing(true);
    await restarted.loadStores();
    expect(restarted.getToastKey()).toBe('regionsUnreadable');
    expect(restarted.getStoredData()).toEqual(app.getStoredData());
  });

  test.each(['loading', 'failed'] as const)(
    'keeps regions while the library is %s',
    async (status) => {
      await app.completeDownload(trackId);
      const restarted = createOfflineHarness(app.getStoredData());
      restarted.library.setState({ status });
      await restarted.offline.getState().loadRegions();
      expect(restarted.getStates()).toEqual(['complete']);
    },
  );

  test('keeps the region of an unreadable track', async () => {
    await app.completeDownload(trackId);
    const { entries, packs } = app.getStoredData();
    for (const key of Object.keys(entries)) if (!key.startsWith('region:')) entries[key] = '{';
    const restarted = await startOfflineHarness({ entries, packs });
    expect(restarted.library.getState().unreadableTracks).toHaveLength(1);
    expect(restarted.getStates()).toEqual(['complete']);
  });

  test.each(['{', '{"schemaVersion":99}'])('keeps the record %s and its packs', async (text) => {
    await app.completeDownload(trackId);
    await app.keyValueStore.setItem(app.getRegionKeys()[0]!, text);
    expect((await restartApp()).getStoredData()).toEqual(app.getStoredData());
  });

  test('lets an unreadable record and its packs go with their track', async () => {
    await app.completeDownload(trackId);
    await app.keyValueStore.setItem(app.getRegionKeys()[0]!, '{');
    const restarted = await restartApp();
    await restarted.deleteTrack(trackId);
    expect(restarted.getStoredData()).toEqual({ entries: {}, packs: [] });
  });
});

describe('a load after one whose read failed', () => {
  async function restartWithFailedRead(): Promise<OfflineHarness> {
    await app.completeDownload(trackId);
    const restarted = createOfflineHarness(app.getStoredData());
    restarted.keyValueStore.setReadsFailing(true);
    await restarted.loadStores();
    return restarted;
  }

  test('restores the saved region', async () => {
    const restarted = await restartWithFailedRead();
    restarted.keyValueStore.setReadsFailing(false);
    await restarted.loadStores();
    expect(restarted.getRegions()).toEqual(app.getRegions());
  });

  test('keeps a download that was started in between', async () => {
    const restarted = await restartWithFailedRead();
    await restarted.startDownload(trackId, DARK_PLAN);
    restarted.keyValueStore.setReadsFailing(false);
    await restarted.loadStores();
    expect(restarted.getStates()).toEqual(['complete', 'downloading']);
  });
});

describe.each(['failWrite', 'interruptAtWrite'] as const)(
  'after %s and a restart',
  (injectFault) => {
    /** Restarts, lets the queue finish, and checks that records and packs match one to one. */
    async function restartAndFinish(): Promise<string[]> {
      const restarted = await restartApp();
      restarted.maps.setPace('instant');
      await flushPromises();
      const regions = restarted.getRegions();
      expect(restarted.getRegionKeys()).toHaveLength(regions.length);
      expect(restarted.maps.getPacks()).toMatchObject(
        regions.map(({ id }) => ({ regionId: id, isComplete: true })),
      );
      return regions.map(({ styleId, state }) => `${styleId} ${state}`);
    }

    test.each([1, 2])(
      'at write %i, a first download is complete or absent',
      async (writeNumber) => {
        app.keyValueStore[injectFault](writeNumber);
        await app.completeDownload(trackId);
        const isNothingStored = injectFault === 'interruptAtWrite' && writeNumber === 1;
        expect(await restartAndFinish()).toEqual(isNothingStored ? [] : ['outdoors complete']);
      },
    );

    test.each([1, 2, 3])(
      'at write %i, an update leaves one complete region',
      async (writeNumber) => {
        await app.completeDownload(trackId);
        app.keyValueStore[injectFault](writeNumber);
        await app.completeDownload(trackId, DARK_PLAN);
        const isNothingStored = injectFault === 'interruptAtWrite' && writeNumber === 1;
        expect(await restartAndFinish()).toEqual([
          isNothingStored ? 'outdoors complete' : 'dark complete',
        ]);
      },
    );
  },
);

test('a first download takes two writes and an update three, so the cases above cover all', async () => {
  const { writes } = app.keyValueStore;
  const initialCount = writes.length;
  await app.completeDownload(trackId);
  expect(writes).toHaveLength(initialCount + 2);
  await app.completeDownload(trackId, DARK_PLAN);
  expect(writes).toHaveLength(initialCount + 2 + 3);
});

test('a failed write shows a toast and the download goes on', async () => {
  app.keyValueStore.setWritesFailing(true);
  await app.completeDownload(trackId);
  expect(app.getToastKey()).toBe('writeFailed');
  expect(app.getStates()).toEqual(['complete']);
});
