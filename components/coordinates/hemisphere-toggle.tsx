import type { ReactElement } from 'react';

import { FieldToggle } from '@/components/ui/field-toggle';
import { getOppositeHemisphere, type Hemisphere } from '@/domain/coordinates/axis';

import { HEMISPHERE_NAMES } from './coordinate-messages';

interface HemisphereToggleProps {
  hemisphere: Hemisphere;
  onPress(): void;
}

export function HemisphereToggle({ hemisphere, onPress }: HemisphereToggleProps): ReactElement {
  const oppositeName = HEMISPHERE_NAMES[getOppositeHemisphere(hemisphere)];
  return (
    <FieldToggle
      text={hemisphere}
      label={`Hemisphere ${HEMISPHERE_NAMES[hemisphere]}, switch to ${oppositeName}`}
      onPress={onPress}
    />
  );
}
