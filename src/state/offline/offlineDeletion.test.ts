import {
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

async function deleteFirstRegion(): Promise<void> {
  await app.offline.getState().deleteRegion(app.getRegions()[0]!.id);
  await flushPromises();
}

function expectNoRegionData(harness: OfflineHarness): void {
  expect(harness.getRegions()).toEqual([]);
  expect(harness.getRegionKeys()).toEqual([]);
  expect(harness.maps.getPacks()).toEqual([]);
  expect(harness.maps.getRunningRequest()).toBeNull();
}

describe('deleting a region', () => {
  test('removes its record and packs, also for a double tap', async () => {
    await app.completeDownload(trackId);
    await Promise.all([deleteFirstRegion(), deleteFirstRegion()]);
    expectNoRegionData(app);
  });

  test('cancels its download and starts the next', async () => {
    const otherTrackId = await app.addTrack();
    await app.startDownload(trackId);
    await app.startDownload(otherTrackId);
    await deleteFirstRegion();
    expect(app.getRegions()).toMatchObject([{ trackId: otherTrackId, state: 'downloading' }]);
    expect(app.maps.getPacks()).toHaveLength(1);
  });

  test('at the moment it completes does not restore its record', async () => {
    await app.startDownload(trackId);
    await Promise.all([deleteFirstRegion(), app.advanceDownload(1)]);
    expectNoRegionData(app);
  });

  test('changes nothing and shows a toast when the record cannot be removed', async () => {
    await app.completeDownload(trackId);
    app.keyValueStore.setWritesFailing(true);
    await deleteFirstRegion();
    expect(app.getStates()).toEqual(['complete']);
    expect(app.maps.getPacks()).toHaveLength(1);
    expect(app.getToastKey()).toBe('deleteFailed');
  });

  test('removes the packs at the next start when they cannot be removed now', async () => {
    await app.completeDownload(trackId);
    app.maps.setOperationFailing('deletePacks', true);
    await deleteFirstRegion();
    expectNoRegionData(await startOfflineHarness(app.getStoredData()));
  });
});

describe('deleting a track', () => {
  test('removes its complete region', async () => {
    await app.completeDownload(trackId);
    await app.deleteTrack(trackId);
    expectNoRegionData(app);
  });

  test('removes its region in mid-download', async () => {
    await app.startDownload(trackId);
    await app.advanceDownload(0.5);
    await app.deleteTrack(trackId);
    expectNoRegionData(app);
  });

  test('removes a region that is requested at the same time', async () => {
    await Promise.all([app.startDownload(trackId), app.deleteTrack(trackId)]);
    expectNoRegionData(app);
  });

  test("keeps another track's region", async () => {
    await app.completeDownload(trackId);
    await app.deleteTrack(await app.addTrack());
    expect(app.getStates()).toEqual(['complete']);
  });

  test('keeps the region when the track cannot be removed', async () => {
    await app.completeDownload(trackId);
    app.keyValueStore.failWrite(1);
    await app.deleteTrack(trackId);
    expect(app.getStates()).toEqual(['complete']);
  });

  test("is finished at the next start when the region's record stays", async () => {
    await app.completeDownload(trackId);
    app.keyValueStore.interruptAtWrite(2);
    await app.deleteTrack(trackId);
    expect(app.getRegionKeys()).toHaveLength(1);
    expectNoRegionData(await startOfflineHarness(app.getStoredData()));
  });
});
