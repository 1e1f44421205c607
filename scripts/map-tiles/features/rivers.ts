import type { TileZoom } from '@/domain/map/tile';

import { getAreaKm2, getCentroid, listLines, smoothLine, type Position } from '../geometry';
import type { MapContent, MapFeature } from '../map-feature';
import { PositionIndex } from '../position-index';
import { readNaturalEarth, readOsmPolygons } from '../sources';
import { getDetailLevel } from './detail-level';
import { traceRivers } from './trace-rivers';

/** An OpenStreetMap fragment this near a Natural Earth river is part of that river. */
const MAIN_RIVER_DISTANCE_KM = 4;
const MAX_CONFLUENCE_DISTANCE_KM = 7;
/** The limit of each smoothing pass, about 1,300 m and 650 m. */
const CORNER_CUTS_DEGREES = [0.012, 0.006];

export async function buildRivers(naturalEarthDirectory: string): Promise<MapContent> {
  const mainRivers = await readNaturalEarth<{ scalerank: number }>(
    naturalEarthDirectory,
    'physical/ne_10m_rivers_lake_centerlines',
  );
  const mainFeatures = mainRivers.map(({ geometry, properties }): MapFeature => ({
    layer: 'rivers',
    geometry,
    minTileZoom: getMinTileZoom(properties.scalerank),
  }));
  const mainLines = mainRivers.flatMap(({ geometry }) => listLines(geometry));
  const tributaryFeatures = buildTributaries(mainLines).map((coordinates): MapFeature => ({
    layer: 'rivers',
    geometry: { type: 'LineString', coordinates },
    minTileZoom: 6,
  }));
  return { features: [...mainFeatures, ...tributaryFeatures], labels: [] };
}

function buildTributaries(mainLines: Position[][]): Position[][] {
  const mainVertices = new PositionIndex(mainLines.flat());
  const centroids = readOsmPolygons('rivers')
    .filter((fragment) => getAreaKm2(fragment) > 0)
    .map(getCentroid)
    .filter((centroid) => getDetailLevel(centroid) !== 'low')
    .filter(
      (centroid) => mainVertices.findNeighbors(centroid, MAIN_RIVER_DISTANCE_KM).length === 0,
    );
  return traceRivers(centroids)
    .map((line) => extendToMainRiver(line, mainVertices))
    .map((line) => CORNER_CUTS_DEGREES.reduce(smoothLine, line));
}

/** Restores the confluence, whose fragments were left out as part of the main river. */
function extendToMainRiver(line: Position[], mainVertices: PositionIndex): Position[] {
  const [start, end] = [line[0], line.at(-1)].map(
    (endpoint) => mainVertices.findNeighbors(endpoint as Position, MAX_CONFLUENCE_DISTANCE_KM)[0],
  );
  if (start && start.distanceKm <= (end?.distanceKm ?? Infinity)) return [start.position, ...line];
  return end ? [...line, end.position] : line;
}

function getMinTileZoom(scaleRank: number): TileZoom {
  return scaleRank <= 4 ? 2 : 4;
}
