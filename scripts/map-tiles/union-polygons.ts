import ClipperLib from 'clipper-lib';

import { getKmPerDegree, type Polygon, type Position, type Ring } from './geometry';

export type Channel = [start: Position, end: Position];

/** Clipper computes with integers, here in meters. */
const METERS_PER_KM = 1000;
const CHANNEL_HALF_WIDTH_METERS = 300;
const CLOSING_RADIUS_METERS = 400;
const ARC_TOLERANCE_METERS = 20;
const MITER_LIMIT = 2;

/** Unites nearby `polygons` and `channels`, then rounds the joints by a morphological closing. */
export function unionWithChannels(polygons: Polygon[], channels: Channel[]): Polygon[] {
  const [[, lat]] = channels[0] as Channel;
  const [lonKm, latKm] = getKmPerDegree(lat);
  const [scaleX, scaleY] = [lonKm * METERS_PER_KM, latKm * METERS_PER_KM];

  function convertToPath(line: Position[]): ClipperLib.Path {
    return line.map(([x, y]) => ({ X: Math.round(x * scaleX), Y: Math.round(y * scaleY) }));
  }
  function convertToRing(path: ClipperLib.Path): Ring {
    return [...path, ...path.slice(0, 1)].map(({ X, Y }) => [X / scaleX, Y / scaleY]);
  }

  const { jtRound } = ClipperLib.JoinType;
  const { etClosedPolygon, etOpenRound } = ClipperLib.EndType;
  const shores = polygons.flatMap((polygon) => polygon.map(convertToPath).map(orientPath));
  const dilatedPaths = [
    ...offsetPaths(shores, etClosedPolygon, CLOSING_RADIUS_METERS),
    ...offsetPaths(
      channels.map(convertToPath),
      etOpenRound,
      CHANNEL_HALF_WIDTH_METERS + CLOSING_RADIUS_METERS,
    ),
  ];
  const union = ClipperLib.Clipper.SimplifyPolygons(
    dilatedPaths,
    ClipperLib.PolyFillType.pftNonZero,
  );

  const erosion = new ClipperLib.ClipperOffset(MITER_LIMIT, ARC_TOLERANCE_METERS);
  const tree = new ClipperLib.PolyTree();
  erosion.AddPaths(union, jtRound, etClosedPolygon);
  erosion.Execute(tree, -CLOSING_RADIUS_METERS);
  return ClipperLib.JS.PolyTreeToExPolygons(tree).map(({ outer, holes }) => [
    convertToRing(outer),
    ...holes.map(convertToRing),
  ]);
}

/** Clipper tells a hole from the exterior, at `ringIndex` 0, by its orientation. */
function orientPath(path: ClipperLib.Path, ringIndex: number): ClipperLib.Path {
  return ClipperLib.Clipper.Orientation(path) === (ringIndex === 0) ? path : path.toReversed();
}

function offsetPaths(
  paths: ClipperLib.Paths,
  endType: ClipperLib.EndType,
  distanceMeters: number,
): ClipperLib.Paths {
  const offset = new ClipperLib.ClipperOffset(MITER_LIMIT, ARC_TOLERANCE_METERS);
  const result: ClipperLib.Paths = [];
  offset.AddPaths(paths, ClipperLib.JoinType.jtRound, endType);
  offset.Execute(result, distanceMeters);
  return result;
}
