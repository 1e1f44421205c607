import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { ProgressTrack } from '@/components/ui/progress-track';
import { Text } from '@/components/ui/text';
import { spacing } from '@/styles/tokens';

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
      <ProgressTrack percent={(100 * completedCount) / monthCount} style={styles.track} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: CARD_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  track: { width: '60%' },
});
