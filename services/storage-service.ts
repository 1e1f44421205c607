/** Persistent string storage. Every method rejects when the operation fails. */
export interface StorageService {
  listKeys(): Promise<readonly string[]>;
  /** Resolves with an entry for each key in `keys` that exists. */
  readEntries(keys: readonly string[]): Promise<Map<string, string>>;
  writeEntries(entries: readonly [key: string, value: string][]): Promise<void>;
  removeEntries(keys: readonly string[]): Promise<void>;
}
