import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/tokens';

import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ListRowProps extends Omit<TouchableProps, 'label' | 'children'> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Accessibility label. Defaults to `title` followed by `subtitle`. */
  label?: string;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  label = subtitle ? `${title}, ${subtitle}` : title,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  return (
    <Touchable {...touchableProps} label={label} style={[styles.row, style]}>
      {leading}
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle && (
          <Text variant="footnote" color="textMuted" isTabular>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
