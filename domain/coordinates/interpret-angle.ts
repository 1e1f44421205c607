import { AXIS_DEFINITIONS, getAxis, getHemisphereSign, roundCoordinate, type Axis } from './axis';
import { createFailure, type CoordinateResult } from './coordinate-result';
import type { NumberToken, Token } from './tokenize-text';

/** One well-formed coordinate whose ranges have not been checked. */
export interface Angle {
  /** Degrees, then optional minutes and seconds. */
  components: NumberToken[];
  /** Null when the text has neither a sign nor a hemisphere letter. */
  sign: 1 | -1 | null;
  /** Null when the text has neither a label nor a hemisphere letter. */
  axis: Axis | null;
}

const COMPONENT_UNITS = ['°', "'", '"'];

/** The token types of one coordinate, in order. */
const ANGLE_GRAMMAR = /^(label )?(sign )?(hemisphere )?(sign )?(number ){1,3}(hemisphere )?$/;

function filterTokens<Type extends Token['type']>(
  tokens: Token[],
  type: Type,
): Extract<Token, { type: Type }>[] {
  return tokens.filter((token): token is Extract<Token, { type: Type }> => token.type === type);
}

/** Units must be in order, and only the last component may have a fraction. */
function areComponentsValid(components: NumberToken[]): boolean {
  return components.every(
    ({ unit, hasFraction }, index) =>
      (unit === undefined || unit === COMPONENT_UNITS[index]) &&
      (!hasFraction || index === components.length - 1),
  );
}

export function interpretAngle(tokens: Token[]): CoordinateResult<Angle> {
  const components = filterTokens(tokens, 'number');
  const signs = filterTokens(tokens, 'sign');
  const hemispheres = filterTokens(tokens, 'hemisphere');
  const isWellFormed =
    ANGLE_GRAMMAR.test(tokens.map(({ type }) => `${type} `).join('')) &&
    signs.length <= 1 &&
    hemispheres.length <= 1 &&
    areComponentsValid(components);
  if (!isWellFormed) return createFailure('invalidFormat');

  const sign = signs[0]?.sign ?? null;
  const axis = filterTokens(tokens, 'label')[0]?.axis ?? null;
  const hemisphere = hemispheres[0]?.hemisphere;
  if (!hemisphere) return { ok: true, value: { components, sign, axis } };

  const angle = { components, sign: getHemisphereSign(hemisphere), axis: getAxis(hemisphere) };
  if (axis !== null && axis !== angle.axis) return createFailure('wrongAxis');
  if (sign !== null && sign !== angle.sign) return createFailure('signConflict');
  return { ok: true, value: angle };
}

/** Checks `angle` against `axis` and converts it to signed decimal degrees. */
export function convertToDegrees(angle: Angle, axis: Axis): CoordinateResult<number> {
  if (angle.axis !== null && angle.axis !== axis) return createFailure('wrongAxis');

  // A third digit in minutes or seconds is part of a fraction: "46 13 040" for "46 13.040".
  if (angle.components.slice(1).some(({ integerDigitCount }) => integerDigitCount > 2)) {
    return createFailure('missingDecimalPoint');
  }

  const [degrees = 0, minutes = 0, seconds = 0] = angle.components.map(({ value }) => value);
  if (minutes >= 60) return createFailure('minutesOutOfRange');
  if (seconds >= 60) return createFailure('secondsOutOfRange');

  const magnitude = degrees + minutes / 60 + seconds / 3600;
  if (magnitude > AXIS_DEFINITIONS[axis].maxDegrees) return createFailure(`${axis}OutOfRange`);
  return { ok: true, value: roundCoordinate((angle.sign ?? 1) * magnitude) };
}
