import { RESERVED_FREE_BYTES } from '@core/offline/downloadPlan';
import type { OfflineRegion, PackStatus } from '@core/offline/offlineRegion';
import { createUsageCalculator, type RegionUsage } from '@core/offline/regionUsage';
import type { PackResult } from '@services/mapService';
import type { Services } from '@services/services';

export type DownloadServices = Pick<Services, 'maps' | 'files'>;

export type RegionResult =
  { outcome: 'complete'; sizeBytes: number } | Exclude<PackResult, { outcome: 'complete' }>;

const NO_SPACE_RESULT: RegionResult = { outcome: 'failed', errorCode: 'noSpace' };

/**
 * Downloads a region's packs one at a time; packs that are already complete return at once.
 * The values given to `onUsage` never decrease. Never rejects.
 */
export async function downloadRegion(
  { maps, files }: DownloadServices,
  region: OfflineRegion,
  onUsage: (usage: RegionUsage) => void,
  controller: AbortController,
): Promise<RegionResult> {
  const calculateUsage = createUsageCalculator(region);
  const statuses: PackStatus[] = [];
  let usage: RegionUsage = { progress: region.progress, sizeBytes: region.sizeBytes };
  let isStorageFull = false;

  function handleStatus(areaIndex: number, status: PackStatus): void {
    statuses[areaIndex] = status;
    const measuredUsage = calculateUsage(statuses);
    if (measuredUsage.progress > usage.progress) {
      usage = { ...measuredUsage, sizeBytes: Math.max(usage.sizeBytes, measuredUsage.sizeBytes) };
      onUsage(usage);
    }
    // The size is only an estimate, and other apps write too, so the check repeats.
    if (files.getFreeByteCount() < RESERVED_FREE_BYTES) {
      isStorageFull = true;
      controller.abort();
    }
  }

  try {
    const remainingBytes = region.estimatedBytes * (1 - region.progress);
    if (remainingBytes + RESERVED_FREE_BYTES > files.getFreeByteCount()) return NO_SPACE_RESULT;

    for (const [areaIndex, area] of region.packAreas.entries()) {
      const result = await maps.downloadPack(
        { regionId: region.id, areaIndex, styleId: region.styleId, area },
        (status) => handleStatus(areaIndex, status),
        controller.signal,
      );
      if (result.outcome !== 'complete') return isStorageFull ? NO_SPACE_RESULT : result;
      handleStatus(areaIndex, result.status);
    }
    return { outcome: 'complete', sizeBytes: calculateUsage(statuses).sizeBytes };
  } catch {
    return { outcome: 'failed', errorCode: 'unknown' };
  }
}
