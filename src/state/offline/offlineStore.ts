import { createStore, type StoreApi } from 'zustand';

import { MAX_DOWNLOAD_BYTES } from '@core/offline/downloadPlan';
import {
  createQueuedRegion,
  getTrackRegions,
  isSamePlan,
  type DownloadPlan,
  type OfflineRegion,
} from '@core/offline/offlineRegion';
import { findReplacedRegions, reconcileRegion } from '@core/offline/regionReconciliation';
import { createSerialQueue } from '@core/scheduling/serialQueue';
import { createRegionRepository, type RegionIds } from '@data/regionRepository';
import type { Services } from '@services/services';
import type { ConnectivityStore } from '@state/connectivityStore';
import type { LibraryStore } from '@state/library/libraryStore';
import type { Toast, ToastStore } from '@state/toastStore';

import { createDownloadQueue } from './downloadQueue';
import type { RegionResult } from './downloadRegion';

/** The download queue. No action rejects. */
interface OfflineState {
  regions: OfflineRegion[];
  /** True when the records could not be checked against the packs, so `complete` is unproven. */
  hasCheckFailed: boolean;
  /**
   * Reads the records, reconciles them with the packs and the library, and resumes the queue.
   * A later call does nothing, unless the records could not be read.
   */
  loadRegions(): Promise<void>;
  /** Queues a download. It replaces the track's saved region only once it is complete. */
  startDownload(trackId: string, plan: DownloadPlan): Promise<void>;
  retryDownload(regionId: string): Promise<void>;
  /** Removes a region and its packs in any state, which also cancels its download. */
  deleteRegion(regionId: string): Promise<void>;
}

export type OfflineStore = StoreApi<OfflineState>;

interface OfflineDependencies {
  toasts: ToastStore;
  connectivity: ConnectivityStore;
  library: LibraryStore;
}

