import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from '@/services/file-service';

/** expo-file-system has no web implementation, so a share becomes a download. */
export const browserFiles: FileService = {
  async pickTextFile(maxByteCount) {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return { status: 'canceled' };
    if (file.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', name: file.name, text: await file.text() };
  },

  async shareTextFile({ name, text, mimeType }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  deleteSharedFiles() {},
};
