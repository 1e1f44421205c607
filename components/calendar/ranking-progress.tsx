import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { createThemedStyles } from '@/hooks/use-theme';
import { radii, spacing } from '@/styles/tokens';

/** The height of the first rows of the ranking, so that the months below stay in position. */
const CARD_HEIGHT = 329;

interface RankingProgressProps {
  completedCount: number;
  monthCount: number;
}

export function RankingProgress({
  completedCount,
  monthCount,
}: RankingProgressProps): ReactElement {
  const styles = useStyles();
  return (
    <Card
      accessible
      role="progressbar"
      aria-label="Rating your season"
      aria-valuemin={0}
      aria-valuemax={monthCount}
      aria-valuenow={completedCount}
      style={styles.card}
    >
      <Text color="textMuted" align="center" isTabular>
        {`Rating month ${completedCount + 1} of ${monthCount}`}
      </Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * completedCount) / monthCount}%` }]} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { minHeight: CARD_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  track: {
    width: '60%',
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.segmentedTrack,
  },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.primary },
}));
