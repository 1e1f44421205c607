import { z } from 'zod';

import { zonedCoordinatesSchema } from '@/domain/location/place';
import { toIsoInstant } from '@/domain/time/instant';

import { shootingHoursSchema } from './shooting-hours';

export const SPOT_KINDS = ['hunting', 'fishing'] as const;
export type SpotKind = (typeof SPOT_KINDS)[number];

/** The name has no maximum length here: a stored spot with a longer name must still parse. */
export const spotSchema = zonedCoordinatesSchema.extend({
  id: z.string().min(1),
  name: z.string().min(1),
  kind: z.enum(SPOT_KINDS),
  /** Null until the user sets them, and always for a fishing spot. */
  shootingHours: shootingHoursSchema.nullable(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type Spot = z.infer<typeof spotSchema>;

/** The fields that the user enters. */
export type SpotDetails = Omit<Spot, 'id' | 'createdAt' | 'updatedAt'>;

export function createSpot(id: string, details: SpotDetails, now: number): Spot {
  const createdAt = toIsoInstant(now);
  return { ...details, id, createdAt, updatedAt: createdAt };
}

export function updateSpot(spot: Spot, details: SpotDetails, now: number): Spot {
  return { ...spot, ...details, updatedAt: toIsoInstant(now) };
}
