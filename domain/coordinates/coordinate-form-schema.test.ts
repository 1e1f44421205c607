import { z } from 'zod';

import { coordinateFormSchema, createCoordinateFormValues } from './coordinate-form-schema';

const PLACE = { lat: -33.86514, lon: -70.5, timeZone: 'America/Santiago' };

describe('coordinateFormSchema', () => {
  it('returns the initial value of an unedited form', () => {
    expect(coordinateFormSchema.parse(createCoordinateFormValues(PLACE, 'UTC'))).toEqual(PLACE);
  });

  it('reports an error code for each invalid field', () => {
    const { error } = coordinateFormSchema.safeParse(createCoordinateFormValues(null, 'UTC'));
    expect(error?.issues).toMatchObject([
      { path: ['latitude'], message: 'empty' },
      { path: ['longitude'], message: 'empty' },
    ]);
  });

  it('combines with the fields of a larger form', () => {
    const schema = coordinateFormSchema.and(z.object({ name: z.string() }));
    const values = { ...createCoordinateFormValues(PLACE, 'UTC'), name: 'Pier' };
    expect(schema.parse(values)).toEqual({ ...PLACE, name: 'Pier' });
  });
});
