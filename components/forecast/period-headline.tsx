import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Period } from '@/domain/forecast/types';
import { formatTimeRange } from '@/domain/time/format-time';
import type { TimeDisplay } from '@/domain/time/types';
import { useTheme } from '@/hooks/use-theme';
import { radii, spacing } from '@/styles/tokens';

interface PeriodHeadlineProps {
  title: string;
  period: Period;
  display: TimeDisplay;
}

/** The line above the timeline: `title` and the window of `period`. */
export function PeriodHeadline({ title, period, display }: PeriodHeadlineProps): ReactElement {
  const { colors } = useTheme();
  const dotColors = { backgroundColor: colors[`${period.kind}Period`], borderColor: colors.header };
  return (
    <View accessible style={styles.headline}>
      <View style={styles.titleRow}>
        <View style={[styles.dot, dotColors]} />
        <Text variant="heading" isTabular style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant="footnote" color="textMuted" isTabular>
        {formatTimeRange(period, display)}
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
