import {
  storedFollowSessionSchema,
  type StoredFollowSession,
} from '@core/follow/storedFollowSession';
import type { KeyValueStore } from '@services/keyValueStore';

import { readRecord, serializeRecord, type RecordResult } from './storedRecord';

const FOLLOW_KEY = 'follow';

/** Holds at most one follow. Every method rejects when the storage fails. */
export function createFollowRepository(keyValueStore: KeyValueStore) {
  return {
    readFollow: (): Promise<RecordResult<StoredFollowSession>> =>
      readRecord(keyValueStore, FOLLOW_KEY, storedFollowSessionSchema),
    writeFollow: (session: StoredFollowSession) =>
      keyValueStore.setItem(FOLLOW_KEY, serializeRecord(session)),
    removeFollow: () => keyValueStore.removeItems([FOLLOW_KEY]),
  };
}
