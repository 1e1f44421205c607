import { getWorldSize, type Camera, type Size } from './camera';
import type { Point } from './projection';
import { getTileZoom, TILE_EXTENTS, type Tile, type TileAddress } from './tile';

/** A tile's position: its north-west corner, in dp from the viewport's top left corner. */
interface TilePlacement extends Point {
  /** Unlike `address`, it differs between copies of a tile on both sides of the date line. */
  key: string;
  address: TileAddress;
  /** In dp per tile unit. */
  scale: number;
}

interface PlacedTile extends TilePlacement {
  tile: Tile;
}

/** Everything that one drawing of the map shows. */
export interface MapFrame {
  camera: Camera;
  viewport: Size;
  /** The drawn area, which has the same center as `viewport`. */
  canvas: Size;
  tiles: PlacedTile[];
}

/** Returns the tiles that cover `canvas`. */
export function listTilePlacements(camera: Camera, viewport: Size, canvas: Size): TilePlacement[] {
  const zoom = getTileZoom(camera.zoom);
  const gridSize = 2 ** zoom;
  const tileSize = getWorldSize(camera.zoom) / gridSize;
  const centerColumn = camera.x * gridSize;
  const centerRow = camera.y * gridSize;
  const columns = listGridIndexes(centerColumn, canvas.width / tileSize);
  const rows = listGridIndexes(centerRow, canvas.height / tileSize);

  return rows
    .filter((row) => row >= 0 && row < gridSize)
    .flatMap((row) =>
      columns.map((column) => ({
        key: `${zoom}/${column}/${row}`,
        address: { zoom, x: ((column % gridSize) + gridSize) % gridSize, y: row },
        x: viewport.width / 2 + (column - centerColumn) * tileSize,
        y: viewport.height / 2 + (row - centerRow) * tileSize,
        scale: tileSize / TILE_EXTENTS[zoom],
      })),
    );
}

function listGridIndexes(center: number, span: number): number[] {
  const firstIndex = Math.floor(center - span / 2);
  const indexCount = Math.ceil(center + span / 2) - firstIndex;
  return Array.from({ length: indexCount }, (_, offset) => firstIndex + offset);
}
