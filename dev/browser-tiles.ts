import { getArchiveAsset } from '@/services/device/device-tiles';
import { createTileService } from '@/services/tile-service';

/** Fetches archives from the preview's own server, since expo-file-system has no web support. */
export const browserTiles = createTileService(async (archiveName) => {
  const { uri } = getArchiveAsset(archiveName);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Request for ${uri} returned status ${response.status}.`);
  return new Uint8Array(await response.arrayBuffer());
});
