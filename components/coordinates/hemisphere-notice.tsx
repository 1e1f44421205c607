import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { formatCoordinates } from '@/domain/coordinates/format-coordinates';

import { useCoordinateFields } from './use-coordinate-fields';
import { useMirroredCoordinates } from './use-mirrored-coordinates';

/**
 * Offers to correct a missing minus sign in the enclosing `FormProvider`. Render it in the footer,
 * above the submit button, where the keyboard cannot cover it.
 */
export function HemisphereNotice(): ReactElement | null {
  const { setCoordinates } = useCoordinateFields();
  const mirroredCoordinates = useMirroredCoordinates();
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
