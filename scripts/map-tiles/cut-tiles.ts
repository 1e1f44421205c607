import geojsonvt from 'geojson-vt';

import {
  getTileZoom,
  LABEL_KINDS,
  POLYGON_LAYERS,
  TILE_BUFFER,
  TILE_EXTENTS,
  TILE_LAYERS,
  type TileAddress,
  type TileLabel,
  type TileLayer,
  type TileZoom,
} from '@/domain/map/tile';
import type { TileArchiveEntry } from '@/domain/map/tile-archive';
import type { TileShape } from '@/domain/map/tile-codec';

import { cleanLine, cleanRing } from './clean-shape';
import { projectPosition } from './geometry';
import type { MapContent, MapFeature, MapLabel } from './map-feature';

/** The largest distance, in tile units, by which simplification moves a line. */
const SIMPLIFY_TOLERANCES: Record<TileZoom, { polygons: number; lines: number }> = {
  0: { polygons: 0.8, lines: 0.8 },
  2: { polygons: 0.8, lines: 0.8 },
  4: { polygons: 0.8, lines: 1 },
  6: { polygons: 1.3, lines: 1.8 },
  8: { polygons: 2.8, lines: 6 },
};

/** A country or state label is dropped this many tile zooms after it appears. */
const REGION_LABEL_ZOOM_SPAN = 4;

/** Returns the tiles of `zoom` that have content. */
export function cutTiles({ features, labels }: MapContent, zoom: TileZoom): TileArchiveEntry[] {
  const entries = new Map<string, TileArchiveEntry & { labels: TileLabel[] }>();
  function getEntry(address: TileAddress): TileArchiveEntry & { labels: TileLabel[] } {
    const key = `${address.x}/${address.y}`;
    const entry = entries.get(key) ?? { address, shapes: {}, labels: [] };
    entries.set(key, entry);
    return entry;
  }

  const visibleFeatures = features.filter(
    ({ minTileZoom, maxTileZoom = zoom }) => minTileZoom <= zoom && zoom <= maxTileZoom,
  );
  for (const layer of TILE_LAYERS) {
    for (const { address, shapes } of cutLayer(visibleFeatures, layer, zoom)) {
      getEntry(address).shapes[layer] = shapes;
    }
  }

  const visibleLabels = labels
    .map((label) => ({ ...label, minViewZoom: Math.round(label.minViewZoom * 10) / 10 }))
    .filter((label) => isLabelVisible(label, zoom))
    .sort(compareLabelPriority);
  for (const label of visibleLabels) {
    const { address, tileLabel } = locateLabel(label, zoom);
    getEntry(address).labels.push(tileLabel);
  }
  return [...entries.values()];
}

function cutLayer(
  features: MapFeature[],
  layer: TileLayer,
  zoom: TileZoom,
): { address: TileAddress; shapes: TileShape[] }[] {
  const isPolygonLayer = POLYGON_LAYERS.includes(layer);
  const tileIndex = geojsonvt(
    {
      type: 'FeatureCollection',
      features: features
        .filter((feature) => feature.layer === layer)
        .map(({ geometry }) => ({ type: 'Feature', geometry, properties: null })),
    },
    {
      // geojson-vt does not simplify the tiles of maxZoom.
      maxZoom: zoom + 1,
      indexMaxZoom: zoom,
      indexMaxPoints: 0,
      extent: TILE_EXTENTS[zoom],
      buffer: TILE_BUFFER,
      tolerance: SIMPLIFY_TOLERANCES[zoom][isPolygonLayer ? 'polygons' : 'lines'],
    },
  );
  return listAddresses(zoom)
    .map((address) => {
      const shapes = (tileIndex.getTile(zoom, address.x, address.y)?.features ?? [])
        // The published type describes point features; lines and polygons nest one level deeper.
        .flatMap(({ geometry }) => geometry as unknown as TileShape[])
        .map((shape) => (isPolygonLayer ? cleanRing(shape, address) : cleanLine(shape)))
        .filter((shape) => shape !== null);
      return { address, shapes };
    })
    .filter(({ shapes }) => shapes.length > 0);
}

function listAddresses(zoom: TileZoom): TileAddress[] {
  const gridSize = 2 ** zoom;
  return Array.from({ length: gridSize ** 2 }, (_, index) => ({
    zoom,
    x: index % gridSize,
    y: Math.floor(index / gridSize),
  }));
}

function isLabelVisible({ kind, minViewZoom }: MapLabel, zoom: TileZoom): boolean {
  const minTileZoom = getTileZoom(minViewZoom);
  const isRegion = kind === 'country' || kind === 'state';
  return zoom >= minTileZoom && (!isRegion || zoom <= minTileZoom + REGION_LABEL_ZOOM_SPAN);
}

function compareLabelPriority(a: MapLabel, b: MapLabel): number {
  return a.minViewZoom - b.minViewZoom || LABEL_KINDS.indexOf(a.kind) - LABEL_KINDS.indexOf(b.kind);
}

function locateLabel(
  { kind, text, position, minViewZoom }: MapLabel,
  zoom: TileZoom,
): { address: TileAddress; tileLabel: TileLabel } {
  const extent = TILE_EXTENTS[zoom];
  const [worldX, worldY] = projectPosition(position);
  const x = Math.floor(worldX * 2 ** zoom * extent);
  const y = Math.floor(worldY * 2 ** zoom * extent);
  return {
    address: { zoom, x: Math.floor(x / extent), y: Math.floor(y / extent) },
    tileLabel: { kind, text, x: x % extent, y: y % extent, minZoom: minViewZoom },
  };
}
