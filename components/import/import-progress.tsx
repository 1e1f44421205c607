import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ProgressTrack } from '@/components/ui/progress-track';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { spacing } from '@/styles/tokens';

const TITLES = { parsing: 'Reading waypoints', planning: 'Looking up time zones' };

interface ImportProgressProps {
  status: keyof typeof TITLES;
  fileName: string;
  /** From 0 to 1. */
  progress: number;
  onCancel(): void;
}

export function ImportProgress({
  status,
  fileName,
  progress,
  onCancel,
}: ImportProgressProps): ReactElement {
  const percent = Math.round(progress * 100);
  return (
    <ScrollContent>
      <EmptyState icon="document-text" title={TITLES[status]} message={fileName}>
        <View
          accessible
          role="progressbar"
          aria-label={TITLES[status]}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.progress}
        >
          <ProgressTrack percent={percent} />
          <Text variant="footnote" color="textMuted" align="center" isTabular>{`${percent}%`}</Text>
        </View>
        <Button label="Cancel" variant="text" onPress={onCancel} />
      </EmptyState>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  progress: { width: '75%', gap: spacing.sm },
});
