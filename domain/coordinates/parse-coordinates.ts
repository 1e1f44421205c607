import type { Coordinates } from '@/domain/location/place';

import { getAxis, getHemisphere, type Axis, type Hemisphere } from './axis';
import type { CoordinateResult } from './coordinate-result';
import { convertToDegrees, interpretAngle } from './interpret-angle';
import { interpretPair } from './interpret-pair';
import { tokenizeText } from './tokenize-text';

/** Parses decimal degrees, or degrees with minutes and seconds, to five signed decimals. */
export function parseCoordinate(text: string, axis: Axis): CoordinateResult<number> {
  const tokens = tokenizeText(text);
  if (!tokens.ok) return tokens;
  const angle = interpretAngle(tokens.value);
  return angle.ok ? convertToDegrees(angle.value, axis) : angle;
}

/** Parses a latitude and a longitude from one text or map link. */
export function parseCoordinatePair(text: string): CoordinateResult<Coordinates> {
  const tokens = tokenizeText(text);
  return tokens.ok ? interpretPair(tokens.value) : tokens;
}

/** Returns the hemisphere that a letter or sign in `text` states, even if `text` is incomplete. */
export function findStatedHemisphere(text: string, axis: Axis): Hemisphere | null {
  const tokens = tokenizeText(text);
  if (!tokens.ok) return null;
  for (const token of tokens.value) {
    if (token.type === 'sign') return getHemisphere(token.sign, axis);
    if (token.type === 'hemisphere' && getAxis(token.hemisphere) === axis) return token.hemisphere;
  }
  return null;
}
