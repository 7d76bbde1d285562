import { createFakeServices } from '@dev/fakes/createFakeServices';
import { createFakeKeyValueStore } from '@dev/fakes/fakeKeyValueStore';
import { createFakeMapService } from '@dev/fakes/fakeMapService';
import { createStores, loadStores } from '@state/stores';

// What released builds have stored. Never regenerate it: a failure here calls for a migration.
import version1 from './fixtures/storage/version1.json';

async function openVersion1() {
  const keyValueStore = createFakeKeyValueStore({ initialEntries: version1.entries });
  const maps = createFakeMapService({ initialPacks: version1.packs });
  const stores = createStores(createFakeServices({ keyValueStore, maps }));
  await loadStores(stores);
  return { ...stores, keyValueStore };
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2026, 5, 1, 8, 10) });
});

afterEach(() => {
  jest.clearAllTimers();
});

describe('data stored in format version 1', () => {
  test('restores the settings', async () => {
    const { settings } = await openVersion1();
    const { schemaVersion, ...expectedSettings } = JSON.parse(version1.entries.settings);
    expect(settings.getState().settings).toMatchObject(expectedSettings);
  });

  test('lists its tracks', async () => {
    const { library } = await openVersion1();
    expect(library.getState().tracks).toMatchObject([
      { name: 'Crête du Brévent', profile: 'hiking', distanceM: expect.closeTo(1200) },
      { name: 'Canal', profile: 'cycling', isReversed: true, gainM: null },
    ]);
  });

  test('opens the points and waypoints of a track', async () => {
    const { tracks, openTrack } = (await openVersion1()).library.getState();
    const { geometry, waypoints } = await openTrack(tracks[0]!);
    expect([geometry.lats[5], geometry.lons[5]]).toEqual([45.816188, 6.8]);
    expect([...geometry.elevationsM]).toEqual([1200, 1230.5, NaN, 1290, 1310, 1280.2]);
    expect([...geometry.timesMs.subarray(2, 4)]).toEqual([Date.UTC(2026, 4, 20, 7, 10), NaN]);
    expect(geometry.segmentStartIndices).toEqual([0, 4]);
    expect(waypoints).toMatchObject([{ name: 'Source', symbol: 'Drinking Water', eleM: 1230 }]);
  });

  test('resumes its follow', async () => {
    const { follow, library, position } = await openVersion1();
    const trackId = library.getState().tracks[0]!.id;
    expect(follow.getState()).toMatchObject({ status: 'active', trackId });
    expect(position.getState().session?.progressM).toBeGreaterThan(290);
  });

  test('keeps its offline region', async () => {
    const { offline, library } = await openVersion1();
    const trackId = library.getState().tracks[0]!.id;
    expect(offline.getState().regions).toMatchObject([{ trackId, state: 'complete' }]);
  });

  test('loses no key at the start', async () => {
    const { keyValueStore } = await openVersion1();
    expect(await keyValueStore.listKeys()).toEqual(Object.keys(version1.entries));
  });
});
