import { z } from 'zod';

import { MAP_STYLE_IDS } from '@core/map/mapStyles';
import {
  REGION_ERROR_CODES,
  REGION_SHAPES,
  REGION_STATES,
  type OfflineRegion,
} from '@core/offline/offlineRegion';
import type { KeyValueStore } from '@services/keyValueStore';

import { parseRecord, serializeRecord } from './storedRecord';

/** Both ids are in the storage key, so they are known even when the record cannot be read. */
export type RegionIds = Pick<OfflineRegion, 'id' | 'trackId'>;

const KEY_PREFIX = 'region:';

const packAreaSchema = z.object({
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  minZoom: z.number(),
  maxZoom: z.number(),
});

const regionSchema: z.ZodType<OfflineRegion> = packAreaSchema.extend({
  id: z.string(),
  trackId: z.string(),
  shape: z.enum(REGION_SHAPES),
  styleId: z.enum(MAP_STYLE_IDS),
  packAreas: z.array(packAreaSchema).min(1),
  tileCount: z.number(),
  estimatedBytes: z.number(),
  state: z.enum(REGION_STATES),
  progress: z.number(),
  sizeBytes: z.number(),
  error: z.enum(REGION_ERROR_CODES).nullable(),
  requestedAtMs: z.number(),
  completedAt: z.string().nullable(),
});

/** Every method rejects when the storage fails. */
export function createRegionRepository(keyValueStore: KeyValueStore) {
  return {
    /** Returns the regions in request order, and the ids of the records that cannot be read. */
    async readRegions(): Promise<{ regions: OfflineRegion[]; unreadableRegions: RegionIds[] }> {
      const keys = (await keyValueStore.listKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      const texts = await keyValueStore.getItems(keys);
      const regions: OfflineRegion[] = [];
      const unreadableRegions: RegionIds[] = [];
      keys.forEach((key, index) => {
        const record = parseRecord(texts[index] ?? null, regionSchema);
        if (record.status === 'valid') regions.push(record.value);
        else unreadableRegions.push(parseKey(key));
      });
      regions.sort((a, b) => a.requestedAtMs - b.requestedAtMs);
      return { regions, unreadableRegions };
    },

    writeRegion: (region: OfflineRegion) =>
      keyValueStore.setItem(formatKey(region), serializeRecord(region)),

    removeRegion: (ids: RegionIds) => keyValueStore.removeItems([formatKey(ids)]),
  };
}

function formatKey({ id, trackId }: RegionIds): string {
  return `${KEY_PREFIX}${trackId}:${id}`;
}

function parseKey(key: string): RegionIds {
  const [, trackId = '', id = ''] = key.split(':');
  return { id, trackId };
}
