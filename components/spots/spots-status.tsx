import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useSpotSummary } from '@/hooks/use-spots';
import { useStoredData } from '@/hooks/use-stored-data';
import { useTheme } from '@/hooks/use-theme';

interface SpotsStatusProps {
  onAdd(): void;
  onImport(): void;
}

/** What the Spots tab shows without a list: progress, a failed read, or the empty state. */
export function SpotsStatus({ onAdd, onImport }: SpotsStatusProps): ReactElement {
  const { colors } = useTheme();
  const { loadStatus, unreadableCount } = useSpotSummary();
  const { load } = useStoredData();

  if (loadStatus === 'loading') {
    return (
      <ActivityIndicator
        aria-label="Loading spots"
        size="large"
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  if (loadStatus === 'failed') {
    return (
      <EmptyState
        icon="alert-circle"
        title="Couldn't open your spots"
        message="They're still on this phone, and nothing has been overwritten."
      >
        <Button label="Try again" icon="refresh" onPress={load} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      title={unreadableCount > 0 ? 'No spots to show' : 'No spots yet – add your first'}
      message="Save a stand, a blind or a lake and get its times with one tap. Spots stay on this phone."
    >
      <View>
        <Button label="Add a spot" icon="add" onPress={onAdd} />
        <Button
          label="Import from GPX"
          icon="download-outline"
          variant="text"
          isCompact
          onPress={onImport}
        />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1 } });
