import { z } from 'zod';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** Any non-empty `timeZone` is valid: a record must parse even if the runtime lacks its zone. */
export const zonedCoordinatesSchema = coordinatesSchema.extend({ timeZone: z.string().min(1) });
export type ZonedCoordinates = z.infer<typeof zonedCoordinatesSchema>;

export const placeSchema = zonedCoordinatesSchema.extend({
  type: z.enum(['current', 'manual', 'spot']),
  spotId: z.string().nullable(),
});
export type Place = z.infer<typeof placeSchema>;

export function createPlace(
  type: 'current' | 'manual',
  { lat, lon, timeZone }: ZonedCoordinates,
): Place {
  return { type, spotId: null, lat, lon, timeZone };
}
