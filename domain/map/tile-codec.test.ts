import * as fc from 'fast-check';

import type { TileLabel } from './tile';
import { decodeTile, encodeTile, type TileShape } from './tile-codec';

// prettier-ignore
const [FIRST_SHAPE, SECOND_SHAPE]: [TileShape, TileShape] = [
  [[10, 10], [20, 10], [20, 30]],
  [[50, 50], [45, 50], [45, 40]],
];
const LABEL: TileLabel = { kind: 'lake', text: 'Päijänne 湖', x: 2047, y: 0, minZoom: 7.3 };

describe('tile codec', () => {
  it('moves to the next ring from the start of the previous ring', () => {
    const bytes = encodeTile({ shapes: { lakes: [FIRST_SHAPE, SECOND_SHAPE] }, labels: [] });
    expect(decodeTile(bytes).paths.lakes).toBe('M 10 10l 10 0 0 20zm 40 40l -5 0 0 -10z');
  });

  it('moves to the next line from the end of the previous line', () => {
    const bytes = encodeTile({ shapes: { rivers: [FIRST_SHAPE, SECOND_SHAPE] }, labels: [] });
    expect(decodeTile(bytes).paths.rivers).toBe('M 10 10l 10 0 0 20m 30 20l -5 0 0 -10');
  });

  it('decodes an absent layer as an empty path', () => {
    const bytes = encodeTile({ shapes: { rivers: [FIRST_SHAPE] }, labels: [] });
    expect(decodeTile(bytes).paths.land).toBe('');
  });

  it('preserves any delta within a buffered tile', () => {
    const coordinate = fc.integer({ min: -8, max: 2056 });
    const point = fc.tuple(coordinate, coordinate);
    fc.assert(
      fc.property(point, point, (start, end) => {
        const tile = decodeTile(encodeTile({ shapes: { states: [[start, end]] }, labels: [] }));
        expect(tile.paths.states).toBe(
          `M ${start[0]} ${start[1]}l ${end[0] - start[0]} ${end[1] - start[1]}`,
        );
      }),
    );
  });

  it('preserves a label with non-ASCII text and a fractional zoom', () => {
    expect(decodeTile(encodeTile({ shapes: {}, labels: [LABEL] })).labels).toEqual([LABEL]);
  });

  it('refuses to encode a label outside the tile', () => {
    expect(() => encodeTile({ shapes: {}, labels: [{ ...LABEL, x: -1 }] })).toThrow('value is -1');
  });

  it('rejects truncated tile data', () => {
    const bytes = encodeTile({ shapes: {}, labels: [LABEL] });
    expect(() => decodeTile(bytes.subarray(0, -1))).toThrow('ends inside a varint');
  });
});
