import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { createThemedStyles } from '@/hooks/use-theme';
import { radii, spacing } from '@/styles/tokens';

interface SeasonProgressProps {
  completedCount: number;
  monthCount: number;
}

export function SeasonProgress({ completedCount, monthCount }: SeasonProgressProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Rating your season"
      aria-valuemin={0}
      aria-valuemax={monthCount}
      aria-valuenow={completedCount}
      style={styles.row}
    >
      <Text variant="caption" color="textMuted" isTabular style={styles.text}>
        {`Rating month ${completedCount + 1} of ${monthCount}`}
      </Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * completedCount) / monthCount}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
  track: {
    width: '45%',
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.segmentedTrack,
  },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.primary },
}));
