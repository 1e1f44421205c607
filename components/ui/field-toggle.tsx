import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/use-theme';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/styles/tokens';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface FieldToggleProps {
  text: string;
  label: string;
  icon?: IconName;
  onPress(): void;
}

/** A button inside a text field that switches the sign of its value. */
export function FieldToggle({ text, label, icon, onPress }: FieldToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.target}>
      <View style={styles.badge}>
        <Text variant="bodyStrong" color="primary" style={styles.text}>
          {text}
        </Text>
        {icon && <Icon name={icon} size={16} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    alignSelf: 'stretch',
    maxWidth: '70%',
    minHeight: MIN_TOUCH_TARGET,
    padding: spacing.xs,
  },
  badge: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input - spacing.xs,
    backgroundColor: colors.primaryContainer,
  },
  text: { flexShrink: 1 },
}));
