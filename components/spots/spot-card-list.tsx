import { memo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewToken } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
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
  const openRowRef = useRef<SwipeableMethods>(null);
  // A store, so that scrolling re-renders only the rows that enter or leave the screen.
  const [viewableIdsStore] = useState(() => createStore<string[]>(() => []));

  function updateViewableIds({ viewableItems }: { viewableItems: ViewToken<Spot>[] }): void {
    const ids = viewableItems.map(({ key }) => key);
    viewableIdsStore.setState(ids, true);
  }

  function replaceOpenRow(row: SwipeableMethods | null): void {
    if (openRowRef.current !== row) openRowRef.current?.close();
    openRowRef.current = row;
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
        renderItem={({ item }) => (
          <SpotRow
            {...callbacks}
            spot={item}
            viewableIdsStore={viewableIdsStore}
            onSwipeStart={replaceOpenRow}
          />
        )}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={updateViewableIds}
        onScrollBeginDrag={() => replaceOpenRow(null)}
        contentContainerStyle={{ paddingTop: spacing.md, paddingBottom }}
      />
    </>
  );
}

interface SpotRowProps extends SpotCallbacks {
  spot: Spot;
  viewableIdsStore: StoreApi<string[]>;
  onSwipeStart(row: SwipeableMethods | null): void;
}

/** FlatList creates new elements for all mounted rows whenever its window moves. */
const SpotRow = memo(function SpotRow({
  spot,
  viewableIdsStore,
  onShow,
  onMorePress,
  onDelete,
  onSwipeStart,
}: SpotRowProps): ReactElement {
  const isOnScreen = useStore(viewableIdsStore, (ids) => ids.includes(spot.id));
  const isActive = useSetting('activePlace')?.spotId === spot.id;
  return (
    <SwipeToDelete
      label={`Delete ${spot.name}`}
      onDelete={() => onDelete(spot)}
      onSwipeStart={onSwipeStart}
    >
      <SpotCard
        spot={spot}
        isActive={isActive}
        isOnScreen={isOnScreen}
        onPress={() => onShow(spot)}
        onMorePress={() => onMorePress(spot)}
      />
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
