import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import type { Place } from '@/domain/location/place';
import { useIsLastFix } from '@/hooks/use-is-last-fix';
import { useLastFixLabel } from '@/hooks/use-last-fix-label';

export function FixAge({ place }: { place: Place }): ReactElement {
  const lastFixLabel = useLastFixLabel();
  const isLastFix = useIsLastFix(place);
  return (
    <Text variant="caption" color="onHeaderMuted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
      {isLastFix ? lastFixLabel : 'From an earlier fix'}
    </Text>
  );
}
