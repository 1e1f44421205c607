/**
 * Web Mercator vector tiles. A tile zoom has 2^zoom by 2^zoom tiles, counted from the north-west.
 * At a view zoom, which may be fractional, the world is 256 * 2^viewZoom dp wide.
 */
export const TILE_ZOOMS = [0, 2, 4, 6, 8] as const;
export type TileZoom = (typeof TILE_ZOOMS)[number];

/** The view zoom from which a tile zoom is drawn, until the next one takes over. */
export const MIN_VIEW_ZOOMS: Record<TileZoom, number> = { 0: 0, 2: 3, 4: 5, 6: 7, 8: 9 };

/** The largest useful view zoom: one tile unit is 2 dp. */
export const MAX_VIEW_ZOOM = 12;

/** The side of a tile in tile units. The origin is its north-west corner, and y runs south. */
export const TILE_EXTENTS: Record<TileZoom, number> = {
  0: 1024,
  2: 1024,
  4: 1024,
  6: 1024,
  8: 2048,
};

/**
 * Geometry is cut this many tile units outside the tile. Clip each tile to its extent when drawing:
 * the cut edges of polygons then stay hidden, so their outlines show no seams.
 */
export const TILE_BUFFER = 8;

/** In drawing order, over a background of sea. */
export const TILE_LAYERS = [
  'land',
  'counties',
  'rivers',
  'lakes',
  'minorRoads',
  'majorRoads',
  'states',
  'countries',
] as const;
export type TileLayer = (typeof TILE_LAYERS)[number];

/** These layers hold closed rings, filled by TILE_FILL_RULE. The others hold lines. */
export const POLYGON_LAYERS: readonly TileLayer[] = ['land', 'lakes'];
export const TILE_FILL_RULE = 'nonzero';

/** A city or town is a point. The other kinds name the area around their anchor. */
export const LABEL_KINDS = ['country', 'state', 'city', 'lake', 'town', 'county'] as const;
export type LabelKind = (typeof LABEL_KINDS)[number];

/** `x` and `y` are integers from 0 to 2^zoom - 1. Wrap `x` across the antimeridian first. */
export interface TileAddress {
  zoom: TileZoom;
  x: number;
  y: number;
}

export interface TileLabel {
  kind: LabelKind;
  text: string;
  /** The anchor in tile units. It lies inside the tile, so no other tile repeats the label. */
  x: number;
  y: number;
  /** The view zoom from which the label is shown, in steps of 0.1. Lower takes priority. */
  minZoom: number;
}

/** Open sea has no paths. An inland tile has a `land` square that includes the buffer. */
export interface Tile {
  /** SVG path data in tile units; '' for an empty layer. */
  paths: Record<TileLayer, string>;
  /** In priority order. A stable sort by `minZoom` merges the labels of several tiles. */
  labels: TileLabel[];
}

export function getTileZoom(viewZoom: number): TileZoom {
  return TILE_ZOOMS.findLast((zoom) => MIN_VIEW_ZOOMS[zoom] <= viewZoom) ?? 0;
}
