import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import type { Place } from '@/domain/location/place';
import { usePlaceActions } from '@/hooks/use-place-actions';
import { useSpotSummary } from '@/hooks/use-spots';

import { PlaceOptions } from './place-options';

interface PlacePickerSheetProps {
  isOpen: boolean;
  selectedPlace: Place;
  onClose(): void;
}

export function PlacePickerSheet({
  isOpen,
  selectedPlace,
  onClose,
}: PlacePickerSheetProps): ReactElement {
  const actions = usePlaceActions(onClose);
  const { isListLong } = useSpotSummary();
  return (
    <BottomSheet
      isOpen={isOpen}
      title="Choose a place"
      subtitle="Times are worked out on this phone"
      layout={isListLong ? 'fullHeightList' : 'list'}
      onClose={actions.dismiss}
    >
      <PlaceOptions selectedPlace={selectedPlace} actions={actions} />
    </BottomSheet>
  );
}
