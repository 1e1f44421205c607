import { LruCache } from '@/domain/lru-cache';
import type { Tile, TileAddress } from '@/domain/map/tile';
import {
  getArchiveName,
  parseTileArchive,
  readTile,
  type TileArchive,
} from '@/domain/map/tile-archive';

export interface TileService {
  /** Rejects when the tile's archive is missing or corrupt. */
  loadTile(address: TileAddress): Promise<Tile>;
}

/** One drawing of the map needs up to 4 archives and, on a phone, up to 12 tiles. */
export const ARCHIVE_CACHE_CAPACITY = 8;
export const TILE_CACHE_CAPACITY = 48;

/** Caches the promise, so that concurrent callers share one load. A rejection is not cached. */
function loadCached<Value>(
  cache: LruCache<Promise<Value>>,
  key: string,
  loadValue: () => Promise<Value>,
): Promise<Value> {
  return cache.getOrCreate(key, () =>
    loadValue().catch((error: unknown) => {
      cache.delete(key);
      throw error;
    }),
  );
}

/** `readArchive` is first called when a tile of that archive is requested. */
export function createTileService(
  readArchive: (archiveName: string) => Promise<Uint8Array>,
): TileService {
  const archives = new LruCache<Promise<TileArchive>>(ARCHIVE_CACHE_CAPACITY);
  const tiles = new LruCache<Promise<Tile>>(TILE_CACHE_CAPACITY);

  function loadArchive(name: string): Promise<TileArchive> {
    return loadCached(archives, name, async () => parseTileArchive(await readArchive(name)));
  }

  return {
    loadTile(address) {
      return loadCached(tiles, `${address.zoom}/${address.x}/${address.y}`, async () =>
        readTile(await loadArchive(getArchiveName(address)), address),
      );
    },
  };
}
