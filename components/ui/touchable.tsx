import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { recordPressedControl } from '@/hooks/use-modal-focus';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** What a screen reader announces for the control. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every custom control: a role, a label and pressed feedback. */
export function Touchable({
  label,
  role = 'button',
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      onPress={(event) => {
        recordPressedControl(event);
        onPress?.(event);
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
