import { z } from 'zod';

import {
  coordinateFormSchema,
  createCoordinateFormValues,
} from '@/domain/coordinates/coordinate-form-schema';
import type { ZonedCoordinates } from '@/domain/location/place';

import {
  createShootingFields,
  parseShootingFields,
  shootingFieldsSchema,
} from './shooting-hours-form';
import { SPOT_KINDS, type SpotDetails } from './spot';
import { parseSpotName } from './spot-name';

const nameSchema = z.string().transform((text, context) => {
  const result = parseSpotName(text);
  if (result.ok) return result.value;
  context.addIssue({ code: 'custom', message: result.errorCode });
  return z.NEVER;
});

const detailsSchema = z
  .object({ name: nameSchema, kind: z.enum(SPOT_KINDS), shooting: shootingFieldsSchema })
  .transform(({ name, kind, shooting }, context) => {
    if (kind !== 'hunting') return { name, kind, shootingHours: null };
    const result = parseShootingFields(shooting);
    if (result.ok) return { name, kind, shootingHours: result.value };
    context.addIssue({ code: 'custom', path: ['shooting'], message: result.errorCode });
    return z.NEVER;
  });

/** Converts form values to `SpotDetails`. */
export const spotFormSchema = coordinateFormSchema.and(detailsSchema);

export type SpotFormValues = z.input<typeof spotFormSchema>;

/** An existing spot, or the coordinates of a new one. */
export type SpotDraft = ZonedCoordinates & Partial<SpotDetails>;

export function createSpotFormValues(draft: SpotDraft | null, deviceZone: string): SpotFormValues {
  return {
    ...createCoordinateFormValues(draft, deviceZone),
    name: draft?.name ?? '',
    kind: draft?.kind ?? 'hunting',
    shooting: createShootingFields(draft?.shootingHours ?? null),
  };
}
