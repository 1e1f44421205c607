import { z } from 'zod';

export const MAX_SHOOTING_OFFSET_MINUTES = 240;

const offsetSchema = z.int().min(-MAX_SHOOTING_OFFSET_MINUTES).max(MAX_SHOOTING_OFFSET_MINUTES);

/** Signed minutes: the start is relative to sunrise, and the end to sunset. */
export const shootingHoursSchema = z.object({
  startOffsetMinutes: offsetSchema,
  endOffsetMinutes: offsetSchema,
});
export type ShootingHours = z.infer<typeof shootingHoursSchema>;
