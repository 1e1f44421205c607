import { group } from 'd3-array';

import { getAreaKm2, getCentroid, type Polygon, type Position } from '../geometry';
import { PositionIndex } from '../position-index';
import { findSpanningTrees, type Edge } from '../spanning-forest';
import { unionWithChannels, type Channel } from '../union-polygons';
import { getDetailLevel } from './detail-level';

/** `start` and `end` index the two polygons, and `channel` spans the gap between them. */
interface Gap extends Edge {
  channel: Channel;
}

const MAX_GAP_KM = 2.7;
/** A larger polygon is wide enough to be whole, so its neighbors are separate lakes. */
const MAX_FRAGMENT_AREA_KM2 = 150;
/** A group with less area, or without one fragment this large, is more likely a group of ponds. */
const MIN_JOINED_AREA_KM2 = 8;
const MIN_LARGEST_FRAGMENT_AREA_KM2 = 3;
/** In a lake district, such as central Minnesota, adjacent polygons are usually separate lakes. */
const LAKE_DISTRICT = { radiusKm: 30, minLakeCount: 34, marginKm: 20 };

/** The OpenStreetMap extract breaks a lake wherever it is narrow. This reconnects the fragments. */
export function joinLakeFragments(lakes: Polygon[]): Polygon[] {
  const candidates = findFragmentCandidates(lakes);
  const groups = findSpanningTrees(listGaps(candidates))
    .map((gaps) => ({
      fragments: [...new Set(gaps.flatMap(({ start, end }) => [start, end]))].map(
        (index) => candidates[index] as Polygon,
      ),
      channels: gaps.map(({ channel }) => channel),
    }))
    .filter(({ fragments }) => isLargeEnough(fragments));
  const joinedFragments = new Set(groups.flatMap(({ fragments }) => fragments));
  return [
    ...lakes.filter((lake) => !joinedFragments.has(lake)),
    ...groups.flatMap(({ fragments, channels }) => unionWithChannels(fragments, channels)),
  ];
}

/** Other detail levels omit small lakes, so a lake district cannot be recognized there. */
function findFragmentCandidates(lakes: Polygon[]): Polygon[] {
  const { radiusKm, minLakeCount, marginKm } = LAKE_DISTRICT;
  const detailedLakes = lakes.filter((lake) => getDetailLevel(getCentroid(lake)) === 'high');
  const centroids = detailedLakes.map(getCentroid);
  const lakeIndex = new PositionIndex(centroids);
  const districtIndex = new PositionIndex(
    centroids.filter(
      (centroid) => lakeIndex.findNeighbors(centroid, radiusKm).length >= minLakeCount,
    ),
  );
  return detailedLakes.filter(
    (lake) =>
      getAreaKm2(lake) <= MAX_FRAGMENT_AREA_KM2 &&
      districtIndex.findNeighbors(getCentroid(lake), marginKm).length === 0,
  );
}

/** Lists the shortest gap, up to MAX_GAP_KM, between the vertices of each pair of polygons. */
function listGaps(polygons: Polygon[]): Gap[] {
  const vertices = new PositionIndex(polygons.flatMap(([exterior]) => exterior));
  const polygonIndexes = polygons.flatMap(([exterior], index) => exterior.map(() => index));
  function listVertexGaps(vertex: Position, start: number): Gap[] {
    return vertices
      .findNeighbors(vertex, MAX_GAP_KM)
      .map(({ index, position, distanceKm }): Gap => {
        const end = polygonIndexes[index] as number;
        return { start, end, lengthKm: distanceKm, channel: [vertex, position] };
      })
      .filter(({ end }) => end > start);
  }
  return polygons.flatMap(([exterior], start) =>
    keepShortestGaps(exterior.flatMap((vertex) => listVertexGaps(vertex, start))),
  );
}

function keepShortestGaps(gaps: Gap[]): Gap[] {
  return [...group(gaps, ({ end }) => end).values()].map((pairGaps) =>
    pairGaps.reduce((shortest, gap) => (gap.lengthKm < shortest.lengthKm ? gap : shortest)),
  );
}

function isLargeEnough(fragments: Polygon[]): boolean {
  const areasKm2 = fragments.map(getAreaKm2);
  return (
    areasKm2.reduce((sum, areaKm2) => sum + areaKm2) >= MIN_JOINED_AREA_KM2 &&
    Math.max(...areasKm2) >= MIN_LARGEST_FRAGMENT_AREA_KM2
  );
}
