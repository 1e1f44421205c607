export type PickFileResult =
  | { status: 'picked'; name: string; text: string }
  | { status: 'canceled' }
  | { status: 'tooLarge' };

export interface TextFile {
  name: string;
  text: string;
  mimeType: string;
}

export interface FileService {
  /** Opens the system picker. A file over `maxByteCount` is not read. Rejects if the read fails. */
  pickTextFile(maxByteCount: number): Promise<PickFileResult>;
  /** Resolves when the share sheet closes; the system does not report whether it was canceled. */
  shareTextFile(file: TextFile): Promise<void>;
  /** Deletes the cached copies that `shareTextFile` had to keep. Never throws. */
  deleteSharedFiles(): void;
}
