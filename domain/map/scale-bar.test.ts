import { projectCoordinates } from './projection';
import { getScaleBar } from './scale-bar';

function createCamera(lat: number) {
  return { ...projectCoordinates({ lat, lon: 0 }), zoom: 8 };
}

test('picks the longest round distance that fits', () => {
  // At zoom 8, one dp is 611.5 m on the equator.
  expect(getScaleBar(createCamera(0), 'km', 100)).toEqual({
    distance: 50,
    width: expect.closeTo(81.8, 1),
  });
});

test('a distance is twice as long on screen at 60 degrees', () => {
  expect(getScaleBar(createCamera(60), 'km', 200).width).toBeCloseTo(163.5, 1);
});
