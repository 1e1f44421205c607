import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { TILE_ARCHIVE_ASSETS } from '@/assets/map';

import { createTileService } from '../tile-service';

export function getArchiveAsset(archiveName: string): Asset {
  const assetModule = TILE_ARCHIVE_ASSETS[archiveName];
  if (assetModule === undefined) throw new Error(`Tile archive "${archiveName}" has no asset.`);
  return Asset.fromModule(assetModule);
}

/**
 * A release build needs no network for `downloadAsync`: iOS returns the file in the app bundle, and
 * Android copies the raw resource to the cache directory.
 */
async function readBundledArchive(archiveName: string): Promise<Uint8Array> {
  const { localUri } = await getArchiveAsset(archiveName).downloadAsync();
  if (!localUri) throw new Error(`Tile archive "${archiveName}" has no localUri.`);
  return new File(localUri).bytes();
}

export const deviceTiles = createTileService(readBundledArchive);
