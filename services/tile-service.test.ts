import type { TileAddress } from '@/domain/map/tile';
import { encodeTileArchive } from '@/domain/map/tile-archive';

import { ARCHIVE_CACHE_CAPACITY, createTileService, TILE_CACHE_CAPACITY } from './tile-service';

const ADDRESS: TileAddress = { zoom: 8, x: 0, y: 0 };
const NEIGHBOR_ADDRESS: TileAddress = { zoom: 8, x: 1, y: 0 };

function createService() {
  const readArchive = jest.fn(async (_name: string) => encodeTileArchive([]));
  return { readArchive, service: createTileService(readArchive) };
}

test('concurrent tiles of one archive share a read', async () => {
  const { readArchive, service } = createService();

  await Promise.all([service.loadTile(ADDRESS), service.loadTile(NEIGHBOR_ADDRESS)]);

  expect(readArchive).toHaveBeenCalledTimes(1);
});

test('a cached tile is not decoded again', async () => {
  const { service } = createService();

  expect(await service.loadTile(ADDRESS)).toBe(await service.loadTile(ADDRESS));
});

test('the archive cache evicts beyond its capacity', async () => {
  const { readArchive, service } = createService();
  for (let index = 0; index <= ARCHIVE_CACHE_CAPACITY; index += 1) {
    await service.loadTile({ ...ADDRESS, y: index * 16 });
  }
  readArchive.mockClear();

  await service.loadTile(NEIGHBOR_ADDRESS);

  expect(readArchive).toHaveBeenCalledTimes(1);
});

test('the tile cache evicts beyond its capacity', async () => {
  const { service } = createService();
  const firstTile = await service.loadTile(ADDRESS);
  for (let x = 1; x <= TILE_CACHE_CAPACITY; x += 1) await service.loadTile({ ...ADDRESS, x });

  expect(await service.loadTile(ADDRESS)).not.toBe(firstTile);
});

test('a corrupt archive rejects', async () => {
  const { readArchive, service } = createService();
  readArchive.mockResolvedValue(new Uint8Array(20));

  await expect(service.loadTile(ADDRESS)).rejects.toThrow('signature');
});

test('a failed read is retried at the next request', async () => {
  const { readArchive, service } = createService();
  readArchive.mockRejectedValueOnce(new Error('Disk full.'));
  await service.loadTile(ADDRESS).catch(() => undefined);

  await expect(service.loadTile(ADDRESS)).resolves.toMatchObject({ labels: [] });
});
