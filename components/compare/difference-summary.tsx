import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { ForecastComparison } from '@/domain/compare/compare-forecasts';
import { createThemedStyles } from '@/hooks/use-theme';
import { radii, spacing } from '@/styles/tokens';

import { formatCountDifference, formatDetailDifference } from './difference-text';

export function DifferenceSummary({
  comparison,
}: {
  comparison: ForecastComparison;
}): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-live="polite" style={styles.summary}>
      <Text variant="bodyStrong" color="primary">
        {formatCountDifference(comparison)}
      </Text>
      <Text variant="bodySmall" color="textMuted">
        {formatDetailDifference(comparison)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: {
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.primaryContainer,
  },
}));
