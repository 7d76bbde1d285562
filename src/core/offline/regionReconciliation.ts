import type { OfflineRegion, StoredPack } from './offlineRegion';
import { createUsageCalculator } from './regionUsage';

/** Returns `region` corrected to what `packs`, the whole pack list, actually holds. */
export function reconcileRegion(region: OfflineRegion, packs: StoredPack[]): OfflineRegion {
  const regionPacks = packs.filter((pack) => pack.regionId === region.id);
  const statuses = region.packAreas.map((_, areaIndex) =>
    regionPacks.find((pack) => pack.areaIndex === areaIndex),
  );
  if (region.state === 'complete' && statuses.every((status) => status?.isComplete)) return region;

  const measuredRegion = { ...region, ...createUsageCalculator(region)(statuses) };
  return region.state === 'complete'
    ? { ...measuredRegion, state: 'failed', error: 'packsMissing', completedAt: null }
    : measuredRegion;
}

/** A later request replaces an unfinished region at once, and a complete one once it completes. */
export function findReplacedRegions(regions: OfflineRegion[]): OfflineRegion[] {
  return regions.filter((region) =>
    regions.some(
      (other) =>
        other.trackId === region.trackId &&
        other.requestedAtMs > region.requestedAtMs &&
        (other.state === 'complete' || region.state !== 'complete'),
    ),
  );
}
