import type { DownloadPlan, OfflineRegion, PackStatus } from './offlineRegion';
import { estimateDownload } from './tileEstimate';

export type RegionUsage = Pick<OfflineRegion, 'progress' | 'sizeBytes'>;

/** Only the `complete` state shows 100%. */
const MAX_INCOMPLETE_PROGRESS = 0.99;

/**
 * Returns a function from pack statuses, indexed like `plan.packAreas`, to the region's progress
 * and size. Progress counts tiles against the plan: the native percentage can be near 100 before
 * the tile list is known, when the glyphs are already stored.
 */
export function createUsageCalculator(
  plan: DownloadPlan,
): (statuses: (PackStatus | undefined)[]) => RegionUsage {
  const plannedTileCounts = plan.packAreas.map(
    (area) => estimateDownload([area], plan.styleId).tileCount,
  );
  const plannedTotal = plannedTileCounts.reduce((sum, tileCount) => sum + tileCount, 0);
  // Overlapping packs each report the tiles that they share, but the database stores them once.
  const uniqueTileRatio = plan.tileCount / plannedTotal;

  return (statuses) => {
    let storedTileCount = 0;
    let tileBytes = 0;
    let styleBytes = 0;
    statuses.forEach((status, areaIndex) => {
      if (!status) return;
      const plannedCount = plannedTileCounts[areaIndex]!;
      storedTileCount += status.isComplete
        ? plannedCount
        : Math.min(status.tileCount, plannedCount);
      tileBytes += status.tileBytes;
      styleBytes = Math.max(styleBytes, status.styleBytes);
    });
    return {
      progress: Math.min(MAX_INCOMPLETE_PROGRESS, storedTileCount / plannedTotal),
      sizeBytes: Math.round(styleBytes + tileBytes * uniqueTileRatio),
    };
  };
}
