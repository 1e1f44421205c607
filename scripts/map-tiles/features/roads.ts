import type { Feature, Geometry } from 'geojson';

import type { TileZoom } from '@/domain/map/tile';

import type { MapContent, MapFeature } from '../map-feature';
import { readNaturalEarth } from '../sources';

interface RoadProperties {
  type: string;
  scalerank: number;
}

interface WorldRoadProperties extends RoadProperties {
  sov_a3: string | null;
  expressway: number;
}

const EXCLUDED_TYPE_PATTERN = /Ferry|Winter|Trail/;
const MAJOR_TYPES = ['Major Highway', 'Beltway', 'Freeway', 'Tollway'];
/** From tile zoom 6, the denser North American file replaces the world file in these countries. */
const NORTH_AMERICAN_COUNTRIES = ['USA', 'CAN', 'MEX'];
const MAX_OVERVIEW_SCALE_RANK = 4;
const MAX_REGIONAL_SCALE_RANK = 8;

export async function buildRoads(naturalEarthDirectory: string): Promise<MapContent> {
  const world = await readNaturalEarth<WorldRoadProperties>(
    naturalEarthDirectory,
    'cultural/ne_10m_roads',
  );
  const northAmerica = await readNaturalEarth<RoadProperties>(
    naturalEarthDirectory,
    'cultural/ne_10m_roads_north_america',
  );
  const features = [
    ...world.filter(isDrivable).map(createWorldRoad),
    ...northAmerica.filter(isDrivable).map(createNorthAmericanRoad),
  ];
  return { features, labels: [] };
}

function isDrivable({ properties }: Feature<Geometry, RoadProperties>): boolean {
  return !EXCLUDED_TYPE_PATTERN.test(properties.type);
}

function createWorldRoad({
  geometry,
  properties,
}: Feature<Geometry, WorldRoadProperties>): MapFeature {
  const isMajor = MAJOR_TYPES.includes(properties.type) || properties.expressway === 1;
  return {
    layer: isMajor ? 'majorRoads' : 'minorRoads',
    geometry,
    minTileZoom:
      properties.scalerank <= MAX_OVERVIEW_SCALE_RANK ? 4 : getDetailTileZoom(properties, isMajor),
    maxTileZoom: NORTH_AMERICAN_COUNTRIES.includes(properties.sov_a3 ?? '') ? 4 : undefined,
  };
}

function createNorthAmericanRoad({
  geometry,
  properties,
}: Feature<Geometry, RoadProperties>): MapFeature {
  const isMajor = MAJOR_TYPES.includes(properties.type);
  return {
    layer: isMajor ? 'majorRoads' : 'minorRoads',
    geometry,
    minTileZoom: getDetailTileZoom(properties, isMajor),
  };
}

function getDetailTileZoom({ scalerank }: RoadProperties, isMajor: boolean): TileZoom {
  return isMajor || scalerank <= MAX_REGIONAL_SCALE_RANK ? 6 : 8;
}