export function createOfflineStore(
  services: Pick<Services, 'maps' | 'files' | 'keyValueStore' | 'system'>,
  { toasts, connectivity, library }: OfflineDependencies,
): OfflineStore {
  const repository = createRegionRepository(services.keyValueStore);
  // Every step that writes runs here, so a late write cannot restore a deleted record.
  const enqueue = createSerialQueue();
  let unreadableRegions: RegionIds[] = [];
  let hasReadRecords = false;
  let loading: Promise<void> | undefined;

  const store = createStore<OfflineState>(() => ({
    regions: [],
    hasCheckFailed: false,
    loadRegions,
    async startDownload(trackId, plan) {
      await loadRegions();
      await enqueue(() => addRegion(trackId, plan));
    },
    retryDownload: (regionId) => enqueue(() => requeueFailedRegion(regionId)),
    deleteRegion: (regionId) => enqueue(() => deleteRegion(regionId)),
  }));

  const { refreshQueue, stopDownload } = createDownloadQueue(services, {
    isOnline: () => connectivity.getState().isOnline,
    getRegions,
    updateRegion,
    onResult: (regionId, result) => enqueue(() => applyResult(regionId, result)),
  });

  function getRegions(): OfflineRegion[] {
    return store.getState().regions;
  }

  function findRegion(regionId: string): OfflineRegion | undefined {
    return getRegions().find((region) => region.id === regionId);
  }

  function updateRegion(regionId: string, changes: Partial<OfflineRegion>): void {
    store.setState({
      regions: getRegions().map((region) =>
        region.id === regionId ? { ...region, ...changes } : region,
      ),
    });
  }

  /** Resolves to whether `operation` succeeded, and shows a toast when it did not. */
  async function runOrShowToast(
    operation: Promise<void>,
    messageKey: Toast['messageKey'],
  ): Promise<boolean> {
    try {
      await operation;
      return true;
    } catch {
      toasts.getState().showToast({ kind: 'error', messageKey });
      return false;
    }
  }

  function saveRegion(region: OfflineRegion): Promise<boolean> {
    return runOrShowToast(repository.writeRegion(region), 'writeFailed');
  }

  function isTrackDeleted(trackId: string): boolean {
    const { status, tracks, unreadableTracks } = library.getState();
    return status === 'ready' && ![...tracks, ...unreadableTracks].some(({ id }) => id === trackId);
  }

  function loadRegions(): Promise<void> {
    loading = enqueue(async () => {
      if (hasReadRecords) return;
      const isChecked = await runOrShowToast(readAndReconcile(), 'regionsUnreadable');
      store.setState({ hasCheckFailed: !isChecked });
      await discardRegionsOfDeletedTracks();
      refreshQueue();
    });
    return loading;
  }

  async function readAndReconcile(): Promise<void> {
    const records = await repository.readRegions();
    hasReadRecords = true;
    unreadableRegions = records.unreadableRegions;
    // A download that was started after a failed read is in memory, and newer than its record.
    const storedRegions = records.regions.filter(({ id }) => !findRegion(id));
    const packs = await services.maps.listPacks().catch((error: unknown) => {
      // The packs are probably intact, and without its records the map could not use them.
      store.setState({ regions: [...storedRegions, ...getRegions()] });
      throw error;
    });
    const reconciledRegions = storedRegions.map((region) => reconcileRegion(region, packs));
    store.setState({ regions: [...reconciledRegions, ...getRegions()] });

    const recordedIds = new Set([...getRegions(), ...unreadableRegions].map(({ id }) => id));
    const packRegionIds = [...new Set(packs.map((pack) => pack.regionId))];
    for (const regionId of packRegionIds.filter((id) => !recordedIds.has(id))) {
      await discardPacks(regionId);
    }
    await discardRegions(findReplacedRegions(getRegions()));
  }

  async function addRegion(trackId: string, plan: DownloadPlan): Promise<void> {
    if (isTrackDeleted(trackId) || plan.estimatedBytes > MAX_DOWNLOAD_BYTES) return;
    const { pending } = getTrackRegions(getRegions(), trackId);
    if (pending && isSamePlan(pending, plan)) return requeueFailedRegion(pending.id);

    // The phone's clock can be set back, so it alone does not keep the order.
    const requestedAtMs = Math.max(Date.now(), (getRegions().at(-1)?.requestedAtMs ?? 0) + 1);
    const id = services.system.createUuid();
    const region = createQueuedRegion(plan, { id, trackId, requestedAtMs });
    await saveRegion(region);
    if (pending) await discardRegions([pending]);
    store.setState({ regions: [...getRegions(), region] });
    refreshQueue();
  }

  async function requeueFailedRegion(regionId: string): Promise<void> {
    const region = findRegion(regionId);
    if (region?.state !== 'failed') return;
    const changes = { state: 'queued', error: null } as const;
    await saveRegion({ ...region, ...changes });
    updateRegion(regionId, changes);
    refreshQueue();
  }

  async function applyResult(regionId: string, result: RegionResult): Promise<void> {
    const region = findRegion(regionId);
    if (!region || result.outcome === 'aborted') return;
    const changes: Partial<OfflineRegion> =
      result.outcome === 'failed'
        ? { state: 'failed', error: result.errorCode }
        : {
            state: 'complete',
            progress: 1,
            sizeBytes: result.sizeBytes,
            completedAt: new Date().toISOString(),
          };
    const isSaved = await saveRegion({ ...region, ...changes });
    updateRegion(regionId, changes);
    // Without the new record, the replaced region may be the only one that survives a restart.
    if (isSaved) {
      const trackRegions = getRegions().filter(({ trackId }) => trackId === region.trackId);
      await discardRegions(findReplacedRegions(trackRegions));
    }
  }

  async function deleteRegion(regionId: string): Promise<void> {
    const region = findRegion(regionId);
    if (region && (await runOrShowToast(repository.removeRegion(region), 'deleteFailed'))) {
      removeFromMemory([region]);
      await discardPacks(regionId);
    }
  }

  function discardRegionsOfDeletedTracks(): Promise<void> {
    const regions = [...getRegions(), ...unreadableRegions];
    return discardRegions(regions.filter(({ trackId }) => isTrackDeleted(trackId)));
  }

  /** Removes obsolete regions. The next start finds a record that could not be removed. */
  async function discardRegions(regions: RegionIds[]): Promise<void> {
    if (regions.length > 0) removeFromMemory(regions);
    for (const region of regions) {
      await repository.removeRegion(region).catch(() => undefined);
      await discardPacks(region.id);
    }
  }

  function removeFromMemory(regions: RegionIds[]): void {
    const isKept = ({ id }: RegionIds) => regions.every((region) => region.id !== id);
    unreadableRegions = unreadableRegions.filter(isKept);
    store.setState({ regions: getRegions().filter(isKept) });
  }

  /** Packs that cannot be deleted now have no record, so the next start deletes them. */
  async function discardPacks(regionId: string): Promise<void> {
    await stopDownload(regionId);
    await services.maps.deletePacks(regionId).catch(() => undefined);
  }

  // A change during the load must not start a region that the load is about to discard.
  connectivity.subscribe(() => void loading?.then(refreshQueue));
  library.subscribe(() => void enqueue(discardRegionsOfDeletedTracks));
  return store;
}
