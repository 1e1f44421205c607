import { useFormContext, useWatch } from 'react-hook-form';

import { AXES } from '@/domain/coordinates/axis';
import {
  createCoordinateFields,
  getFieldCoordinates,
  type CoordinateFields,
} from '@/domain/coordinates/coordinate-fields';
import type { CoordinateFormValues } from '@/domain/coordinates/coordinate-form-schema';
import type { Coordinates } from '@/domain/location/place';

interface CoordinateFieldsState {
  fields: CoordinateFields;
  /** Null while either field is invalid. */
  coordinates: Coordinates | null;
  updateFields(update: (fields: CoordinateFields) => CoordinateFields): void;
  setCoordinates(coordinates: Coordinates): void;
}

/** Reads and writes the latitude and longitude of the enclosing `FormProvider`. */
export function useCoordinateFields(): CoordinateFieldsState {
  const { control, getValues, setValue } = useFormContext<CoordinateFormValues>();
  const [latitude, longitude] = useWatch({ control, name: ['latitude', 'longitude'] });
  const fields = { latitude, longitude };

  function updateFields(update: (fields: CoordinateFields) => CoordinateFields): void {
    // getValues includes a keystroke that has not been rendered yet.
    const nextFields = update(getValues());
    for (const axis of AXES) setValue(axis, nextFields[axis], { shouldDirty: true });
  }

  return {
    fields,
    coordinates: getFieldCoordinates(fields),
    updateFields,
    setCoordinates: (coordinates) => updateFields(() => createCoordinateFields(coordinates)),
  };
}
