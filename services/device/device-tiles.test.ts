import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { encodeTileArchive, listArchiveNames } from '@/domain/map/tile-archive';

import { deviceTiles } from './device-tiles';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('@/assets/map', () => ({ TILE_ARCHIVE_ASSETS: { overview: 7, 'region-00-00': 8 } }));

const LOCAL_URI = 'file:///cache/ExponentAsset-1a2b.tiles';

function mockDownload(downloadAsync: () => Promise<{ localUri: string }>) {
  jest.mocked(Asset.fromModule).mockReturnValue({ downloadAsync } as Asset);
}

test("reads an archive from its asset's local file", async () => {
  const address = { zoom: 0, x: 0, y: 0 } as const;
  const labels = [{ kind: 'country', text: 'Canada', x: 1, y: 2, minZoom: 0 }] as const;
  const bytes = encodeTileArchive([{ address, shapes: {}, labels }]);
  mockDownload(async () => ({ localUri: LOCAL_URI }));
  jest.mocked(File).mockReturnValue({ bytes: async () => bytes } as File);

  expect(await deviceTiles.loadTile(address)).toMatchObject({ labels });
  expect(Asset.fromModule).toHaveBeenCalledWith(7);
  expect(File).toHaveBeenCalledWith(LOCAL_URI);
});

test('rejects when the asset is missing', async () => {
  mockDownload(() => Promise.reject(new Error('Unable to download asset')));

  await expect(deviceTiles.loadTile({ zoom: 8, x: 0, y: 0 })).rejects.toThrow('Unable to download');
});

test('archive names stay distinct as Android resource names', () => {
  const names = listArchiveNames();
  const resourceNames = names.map((name) => name.toLowerCase().replace(/[^a-z0-9_]/g, ''));

  expect(new Set(resourceNames).size).toBe(names.length);
});
