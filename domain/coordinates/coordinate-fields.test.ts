import {
  getFieldCoordinates,
  isIncompleteText,
  normalizeCoordinateFields,
  parseCoordinateFields,
  toggleHemisphere,
  type CoordinateFields,
} from './coordinate-fields';

function createFields(latitudeText: string, longitudeText: string): CoordinateFields {
  return {
    latitude: { text: latitudeText, hemisphere: 'N' },
    longitude: { text: longitudeText, hemisphere: 'W' },
  };
}

describe('getFieldCoordinates', () => {
  it.each([
    ['applies the toggle to unsigned text', '45', '93', { lat: 45, lon: -93 }],
    ['prefers a sign or letter to the toggle', '-45', '93 E', { lat: -45, lon: 93 }],
    ['reads a pair in the latitude field', '52.5, 13.4', '', { lat: 52.5, lon: 13.4 }],
    ['reads a pair in the longitude field', '10', '-33, 151', { lat: -33, lon: 151 }],
    ['prefers one coordinate to a pair', '45,5', '93 15', { lat: 45.5, lon: -93.25 }],
    ['never returns -0', '0', '0', { lat: 0, lon: 0 }],
    ['returns null while a field is empty', '45', '', null],
  ])('%s', (_, latitudeText, longitudeText, expected) => {
    expect(getFieldCoordinates(createFields(latitudeText, longitudeText))).toEqual(expected);
  });
});

describe('parseCoordinateFields', () => {
  it('reports the cause of a faulty pair in the field that holds it', () => {
    const { latitude } = parseCoordinateFields(createFields('45, -193', ''));
    expect(latitude).toEqual({ ok: false, errorCode: 'longitudeOutOfRange' });
  });
});

describe('normalizeCoordinateFields', () => {
  it('rewrites valid text as unsigned decimal degrees', () => {
    const { latitude } = normalizeCoordinateFields(createFields('S46 13.400', ''));
    expect(latitude).toEqual({ text: '46.22333', hemisphere: 'S' });
  });

  it('keeps invalid text', () => {
    expect(normalizeCoordinateFields(createFields('45x', '')).latitude.text).toBe('45x');
  });
});

describe('toggleHemisphere', () => {
  it.each([
    ['-93', '93'],
    ['93 W', '93'],
    ['-', ''],
  ])('overrides the hemisphere stated in %j', (text, expectedText) => {
    const { longitude } = toggleHemisphere(createFields('', text), 'longitude');
    expect(longitude).toEqual({ text: expectedText, hemisphere: 'E' });
  });
});

describe('isIncompleteText', () => {
  it.each(['', '-', 'N', '45.5,', '45.5 -', '(45.5, -93', '45.5N 93'])('accepts %j', (text) => {
    expect(isIncompleteText(text, 'latitude')).toBe(true);
  });

  it.each(['91', '46 60', '45x', '45 W', '-45 N', '46.13.400'])('rejects %j', (text) => {
    expect(isIncompleteText(text, 'latitude')).toBe(false);
  });
});
