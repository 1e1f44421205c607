// The functions marked as worklets run on the UI thread during a gesture. A worklet captures the
// functions that it calls when it is defined, so each one follows its callees.
import { clamp } from '@/domain/clamp';
import { roundCoordinate } from '@/domain/coordinates/axis';
import type { Coordinates } from '@/domain/location/place';

import { projectCoordinates, unprojectPoint, type Point } from './projection';
import { MAX_VIEW_ZOOM } from './tile';

export interface Size {
  width: number;
  height: number;
}

/** The world point at the viewport's center. `x` leaves [0, 1] after crossing the date line. */
export interface Camera extends Point {
  zoom: number;
}

/** The initial zoom at known coordinates: about 430 m per dp at latitude 45. */
const SPOT_ZOOM = 8;
const WORLD_CAMERA: Camera = { x: 0.35, y: 0.42, zoom: 0 };

const WORLD_SIZE_AT_ZOOM_0 = 256;

/** Returns the side of the whole world, in dp. */
export function getWorldSize(zoom: number): number {
  'worklet';
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

/** Returns the lowest zoom at which the world fills `viewport`. */
export function getMinZoom(viewport: Size): number {
  'worklet';
  return Math.log2(Math.max(viewport.width, viewport.height) / WORLD_SIZE_AT_ZOOM_0);
}

/** Limits the zoom, and keeps the world's top and bottom edges outside `viewport`. */
export function constrainCamera(camera: Camera, viewport: Size): Camera {
  'worklet';
  const zoom = clamp(camera.zoom, getMinZoom(viewport), MAX_VIEW_ZOOM);
  const halfHeight = viewport.height / 2 / getWorldSize(zoom);
  return { x: camera.x, y: clamp(camera.y, halfHeight, 1 - halfHeight), zoom };
}

/** Moves the map by `offset` dp. */
export function panCamera(camera: Camera, offset: Point, viewport: Size): Camera {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  const x = camera.x - offset.x / worldSize;
  const y = camera.y - offset.y / worldSize;
  return constrainCamera({ x, y, zoom: camera.zoom }, viewport);
}

export function getWorldPoint(screenPoint: Point, camera: Camera, viewport: Size): Point {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: camera.x + (screenPoint.x - viewport.width / 2) / worldSize,
    y: camera.y + (screenPoint.y - viewport.height / 2) / worldSize,
  };
}

/** Changes the zoom by `zoomDelta`, keeping the world point under `focalPoint` in position. */
export function zoomCamera(
  camera: Camera,
  zoomDelta: number,
  focalPoint: Point,
  viewport: Size,
): Camera {
  'worklet';
  const zoom = clamp(camera.zoom + zoomDelta, getMinZoom(viewport), MAX_VIEW_ZOOM);
  const anchor = getWorldPoint(focalPoint, camera, viewport);
  const ratio = 2 ** (camera.zoom - zoom);
  const x = anchor.x + (camera.x - anchor.x) * ratio;
  const y = anchor.y + (camera.y - anchor.y) * ratio;
  return constrainCamera({ x, y, zoom }, viewport);
}

/** Returns the screen point of the copy of `worldPoint` that is nearest to the camera. */
export function getScreenPoint(worldPoint: Point, camera: Camera, viewport: Size): Point {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  const offsetX = worldPoint.x - camera.x;
  return {
    x: viewport.width / 2 + (offsetX - Math.round(offsetX)) * worldSize,
    y: viewport.height / 2 + (worldPoint.y - camera.y) * worldSize,
  };
}

/** Returns the transform, about the viewport's center, that turns the view `from` into `to`. */
export function getCameraTransform(
  from: Camera,
  to: Camera,
): [{ translateX: number }, { translateY: number }, { scale: number }] {
  'worklet';
  const worldSize = getWorldSize(to.zoom);
  return [
    { translateX: (from.x - to.x) * worldSize },
    { translateY: (from.y - to.y) * worldSize },
    { scale: 2 ** (to.zoom - from.zoom) },
  ];
}

export function getCenterPoint(viewport: Size): Point {
  return { x: viewport.width / 2, y: viewport.height / 2 };
}

/** Centers on `coordinates`, or shows the world when they are null. */
export function createCamera(coordinates: Coordinates | null, viewport: Size): Camera {
  const camera = coordinates
    ? { ...projectCoordinates(coordinates), zoom: SPOT_ZOOM }
    : WORLD_CAMERA;
  return constrainCamera(camera, viewport);
}

/** Returns the coordinates under `screenPoint`, rounded as the coordinate fields round them. */
export function getPinCoordinates(screenPoint: Point, camera: Camera, viewport: Size): Coordinates {
  const { lat, lon } = unprojectPoint(getWorldPoint(screenPoint, camera, viewport));
  return { lat: roundCoordinate(lat), lon: roundCoordinate(lon) };
}
