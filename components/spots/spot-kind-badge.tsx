import type { ReactElement } from 'react';

import { IconBadge } from '@/components/ui/icon-badge';
import type { SpotKind } from '@/domain/spots/spot';

export function SpotKindBadge({ kind }: { kind: SpotKind }): ReactElement {
  return kind === 'hunting' ? (
    <IconBadge icon="hunting" color="onHuntingBadge" backgroundColor="huntingBadge" />
  ) : (
    <IconBadge icon="fishing" />
  );
}
