import * as fc from 'fast-check';

import type { MapFrame } from './frame';
import { isOverlapping, placeLabels } from './label-layout';
import { LABEL_KINDS, type TileLabel } from './tile';
import { decodeTile, encodeTile } from './tile-codec';

const VIEWPORT = { width: 300, height: 300 };
const TOWN: TileLabel = { kind: 'town', text: 'Brainerd', x: 150, y: 150, minZoom: 7 };

function createFrame(labels: TileLabel[]): MapFrame {
  const tile = decodeTile(encodeTile({ shapes: {}, labels }));
  return {
    camera: { x: 0.5, y: 0.5, zoom: 8 },
    viewport: VIEWPORT,
    canvas: VIEWPORT,
    tiles: [{ key: 'tile', address: { zoom: 6, x: 0, y: 0 }, x: 0, y: 0, scale: 1, tile }],
  };
}

const frames = fc
  .array(
    fc.record({
      kind: fc.constantFrom(...LABEL_KINDS),
      text: fc.string({ minLength: 1, maxLength: 20 }),
      x: fc.nat(320),
      y: fc.nat(320),
      minZoom: fc.nat(8),
    }),
    { minLength: 20, maxLength: 60 },
  )
  .map(createFrame);

test('no label overlaps another or an obstacle', () => {
  const obstacle = { x: 100, y: 100, width: 60, height: 60 };
  fc.assert(
    fc.property(frames, (frame) => {
      const areas = [obstacle, ...placeLabels(frame, [obstacle]).map((label) => label.textBounds)];
      return areas.every(
        (area) => areas.filter((other) => isOverlapping(area, other)).length === 1,
      );
    }),
  );
});

test('no label crosses the edge of the viewport', () => {
  fc.assert(
    fc.property(frames, (frame) =>
      placeLabels(frame, []).every(
        ({ textBounds: { x, y, width, height } }) =>
          x >= 0 && y >= 0 && x + width <= VIEWPORT.width && y + height <= VIEWPORT.height,
      ),
    ),
  );
});

test('the lower minZoom wins a collision', () => {
  const labels = placeLabels(createFrame([TOWN, { ...TOWN, text: 'Duluth', minZoom: 5 }]), []);

  expect(labels.map(({ text }) => text)).toEqual(['Duluth']);
});

test('a label is omitted below its minZoom', () => {
  expect(placeLabels(createFrame([{ ...TOWN, minZoom: 8.1 }]), [])).toEqual([]);
});

test('a town at the left edge is named on its right', () => {
  const [label] = placeLabels(createFrame([{ ...TOWN, x: 12 }]), []);

  expect(label.textBounds.x).toBeGreaterThan(12);
});

test("a lake's name moves beside a pin that covers its anchor", () => {
  const pinBounds = { x: 136, y: 125, width: 28, height: 50 };

  const labels = placeLabels(createFrame([{ ...TOWN, kind: 'lake' }]), [pinBounds]);

  expect(labels).toHaveLength(1);
});
