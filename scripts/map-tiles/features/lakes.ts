import {
  findCentralPosition,
  findLargestPolygon,
  getAreaKm2,
  getBounds,
  getViewZoomForSize,
  listPolygons,
  smoothRing,
  type Polygon,
} from '../geometry';
import type { MapContent, MapLabel } from '../map-feature';
import { readNaturalEarth, readOsmPolygons } from '../sources';
import { getDetailLevel, type DetailLevel } from './detail-level';
import { joinLakeFragments } from './join-lake-fragments';
import { isCutPolygon, mergeLakes } from './merge-lakes';
import { createPolygonFeature } from './polygon-feature';

interface LakeProperties {
  name: string | null;
  /** The name for display, where the lake has one. */
  label?: string | null;
}

const MIN_LAKE_AREAS_KM2: Record<DetailLevel, number> = { high: 0.5, medium: 3, low: 20 };
/** Excludes the two halves of the Caspian Sea, which the coast already draws in one piece. */
const MAX_CUT_LAKE_AREA_KM2 = 100_000;
/** Many reservoirs are mapped as river. Smaller river polygons are only scattered fragments. */
const MIN_RIVER_AREA_KM2 = 5;

const MIN_LAKE_SIDE_DP = 2.5;
const MIN_LABELED_LAKE_SIDE_DP = 12;
const LAKE_LABEL_VIEW_ZOOMS = { min: 4, max: 9 };
/** The limit of each smoothing pass, about 700 m and 350 m. */
const CORNER_CUTS_DEGREES = [0.006, 0.003];

export async function buildLakes(naturalEarthDirectory: string): Promise<MapContent> {
  const naturalEarthLakes = await readNaturalEarth<LakeProperties>(
    naturalEarthDirectory,
    'physical/ne_10m_lakes',
  );
  const osmLakes = [
    ...readOsmPolygons('lakes').filter(isUsableOsmLake),
    ...readOsmPolygons('rivers').filter((river) => getAreaKm2(river) >= MIN_RIVER_AREA_KM2),
  ];
  const lakes = mergeLakes(
    naturalEarthLakes.flatMap(({ geometry }) => listPolygons(geometry)),
    osmLakes,
  );
  return {
    features: joinLakeFragments(lakes.map(smoothPolygon)).map((lake) =>
      createPolygonFeature('lakes', lake, MIN_LAKE_SIDE_DP),
    ),
    labels: naturalEarthLakes.flatMap(({ geometry, properties }) => {
      const name = properties.label || properties.name;
      return name ? createLakeLabel(findLargestPolygon(listPolygons(geometry)), name) : [];
    }),
  };
}

function isUsableOsmLake(lake: Polygon): boolean {
  const areaKm2 = getAreaKm2(lake);
  return (
    areaKm2 >= getMinAreaKm2(lake) && (areaKm2 <= MAX_CUT_LAKE_AREA_KM2 || !isCutPolygon(lake))
  );
}

function getMinAreaKm2(polygon: Polygon): number {
  const [west, south] = getBounds(polygon);
  return MIN_LAKE_AREAS_KM2[getDetailLevel([west, south])];
}

/** Both sources have vertices about 2 km apart, which would draw as triangles and spikes. */
function smoothPolygon(polygon: Polygon): Polygon {
  return polygon.map((ring) => CORNER_CUTS_DEGREES.reduce(smoothRing, ring)) as Polygon;
}

function createLakeLabel(polygon: Polygon, name: string): MapLabel {
  const { min, max } = LAKE_LABEL_VIEW_ZOOMS;
  const viewZoom = getViewZoomForSize(polygon, MIN_LABELED_LAKE_SIDE_DP);
  return {
    kind: 'lake',
    text: name.replace(/\s+/g, ' ').replace(' Of The ', ' of the '),
    position: findCentralPosition(polygon),
    minViewZoom: Math.min(Math.max(viewZoom, min), max),
  };
}
