import { z } from 'zod';

import { placeSchema, zonedCoordinatesSchema } from '@/domain/location/place';
import type { ClockFormat } from '@/domain/time/types';

export const settingsSchema = z.object({
  timeMode: z.enum(['spot', 'device', 'named']),
  namedZone: z.string().min(1).nullable(),
  clock: z.enum(['12h', '24h']),
  appearance: z.enum(['system', 'light', 'dark']),
  /** Null until the user has chosen a first location. */
  activePlace: placeSchema.nullable(),
  lastFix: zonedCoordinatesSchema.nullable(),
  lastFixAt: z.iso.datetime().nullable(),
  /** Null until the user has chosen the dates of the Season view. */
  dateRange: z.object({ start: z.iso.date(), end: z.iso.date() }).nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export function createDefaultSettings(deviceClock: ClockFormat): Settings {
  return {
    timeMode: 'spot',
    namedZone: null,
    clock: deviceClock,
    appearance: 'system',
    activePlace: null,
    lastFix: null,
    lastFixAt: null,
    dateRange: null,
  };
}
