import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getOppositeHemisphere, type Hemisphere } from '@/domain/coordinates/axis';
import { createThemedStyles } from '@/hooks/use-theme';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/styles/tokens';

import { HEMISPHERE_NAMES } from './coordinate-messages';

interface HemisphereToggleProps {
  hemisphere: Hemisphere;
  onPress(): void;
}

export function HemisphereToggle({ hemisphere, onPress }: HemisphereToggleProps): ReactElement {
  const styles = useStyles();
  const oppositeName = HEMISPHERE_NAMES[getOppositeHemisphere(hemisphere)];
  return (
    <Touchable
      label={`Hemisphere ${HEMISPHERE_NAMES[hemisphere]}, switch to ${oppositeName}`}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={styles.badge}>
        <Text variant="heading" color="primary">
          {hemisphere}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { alignSelf: 'stretch', minHeight: MIN_TOUCH_TARGET, padding: spacing.xs },
  badge: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input - spacing.xs,
    backgroundColor: colors.primaryContainer,
  },
}));
