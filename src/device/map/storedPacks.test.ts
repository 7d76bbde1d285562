import { createFakeOfflineManager } from '@test/device/fakeOfflineManager';

import { deletePacks, listPacks } from './storedPacks';

let mockManager = createFakeOfflineManager();

jest.mock('@maplibre/maplibre-react-native', () => ({
  get OfflineManager() {
    return mockManager;
  },
}));

const METADATA = { regionId: 'region-1', areaIndex: 0 };

beforeEach(() => {
  mockManager = createFakeOfflineManager();
});

test('lists a pack with its region, area and sizes', async () => {
  mockManager.addPack(METADATA, {
    state: 'complete',
    completedTileCount: 3,
    completedTileSize: 70,
    completedResourceSize: 100,
  });
  expect(await listPacks()).toEqual([
    { ...METADATA, isComplete: true, tileCount: 3, tileBytes: 70, styleBytes: 30 },
  ]);
});

test('lists a complete pack with no tiles as incomplete', async () => {
  mockManager.addPack(METADATA, { state: 'complete' });
  expect(await listPacks()).toMatchObject([{ isComplete: false }]);
});

test('lists a pack whose status is null as incomplete', async () => {
  mockManager.addPack(METADATA).status = async () => null;
  expect(await listPacks()).toMatchObject([{ isComplete: false }]);
});

test('deletes a pack with unknown metadata by the region id that it is listed with', async () => {
  mockManager.addPack({ name: 'other' });
  const [pack] = await listPacks();
  await deletePacks(pack!.regionId);
  expect(mockManager.packs).toEqual([]);
});

test("deletes only the region's packs", async () => {
  mockManager.addPack(METADATA);
  mockManager.addPack({ ...METADATA, areaIndex: 1 });
  const otherPack = mockManager.addPack({ regionId: 'region-2', areaIndex: 0 });
  await deletePacks('region-1');
  expect(mockManager.packs).toEqual([otherPack]);
});

test('clears the ambient cache after deleting', async () => {
  mockManager.addPack(METADATA);
  await deletePacks('region-1');
  expect(mockManager.calls).toEqual(['deletePack', 'clearAmbientCache']);
});
