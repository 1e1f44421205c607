import type { StorageService } from '@/services/storage-service';

/** In-memory storage whose reads and writes can be set to fail. */
export class FakeStorage implements StorageService {
  readonly entries: Map<string, string>;
  shouldFailReads = false;
  shouldFailWrites = false;

  constructor(initialEntries: Record<string, string> = {}) {
    this.entries = new Map(Object.entries(initialEntries));
  }

  async listKeys(): Promise<readonly string[]> {
    this.assertReadable();
    return [...this.entries.keys()];
  }

  async readEntries(keys: readonly string[]): Promise<Map<string, string>> {
    this.assertReadable();
    return new Map([...this.entries].filter(([key]) => keys.includes(key)));
  }

  async writeEntries(entries: readonly [key: string, value: string][]): Promise<void> {
    this.assertWritable();
    for (const [key, value] of entries) {
      this.entries.set(key, value);
    }
  }

  async removeEntries(keys: readonly string[]): Promise<void> {
    this.assertWritable();
    for (const key of keys) this.entries.delete(key);
  }

  private assertReadable(): void {
    if (this.shouldFailReads) {
      throw new Error('FakeStorage read failed: shouldFailReads is true');
    }
  }

  private assertWritable(): void {
    if (this.shouldFailWrites) {
      throw new Error('FakeStorage write failed: shouldFailWrites is true');
    }
  }
}
