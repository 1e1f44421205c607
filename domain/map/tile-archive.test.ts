import * as fc from 'fast-check';

import type { TileAddress } from './tile';
import {
  encodeTileArchive,
  getArchiveName,
  listArchiveNames,
  parseTileArchive,
  readTile,
  type TileArchiveEntry,
} from './tile-archive';

function createEntry(address: TileAddress, text: string): TileArchiveEntry {
  return { address, shapes: {}, labels: [{ kind: 'town', text, x: 1, y: 2, minZoom: 7 }] };
}

const ADDRESS: TileAddress = { zoom: 8, x: 3, y: 2 };
const ARCHIVE_BYTES = encodeTileArchive([
  createEntry({ ...ADDRESS, zoom: 6 }, 'Brainerd'),
  createEntry(ADDRESS, 'Aitkin'),
]);
const byteIndex = fc.nat(ARCHIVE_BYTES.length - 1);

describe('getArchiveName', () => {
  it.each<[TileAddress, string]>([
    [{ zoom: 4, x: 15, y: 15 }, 'overview'],
    [{ zoom: 6, x: 15, y: 22 }, 'region-03-05'],
    [{ zoom: 8, x: 61, y: 90 }, 'region-03-05'],
    [{ zoom: 8, x: 255, y: 255 }, 'region-15-15'],
  ])('locates %j in %s', (address, expected) => {
    expect(getArchiveName(address)).toBe(expected);
  });

  it('keeps names distinct as Android resource names', () => {
    const resourceNames = listArchiveNames().map((name) => name.replaceAll('-', ''));
    expect(new Set(resourceNames).size).toBe(resourceNames.length);
  });
});

describe('readTile', () => {
  it('distinguishes tiles that differ only in zoom', () => {
    expect(readTile(parseTileArchive(ARCHIVE_BYTES), ADDRESS).labels[0]?.text).toBe('Aitkin');
  });

  it('reads an omitted tile as open sea', () => {
    const tile = readTile(parseTileArchive(ARCHIVE_BYTES), { ...ADDRESS, x: 4 });
    expect(tile).toMatchObject({ paths: { land: '' }, labels: [] });
  });
});

describe('parseTileArchive', () => {
  it('accepts bytes at an unaligned offset of a larger buffer', () => {
    const bytes = Uint8Array.from([0, ...ARCHIVE_BYTES]).subarray(1);
    expect(parseTileArchive(bytes).tiles.size).toBe(2);
  });

  it('rejects a file of another format', () => {
    expect(() => parseTileArchive(Buffer.from('<!DOCTYPE html>'))).toThrow('lacks the signature');
  });

  it('rejects an archive truncated at any length', () => {
    fc.assert(
      fc.property(byteIndex, (length) => {
        expect(() => parseTileArchive(ARCHIVE_BYTES.subarray(0, length))).toThrow('Tile archive');
      }),
    );
  });

  it('rejects an archive with any one byte changed', () => {
    fc.assert(
      fc.property(byteIndex, fc.integer({ min: 1, max: 255 }), (changedIndex, mask) => {
        const bytes = ARCHIVE_BYTES.map((byte, index) =>
          index === changedIndex ? byte ^ mask : byte,
        );
        expect(() => parseTileArchive(bytes)).toThrow('Tile archive');
      }),
    );
  });
});
