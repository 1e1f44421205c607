import type { ComponentProps, ReactElement, Ref } from 'react';
import { Text as NativeText, type TextStyle } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import type { ColorName } from '@/styles/themes';
import { MAX_FONT_SCALE, typography, type TextVariant } from '@/styles/tokens';

export interface TextProps extends ComponentProps<typeof NativeText> {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Gives every digit the same width, for times and counts. */
  isTabular?: boolean;
  ref?: Ref<NativeText>;
}

/** Headings grow less, as in both platforms' type scales, so that a word still fits on a line. */
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: 1.5,
  headline: 1.6,
  title: 1.7,
};
const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isTabular && TABULAR_STYLE,
        style,
      ]}
    />
  );
}
