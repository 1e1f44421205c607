import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import type { ColorName } from '@/styles/themes';
import { MIN_TOUCH_TARGET, radii } from '@/styles/tokens';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonColors {
  content: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const COLORS_BY_VARIANT = {
  plain: { content: 'primary' },
  tonal: { content: 'text', background: 'surfaceVariant' },
  outlined: { content: 'primary', background: 'surface', border: 'divider' },
  header: { content: 'onHeader', background: 'headerControl' },
  headerPlain: { content: 'onHeader' },
} satisfies Record<string, IconButtonColors>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof COLORS_BY_VARIANT;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, background, border }: IconButtonColors = COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={22} color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
