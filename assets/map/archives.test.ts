import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Tile } from '@/domain/map/tile';
import {
  getArchiveName,
  listArchiveNames,
  parseTileArchive,
  readTile,
} from '@/domain/map/tile-archive';
import { decodeTile } from '@/domain/map/tile-codec';

import { TILE_ARCHIVE_ASSETS } from '.';

const MAX_TOTAL_BYTES = 16_000_000;
/** Bounds the work of decoding and drawing one tile. */
const MAX_TILE_BYTES = 48_000;
const DETAIL_ZOOM = 8;

function readArchiveBytes(name: string) {
  return readFileSync(path.join(__dirname, `${name}.tiles`));
}

function listEncodedTiles() {
  return listArchiveNames().flatMap((name) => [
    ...parseTileArchive(readArchiveBytes(name)).tiles.values(),
  ]);
}

function readTileAt(lat: number, lon: number) {
  const x = (lon / 360 + 0.5) * 2 ** DETAIL_ZOOM;
  const y = (0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * 2 ** DETAIL_ZOOM;
  const address = { zoom: DETAIL_ZOOM, x: Math.floor(x), y: Math.floor(y) } as const;
  return readTile(parseTileArchive(readArchiveBytes(getArchiveName(address))), address);
}

function getLabelTexts(tile: Tile) {
  return tile.labels.map(({ text }) => text);
}

describe('bundled tile archives', () => {
  it('have one file for each archive name', () => {
    const fileNames = readdirSync(__dirname).filter((fileName) => fileName.endsWith('.tiles'));
    expect(fileNames.sort()).toEqual(listArchiveNames().map((name) => `${name}.tiles`));
  });

  it('are all listed in the asset index', () => {
    expect(Object.keys(TILE_ARCHIVE_ASSETS)).toEqual(listArchiveNames());
  });

  it('total at most 16 MB', () => {
    const byteCount = listArchiveNames().reduce(
      (sum, name) => sum + readArchiveBytes(name).length,
      0,
    );
    expect(byteCount).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
  });

  it('pass their checksums and decode', () => {
    expect(() => listEncodedTiles().forEach((bytes) => decodeTile(bytes))).not.toThrow();
  });

  it('hold no oversized tile', () => {
    const byteCounts = listEncodedTiles().map((bytes) => bytes.length);
    expect(byteCounts.filter((byteCount) => byteCount > MAX_TILE_BYTES)).toEqual([]);
  });

  it.each([
    ['Mille Lacs Lake', 46.24, -93.65],
    ['Lake Huron', 44.8, -82.4],
    ['Crow Wing', 46.48, -94.07],
    ['Te Anau', -45.42, 167.72],
  ])('label %s', (text, lat, lon) => {
    expect(getLabelTexts(readTileAt(lat, lon))).toContain(text);
  });

  it('have no land in the open Pacific', () => {
    expect(readTileAt(30, -150).paths.land).toBe('');
  });
});
