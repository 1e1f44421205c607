import * as fc from 'fast-check';

import {
  constrainCamera,
  createCamera,
  getCameraTransform,
  getCenterPoint,
  getMinZoom,
  getPinCoordinates,
  getScreenPoint,
  getWorldPoint,
  panCamera,
  zoomCamera,
} from './camera';
import { MAX_LATITUDE, projectCoordinates, unprojectPoint } from './projection';
import { MAX_VIEW_ZOOM } from './tile';

const VIEWPORT = { width: 390, height: 600 };
const MILLE_LACS = { lat: 46.24, lon: -93.65 };

const createRange = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const screenPoints = fc.record({ x: createRange(0, 390), y: createRange(0, 600) });
// The constants put the camera on the date line and against the latitude limit.
const cameras = fc
  .record({
    x: fc.oneof(createRange(-2, 3), fc.constantFrom(0, 1)),
    y: fc.oneof(createRange(0, 1), fc.constantFrom(0, 1)),
    zoom: fc.integer({ min: 0, max: MAX_VIEW_ZOOM * 10 }).map((tenths) => tenths / 10),
  })
  .map((camera) => constrainCamera(camera, VIEWPORT));

test('projects to the Web Mercator tile grid', () => {
  const { x, y } = projectCoordinates({ lat: 51.5074, lon: -0.1278 });

  expect([Math.floor(x * 1024), Math.floor(y * 1024)]).toEqual([511, 340]);
});

test('a screen point converts to coordinates and back', () => {
  fc.assert(
    fc.property(cameras, screenPoints, (camera, screenPoint) => {
      const coordinates = unprojectPoint(getWorldPoint(screenPoint, camera, VIEWPORT));
      const result = getScreenPoint(projectCoordinates(coordinates), camera, VIEWPORT);

      expect(result.x).toBeCloseTo(screenPoint.x, 3);
      expect(result.y).toBeCloseTo(screenPoint.y, 3);
    }),
    { numRuns: 2000 },
  );
});

test('every screen point gives valid coordinates', () => {
  fc.assert(
    fc.property(cameras, screenPoints, (camera, screenPoint) => {
      const { lat, lon } = getPinCoordinates(screenPoint, camera, VIEWPORT);

      expect(Math.abs(lat)).toBeLessThan(MAX_LATITUDE + 1e-5);
      expect(Math.abs(lon)).toBeLessThanOrEqual(180);
    }),
  );
});

test('a latitude beyond the limit projects to the edge of the world', () => {
  expect(projectCoordinates({ lat: 90, lon: 0 }).y).toBeCloseTo(0, 9);
  expect(projectCoordinates({ lat: -90, lon: 0 }).y).toBeCloseTo(1, 9);
});

test('a pan east across the date line reaches western longitudes', () => {
  const camera = panCamera(
    createCamera({ lat: 0, lon: 180 }, VIEWPORT),
    { x: -182, y: 0 },
    VIEWPORT,
  );

  expect(getPinCoordinates(getCenterPoint(VIEWPORT), camera, VIEWPORT).lon).toBeCloseTo(-179, 2);
});

test('a zoom keeps the coordinates under the focal point', () => {
  fc.assert(
    fc.property(screenPoints, createRange(-3, 8), (focalPoint, zoomDelta) => {
      const camera = createCamera(MILLE_LACS, VIEWPORT);
      const anchor = getWorldPoint(focalPoint, camera, VIEWPORT);
      const zoomedCamera = zoomCamera(camera, zoomDelta, focalPoint, VIEWPORT);
      const result = getScreenPoint(anchor, zoomedCamera, VIEWPORT);

      expect(result.x).toBeCloseTo(focalPoint.x, 3);
      expect(result.y).toBeCloseTo(focalPoint.y, 3);
    }),
  );
});

test('the transforms through a reference camera compose to the direct transform', () => {
  fc.assert(
    fc.property(cameras, cameras, cameras, (drawn, reference, live) => {
      const inner = getCameraTransform(drawn, reference);
      const outer = getCameraTransform(reference, live);
      const direct = getCameraTransform(drawn, live);

      const translateX = outer[0].translateX + outer[2].scale * inner[0].translateX;
      expect(translateX).toBeCloseTo(direct[0].translateX, 3);
      expect(outer[2].scale * inner[2].scale).toBeCloseTo(direct[2].scale, 6);
    }),
  );
});

test('without coordinates the camera shows the world', () => {
  expect(createCamera(null, VIEWPORT).zoom).toBe(getMinZoom(VIEWPORT));
});
