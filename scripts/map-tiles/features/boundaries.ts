import type { Feature, FeatureCollection, Geometry } from 'geojson';
import { feature, mesh } from 'topojson-client';
import { topology } from 'topojson-server';
import type { GeometryCollection, GeometryObject, Topology } from 'topojson-specification';

import { getTileZoom } from '@/domain/map/tile';

import {
  findLabelPosition,
  findLargestPolygon,
  getViewZoomForSize,
  listPolygons,
} from '../geometry';
import type { MapContent, MapFeature, MapLabel } from '../map-feature';
import { readNaturalEarth, readUsAtlas } from '../sources';

interface CountryProperties {
  NAME: string;
  NAME_EN: string;
  LABEL_X: number;
  LABEL_Y: number;
  MIN_LABEL: number;
}

interface StateProperties {
  name: string | null;
  adm0_a3: string;
  min_zoom: number;
}

const MAX_COUNTRY_NAME_LENGTH = 20;
const STATE_LABEL = { minSideDp: 40, minViewZoom: 3.5 };
const COUNTY_LABEL = { minSideDp: 70, minViewZoom: 7.5 };
/** The smallest areas get their label by this view zoom, whatever their size. */
const MAX_LABEL_VIEW_ZOOM = 11;
/** Divisions that Natural Earth shows only from this zoom are the size of a county. */
const COUNTY_SIZED_MIN_ZOOM = 8.5;

export async function buildCountries(naturalEarthDirectory: string): Promise<MapContent> {
  const borders = await readNaturalEarth(
    naturalEarthDirectory,
    'cultural/ne_10m_admin_0_boundary_lines_land',
  );
  const countries = await readNaturalEarth<CountryProperties>(
    naturalEarthDirectory,
    'cultural/ne_10m_admin_0_countries',
  );
  return {
    features: borders.map(({ geometry }) => ({ layer: 'countries', geometry, minTileZoom: 0 })),
    labels: countries.map(({ properties }) => ({
      kind: 'country',
      // NAME abbreviates ("S. Sudan"), and NAME_EN can be formal ("People's Republic of China").
      text: [properties.NAME_EN, properties.NAME].find(isShortName) ?? properties.NAME_EN,
      position: [properties.LABEL_X, properties.LABEL_Y],
      minViewZoom: Math.max(properties.MIN_LABEL - 1, 0),
    })),
  };
}

export async function buildStates(naturalEarthDirectory: string): Promise<MapContent> {
  const states = await readNaturalEarth<StateProperties>(
    naturalEarthDirectory,
    'cultural/ne_10m_admin_1_states_provinces_lakes',
  );
  const countryCodes = new Set(states.map(({ properties }) => properties.adm0_a3));
  const contents = [...countryCodes].map((countryCode) =>
    buildCountryDivisions(states.filter(({ properties }) => properties.adm0_a3 === countryCode)),
  );
  return {
    features: contents.flatMap(({ features }) => features),
    labels: contents.flatMap(({ labels }) => labels),
  };
}

/** US state lines come from the same source as the county lines, so that the two meet. */
export function buildUsCounties(): MapContent {
  const atlas = readUsAtlas();
  const { counties, states } = atlas.objects;
  const countyLines = mesh(
    atlas,
    counties,
    (a, b) => a !== b && getStateCode(a) === getStateCode(b),
  );
  return {
    features: [
      { layer: 'states', geometry: mesh(atlas, states, (a, b) => a !== b), minTileZoom: 2 },
      { layer: 'counties', geometry: countyLines, minTileZoom: 6 },
    ],
    labels: feature(atlas, counties).features.flatMap(({ geometry, properties }) =>
      createAreaLabels('county', properties.name, geometry),
    ),
  };
}

function buildCountryDivisions(divisions: Feature<Geometry, StateProperties>[]): MapContent {
  const minZoom = Math.min(...divisions.map(({ properties }) => properties.min_zoom));
  const isCountySized = minZoom >= COUNTY_SIZED_MIN_ZOOM;
  const labels = divisions
    .flatMap(({ geometry, properties }) =>
      createAreaLabels(isCountySized ? 'county' : 'state', properties.name, geometry),
    )
    .map((label) => ({ ...label, minViewZoom: Math.max(label.minViewZoom, minZoom - 1) }));
  if (divisions[0]?.properties.adm0_a3 === 'USA') return { features: [], labels };

  const collection: FeatureCollection = { type: 'FeatureCollection', features: divisions };
  const divisionTopology = topology({ divisions: collection });
  const lines: MapFeature = {
    layer: isCountySized ? 'counties' : 'states',
    geometry: mesh(
      divisionTopology as Topology,
      divisionTopology.objects.divisions as GeometryCollection,
      (a, b) => a !== b,
    ),
    minTileZoom: isCountySized ? 6 : getTileZoom(Math.max(minZoom - 1, STATE_LABEL.minViewZoom)),
  };
  return { features: [lines], labels };
}

/** Returns no label for an area without a name or a polygon. */
function createAreaLabels(
  kind: 'state' | 'county',
  text: string | null,
  geometry: Geometry,
): MapLabel[] {
  const polygons = listPolygons(geometry);
  if (!text || polygons.length === 0) return [];
  const polygon = findLargestPolygon(polygons);
  const { minSideDp, minViewZoom } = kind === 'state' ? STATE_LABEL : COUNTY_LABEL;
  const viewZoom = Math.min(getViewZoomForSize(polygon, minSideDp), MAX_LABEL_VIEW_ZOOM);
  return [
    {
      kind,
      text,
      position: findLabelPosition(polygon),
      minViewZoom: Math.max(viewZoom, minViewZoom),
    },
  ];
}

function isShortName(name: string): boolean {
  return name.length <= MAX_COUNTRY_NAME_LENGTH;
}

/** A county's id is its FIPS code, which starts with the two digits of its state. */
function getStateCode(county: GeometryObject): string {
  return String(county.id).slice(0, 2);
}
