import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewToken } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import { SearchField } from '@/components/ui/search-field';
import type { Spot } from '@/domain/spots/spot';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useSetting } from '@/hooks/use-settings';
import { useSpotFilter, useSpotSummary } from '@/hooks/use-spots';
import { spacing } from '@/styles/tokens';

import { SpotCard } from './spot-card';
import { SpotList } from './spot-list';
import { SwipeToDelete } from './swipe-to-delete';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 1 };

interface RowState {
  viewableIds: string[];
  /** The one row that shows its Delete button. */
  openId: string | null;
}

interface SpotCallbacks {
  onShow(spot: Spot): void;
  onMorePress(spot: Spot): void;
  onDelete(spot: Spot): void;
}

/** The saved spots as swipeable cards, with a name filter once the list is long. */
export function SpotCardList(callbacks: SpotCallbacks): ReactElement {
  const { isListLong } = useSpotSummary();
  const { spots, query, appliedQuery, setQuery } = useSpotFilter();
  const paddingBottom = useBottomInset() + spacing.sm;
  // A store, so that scrolling re-renders only the rows that enter or leave the screen.
  const [rowStore] = useState(() =>
    createStore<RowState>(() => ({ viewableIds: [], openId: null })),
  );

  function updateViewableIds({ viewableItems }: { viewableItems: ViewToken<Spot>[] }): void {
    rowStore.setState({ viewableIds: viewableItems.map(({ key }) => key) });
  }

  return (
    <>
      {(isListLong || query !== '') && (
        <View style={styles.filter}>
          <SearchField label="Filter by name" value={query} onChangeText={setQuery} />
        </View>
      )}
      <SpotList
        spots={spots}
        query={appliedQuery}
        renderItem={({ item }) => <SpotRow {...callbacks} spot={item} rowStore={rowStore} />}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={updateViewableIds}
        onScrollBeginDrag={() => rowStore.setState({ openId: null })}
        contentContainerStyle={{ paddingTop: spacing.md, paddingBottom }}
      />
    </>
  );
}

interface SpotRowProps extends SpotCallbacks {
  spot: Spot;
  rowStore: StoreApi<RowState>;
}

/** FlatList creates new elements for all mounted rows whenever its window moves. */
const SpotRow = memo(function SpotRow({
  spot,
  rowStore,
  onShow,
  onMorePress,
  onDelete,
}: SpotRowProps): ReactElement {
  const isOnScreen = useStore(rowStore, ({ viewableIds }) => viewableIds.includes(spot.id));
  const isOpen = useStore(rowStore, ({ openId }) => openId === spot.id);
  const isActive = useSetting('activePlace')?.spotId === spot.id;
  return (
    <SwipeToDelete
      label={`Delete ${spot.name}`}
      onDelete={() => onDelete(spot)}
      isOpen={isOpen}
      onOpenChange={(shouldOpen) => rowStore.setState({ openId: shouldOpen ? spot.id : null })}
    >
      <SpotCard
        spot={spot}
        isActive={isActive}
        isOnScreen={isOnScreen}
        onPress={() => (isOpen ? rowStore.setState({ openId: null }) : onShow(spot))}
        onMorePress={() => onMorePress(spot)}
      />
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
