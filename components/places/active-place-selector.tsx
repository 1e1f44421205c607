import { useState, type ReactElement } from 'react';

import { useActivePlace } from '@/hooks/use-active-place';

import { PlaceChip } from './place-chip';
import { PlacePickerSheet } from './place-picker-sheet';

/** The header chip of the active place, with the picker that it opens. */
export function ActivePlaceSelector(): ReactElement {
  const place = useActivePlace();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PlaceChip place={place} onPress={() => setIsPickerOpen(true)} />
      <PlacePickerSheet
        isOpen={isPickerOpen}
        target="active"
        selectedPlace={place}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
