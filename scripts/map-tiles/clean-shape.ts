import { TILE_BUFFER, TILE_EXTENTS, type TileAddress } from '@/domain/map/tile';
import type { TilePoint, TileShape } from '@/domain/map/tile-codec';

/** Returns null when rounding to tile units left the line without length. */
export function cleanLine(line: TileShape): TileShape | null {
  const points = removeRedundantPoints(line);
  return points.length >= 2 ? points : null;
}

/** Drops the closing point. Returns null when rounding to tile units left the ring without area. */
export function cleanRing(ring: TileShape, address: TileAddress): TileShape | null {
  const points = removeRedundantPoints(ring.map((point) => moveWorldEdgeToBuffer(point, address)));
  return points.length >= 4 ? points.slice(0, -1) : null;
}

/**
 * The sources cut land at the antimeridian and the projection cuts Antarctica at its southern
 * limit. Moving those points into the buffer keeps the cuts from being outlined as coast.
 */
function moveWorldEdgeToBuffer([x, y]: TilePoint, address: TileAddress): TilePoint {
  const extent = TILE_EXTENTS[address.zoom];
  const lastIndex = 2 ** address.zoom - 1;
  const southY = address.y === lastIndex && y >= extent ? extent + TILE_BUFFER : y;
  if (address.x === 0 && x <= 0) return [-TILE_BUFFER, southY];
  if (address.x === lastIndex && x >= extent) return [extent + TILE_BUFFER, southY];
  return [x, southY];
}

/** Removes repeated points, and points on the straight line through their neighbors. */
function removeRedundantPoints(shape: TileShape): TilePoint[] {
  const points: TilePoint[] = [];
  for (const point of shape) {
    while (areCollinear(points.at(-2), points.at(-1), point)) points.pop();
    const previous = points.at(-1);
    if (previous?.[0] !== point[0] || previous[1] !== point[1]) points.push(point);
  }
  return points;
}

function areCollinear(a: TilePoint | undefined, b: TilePoint | undefined, c: TilePoint): boolean {
  if (!a || !b) return false;
  return (b[0] - a[0]) * (c[1] - a[1]) === (b[1] - a[1]) * (c[0] - a[0]);
}
