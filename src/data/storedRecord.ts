import { z } from 'zod';

import type { KeyValueStore } from '@services/keyValueStore';

const SCHEMA_VERSION = 1;

export type UnreadableReason = 'corrupt' | 'newerVersion';

export type RecordResult<Value> =
  | { status: 'valid'; value: Value }
  | { status: 'absent' }
  | { status: 'unreadable'; reason: UnreadableReason };

const versionSchema = z.object({ schemaVersion: z.number() });

export function serializeRecord(value: object): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...value });
}

export function parseRecord<Value>(
  text: string | null,
  schema: z.ZodType<Value>,
): RecordResult<Value> {
  if (text === null) return { status: 'absent' };
  try {
    const json: unknown = JSON.parse(text);
    if (versionSchema.parse(json).schemaVersion > SCHEMA_VERSION) {
      return { status: 'unreadable', reason: 'newerVersion' };
    }
    return { status: 'valid', value: schema.parse(json) };
  } catch {
    return { status: 'unreadable', reason: 'corrupt' };
  }
}

/** Rejects when the storage fails, which is distinct from an absent or unreadable record. */
export async function readRecord<Value>(
  keyValueStore: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): Promise<RecordResult<Value>> {
  const [text = null] = await keyValueStore.getItems([key]);
  return parseRecord(text, schema);
}
