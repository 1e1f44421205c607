import type { FileService, PickFileResult, TextFile } from '@/services/file-service';

/** Serves `pickedFile` to the picker and records shared files. */
export class FakeFiles implements FileService {
  /** Null cancels the picker. `byteCount` defaults to the length of `text`. */
  pickedFile: { name: string; text: string; byteCount?: number } | null = null;
  shouldFailReads = false;
  shouldFailShares = false;
  sharedFiles: TextFile[] = [];

  async pickTextFile(maxByteCount: number): Promise<PickFileResult> {
    if (!this.pickedFile) return { status: 'canceled' };
    const { name, text, byteCount = text.length } = this.pickedFile;
    if (byteCount > maxByteCount) return { status: 'tooLarge' };
    if (this.shouldFailReads) throw new Error(`Simulated read failure for ${name}.`);
    return { status: 'picked', name, text };
  }

  async shareTextFile(file: TextFile): Promise<void> {
    if (this.shouldFailShares) throw new Error(`Simulated share failure for ${file.name}.`);
    this.sharedFiles.push(file);
  }

  deleteSharedFiles(): void {
    this.sharedFiles = [];
  }
}
