import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/tokens';

import { Text } from './text';

export function ValueRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text variant="bodySmall" color="textMuted">
        {label}
      </Text>
      <Text variant="labelStrong" isTabular style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  value: { flexShrink: 1 },
});
