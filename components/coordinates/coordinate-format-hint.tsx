import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/styles/tokens';

const FORMAT_EXAMPLES = [
  { name: 'Decimal', example: '46.22333' },
  { name: 'GPS or plotter', example: 'N46 13.400' },
  { name: 'With seconds', example: `46°13'24"N` },
  { name: 'Both in one field', example: '46.24, -93.65' },
];

export function CoordinateFormatHint(): ReactElement {
  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong">Type or paste any of these</Text>
      {FORMAT_EXAMPLES.map(({ name, example }) => (
        <View key={name} style={styles.row}>
          <Text variant="bodySmall" color="textMuted">
            {name}
          </Text>
          <Text variant="label" isTabular>
            {example}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginTop: spacing.xs, padding: spacing.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
