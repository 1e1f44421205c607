import {
  LABEL_KINDS,
  POLYGON_LAYERS,
  TILE_LAYERS,
  type Tile,
  type TileLabel,
  type TileLayer,
} from './tile';
import { ByteReader, ByteWriter, encodeDelta, formatDelta } from './tile-bytes';

/** Integer tile units. */
export type TilePoint = readonly [x: number, y: number];

/** A line, or a ring without its closing point. It has at least two points. */
export type TileShape = readonly TilePoint[];

export interface TileContent {
  shapes: Partial<Record<TileLayer, readonly TileShape[]>>;
  labels: readonly TileLabel[];
}

const MIN_ZOOM_SCALE = 10;
const ORIGIN: TilePoint = [0, 0];

/** Nearly every delta is below this code, so decoding a point is a table lookup. */
const CACHED_DELTA_COUNT = 16_384;
const deltaTextCache = new Array<string | undefined>(CACHED_DELTA_COUNT);

export function encodeTile({ shapes, labels }: TileContent): Uint8Array {
  const writer = new ByteWriter();
  const layerMask = TILE_LAYERS.reduce(
    (mask, layer, index) => (shapes[layer]?.length ? mask | (1 << index) : mask),
    0,
  );
  writer.writeVarint(layerMask);
  for (const layer of TILE_LAYERS) {
    if (shapes[layer]?.length) writeShapes(writer, shapes[layer], POLYGON_LAYERS.includes(layer));
  }
  writer.writeVarint(labels.length);
  for (const label of labels) writeLabel(writer, label);
  return writer.toBytes();
}

export function decodeTile(bytes: Uint8Array): Tile {
  const reader = new ByteReader(bytes);
  const layerMask = reader.readVarint();
  const pathEntries = TILE_LAYERS.map((layer, index) => [
    layer,
    layerMask & (1 << index) ? readPath(reader, POLYGON_LAYERS.includes(layer)) : '',
  ]);
  const labels = Array.from({ length: reader.readVarint() }, () => readLabel(reader));
  return { paths: Object.fromEntries(pathEntries), labels };
}

function writeShapes(writer: ByteWriter, shapes: readonly TileShape[], isClosed: boolean): void {
  let cursor = ORIGIN;
  writer.writeVarint(shapes.length);
  for (const shape of shapes) {
    writer.writeVarint(shape.length);
    for (const point of shape) {
      writer.writeVarint(encodeDelta(point[0] - cursor[0], point[1] - cursor[1]));
      cursor = point;
    }
    // SVG's "z" returns the current point to the start of the ring.
    if (isClosed) cursor = shape[0] ?? cursor;
  }
}

function readPath(reader: ByteReader, isClosed: boolean): string {
  const parts = [];
  for (let shapeCount = reader.readVarint(); shapeCount > 0; shapeCount--) {
    const pointCount = reader.readVarint();
    parts.push('m', formatDelta(reader.readVarint()), 'l');
    for (let index = 1; index < pointCount; index++) {
      const code = reader.readVarint();
      parts.push(
        code < CACHED_DELTA_COUNT
          ? (deltaTextCache[code] ??= formatDelta(code))
          : formatDelta(code),
      );
    }
    if (isClosed) parts.push('z');
  }
  // An absolute first move keeps the path valid when it is appended to another.
  parts[0] = 'M';
  return parts.join('');
}

function writeLabel(writer: ByteWriter, label: TileLabel): void {
  writer.writeVarint(LABEL_KINDS.indexOf(label.kind));
  writer.writeText(label.text);
  writer.writeVarint(label.x);
  writer.writeVarint(label.y);
  writer.writeVarint(Math.round(label.minZoom * MIN_ZOOM_SCALE));
}

function readLabel(reader: ByteReader): TileLabel {
  const kindIndex = reader.readVarint();
  const kind = LABEL_KINDS[kindIndex];
  if (!kind) throw new Error(`Tile label has the unknown kind index ${kindIndex}.`);
  return {
    kind,
    text: reader.readText(),
    x: reader.readVarint(),
    y: reader.readVarint(),
    minZoom: reader.readVarint() / MIN_ZOOM_SCALE,
  };
}
