import type { Coordinates } from '@/domain/location/place';

import {
  AXES,
  getHemisphere,
  getHemisphereSign,
  getOppositeHemisphere,
  roundCoordinate,
  type Axis,
  type Hemisphere,
} from './axis';
import type { CoordinateResult } from './coordinate-result';
import { findStatedHemisphere, parseCoordinate, parseCoordinatePair } from './parse-coordinates';

/** A text input and its toggle. `hemisphere` applies when `text` states none. */
interface CoordinateField {
  text: string;
  hemisphere: Hemisphere;
}

export type CoordinateFields = Record<Axis, CoordinateField>;

const LEADING_SIGN = /^\s*[-+−–]/;

/**
 * One character for each way in which text can be incomplete: a digit completes "-" or "45.5,",
 * a hemisphere letter completes "45.5N 93", and a parenthesis completes "(45.5, -93".
 */
const COMPLETION_SUFFIXES = ['0', 'W', ')'];

function createField(value: number, axis: Axis): CoordinateField {
  const roundedValue = roundCoordinate(value);
  return { text: String(Math.abs(roundedValue)), hemisphere: getHemisphere(roundedValue, axis) };
}

export function createCoordinateFields({ lat, lon }: Coordinates): CoordinateFields {
  return { latitude: createField(lat, 'latitude'), longitude: createField(lon, 'longitude') };
}

function getFieldHemisphere({ text, hemisphere }: CoordinateField, axis: Axis): Hemisphere {
  return findStatedHemisphere(text, axis) ?? hemisphere;
}

function parseField(field: CoordinateField, axis: Axis): CoordinateResult<number> {
  const result = parseCoordinate(field.text, axis);
  if (result.ok) {
    const sign = getHemisphereSign(getFieldHemisphere(field, axis));
    return { ok: true, value: roundCoordinate(sign * Math.abs(result.value)) };
  }
  // For an invalid pair, the pair's error names the cause more precisely.
  const pair = parseCoordinatePair(field.text);
  return !pair.ok && pair.errorCode !== 'notPair' ? pair : result;
}

function findPair(fields: CoordinateFields): Coordinates | null {
  for (const axis of AXES) {
    const { text } = fields[axis];
    if (parseCoordinate(text, axis).ok) continue;
    const pair = parseCoordinatePair(text);
    if (pair.ok) return pair.value;
  }
  return null;
}

/** Parses both fields. A pair in either field supplies both values. */
export function parseCoordinateFields(
  fields: CoordinateFields,
): Record<Axis, CoordinateResult<number>> {
  const pair = findPair(fields);
  const { latitude, longitude } = pair ? createCoordinateFields(pair) : fields;
  return {
    latitude: parseField(latitude, 'latitude'),
    longitude: parseField(longitude, 'longitude'),
  };
}

/** Returns the position in `fields`, or null while either field is invalid. */
export function getFieldCoordinates(fields: CoordinateFields): Coordinates | null {
  const { latitude, longitude } = parseCoordinateFields(fields);
  return latitude.ok && longitude.ok ? { lat: latitude.value, lon: longitude.value } : null;
}

/** Whether `text` is empty or one more character would make it valid, as for "-" or "45.5,". */
export function isIncompleteText(text: string, axis: Axis): boolean {
  return COMPLETION_SUFFIXES.some(
    (suffix) => parseCoordinate(text + suffix, axis).ok || parseCoordinatePair(text + suffix).ok,
  );
}

function normalizeField(field: CoordinateField, axis: Axis): CoordinateField {
  const result = parseCoordinate(field.text, axis);
  return {
    text: result.ok ? createField(result.value, axis).text : field.text,
    hemisphere: getFieldHemisphere(field, axis),
  };
}

/** Rewrites valid text as unsigned decimal degrees and moves its sign to `hemisphere`. */
export function normalizeCoordinateFields(fields: CoordinateFields): CoordinateFields {
  const pair = findPair(fields);
  if (pair) return createCoordinateFields(pair);
  return {
    latitude: normalizeField(fields.latitude, 'latitude'),
    longitude: normalizeField(fields.longitude, 'longitude'),
  };
}

/** Normalizes first, since a sign left in the text would override the toggle. */
export function toggleHemisphere(fields: CoordinateFields, axis: Axis): CoordinateFields {
  const normalizedFields = normalizeCoordinateFields(fields);
  const { text, hemisphere } = normalizedFields[axis];
  return {
    ...normalizedFields,
    [axis]: {
      text: text.replace(LEADING_SIGN, ''),
      hemisphere: getOppositeHemisphere(hemisphere),
    },
  };
}
