import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeleteSpotDialog } from '@/components/spots/delete-spot-dialog';
import { SpotActionsSheet } from '@/components/spots/spot-actions-sheet';
import { SpotCardList } from '@/components/spots/spot-card-list';
import { SpotsStatus } from '@/components/spots/spots-status';
import { UnreadableSpotsNotice } from '@/components/spots/unreadable-spots-notice';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { createSpotPlace } from '@/domain/location/resolve-place';
import type { Spot } from '@/domain/spots/spot';
import { useModal } from '@/hooks/use-modal';
import { useUpdateSettings } from '@/hooks/use-settings';
import { useSpotDeletion } from '@/hooks/use-spot-deletion';
import { useSpotSummary } from '@/hooks/use-spots';
import { spacing } from '@/styles/tokens';

export function SpotsScreen(): ReactElement {
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const { spotCount, unreadableCount } = useSpotSummary();
  const actionsSheet = useModal<Spot>();
  const deletion = useSpotDeletion();

  function addSpot(): void {
    navigation.navigate('SpotForm', {});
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
          <Button label="Add spot" icon="add" variant="header" isCompact onPress={addSpot} />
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
          <SpotsStatus onAdd={addSpot} />
        </ScrollContent>
      )}
      <SpotActionsSheet
        sheet={actionsSheet}
        onShow={showSpot}
        onEdit={({ id }) => navigation.navigate('SpotForm', { spotId: id })}
        onDelete={deletion.dialog.open}
      />
      <DeleteSpotDialog deletion={deletion} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
