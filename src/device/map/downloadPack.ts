import {
  OfflineManager,
  type OfflinePack,
  type OfflinePackStatus,
} from '@maplibre/maplibre-react-native';

import { getMapStyleUrl } from '@core/map/mapStyles';
import { MAX_DOWNLOAD_BYTES } from '@core/offline/downloadPlan';
import type { PackStatus, RegionErrorCode } from '@core/offline/offlineRegion';
import { DETAIL_TILE_BYTES } from '@core/offline/tileEstimate';
import type { PackRequest, PackResult } from '@services/mapService';

import { getPackMetadata, toPackStatus } from './storedPacks';

/** The native throttle can drop any progress event, including the last. */
const POLL_INTERVAL_MS = 2000;

/** The native limit counts all packs together. This admits 50 regions of the maximum size. */
const TILE_COUNT_LIMIT = 50 * (MAX_DOWNLOAD_BYTES / DETAIL_TILE_BYTES);

export async function downloadPack(
  request: PackRequest,
  onProgress: (status: PackStatus) => void,
  signal: AbortSignal,
): Promise<PackResult> {
  const existingPack = await findPack(request);
  const existingStatus = existingPack ? await existingPack.status() : null;
  const status = toPackStatus(existingStatus);
  if (signal.aborted) return { outcome: 'aborted' };
  if (status.isComplete) return { outcome: 'complete', status };

  // A pack that completed with no tiles cannot be resumed, so it is created again.
  const isResumable = existingStatus !== null && existingStatus.state !== 'complete';
  if (existingPack && !isResumable) await OfflineManager.deletePack(existingPack.id);

  // The limit is not persisted, and it can only be set once the packs have been listed.
  OfflineManager.setTileCountLimit(TILE_COUNT_LIMIT);
  return runDownload(request, isResumable ? existingPack : undefined, onProgress, signal);
}

async function findPack({ regionId, areaIndex }: PackRequest): Promise<OfflinePack | undefined> {
  return (await OfflineManager.getPacks()).find((pack) => {
    const metadata = getPackMetadata(pack);
    return metadata.regionId === regionId && metadata.areaIndex === areaIndex;
  });
}

async function runDownload(
  { regionId, areaIndex, styleId, area }: PackRequest,
  existingPack: OfflinePack | undefined,
  onProgress: (status: PackStatus) => void,
  signal: AbortSignal,
): Promise<PackResult> {
  let finish: (result: PackResult) => void;
  const result = new Promise<PackResult>((resolve) => (finish = resolve));
  let isRunning = true;

  function handleStatus(_pack: OfflinePack, nativeStatus: OfflinePackStatus | null): void {
    if (!isRunning) return;
    const status = toPackStatus(nativeStatus);
    if (nativeStatus === null) finish({ outcome: 'failed', errorCode: 'packsMissing' });
    else if (status.isComplete) finish({ outcome: 'complete', status });
    else if (nativeStatus.state === 'complete') finish({ outcome: 'failed', errorCode: 'noTiles' });
    else onProgress(status);
  }

  function handleError(_pack: OfflinePack, { message }: { message: string }): void {
    const errorCode = getFatalErrorCode(message);
    if (errorCode) finish({ outcome: 'failed', errorCode });
  }

  const handleAbort = () => finish({ outcome: 'aborted' });

  const pack =
    existingPack ??
    (await OfflineManager.createPack(
      { mapStyle: getMapStyleUrl(styleId), ...area, metadata: { regionId, areaIndex } },
      handleStatus,
      handleError,
    ));
  const pollTimer = setInterval(() => {
    pack.status().then(
      (nativeStatus) => handleStatus(pack, nativeStatus),
      () => finish({ outcome: 'failed', errorCode: 'unknown' }),
    );
  }, POLL_INTERVAL_MS);

  try {
    signal.addEventListener('abort', handleAbort);
    if (signal.aborted) handleAbort();
    if (existingPack) {
      // `resume` does nothing while the state is active. On Android `addListener` also resumes.
      await pack.pause();
      await OfflineManager.addListener(pack.id, handleStatus, handleError);
      await pack.resume();
    }
    return await result;
  } finally {
    isRunning = false;
    clearInterval(pollTimer);
    signal.removeEventListener('abort', handleAbort);
    OfflineManager.removeListener(pack.id);
    // A pack stays active after a 401. `pause` rejects only when the pack or its database is gone.
    await pack.pause().catch(() => undefined);
  }
}

/** Returns null for an error that the native downloader retries or skips by itself. */
function getFatalErrorCode(message: string): RegionErrorCode | null {
  if (/tile limit exceeded/i.test(message)) return 'tileLimit';
  // iOS wraps the text in an NSError description.
  const statusCode = /HTTP status code (4\d\d)/.exec(message)?.[1];
  if (statusCode === undefined || statusCode === '404' || statusCode === '429') return null;
  return statusCode === '401' || statusCode === '403' ? 'unauthorized' : 'unknown';
}
