import type { Coordinates } from '@/domain/location/place';

import { getHemisphere, roundCoordinate, type Axis } from './axis';

/** Formats signed degrees with up to five decimals, as in "46.24° N". */
export function formatCoordinate(value: number, axis: Axis): string {
  const roundedValue = roundCoordinate(value);
  return `${Math.abs(roundedValue)}° ${getHemisphere(roundedValue, axis)}`;
}

/** Formats a position as in "45° N, 93° W". */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${formatCoordinate(lat, 'latitude')}, ${formatCoordinate(lon, 'longitude')}`;
}
