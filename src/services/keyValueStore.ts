/** Persistent string storage. Every method rejects when the storage fails. */
export interface KeyValueStore {
  listKeys(): Promise<readonly string[]>;
  /** Returns one value per key, in the order of `keys`; null for an absent key. */
  getItems(keys: readonly string[]): Promise<(string | null)[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
}
