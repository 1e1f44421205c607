import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import type { Spot } from '@/domain/spots/spot';

interface SpotListProps extends Omit<FlatListProps<Spot>, 'data'> {
  spots: Spot[];
  /** The query that `spots` match. */
  query: string;
}

/** The virtualized list that the Spots tab and the place picker share. */
export function SpotList({ spots, query, ...listProps }: SpotListProps): ReactElement {
  return (
    <FlatList
      // A new query remounts the list, so it starts at the top and renders only its first rows.
      key={query}
      testID="spot-list"
      data={spots}
      keyExtractor={({ id }) => id}
      ListEmptyComponent={
        query === '' ? null : (
          <EmptyState
            icon="search"
            title="No spot by that name"
            message="Check the spelling, or try part of the name."
          />
        )
      }
      initialNumToRender={9}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}
