import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpotKindBadge } from '@/components/spots/spot-kind-badge';
import { SpotList } from '@/components/spots/spot-list';
import { formatSpotLabel } from '@/components/spots/spot-text';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SearchField } from '@/components/ui/search-field';
import { StorageNotice } from '@/components/ui/storage-notice';
import { Text } from '@/components/ui/text';
import { formatCoordinates } from '@/domain/coordinates/format-coordinates';
import type { Place } from '@/domain/location/place';
import { createSpotPlace } from '@/domain/location/resolve-place';
import type { PlaceActions } from '@/hooks/use-place-actions';
import { useSpotFilter, useSpotSummary } from '@/hooks/use-spots';
import { spacing } from '@/styles/tokens';

import { PlaceSources } from './place-sources';

interface PlaceOptionsProps {
  selectedPlace: Place;
  actions: PlaceActions;
}

/** The body of the place picker. A query hides all but the spots, to leave room for a keyboard. */
export function PlaceOptions({ selectedPlace, actions }: PlaceOptionsProps): ReactElement {
  const { loadStatus, spotCount, isListLong } = useSpotSummary();
  const { spots, query, appliedQuery, setQuery } = useSpotFilter();
  const isFiltering = appliedQuery !== '';

  const header = (
    <View style={styles.header}>
      <PlaceSources selectedPlace={selectedPlace} actions={actions} />
      {loadStatus === 'failed' && <StorageNotice />}
      {loadStatus === 'loading' && <Text color="textMuted">Opening your spots…</Text>}
      {spotCount > 0 && (
        <Text role="heading" variant="overline" color="textMuted">
          Saved spots
        </Text>
      )}
    </View>
  );

  return (
    <>
      {isListLong && (
        <SearchField label="Filter spots by name" value={query} onChangeText={setQuery} />
      )}
      <SpotList
        spots={spots}
        query={appliedQuery}
        ListHeaderComponent={isFiltering ? null : header}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: spot }) => (
          <ListRow
            role="radio"
            aria-checked={spot.id === selectedPlace.spotId}
            label={formatSpotLabel(spot)}
            title={spot.name}
            subtitle={formatCoordinates(spot)}
            leading={<SpotKindBadge kind={spot.kind} />}
            trailing={
              spot.id === selectedPlace.spotId && <Icon name="checkmark-circle" size={24} />
            }
            onPress={() => actions.selectPlace(createSpotPlace(spot))}
          />
        )}
        alwaysBounceVertical={false}
      />
      {selectedPlace.type !== 'spot' && !isFiltering && (
        <Button
          label="Save this place"
          icon="bookmark-outline"
          variant="outlined"
          onPress={() => actions.openSpotForm(selectedPlace)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
