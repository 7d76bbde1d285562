import type { KeyValueStore } from '@services/keyValueStore';

/** Android's cursor window, and the database size that the app configures. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;
const DEFAULT_CAPACITY_BYTES = 512 * 1024 * 1024;

type Entries = Record<string, string>;

interface FakeKeyValueStoreOptions {
  initialEntries?: Entries;
  capacityBytes?: number;
  /** Called after each successful change; `value` is null for a removal. */
  onChange?(key: string, value: string | null): void;
}

/** A write is one call of `setItem` or `removeItems`. */
export interface FakeKeyValueStore extends KeyValueStore {
  /** Every key passed to `getItems`, in order. */
  readKeys: string[];
  /** Every attempted write, in order. */
  writes: { operation: 'set' | 'remove'; keys: string[] }[];
  getEntries(): Entries;
  getSizeBytes(): number;
  setReadsFailing(isFailing: boolean): void;
  /** Passing false also cancels `failWrite` and `interruptAtWrite`. */
  setWritesFailing(isFailing: boolean): void;
  /** Rejects the nth write from now, counted from 1. Later writes succeed. */
  failWrite(writeNumber: number): void;
  /** Rejects the nth write from now and all later ones, which stores what a killed process would. */
  interruptAtWrite(writeNumber: number): void;
}

export function createFakeKeyValueStore(options: FakeKeyValueStoreOptions = {}): FakeKeyValueStore {
  const { initialEntries = {}, capacityBytes = DEFAULT_CAPACITY_BYTES, onChange } = options;
  const entries = new Map<string, { value: string; byteCount: number }>();
  const readKeys: string[] = [];
  const writes: FakeKeyValueStore['writes'] = [];
  let sizeBytes = 0;
  let areReadsFailing = false;
  let writeCount = 0;
  let isWriteFailing = (_writeNumber: number) => false;

  function storeEntry(key: string, value: string) {
    const byteCount = new TextEncoder().encode(value).length;
    if (byteCount > MAX_VALUE_BYTES) {
      throw new Error(`The value of "${key}" has ${byteCount} bytes, above ${MAX_VALUE_BYTES}.`);
    }
    const nextSizeBytes = sizeBytes + byteCount - (entries.get(key)?.byteCount ?? 0);
    if (nextSizeBytes > capacityBytes) {
      throw new Error(`Writing "${key}" exceeds capacityBytes=${capacityBytes}.`);
    }
    entries.set(key, { value, byteCount });
    sizeBytes = nextSizeBytes;
  }

  function beginRead() {
    if (areReadsFailing) throw new Error('Simulated storage read failure.');
  }

  function beginWrite(operation: 'set' | 'remove', keys: readonly string[]) {
    writes.push({ operation, keys: [...keys] });
    if (isWriteFailing(++writeCount)) throw new Error('Simulated storage write failure.');
  }

  function scheduleWriteFailures(isFailing: (writeNumber: number) => boolean) {
    writeCount = 0;
    isWriteFailing = isFailing;
  }

  for (const [key, value] of Object.entries(initialEntries)) storeEntry(key, value);

  return {
    readKeys,
    writes,
    async listKeys() {
      beginRead();
      return [...entries.keys()];
    },
    async getItems(keys) {
      readKeys.push(...keys);
      beginRead();
      return keys.map((key) => entries.get(key)?.value ?? null);
    },
    async setItem(key, value) {
      beginWrite('set', [key]);
      storeEntry(key, value);
      onChange?.(key, value);
    },
    async removeItems(keys) {
      beginWrite('remove', keys);
      for (const key of keys) {
        sizeBytes -= entries.get(key)?.byteCount ?? 0;
        if (entries.delete(key)) onChange?.(key, null);
      }
    },
    getEntries: () => Object.fromEntries([...entries].map(([key, { value }]) => [key, value])),
    getSizeBytes: () => sizeBytes,
    setReadsFailing(isFailing) {
      areReadsFailing = isFailing;
    },
    setWritesFailing: (isFailing) => scheduleWriteFailures(() => isFailing),
    failWrite: (failingNumber) => scheduleWriteFailures((number) => number === failingNumber),
    interruptAtWrite: (firstNumber) => scheduleWriteFailures((number) => number >= firstNumber),
  };
}
