import * as fc from 'fast-check';

import { formatCoordinate, formatCoordinates } from './format-coordinates';
import { parseCoordinate, parseCoordinatePair } from './parse-coordinates';

const PROPERTY_OPTIONS = { seed: 20271112, numRuns: 1000 };

describe('parseCoordinate', () => {
  it.each([
    ['45', 45],
    ['+45.0', 45],
    [' 45.0° ', 45],
    ['45.', 45],
    ['.5', 0.5],
    ['52,63', 52.63],
    ['45.123456789', 45.12346],
    ['-90', -90],
    ['-0', 0],
    ['-0.000001', 0],
    ['-0 30', -0.5],
    ['33.9 south', -33.9],
    ['Lat: 45.5', 45.5],
    ['\u202A45.5\u202C', 45.5],
    [`46°13'24"N`, 46.22333],
    ['46 13 24', 46.22333],
    ['46°13’24”N', 46.22333],
    ['46º 13′ 24″\u00A0N', 46.22333],
    [`46*13'24''`, 46.22333],
    ['46:13:24N', 46.22333],
    ['46-13-24 N', 46.22333],
    [`46 deg 13' 24.00" N`, 46.22333],
    ['N46 13.400', 46.22333],
    [`N 46°13,400'`, 46.22333],
    ['46-13.4N', 46.22333],
    [`46°13'.400N`, 46.22333],
    ['46°13′,400 N', 46.22333],
    [`46°13'24".0N`, 46.22333],
    ['46°.5', 46.5],
    ['46\u00A0° 13\u202F′ 24\u202F″', 46.22333],
    ['46d13m24s', 46.22333],
    ['46D 13M 24S', 46.22333],
    ['46d13m24sN', 46.22333],
    ['46d13m24s S', -46.22333],
    ['46d13m24south', -46.22333],
    ['46d13.4mS', -46.22333],
    [`46°13'24s`, -46.22333],
  ])('reads the latitude %j as %d', (text, value) => {
    expect(parseCoordinate(text, 'latitude')).toEqual({ ok: true, value });
  });

  it.each(['-93', '−93.0', '–93', '—93', '- 93', '93 W', 'w93', '-93 W', `W093°00.000'`])(
    'reads the longitude %j as -93',
    (text) => {
      expect(parseCoordinate(text, 'longitude')).toEqual({ ok: true, value: -93 });
    },
  );

  it.each([
    ['', 'empty'],
    ['  ', 'empty'],
    ['91', 'latitudeOutOfRange'],
    ['90 0 1', 'latitudeOutOfRange'],
    ['46 60', 'minutesOutOfRange'],
    ['46 13 60', 'secondsOutOfRange'],
    ['45 W', 'wrongAxis'],
    ['Lon 45', 'wrongAxis'],
    ['-45 N', 'signConflict'],
    ['+45 S', 'signConflict'],
    ['45abc', 'unexpectedText'],
    ['46d13m24S', 'ambiguousLetterS'],
    ['46D13M24 S', 'ambiguousLetterS'],
    ['46 deg 13 min 24s', 'ambiguousLetterS'],
    ['45. 50', 'spacedDecimalPoint'],
    ['45. 5', 'spacedDecimalPoint'],
    ['45 .5', 'spacedDecimalPoint'],
    [`46°13' .400N`, 'spacedDecimalPoint'],
    ['46 13 040', 'missingDecimalPoint'],
    ['46 13 400', 'missingDecimalPoint'],
    ['46 13400', 'missingDecimalPoint'],
    ['Infinity', 'unexpectedText'],
    ['0x10', 'unexpectedText'],
    ['1e1', 'invalidFormat'],
    ['-', 'invalidFormat'],
    ['--45', 'invalidFormat'],
    ['N45S', 'invalidFormat'],
    ['46.13.400', 'invalidFormat'],
    ['46.5 13', 'invalidFormat'],
    ['46°24"', 'invalidFormat'],
    ['46,13,24', 'ambiguous'],
  ])('rejects the latitude %j as %s', (text, errorCode) => {
    expect(parseCoordinate(text, 'latitude')).toEqual({ ok: false, errorCode });
  });

  it('rejects a longitude beyond 180', () => {
    const errorCode = 'longitudeOutOfRange';
    expect(parseCoordinate('-180.1', 'longitude')).toEqual({ ok: false, errorCode });
  });

  it('rejects very long text', () => {
    const errorCode = 'tooLong';
    expect(parseCoordinate('1 '.repeat(1e6), 'latitude')).toEqual({ ok: false, errorCode });
  });
});

