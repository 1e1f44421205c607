import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { useLastFixLabel } from '@/hooks/use-last-fix-label';

export function FixAge(): ReactElement {
  return (
    <Text variant="caption" color="onHeaderMuted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
      {useLastFixLabel()}
    </Text>
  );
}
