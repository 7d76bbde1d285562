import { planBoxDownload, planCorridorDownload } from '@core/offline/downloadPlan';
import type { DownloadPlan, StoredPack } from '@core/offline/offlineRegion';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import { createFakeKeyValueStore } from '@dev/fakes/fakeKeyValueStore';
import { createFakeMapService } from '@dev/fakes/fakeMapService';
import { createStores } from '@state/stores';
import {
  createPoint,
  createSyntheticDraft,
  immediateCheckpoint,
  prepareSyntheticTrack,
} from '@test/tracks/syntheticTracks';

export const OUTDOORS_PLAN = planBoxDownload([6.8, 45.85, 6.98, 45.98], 'outdoors', 'hiking');
export const DARK_PLAN = planBoxDownload([6.8, 45.85, 6.98, 45.98], 'dark', 'hiking');

/** What survives the process. */
interface StoredData {
  entries: Record<string, string>;
  packs: StoredPack[];
}

export type OfflineHarness = ReturnType<typeof createOfflineHarness>;

/** Resolves once every pending promise chain has run. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export async function createTwoPackPlan(): Promise<DownloadPlan> {
  const track = await prepareSyntheticTrack([createPoint(0, 0), createPoint(6000, 6000)]);
  return planCorridorDownload(track, 'outdoors', 'hiking');
}

/** Creates the real stores over fakes, with shortcuts that drive downloads, and loads nothing. */
export function createOfflineHarness(storedData?: StoredData) {
  const services = createFakeServices({
    keyValueStore: createFakeKeyValueStore({ initialEntries: storedData?.entries }),
    maps: createFakeMapService({ initialPacks: storedData?.packs }),
  });
  const { toasts, library, offline } = createStores(services);
  const getRegions = () => offline.getState().regions;

  async function startDownload(trackId: string, plan = OUTDOORS_PLAN): Promise<void> {
    await offline.getState().startDownload(trackId, plan);
    await flushPromises();
  }

  async function advanceDownload(fraction: number): Promise<void> {
    services.maps.advanceDownload(fraction);
    await flushPromises();
  }

  return {
    ...services,
    library,
    offline,
    getRegions,
    startDownload,
    advanceDownload,
    getStates: () => getRegions().map((region) => region.state),
    getToastKey: () => toasts.getState().lastToast?.messageKey,
    getRegionKeys: () =>
      Object.keys(services.keyValueStore.getEntries()).filter((key) => key.startsWith('region:')),
    getStoredData: (): StoredData => ({
      entries: services.keyValueStore.getEntries(),
      packs: services.maps.getPacks(),
    }),

    async loadStores(): Promise<void> {
      await library.getState().loadLibrary();
      await offline.getState().loadRegions();
      await flushPromises();
    },

    async addTrack(): Promise<string> {
      const draft = await createSyntheticDraft([createPoint(0, 0), createPoint(0, 1000)]);
      const [summary] = await library.getState().addTracks([draft], 'file', immediateCheckpoint);
      return summary!.id;
    },

    async deleteTrack(trackId: string): Promise<void> {
      await library.getState().deleteTrack(trackId);
      await flushPromises();
    },

    async completeDownload(trackId: string, plan = OUTDOORS_PLAN): Promise<void> {
      await startDownload(trackId, plan);
      await advanceDownload(1);
    },

    async setOnline(isOnline: boolean): Promise<void> {
      services.maps.setOnline(isOnline);
      services.network.setOnline(isOnline);
      await flushPromises();
    },
  };
}

/** Starts a process from `storedData`, or from a fresh install. */
export async function startOfflineHarness(storedData?: StoredData): Promise<OfflineHarness> {
  const harness = createOfflineHarness(storedData);
  await harness.loadStores();
  return harness;
}
