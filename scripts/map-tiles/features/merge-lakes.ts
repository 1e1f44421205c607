import Flatbush from 'flatbush';

import {
  containsPosition,
  findLabelPosition,
  getAreaKm2,
  getBounds,
  projectPosition,
  type Polygon,
  type Position,
} from '../geometry';

/** An OpenStreetMap polygon with this share of a Natural Earth lake's area is the whole lake. */
const MIN_WHOLE_AREA_RATIO = 0.75;
/** The two sources disagree by about this much, so a polygon this near a lake is part of it. */
const MATCH_DISTANCE_DEGREES = 0.008;
const MATCH_OFFSETS: Position[] = [
  [0, 0],
  [MATCH_DISTANCE_DEGREES, 0],
  [-MATCH_DISTANCE_DEGREES, 0],
  [0, MATCH_DISTANCE_DEGREES],
  [0, -MATCH_DISTANCE_DEGREES],
];

/** The extract cuts lakes along the tile grid of zoom 5. */
const CUT_GRID_SIZE = 32;
const CUT_TOLERANCE_TILES = 0.0002;

/**
 * Draws each lake from one source. The OpenStreetMap extract has far more lakes, in more accurate
 * positions, but it breaks some into fragments. Natural Earth's outline replaces those fragments.
 */
export function mergeLakes(naturalEarthLakes: Polygon[], osmLakes: Polygon[]): Polygon[] {
  const spatialIndex = new Flatbush(osmLakes.length);
  for (const lake of osmLakes) spatialIndex.add(...getBounds(lake));
  spatialIndex.finish();

  const replacements: Polygon[] = [];
  const wholeLakes = new Set<Polygon>();
  const fragments = new Set<Polygon>();
  for (const lake of naturalEarthLakes) {
    const candidates = spatialIndex
      .search(...getBounds(lake))
      .map((index) => osmLakes[index] as Polygon);
    const wholeLake = findWholeLake(lake, candidates);
    if (wholeLake) {
      wholeLakes.add(wholeLake);
      continue;
    }
    replacements.push(lake);
    for (const candidate of candidates) {
      if (touchesPolygon(candidate, lake)) fragments.add(candidate);
    }
  }
  return [
    ...replacements,
    ...osmLakes.filter((lake) => wholeLakes.has(lake) || !fragments.has(lake)),
  ];
}

/** The outline of a cut polygon would draw a straight shore across the water. */
export function isCutPolygon(polygon: Polygon): boolean {
  const [west, south, east, north] = getBounds(polygon);
  return [...projectPosition([west, south]), ...projectPosition([east, north])]
    .map((coordinate) => coordinate * CUT_GRID_SIZE)
    .some((tiles) => Math.abs(tiles - Math.round(tiles)) < CUT_TOLERANCE_TILES);
}

function findWholeLake(lake: Polygon, candidates: Polygon[]): Polygon | undefined {
  const minAreaKm2 = MIN_WHOLE_AREA_RATIO * getAreaKm2(lake);
  const center = findLabelPosition(lake);
  return candidates.find(
    (candidate) =>
      getAreaKm2(candidate) >= minAreaKm2 && !isCutPolygon(candidate) && isNear(center, candidate),
  );
}

function touchesPolygon([exterior]: Polygon, polygon: Polygon): boolean {
  return exterior.some((position) => isNear(position, polygon));
}

function isNear([lon, lat]: Position, polygon: Polygon): boolean {
  return MATCH_OFFSETS.some(([deltaLon, deltaLat]) =>
    containsPosition(polygon, [lon + deltaLon, lat + deltaLat]),
  );
}
