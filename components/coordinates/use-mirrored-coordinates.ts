import { useFormContext, useWatch } from 'react-hook-form';

import type { CoordinateFormValues } from '@/domain/coordinates/coordinate-form-schema';
import { suggestMirroredCoordinates } from '@/domain/coordinates/suggest-mirrored-coordinates';
import type { Coordinates } from '@/domain/location/place';
import { useNow } from '@/hooks/use-system';

import { useCoordinateFields } from './use-coordinate-fields';

/** Returns the enclosing form's corrected coordinates if a minus sign seems missing, else null. */
export function useMirroredCoordinates(): Coordinates | null {
  const now = useNow();
  const { control } = useFormContext<CoordinateFormValues>();
  const timeZone = useWatch({ control, name: 'timeZone' });
  const { coordinates } = useCoordinateFields();
  return coordinates && suggestMirroredCoordinates({ ...coordinates, timeZone }, now);
}
