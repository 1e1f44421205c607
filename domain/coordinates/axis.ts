export type Axis = 'latitude' | 'longitude';
export type Hemisphere = 'N' | 'S' | 'E' | 'W';

export const AXES: readonly Axis[] = ['latitude', 'longitude'];

export const AXIS_DEFINITIONS = {
  latitude: { maxDegrees: 90, positive: 'N', negative: 'S' },
  longitude: { maxDegrees: 180, positive: 'E', negative: 'W' },
} as const;

/** Five decimals, about one meter. */
const ROUNDING_FACTOR = 1e5;

export function getAxis(hemisphere: Hemisphere): Axis {
  return hemisphere === 'N' || hemisphere === 'S' ? 'latitude' : 'longitude';
}

export function getHemisphere(value: number, axis: Axis): Hemisphere {
  const { positive, negative } = AXIS_DEFINITIONS[axis];
  return value < 0 ? negative : positive;
}

export function getHemisphereSign(hemisphere: Hemisphere): 1 | -1 {
  return hemisphere === 'S' || hemisphere === 'W' ? -1 : 1;
}

export function getOppositeHemisphere(hemisphere: Hemisphere): Hemisphere {
  return getHemisphere(-getHemisphereSign(hemisphere), getAxis(hemisphere));
}

/** Rounds `value` to five decimals, symmetrically around zero. Never returns -0. */
export function roundCoordinate(value: number): number {
  const magnitude = Math.round(Math.abs(value) * ROUNDING_FACTOR) / ROUNDING_FACTOR;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}
