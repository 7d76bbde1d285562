import {
  OfflineManager,
  type OfflinePack,
  type OfflinePackStatus,
} from '@maplibre/maplibre-react-native';
import { z } from 'zod';

import type { PackStatus, StoredPack } from '@core/offline/offlineRegion';

/** A pack with other metadata matches no region, so it is removed as an orphan. */
const metadataSchema = z
  .object({ regionId: z.string(), areaIndex: z.number() })
  .catch({ regionId: '', areaIndex: 0 });

export function getPackMetadata(pack: OfflinePack): z.infer<typeof metadataSchema> {
  return metadataSchema.parse(pack.metadata);
}

/** `nativeStatus` is null for a pack that the native side does not know, despite its type. */
export function toPackStatus(nativeStatus: OfflinePackStatus | null): PackStatus {
  if (!nativeStatus) return { isComplete: false, tileCount: 0, tileBytes: 0, styleBytes: 0 };
  const { state, completedTileCount, completedTileSize, completedResourceSize } = nativeStatus;
  return {
    // A 404 for the style or a source is skipped, and the pack completes without any tile.
    isComplete: state === 'complete' && completedTileCount > 0,
    tileCount: completedTileCount,
    tileBytes: completedTileSize,
    styleBytes: completedResourceSize - completedTileSize,
  };
}

export async function listPacks(): Promise<StoredPack[]> {
  const packs = await OfflineManager.getPacks();
  return Promise.all(
    packs.map(async (pack) => ({ ...getPackMetadata(pack), ...toPackStatus(await pack.status()) })),
  );
}

export async function deletePacks(regionId: string): Promise<void> {
  const packs = await OfflineManager.getPacks();
  const regionPacks = packs.filter((pack) => getPackMetadata(pack).regionId === regionId);
  if (regionPacks.length === 0) return;
  for (const pack of regionPacks) await OfflineManager.deletePack(pack.id);
  // Deleted tiles move to the ambient cache, where up to 50 MB of them would stay.
  await OfflineManager.clearAmbientCache();
}
