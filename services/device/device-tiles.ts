import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { TILE_ARCHIVE_ASSETS } from '@/assets/map';

import { createTileService } from '../tile-service';

/**
 * A release build needs no network for `downloadAsync`: iOS returns the file in the app bundle, and
 * Android copies the raw resource to the cache directory.
 */
async function readBundledArchive(archiveName: string): Promise<Uint8Array> {
  const asset = Asset.fromModule(TILE_ARCHIVE_ASSETS[archiveName]);
  const { localUri } = await asset.downloadAsync();
  if (!localUri) throw new Error(`Tile archive "${archiveName}" has no localUri.`);
  return new File(localUri).bytes();
}

export const deviceTiles = createTileService(readBundledArchive);
