import { z } from 'zod';

import type { ZonedCoordinates } from '@/domain/location/place';

import { AXES } from './axis';
import { createCoordinateFields, parseCoordinateFields } from './coordinate-fields';

const coordinateFieldSchema = z.object({
  text: z.string(),
  hemisphere: z.enum(['N', 'S', 'E', 'W']),
});

/**
 * Converts form values to `ZonedCoordinates`; each issue's message is a `CoordinateErrorCode`.
 * A larger form adds its own fields with `coordinateFormSchema.and(z.object({ ... }))`.
 */
export const coordinateFormSchema = z
  .object({
    latitude: coordinateFieldSchema,
    longitude: coordinateFieldSchema,
    timeZone: z.string().min(1),
  })
  .transform((values, context): ZonedCoordinates => {
    const results = parseCoordinateFields(values);
    const { latitude, longitude } = results;
    if (latitude.ok && longitude.ok) {
      return { lat: latitude.value, lon: longitude.value, timeZone: values.timeZone };
    }
    for (const axis of AXES) {
      const result = results[axis];
      if (!result.ok) context.addIssue({ code: 'custom', path: [axis], message: result.errorCode });
    }
    return z.NEVER;
  });

export type CoordinateFormValues = z.input<typeof coordinateFormSchema>;

export function createCoordinateFormValues(
  initialValue: ZonedCoordinates | null,
  deviceZone: string,
): CoordinateFormValues {
  if (initialValue) {
    return { ...createCoordinateFields(initialValue), timeZone: initialValue.timeZone };
  }
  // North and east, so that an unsigned number keeps its usual positive meaning.
  return {
    latitude: { text: '', hemisphere: 'N' },
    longitude: { text: '', hemisphere: 'E' },
    timeZone: deviceZone,
  };
}
