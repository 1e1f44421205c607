import { clamp } from '@/domain/clamp';
import type { Coordinates } from '@/domain/location/place';

export interface Point {
  x: number;
  y: number;
}

/** The latitude at which the Web Mercator world is a square. */
export const MAX_LATITUDE = 85.0511287798066;

const RADIANS_PER_DEGREE = Math.PI / 180;

/**
 * Returns the Web Mercator world point: (0, 0) is the northwest corner and (1, 1) the southeast.
 * A latitude beyond `MAX_LATITUDE` lands on the edge.
 */
export function projectCoordinates({ lat, lon }: Coordinates): Point {
  const sine = Math.sin(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE);
  return { x: lon / 360 + 0.5, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

/** The inverse of `projectCoordinates`. `x` wraps across the date line and `y` is clamped. */
export function unprojectPoint({ x, y }: Point): Coordinates {
  const latitudeRadians = Math.atan(Math.sinh(Math.PI * (1 - 2 * clamp(y, 0, 1))));
  return { lat: latitudeRadians / RADIANS_PER_DEGREE, lon: (x - Math.floor(x) - 0.5) * 360 };
}
