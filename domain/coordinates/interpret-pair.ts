import type { Coordinates } from '@/domain/location/place';

import { createFailure, type CoordinateResult } from './coordinate-result';
import { convertToDegrees, interpretAngle, type Angle } from './interpret-angle';
import type { Token } from './tokenize-text';

type AnglePair = [first: Angle, second: Angle];

/** Whether the numbers alone show where `first` ends, as in "45.5 93.25" but not "45 93". */
function hasNumericBoundary([first, second]: AnglePair): boolean {
  if (second.components[0]?.unit === '°') return true;
  const componentCount = first.components.length;
  const isFirstComplete = componentCount === 3 || first.components.some((part) => part.hasFraction);
  return isFirstComplete && componentCount === second.components.length;
}

/** Reads `tokens` as two angles that meet at `index`. */
function splitTokens(tokens: Token[], index: number): CoordinateResult<AnglePair> {
  const hasSeparator = tokens[index]?.type === 'separator';
  const first = interpretAngle(tokens.slice(0, index));
  const second = interpretAngle(tokens.slice(hasSeparator ? index + 1 : index));
  if ([first, second].some((angle) => !angle.ok && angle.errorCode === 'invalidFormat')) {
    return createFailure('notPair');
  }
  if (!first.ok) return first;
  if (!second.ok) return second;

  const pair: AnglePair = [first.value, second.value];
  const isBetweenNumbers = tokens[index - 1]?.type === 'number' && tokens[index]?.type === 'number';
  if (isBetweenNumbers && !hasNumericBoundary(pair)) return createFailure('notPair');
  return { ok: true, value: pair };
}

/** Latitude comes first unless both angles name their axes in the other order. */
function convertToCoordinates([first, second]: AnglePair): CoordinateResult<Coordinates> {
  const isReversed = first.axis === 'longitude' && second.axis === 'latitude';
  const [latitude, longitude] = isReversed ? [second, first] : [first, second];
  if (latitude.axis === 'longitude' || longitude.axis === 'latitude') {
    return createFailure('invalidPairAxes');
  }

  const lat = convertToDegrees(latitude, 'latitude');
  if (!lat.ok) return lat;
  const lon = convertToDegrees(longitude, 'longitude');
  if (!lon.ok) return lon;
  return { ok: true, value: { lat: lat.value, lon: lon.value } };
}

/** Tries every split of `tokens` and accepts the pair only if exactly one is well formed. */
export function interpretPair(tokens: Token[]): CoordinateResult<Coordinates> {
  const splits = tokens.map((_, index) => splitTokens(tokens, index));
  const [pair, ...otherPairs] = splits.flatMap((split) => (split.ok ? [split.value] : []));
  if (otherPairs.length > 0) return createFailure('ambiguous');
  if (pair) return convertToCoordinates(pair);

  const errorCodes = splits.flatMap((split) => (split.ok ? [] : [split.errorCode]));
  return createFailure(errorCodes.find((errorCode) => errorCode !== 'notPair') ?? 'notPair');
}