describe('parseCoordinatePair', () => {
  it.each([
    '45.5, -93.25',
    '45.5 -93.25',
    '(45.5,-93.25)',
    '[45.5, -93.25]',
    '45,5; -93,25',
    '45,5, -93,25',
    '45,5 -93,25',
    '45.5\t-93.25',
    '45.5,\r\n-93.25',
    '45.5 / -93.25',
    '45.5° N, 93.25° W',
    `45°30'N 93°15'W`,
    `45°30'00.0"N 93°15'00.0"W`,
    `N 45°30.000' W 093°15.000'`,
    'N45 30.000 W93 15.000',
    '45-30.0N 093-15.0W',
    '45 30 00 -93 15 00',
    '45.5N93.25W',
    '93.25W 45.5N',
    'Lat: 45.5, Long: -93.25',
    'lng=-93.25 lat=45.5',
    `45°30'.000N 093°15'.000W`,
    '45d30m00sN 93d15m00sW',
    'https://www.google.com/maps/search/45.5,+-93.25',
    'https://www.google.com/maps/search/45.5,+-93.25/@45.1,-93.9,12z',
    'https://www.google.com/maps/place/Lake/@45.5,-93.25,11z',
    'geo:45.5,-93.25?z=12',
    'https://www.google.com/maps/@45.5,-93.25,15z',
    'https://www.google.com/maps/place/Lake/@45.1,-93.9,12z/data=!8m2!3d45.5!4d-93.25',
    'https://maps.apple.com/?ll=45.5,-93.25&q=Pin',
  ])('reads %j as 45.5, -93.25', (text) => {
    expect(parseCoordinatePair(text)).toEqual({ ok: true, value: { lat: 45.5, lon: -93.25 } });
  });

  it.each([
    ['45 -93', 45, -93],
    ['45, 93', 45, 93],
    ['45° 93°', 45, 93],
    ['45°,93°', 45, 93],
    ['52.5 13.4', 52.5, 13.4],
    ['52.5,13.4', 52.5, 13.4],
    ['52,13.4', 52, 13.4],
    ['52,5 13,4', 52.5, 13.4],
    ['52 30.0 13 24.0', 52.5, 13.4],
  ])('reads %j as %d, %d', (text, lat, lon) => {
    expect(parseCoordinatePair(text)).toEqual({ ok: true, value: { lat, lon } });
  });

  it.each([
    ['45 93', 'notPair'],
    ['45 30', 'notPair'],
    ['52,63', 'notPair'],
    ['N46 13.400', 'notPair'],
    ['46 75.5', 'notPair'],
    ['46 13 24 5', 'notPair'],
    ['45.5, -93.25, 280', 'notPair'],
    ['45,5,93', 'ambiguous'],
    ['45.5 - 93.25', 'ambiguous'],
    ['45 N 30', 'ambiguous'],
    ['N46 13 040 W93 39 000', 'missingDecimalPoint'],
    ['-93.25, 45.5', 'latitudeOutOfRange'],
    ['45.5, -193', 'longitudeOutOfRange'],
    ['45N 93S', 'invalidPairAxes'],
    ['-45N, 93W', 'signConflict'],
    ['https://maps.app.goo.gl/abc', 'unsupportedLink'],
  ])('rejects %j as %s', (text, errorCode) => {
    expect(parseCoordinatePair(text)).toEqual({ ok: false, errorCode });
  });
});

describe('coordinate parsing properties', () => {
  const generateDegrees = (maxDegrees: number) =>
    fc.integer({ min: -maxDegrees * 1e5, max: maxDegrees * 1e5 }).map((units) => units / 1e5);

  it('parses a formatted coordinate back to its value', () => {
    const property = fc.property(generateDegrees(180), (value) => {
      const text = formatCoordinate(value, 'longitude');
      expect(parseCoordinate(text, 'longitude')).toEqual({ ok: true, value });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('parses a formatted pair back to its values', () => {
    const property = fc.property(generateDegrees(90), generateDegrees(180), (lat, lon) => {
      const value = { lat, lon };
      expect(parseCoordinatePair(formatCoordinates(value))).toEqual({ ok: true, value });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns an error or a value in range for arbitrary text', () => {
    const arbitraryText = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...`0123459 .,;:-+°'"NSEW()`) }),
    );
    const property = fc.property(arbitraryText, (text) => {
      const single = parseCoordinate(text, 'latitude');
      const pair = parseCoordinatePair(text);
      expect(!single.ok || Math.abs(single.value) <= 90).toBe(true);
      expect(!pair.ok || Math.abs(pair.value.lon) <= 180).toBe(true);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
