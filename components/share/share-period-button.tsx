import type { ReactElement } from 'react';

import type { PeriodSelection } from '@/components/forecast/period-detail-sheet';
import { Button, type ButtonProps } from '@/components/ui/button';
import { useSetting } from '@/hooks/use-settings';
import { useShareText } from '@/hooks/use-share-text';

import { formatPeriodMessage } from './share-text';

interface SharePeriodButtonProps extends Pick<ButtonProps, 'style'> {
  selection: PeriodSelection;
}

export function SharePeriodButton({ selection, style }: SharePeriodButtonProps): ReactElement {
  const { place, forecast, period } = selection;
  const clock = useSetting('clock');
  const shareText = useShareText();
  return (
    <Button
      label="Share"
      icon="share-outline"
      variant="outlined"
      style={style}
      onPress={() => shareText(formatPeriodMessage(place, forecast, period, clock))}
    />
  );
}
