import { formatCoordinate, formatCoordinates } from './format-coordinates';

describe('formatCoordinate', () => {
  it.each([
    [46.24, 'latitude', '46.24° N'],
    [-33.865143, 'latitude', '33.86514° S'],
    [0.00001, 'longitude', '0.00001° E'],
    [-0.000001, 'longitude', '0° E'],
  ] as const)('formats %d as the %s %s', (value, axis, expected) => {
    expect(formatCoordinate(value, axis)).toBe(expected);
  });
});

describe('formatCoordinates', () => {
  it('puts the latitude first', () => {
    expect(formatCoordinates({ lat: 45, lon: -93 })).toBe('45° N, 93° W');
  });
});
