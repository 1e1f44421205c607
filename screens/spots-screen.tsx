import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeleteSpotDialog } from '@/components/spots/delete-spot-dialog';
import { SpotActionsSheet } from '@/components/spots/spot-actions-sheet';
import { SpotCardList } from '@/components/spots/spot-card-list';
import { SpotTransferSheet } from '@/components/spots/spot-transfer-sheet';
import { SpotsStatus } from '@/components/spots/spots-status';
import { UnreadableSpotsNotice } from '@/components/spots/unreadable-spots-notice';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { createSpotPlace } from '@/domain/location/resolve-place';
import type { Spot } from '@/domain/spots/spot';
import { useModal } from '@/hooks/use-modal';
import { useUpdateSettings } from '@/hooks/use-settings';
import { useSharedFileCleanup } from '@/hooks/use-shared-file-cleanup';
import { useSpotDeletion } from '@/hooks/use-spot-deletion';
import { useSpotSummary } from '@/hooks/use-spots';
import { spacing } from '@/styles/tokens';

export function SpotsScreen(): ReactElement {
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const { spotCount, unreadableCount } = useSpotSummary();
  const actionsSheet = useModal<Spot>();
  const deletion = useSpotDeletion();
  const [isTransferSheetOpen, setIsTransferSheetOpen] = useState(false);
  useSharedFileCleanup();

  function addSpot(): void {
    navigation.navigate('SpotForm', {});
  }

  function importSpots(): void {
    navigation.navigate('SpotImport');
  }

  function showSpot(spot: Spot): void {
    updateSettings({ activePlace: createSpotPlace(spot) });
    navigation.navigate('Tabs', { screen: 'Today' });
  }

  return (
    <Screen
      title="Spots"
      headerControls={
        spotCount > 0 && (
          <>
            <IconButton
              icon="ellipsis-horizontal"
              label="Import or export"
              variant="header"
              onPress={() => setIsTransferSheetOpen(true)}
            />
            <Button
              label="Add spot"
              icon="add"
              variant="header"
              isCompact
              onPress={addSpot}
              style={styles.addButton}
            />
          </>
        )
      }
    >
      {unreadableCount > 0 && (
        <View style={styles.notice}>
          <UnreadableSpotsNotice count={unreadableCount} />
        </View>
      )}
      {spotCount > 0 ? (
        <SpotCardList
          onShow={showSpot}
          onMorePress={actionsSheet.open}
          onDelete={deletion.dialog.open}
        />
      ) : (
        <ScrollContent>
          <SpotsStatus onAdd={addSpot} onImport={importSpots} />
        </ScrollContent>
      )}
      <SpotActionsSheet
        sheet={actionsSheet}
        onShow={showSpot}
        onEdit={({ id }) => navigation.navigate('SpotForm', { spotId: id })}
        onDelete={deletion.dialog.open}
      />
      <SpotTransferSheet
        isOpen={isTransferSheetOpen}
        onClose={() => setIsTransferSheetOpen(false)}
        onImport={importSpots}
      />
      <DeleteSpotDialog deletion={deletion} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  addButton: { flexShrink: 1 },
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
