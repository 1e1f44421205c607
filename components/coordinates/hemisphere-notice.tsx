import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Notice } from '@/components/ui/notice';
import type { CoordinateFormValues } from '@/domain/coordinates/coordinate-form-schema';
import { formatCoordinates } from '@/domain/coordinates/format-coordinates';
import { suggestMirroredCoordinates } from '@/domain/coordinates/suggest-mirrored-coordinates';
import { useNow } from '@/hooks/use-system';

import { useCoordinateFields } from './use-coordinate-fields';

/**
 * Offers to correct a missing minus sign in the enclosing `FormProvider`. Render it in the footer,
 * above the submit button, where the keyboard cannot cover it.
 */
export function HemisphereNotice(): ReactElement | null {
  const now = useNow();
  const { control } = useFormContext<CoordinateFormValues>();
  const timeZone = useWatch({ control, name: 'timeZone' });
  const { coordinates, setCoordinates } = useCoordinateFields();
  const mirroredCoordinates =
    coordinates && suggestMirroredCoordinates({ ...coordinates, timeZone }, now);
  if (!mirroredCoordinates) return null;

  return (
    <Notice
      icon="swap-horizontal"
      title="Missing a minus sign?"
      action={{
        label: `Use ${formatCoordinates(mirroredCoordinates)}`,
        onPress: () => setCoordinates(mirroredCoordinates),
      }}
    />
  );
}
