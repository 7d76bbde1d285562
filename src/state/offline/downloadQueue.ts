import type { OfflineRegion, RegionState } from '@core/offline/offlineRegion';

import { downloadRegion, type DownloadServices, type RegionResult } from './downloadRegion';

interface DownloadQueueOptions {
  isOnline(): boolean;
  getRegions(): OfflineRegion[];
  /** Changes a region in memory only. */
  updateRegion(regionId: string, changes: Partial<OfflineRegion>): void;
  /** The next download starts once this resolves. It must not reject. */
  onResult(regionId: string, result: RegionResult): Promise<void>;
}

interface ActiveDownload {
  regionId: string;
  controller: AbortController;
  result: Promise<RegionResult>;
}

/** Moves regions between `queued`, `downloading` and `paused`, with one download at a time. */
export function createDownloadQueue(services: DownloadServices, options: DownloadQueueOptions) {
  const { isOnline, getRegions, updateRegion, onResult } = options;
  let activeDownload: ActiveDownload | null = null;

  function changeStates(fromStates: RegionState[], state: RegionState): void {
    for (const region of getRegions()) {
      if (fromStates.includes(region.state)) updateRegion(region.id, { state });
    }
  }

  async function runDownload(region: OfflineRegion): Promise<void> {
    updateRegion(region.id, { state: 'downloading' });
    const controller = new AbortController();
    const result = downloadRegion(
      services,
      region,
      (usage) => updateRegion(region.id, usage),
      controller,
    );
    activeDownload = { regionId: region.id, controller, result };
    await onResult(region.id, await result);
    activeDownload = null;
    refreshQueue();
  }

  /** Applies the current connectivity and starts the first queued region, if none is running. */
  function refreshQueue(): void {
    if (!isOnline()) {
      activeDownload?.controller.abort();
      changeStates(['queued', 'downloading'], 'paused');
      return;
    }
    changeStates(['paused'], 'queued');
    const nextRegion = getRegions().find((region) => region.state === 'queued');
    if (nextRegion && !activeDownload) void runDownload(nextRegion);
  }

  /** Resolves once no pack of the region is downloading. */
  async function stopDownload(regionId: string): Promise<void> {
    if (activeDownload?.regionId !== regionId) return;
    const { controller, result } = activeDownload;
    controller.abort();
    await result;
  }

  return { refreshQueue, stopDownload };
}
