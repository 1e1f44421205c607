import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { recordPressedControl } from '@/hooks/use-modal-focus';
import { useTheme } from '@/hooks/use-theme';
import type { ColorName } from '@/styles/themes';
import {
  MAX_FONT_SCALE,
  MAX_HEADER_FONT_SCALE,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
} from '@/styles/tokens';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface ButtonColors {
  content: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const COLORS_BY_VARIANT = {
  filled: { content: 'onPrimary', background: 'primary' },
  outlined: { content: 'primary', background: 'surface', border: 'primary' },
  text: { content: 'primary' },
  destructive: { content: 'onError', background: 'error' },
  destructiveText: { content: 'error' },
  header: { content: 'onHeaderSelection', background: 'headerSelection' },
} satisfies Record<string, ButtonColors>;

const PRESSED_OVERLAY_ALPHA = '29';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof COLORS_BY_VARIANT;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Replaces the icon with a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Built on Paper's `TouchableRipple`, because Paper's `Button` truncates large text. */
export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, background, border }: ButtonColors = COLORS_BY_VARIANT[variant];
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={(event) => {
        recordPressedControl(event);
        onPress();
      }}
      borderless
      rippleColor={colors[content] + PRESSED_OVERLAY_ALPHA}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1.5, borderColor: colors[border] },
        isDisabled && !isLoading && styles.disabled,
        style,
      ]}
    >
      <View style={[styles.content, isCompact && styles.compactContent]}>
        {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
        {!isLoading && icon && <Icon name={icon} color={content} />}
        <Text
          variant={isCompact ? 'bodyStrong' : 'heading'}
          color={content}
          align="center"
          // A header does not scroll, so its button grows only as much as its title.
          maxFontSizeMultiplier={variant === 'header' ? MAX_HEADER_FONT_SCALE : MAX_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 52, borderRadius: radii.full, justifyContent: 'center' },
  compact: { minHeight: MIN_TOUCH_TARGET },
  disabled: { opacity: 0.4 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  compactContent: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
