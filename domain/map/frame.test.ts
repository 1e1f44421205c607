import { listTilePlacements } from './frame';

const VIEWPORT = { width: 400, height: 600 };

test('tiles from both sides of the date line are adjacent', () => {
  const placements = listTilePlacements({ x: 1, y: 0.4, zoom: 4 }, VIEWPORT, VIEWPORT);

  expect(placements.map(({ address, x }) => [address.x, x])).toEqual([
    [3, 200 - 1024],
    [0, 200],
  ]);
});

test('no tile is listed beyond the poles', () => {
  const canvas = { width: 640, height: 2000 };
  const placements = listTilePlacements({ x: 0.5, y: 0.5, zoom: 2 }, VIEWPORT, canvas);

  expect(placements.map(({ address }) => address)).toEqual([{ zoom: 0, x: 0, y: 0 }]);
});
