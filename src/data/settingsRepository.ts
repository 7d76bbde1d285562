import { z } from 'zod';

import { MAP_STYLE_IDS } from '@core/map/mapStyles';
import {
  LANGUAGES,
  MAX_THRESHOLD_M,
  MIN_THRESHOLD_M,
  SORT_ORDERS,
  THEME_CHOICES,
  UNIT_SYSTEMS,
  type Settings,
} from '@core/settings/settings';
import { PROFILES } from '@core/track/track';
import type { KeyValueStore } from '@services/keyValueStore';

import { readRecord, serializeRecord, type RecordResult } from './storedRecord';

const SETTINGS_KEY = 'settings';

export const settingsChangesSchema: z.ZodType<Partial<Settings>> = z
  .object({
    language: z.enum(LANGUAGES),
    theme: z.enum(THEME_CHOICES),
    units: z.enum(UNIT_SYSTEMS),
    mapStyleId: z.enum(MAP_STYLE_IDS),
    alertsEnabled: z.boolean(),
    thresholdM: z.number().min(MIN_THRESHOLD_M).max(MAX_THRESHOLD_M),
    vibrate: z.boolean(),
    beep: z.boolean(),
    defaultProfile: z.enum(PROFILES),
    keepScreenOn: z.boolean(),
    isCourseUp: z.boolean(),
    sortOrder: z.enum(SORT_ORDERS),
  } satisfies Record<keyof Settings, z.ZodType>)
  .partial();

/** Stores only what the user has changed, so the language follows the phone until one is chosen. */
export function createSettingsRepository(keyValueStore: KeyValueStore) {
  function readChanges(): Promise<RecordResult<Partial<Settings>>> {
    return readRecord(keyValueStore, SETTINGS_KEY, settingsChangesSchema);
  }

  /** Replaces a corrupt record. Rejects rather than overwrite one from a newer app version. */
  async function mergeChanges(changes: Partial<Settings>): Promise<void> {
    const record = await readChanges();
    if (record.status === 'unreadable' && record.reason === 'newerVersion') {
      throw new Error(`Record "${SETTINGS_KEY}" has a newer schemaVersion.`);
    }
    const storedChanges = record.status === 'valid' ? record.value : {};
    await keyValueStore.setItem(SETTINGS_KEY, serializeRecord({ ...storedChanges, ...changes }));
  }

  return { readChanges, mergeChanges };
}
