import type { Tile, TileAddress } from './tile';
import { ByteReader, ByteWriter } from './tile-bytes';
import { decodeTile, encodeTile, type TileContent } from './tile-codec';

export interface TileArchive {
  /** Encoded tiles by tile key. */
  readonly tiles: ReadonlyMap<number, Uint8Array>;
}

export interface TileArchiveEntry extends TileContent {
  address: TileAddress;
}

const OVERVIEW_ARCHIVE_NAME = 'overview';
/** Tiles up to this zoom are in the overview. Each tile of this zoom bounds one region archive. */
const REGION_ZOOM = 4;
const REGION_GRID_SIZE = 2 ** REGION_ZOOM;

/** "MWT1" in ASCII. The digit is the format version. */
const SIGNATURE = 0x4d575431;
const WORD_BYTES = 4;
const CHECKSUM_OFFSET = WORD_BYTES;
const HEADER_BYTES = 2 * WORD_BYTES;
const FNV_PRIME = 0x01000193;

const SEA_TILE_BYTES = encodeTile({ shapes: {}, labels: [] });

/** Every name that `getArchiveName` returns. Each has a file, even a region of open sea. */
export function listArchiveNames(): string[] {
  const regionNames = Array.from({ length: REGION_GRID_SIZE ** 2 }, (_, index) =>
    formatRegionName(Math.floor(index / REGION_GRID_SIZE), index % REGION_GRID_SIZE),
  );
  return [OVERVIEW_ARCHIVE_NAME, ...regionNames];
}

export function getArchiveName({ zoom, x, y }: TileAddress): string {
  if (zoom <= REGION_ZOOM) return OVERVIEW_ARCHIVE_NAME;
  return formatRegionName(x >> (zoom - REGION_ZOOM), y >> (zoom - REGION_ZOOM));
}

/** Verifies the archive and indexes its tiles. Throws when `bytes` is corrupt or truncated. */
export function parseTileArchive(bytes: Uint8Array): TileArchive {
  if (bytes.length < HEADER_BYTES || createView(bytes).getUint32(0) !== SIGNATURE) {
    throw new Error(`Tile archive of ${bytes.length} bytes lacks the signature "MWT1".`);
  }
  const body = bytes.subarray(HEADER_BYTES);
  if (computeChecksum(body) !== createView(bytes).getUint32(CHECKSUM_OFFSET)) {
    throw new Error(`Tile archive of ${bytes.length} bytes does not match its checksum.`);
  }

  const reader = new ByteReader(body);
  const tiles = new Map<number, Uint8Array>();
  while (reader.offset < body.length) {
    const key = reader.readVarint();
    const byteCount = reader.readVarint();
    tiles.set(key, body.subarray(reader.offset, reader.offset + byteCount));
    reader.offset += byteCount;
  }
  return { tiles };
}

/** Decodes one tile. A tile that the archive omits is open sea: no paths and no labels. */
export function readTile(archive: TileArchive, address: TileAddress): Tile {
  return decodeTile(archive.tiles.get(getTileKey(address)) ?? SEA_TILE_BYTES);
}

export function encodeTileArchive(entries: readonly TileArchiveEntry[]): Uint8Array {
  const writer = new ByteWriter();
  writer.writeBytes(new Uint8Array(HEADER_BYTES));
  for (const entry of entries) {
    const tileBytes = encodeTile(entry);
    writer.writeVarint(getTileKey(entry.address));
    writer.writeVarint(tileBytes.length);
    writer.writeBytes(tileBytes);
  }
  const bytes = writer.toBytes();
  const view = createView(bytes);
  view.setUint32(0, SIGNATURE);
  view.setUint32(CHECKSUM_OFFSET, computeChecksum(bytes.subarray(HEADER_BYTES)));
  return bytes;
}

/** Android drops hyphens from resource names, so unpadded 1-11 and 11-1 would collide. */
function formatRegionName(x: number, y: number): string {
  return `region-${String(x).padStart(2, '0')}-${String(y).padStart(2, '0')}`;
}

/** Unique across zooms: the keys of a zoom run from 4^zoom to 2 * 4^zoom - 1. */
function getTileKey({ zoom, x, y }: TileAddress): number {
  return 4 ** zoom + y * 2 ** zoom + x;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** FNV-1a, seeded with the length. It takes 32-bit words because Hermes has no JIT. */
function computeChecksum(bytes: Uint8Array): number {
  const view = createView(bytes);
  const wordsEnd = bytes.length - (bytes.length % WORD_BYTES);
  let hash = bytes.length;
  for (let offset = 0; offset < wordsEnd; offset += WORD_BYTES) {
    hash = Math.imul(hash ^ view.getInt32(offset), FNV_PRIME);
  }
  for (const byte of bytes.subarray(wordsEnd)) hash = Math.imul(hash ^ byte, FNV_PRIME);
  return hash >>> 0;
}
