import type { StorageService } from '@/services/storage-service';

import type { FakeOptions } from './fake-options';

function throwIfMatching(keys: readonly string[], keyPrefix: string | undefined): void {
  if (keyPrefix === undefined) return;
  if (keyPrefix === 'all' || keys.some((key) => key.startsWith(keyPrefix))) {
    throw new Error(`Simulated storage failure for keys matching "${keyPrefix}".`);
  }
}

/** Wraps `storage` so that operations on the keys matching `failReads` or `failWrites` reject. */
export function createFailingStorage(
  storage: StorageService,
  { failReads, failWrites }: Pick<FakeOptions, 'failReads' | 'failWrites'>,
): StorageService {
  return {
    async listKeys() {
      throwIfMatching([], failReads);
      return storage.listKeys();
    },
    async readEntries(keys) {
      throwIfMatching(keys, failReads);
      return storage.readEntries(keys);
    },
    async writeEntries(entries) {
      const keys = entries.map(([key]) => key);
      throwIfMatching(keys, failWrites);
      return storage.writeEntries(entries);
    },
    async removeEntries(keys) {
      throwIfMatching(keys, failWrites);
      return storage.removeEntries(keys);
    },
  };
}
