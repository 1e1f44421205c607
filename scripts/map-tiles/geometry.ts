import { polygonArea, polygonCentroid, polygonContains } from 'd3-polygon';
import type { Geometry } from 'geojson';
import polylabel from 'polylabel';

export type Position = [lon: number, lat: number];
export type Ring = Position[];
export type Polygon = [exterior: Ring, ...holes: Ring[]];
export type Bounds = [west: number, south: number, east: number, north: number];

const KM_PER_DEGREE = 111.32;
const RADIANS_PER_DEGREE = Math.PI / 180;
const WORLD_SIZE_DP = 256;
const LABEL_PRECISION_DEGREES = 0.002;

export function listPolygons(geometry: Geometry): Polygon[] {
  if (geometry.type === 'Polygon') return [geometry.coordinates as Polygon];
  if (geometry.type === 'MultiPolygon') return geometry.coordinates as Polygon[];
  if (geometry.type === 'GeometryCollection') return geometry.geometries.flatMap(listPolygons);
  throw new Error(`Expected polygons, but geometry.type is ${geometry.type}.`);
}

export function listLines(geometry: Geometry): Position[][] {
  if (geometry.type === 'LineString') return [geometry.coordinates as Position[]];
  if (geometry.type === 'MultiLineString') return geometry.coordinates as Position[][];
  throw new Error(`Expected lines, but geometry.type is ${geometry.type}.`);
}

/** Web Mercator, from 0 to 1 on both axes, with y running south. */
export function projectPosition([lon, lat]: Position): [x: number, y: number] {
  return [lon / 360 + 0.5, 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI)];
}

export function getWorldSizeDp(viewZoom: number): number {
  return WORLD_SIZE_DP * 2 ** viewZoom;
}

export function getBounds([exterior]: Polygon): Bounds {
  return exterior.reduce<Bounds>(
    ([west, south, east, north], [lon, lat]) => [
      Math.min(west, lon),
      Math.min(south, lat),
      Math.max(east, lon),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

export function expandBounds([west, south, east, north]: Bounds, marginKm: number): Bounds {
  const [lonKm, latKm] = getKmPerDegree(south);
  const [deltaLon, deltaLat] = [marginKm / lonKm, marginKm / latKm];
  return [west - deltaLon, south - deltaLat, east + deltaLon, north + deltaLat];
}

export function getKmPerDegree(lat: number): [lonKm: number, latKm: number] {
  return [KM_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE), KM_PER_DEGREE];
}

/** A planar approximation for nearby positions. */
export function getDistanceKm([startLon, startLat]: Position, [endLon, endLat]: Position): number {
  const deltaLon = (endLon - startLon) * Math.cos(startLat * RADIANS_PER_DEGREE);
  return Math.hypot(deltaLon, endLat - startLat) * KM_PER_DEGREE;
}

/** The area of the exterior ring, scaled at its middle latitude. */
export function getAreaKm2(polygon: Polygon): number {
  const [, south, , north] = getBounds(polygon);
  const longitudeScale = Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE);
  return Math.abs(polygonArea(polygon[0])) * longitudeScale * KM_PER_DEGREE ** 2;
}

/** The view zoom at which `polygon` covers as much screen as a square of side `sideDp`. */
export function getViewZoomForSize(polygon: Polygon, sideDp: number): number {
  const side = Math.sqrt(Math.abs(polygonArea(polygon[0].map(projectPosition))));
  return Math.log2(sideDp / (side * WORLD_SIZE_DP));
}

export function findLargestPolygon(polygons: Polygon[]): Polygon {
  return polygons.reduce((largest, polygon) =>
    getAreaKm2(polygon) > getAreaKm2(largest) ? polygon : largest,
  );
}

export function findLabelPosition(polygon: Polygon): Position {
  const [lon, lat] = polylabel(polygon, LABEL_PRECISION_DEGREES) as unknown as Position;
  return [lon, lat];
}

export function getCentroid([exterior]: Polygon): Position {
  return polygonCentroid(exterior);
}

/** The centroid, or the vertex nearest to it where a winding polygon does not contain it. */
export function findCentralPosition(polygon: Polygon): Position {
  const centroid = getCentroid(polygon);
  if (containsPosition(polygon, centroid)) return centroid;
  return polygon[0].reduce((nearest, vertex) =>
    getDistanceKm(centroid, vertex) < getDistanceKm(centroid, nearest) ? vertex : nearest,
  );
}

export function containsPosition([exterior, ...holes]: Polygon, position: Position): boolean {
  return (
    polygonContains(exterior, position) && !holes.some((hole) => polygonContains(hole, position))
  );
}

/** One pass of Chaikin's corner cutting. No cut is longer than `maxCutDegrees`. */
export function smoothRing(ring: Ring, maxCutDegrees: number): Ring {
  const points = cutCorners(ring, maxCutDegrees);
  return [...points, ...points.slice(0, 1)];
}

/** As `smoothRing`, but keeps both end points. */
export function smoothLine(line: Position[], maxCutDegrees: number): Position[] {
  return [...line.slice(0, 1), ...cutCorners(line, maxCutDegrees), ...line.slice(-1)];
}

function cutCorners(line: Position[], maxCutDegrees: number): Position[] {
  return line.slice(1).flatMap(([endLon, endLat], index): Position[] => {
    const [startLon, startLat] = line[index] as Position;
    const [deltaLon, deltaLat] = [endLon - startLon, endLat - startLat];
    const fraction = Math.min(0.25, maxCutDegrees / Math.hypot(deltaLon, deltaLat));
    return [
      [startLon + deltaLon * fraction, startLat + deltaLat * fraction],
      [endLon - deltaLon * fraction, endLat - deltaLat * fraction],
    ];
  });
}
