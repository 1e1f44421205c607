import { getAreaKm2, getDistanceKm, listPolygons, type Polygon, type Ring } from '../geometry';
import type { MapContent, MapFeature } from '../map-feature';
import { readNaturalEarth, readOsmPolygons } from '../sources';
import { getDetailLevel } from './detail-level';
import { createPolygonFeature } from './polygon-feature';

const MIN_ISLAND_AREA_KM2 = 0.03;
const POLAR_VERTEX_SPACING_KM = 3;
const ANTIMERIDIAN_LONGITUDE = 179.999;
const MIN_ISLAND_SIDE_DP = 1;
const MIN_OVERVIEW_ISLAND_SIDE_DP = 0.25;

/** Natural Earth's generalized coast up to tile zoom 2, and OpenStreetMap's from tile zoom 4. */
export async function buildLand(naturalEarthDirectory: string): Promise<MapContent> {
  const overview = (await readNaturalEarth(naturalEarthDirectory, 'physical/ne_50m_land'))
    .flatMap(({ geometry }) => listPolygons(geometry))
    .map((polygon): MapFeature => ({
      ...createPolygonFeature('land', polygon, MIN_OVERVIEW_ISLAND_SIDE_DP),
      maxTileZoom: 2,
    }));
  const detail = readOsmPolygons('coastlines')
    .map((polygon) => polygon.map(thinPolarVertices) as Polygon)
    .filter((polygon) => getAreaKm2(polygon) >= MIN_ISLAND_AREA_KM2)
    .map((polygon) => createPolygonFeature('land', polygon, MIN_ISLAND_SIDE_DP))
    .map((feature): MapFeature =>
      feature.minTileZoom < 4 ? { ...feature, minTileZoom: 4 } : feature,
    );
  return { features: [...overview, ...detail], labels: [] };
}

/** Keeps the closing vertex, and those on the antimeridian, where two polygons must meet. */
function thinPolarVertices(ring: Ring): Ring {
  const vertices: Ring = [];
  for (const [index, vertex] of ring.entries()) {
    const previous = vertices.at(-1);
    const isRequired = index === ring.length - 1 || Math.abs(vertex[0]) >= ANTIMERIDIAN_LONGITUDE;
    const isRedundant =
      previous &&
      getDetailLevel(vertex) === 'low' &&
      getDistanceKm(previous, vertex) < POLAR_VERTEX_SPACING_KM;
    if (isRequired || !isRedundant) vertices.push(vertex);
  }
  return vertices;
}
