import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { createPlace, type Place } from '@/domain/location/place';
import { useSetting } from '@/hooks/use-settings';

export function FixFailureNotice({ onSelect }: { onSelect(place: Place): void }): ReactElement {
  const lastFix = useSetting('lastFix');
  const selectLastFix = lastFix && (() => onSelect(createPlace('current', lastFix)));
  return (
    <Notice
      tone="error"
      title="Couldn't get a fix"
      message="Try again under open sky, or enter coordinates."
      action={selectLastFix ? { label: 'Use the last fix', onPress: selectLastFix } : undefined}
    />
  );
}
