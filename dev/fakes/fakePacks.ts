import type { PackStatus, RegionErrorCode, StoredPack } from '@core/offline/offlineRegion';
import { estimateDownload, STYLE_BYTES } from '@core/offline/tileEstimate';
import type { PackRequest, PackResult } from '@services/mapService';

const STEPS_PER_PACK = 20;

/** Milliseconds between steps; `manual` waits for `advanceDownload`; `instant` takes no steps. */
type DownloadPace = number | 'manual' | 'instant';

type PackOperation = 'listPacks' | 'downloadPack' | 'deletePacks';

export interface FakePackOptions {
  /** Defaults to `manual`. A pack takes 20 steps. */
  pace?: DownloadPace;
  initialPacks?: StoredPack[];
  onPacksChange?: (packs: StoredPack[]) => void;
}

interface RunningDownload {
  request: PackRequest;
  onProgress(status: PackStatus): void;
  finish(result: PackResult): void;
}

/** The pack methods of the fake MapService. `conditions` is read on every step. */
export function createFakePacks(
  options: FakePackOptions,
  conditions: { isOnline: boolean; hasAccessToken: boolean },
) {
  const packRequests: PackRequest[] = [];
  const failingOperations = new Set<PackOperation>();
  let packs = options.initialPacks ?? [];
  let pace = options.pace ?? 'manual';
  let running: RunningDownload | null = null;
  let nextErrorCode: RegionErrorCode | null = null;
  let timer: ReturnType<typeof setInterval> | undefined;

  function setPacks(nextPacks: StoredPack[]): void {
    packs = nextPacks;
    options.onPacksChange?.(packs);
  }

  function findPack({ regionId, areaIndex }: PackRequest): StoredPack | undefined {
    return packs.find((pack) => pack.regionId === regionId && pack.areaIndex === areaIndex);
  }

  function storeTiles(request: PackRequest, fraction: number): StoredPack {
    const estimate = estimateDownload([request.area], request.styleId);
    const previousPack = findPack(request);
    const addedCount = Math.ceil(estimate.tileCount * fraction);
    const tileCount = Math.min(estimate.tileCount, (previousPack?.tileCount ?? 0) + addedCount);
    const storedFraction = tileCount / estimate.tileCount;
    const pack = {
      regionId: request.regionId,
      areaIndex: request.areaIndex,
      isComplete: storedFraction === 1,
      tileCount,
      tileBytes: Math.round((estimate.estimatedBytes - STYLE_BYTES) * storedFraction),
      styleBytes: Math.round(STYLE_BYTES * storedFraction),
    };
    setPacks([...packs.filter((other) => other !== previousPack), pack]);
    return pack;
  }

  function advanceDownload(fraction = 1 / STEPS_PER_PACK): void {
    const download = running;
    if (!download || !conditions.isOnline) return;
    const status = storeTiles(download.request, fraction);
    if (status.isComplete) download.finish({ outcome: 'complete', status });
    else download.onProgress(status);
  }

  function applyPace(): void {
    clearInterval(timer);
    if (!running || pace === 'manual') return;
    if (pace === 'instant') advanceDownload(1);
    else timer = setInterval(() => advanceDownload(), pace);
  }

  function failDownload(errorCode: RegionErrorCode): void {
    if (running) running.finish({ outcome: 'failed', errorCode });
    else nextErrorCode = errorCode;
  }

  function throwIfFailing(operation: PackOperation): void {
    if (failingOperations.has(operation)) throw new Error(`Simulated failure of ${operation}.`);
  }

  return {
    packRequests,

    async listPacks(): Promise<StoredPack[]> {
      throwIfFailing('listPacks');
      return packs;
    },

    /** A call replaces the running download, which then never settles, as after a process exit. */
    async downloadPack(
      request: PackRequest,
      onProgress: (status: PackStatus) => void,
      signal: AbortSignal,
    ): Promise<PackResult> {
      throwIfFailing('downloadPack');
      packRequests.push(request);
      if (!conditions.hasAccessToken) return { outcome: 'failed', errorCode: 'unauthorized' };
      if (signal.aborted) return { outcome: 'aborted' };
      const storedPack = findPack(request);
      if (storedPack?.isComplete) return { outcome: 'complete', status: storedPack };

      storeTiles(request, 0);
      const errorCode = nextErrorCode;
      nextErrorCode = null;
      if (errorCode) return { outcome: 'failed', errorCode };

      return new Promise((resolve) => {
        const download: RunningDownload = {
          request,
          onProgress,
          finish(result) {
            if (running !== download) return;
            running = null;
            clearInterval(timer);
            resolve(result);
          },
        };
        running = download;
        signal.addEventListener('abort', () => download.finish({ outcome: 'aborted' }));
        // The native counters restart from zero on every resume.
        onProgress({ isComplete: false, tileCount: 0, tileBytes: 0, styleBytes: 0 });
        applyPace();
      });
    },

    async deletePacks(regionId: string): Promise<void> {
      throwIfFailing('deletePacks');
      setPacks(packs.filter((pack) => pack.regionId !== regionId));
    },

    getPacks: (): StoredPack[] => packs,
    /** Replaces the stored packs, for example with none to simulate a lost tile database. */
    setPacks,
    getRunningRequest: (): PackRequest | null => running?.request ?? null,
    /** Stores `fraction` of the running pack's tiles; 1 completes it. Does nothing offline. */
    advanceDownload,
    /** Fails the running pack, or else the next one. `unauthorized` stands for 401 and 403. */
    failDownload,
    /** Ends the running or the next pack as the adapter does one that completes with no tiles. */
    completeWithoutTiles: (): void => failDownload('noTiles'),

    setPace(nextPace: DownloadPace): void {
      pace = nextPace;
      applyPace();
    },

    /** Makes a pack method reject, as it does when the tile database fails. */
    setOperationFailing(operation: PackOperation, isFailing: boolean): void {
      if (isFailing) failingOperations.add(operation);
      else failingOperations.delete(operation);
    },
  };
}
