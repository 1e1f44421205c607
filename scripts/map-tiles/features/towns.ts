import Flatbush from 'flatbush';

import { getWorldSizeDp, projectPosition } from '../geometry';
import type { MapContent, MapLabel } from '../map-feature';
import { readGeoNamesPlaces, type GeoNamesPlace } from '../sources';

/** GeoNames codes of neighborhoods and of historical, abandoned and destroyed places. */
const EXCLUDED_FEATURE_CODES = ['PPLX', 'PPLH', 'PPLQ', 'PPLW', 'PPLCH'];
const MIN_CITY_POPULATION = 100_000;
const LABEL_SPACING_DP = { x: 72, y: 40 };
const FIRST_VIEW_ZOOM = 3;
/** A place whose label still collides at this view zoom is omitted. */
const LAST_VIEW_ZOOM = 10.5;
const VIEW_ZOOM_STEP = 0.5;
/** The population that a place needs at FIRST_VIEW_ZOOM, and its divisor for each further zoom. */
const FIRST_MIN_POPULATION = 3_000_000;
const POPULATION_DIVISOR = 6;
/** From this view zoom only spacing counts, since GeoNames gives some places no population. */
const ANY_POPULATION_VIEW_ZOOM = 8;

/**
 * Gives each place the first view zoom at which no labeled place is within LABEL_SPACING_DP,
 * largest first. An isolated village therefore appears before a larger suburb.
 */
export function buildTowns(): MapContent {
  const places = readGeoNamesPlaces()
    .filter(({ featureCode }) => !EXCLUDED_FEATURE_CODES.includes(featureCode))
    .sort((a, b) => b.population - a.population || a.cityId - b.cityId);
  const spatialIndex = new Flatbush(places.length);
  for (const place of places) {
    const [x, y] = projectPosition(place.loc.coordinates);
    spatialIndex.add(x, y, x, y);
  }
  spatialIndex.finish();

  const labelsByIndex = new Map<number, MapLabel>();
  for (let viewZoom = FIRST_VIEW_ZOOM; viewZoom <= LAST_VIEW_ZOOM; viewZoom += VIEW_ZOOM_STEP) {
    const spacingX = LABEL_SPACING_DP.x / getWorldSizeDp(viewZoom);
    const spacingY = LABEL_SPACING_DP.y / getWorldSizeDp(viewZoom);
    for (const [index, place] of places.entries()) {
      if (place.population < getMinPopulation(viewZoom)) break;
      if (labelsByIndex.has(index)) continue;
      const [x, y] = projectPosition(place.loc.coordinates);
      const neighbors = spatialIndex.search(x - spacingX, y - spacingY, x + spacingX, y + spacingY);
      if (!neighbors.some((neighbor) => labelsByIndex.has(neighbor)))
        labelsByIndex.set(index, createLabel(place, viewZoom));
    }
  }
  return { features: [], labels: [...labelsByIndex.values()] };
}

function getMinPopulation(viewZoom: number): number {
  if (viewZoom >= ANY_POPULATION_VIEW_ZOOM) return 0;
  return FIRST_MIN_POPULATION / POPULATION_DIVISOR ** (viewZoom - FIRST_VIEW_ZOOM);
}

function createLabel(place: GeoNamesPlace, minViewZoom: number): MapLabel {
  return {
    kind: place.population >= MIN_CITY_POPULATION ? 'city' : 'town',
    text: place.name,
    position: place.loc.coordinates,
    minViewZoom,
  };
}
