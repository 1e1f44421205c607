import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { PeriodKind } from '@/domain/forecast/types';
import { useTheme } from '@/hooks/use-theme';
import { radii, spacing } from '@/styles/tokens';

interface PeriodHeadlineProps {
  kind: PeriodKind;
  title: string;
  detail: string;
}

/** The line above the timeline. */
export function PeriodHeadline({ kind, title, detail }: PeriodHeadlineProps): ReactElement {
  const { colors } = useTheme();
  const dotColors = { backgroundColor: colors[`${kind}Period`], borderColor: colors.header };
  return (
    <View accessible style={styles.headline}>
      <View style={styles.titleRow}>
        <View style={[styles.dot, dotColors]} />
        <Text variant="heading" isTabular style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant="footnote" color="textMuted" isTabular>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  titleRow: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 10, height: 10, borderRadius: radii.full, borderWidth: 1 },
  title: { flexShrink: 1 },
});
