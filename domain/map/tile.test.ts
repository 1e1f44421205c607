import { getTileZoom } from './tile';

describe('getTileZoom', () => {
  it.each([
    [-0.5, 0],
    [2.9, 0],
    [3, 2],
    [8.9, 6],
    [9, 8],
    [12, 8],
  ])('maps view zoom %d to tile zoom %d', (viewZoom, expected) => {
    expect(getTileZoom(viewZoom)).toBe(expected);
  });
});
