import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileService } from '@/services/file-service';

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

function deleteTemporaryEntry(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // The system evicts temporary files eventually, so this must not fail an import or export.
  }
}

export const deviceFiles: FileService = {
  async pickTextFile(maxByteCount) {
    // No type filter: providers report .gpx as XML, text, octet-stream or a vendor type.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const asset = result.assets?.[0];
    if (!asset) return { status: 'canceled' };

    const { uri, name, size } = asset;
    const file = new File(uri);
    try {
      if ((size ?? file.size) > maxByteCount) return { status: 'tooLarge' };
      return { status: 'picked', name, text: await file.text() };
    } finally {
      // The iOS picker returns a temporary copy. On Android, `uri` is the user's original.
      if (Platform.OS === 'ios') deleteTemporaryEntry(file);
    }
  },

  async shareTextFile({ name, text, mimeType }) {
    const directory = getShareDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, name);
    try {
      file.create({ overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    } catch (error) {
      deleteTemporaryEntry(file);
      throw error;
    }
    // On Android the receiving app may read the file after `shareAsync` resolves.
    if (Platform.OS === 'ios') deleteTemporaryEntry(file);
  },

  deleteSharedFiles() {
    deleteTemporaryEntry(getShareDirectory());
  },
};
