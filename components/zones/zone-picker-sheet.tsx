import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchField } from '@/components/ui/search-field';
import { searchZones } from '@/domain/time/search-zones';
import { isKnownZone } from '@/domain/time/zone';
import { useRegionalSettings } from '@/hooks/use-system';

import { ZoneRow } from './zone-row';

interface ZoneListProps {
  selectedZone: string | null;
  /** The caller closes the sheet. */
  onSelect(zone: string): void;
}

interface ZonePickerSheetProps extends ZoneListProps {
  isOpen: boolean;
  onClose(): void;
}

export function ZonePickerSheet({
  isOpen,
  selectedZone,
  onSelect,
  onClose,
}: ZonePickerSheetProps): ReactElement {
  return (
    <BottomSheet
      isOpen={isOpen}
      title="Choose a time zone"
      layout="fullHeightList"
      onClose={onClose}
    >
      <ZoneList selectedZone={selectedZone} onSelect={onSelect} />
    </BottomSheet>
  );
}

/** Mounted only while the sheet is visible, so each opening starts with an empty query. */
function ZoneList({ selectedZone, onSelect }: ZoneListProps): ReactElement {
  const { timeZone: deviceZone } = useRegionalSettings();
  const [query, setQuery] = useState('');
  const options = searchZones(query, [selectedZone ?? deviceZone, deviceZone]);
  const hasResults = options.some(({ zone }) => isKnownZone(zone));
  return (
    <>
      <SearchField
        label="Search city or time zone"
        placeholder="City or zone"
        value={query}
        onChangeText={setQuery}
      />
      <FlatList
        // A new query remounts the list, which scrolls it back to the best match.
        key={query}
        data={hasResults ? options : []}
        keyExtractor={({ zone }) => zone}
        renderItem={({ item }) => (
          <ZoneRow
            option={item}
            isSelected={item.zone === selectedZone}
            isDeviceZone={item.zone === deviceZone}
            onSelect={onSelect}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No time zone found"
            message="Try a large city nearby, or a name like Central or Mountain."
          />
        }
        // Each row constructs an Intl formatter, which is slow on Hermes.
        initialNumToRender={12}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
