import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import type { DisplayZone } from '@/domain/settings/resolve-display-zone';

export function UnknownZoneNotice({
  unknownZone,
}: Pick<DisplayZone, 'unknownZone'>): ReactElement | null {
  if (unknownZone === null) return null;
  return (
    <Notice
      title="Showing your phone's time"
      message={`This phone doesn't know the time zone ${unknownZone}. A system update may add it.`}
    />
  );
}
