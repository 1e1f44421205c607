import { suggestMirroredCoordinates } from './suggest-mirrored-coordinates';

const NOW = '2027-01-15T18:00:00.000Z';

describe('suggestMirroredCoordinates', () => {
  it.each([
    [45, 93, 'America/Chicago', { lat: 45, lon: -93 }],
    [31.95, 115.86, 'Australia/Perth', { lat: -31.95, lon: 115.86 }],
    [37.39, 5.99, 'Europe/Madrid', { lat: 37.39, lon: -5.99 }],
    [33.87, 151.2, 'Australia/Sydney', { lat: -33.87, lon: 151.2 }],
    [34.6, 58.4, 'America/Argentina/Buenos_Aires', { lat: -34.6, lon: -58.4 }],
    [45, 93, 'US/Central', { lat: 45, lon: -93 }],
  ])('mirrors %d, %d into the selected zone %s', (lat, lon, timeZone, expected) => {
    expect(suggestMirroredCoordinates({ lat, lon, timeZone }, NOW)).toEqual(expected);
  });

  it.each([
    [39.7, 105, 'America/Chicago', { lat: 39.7, lon: -105 }],
    [47.6, 122.3, 'America/New_York', { lat: 47.6, lon: -122.3 }],
    [37.8, 144.96, 'Australia/Sydney', { lat: -37.8, lon: 144.96 }],
    [34.6, 58.4, 'America/Sao_Paulo', { lat: -34.6, lon: -58.4 }],
  ])('mirrors %d, %d into a zone near %s', (lat, lon, timeZone, expected) => {
    expect(suggestMirroredCoordinates({ lat, lon, timeZone }, NOW)).toEqual(expected);
  });

  it.each([
    ['Barcelona', 'Europe/Madrid', 41.39, 2.17],
    ['the sea off Menorca', 'Europe/Madrid', 40.4, 3.7],
    ['Norwich', 'Europe/London', 52.63, 1.3],
    ['Paris', 'Europe/London', 48.85, 2.35],
    ['Paris', 'Europe/Berlin', 48.85, 2.35],
    ['Cairo', 'Europe/Berlin', 30.04, 31.24],
    ['Tokyo', 'Australia/Sydney', 35.68, 139.69],
    ['Denver', 'America/Chicago', 39.74, -104.99],
    ['Oslo', 'America/Chicago', 59.91, 10.75],
    ['Dubai', 'America/New_York', 25.2, 55.27],
    ['Nanjing', 'Asia/Shanghai', 32.06, 118.8],
    ['Minneapolis', 'Mars/Olympus', 45, -93],
  ])('suggests nothing for %s with the zone %s', (_, timeZone, lat, lon) => {
    expect(suggestMirroredCoordinates({ lat, lon, timeZone }, NOW)).toBeNull();
  });
});
