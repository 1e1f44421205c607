import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import type { Place } from '@/domain/location/place';
import { usePlaceActions } from '@/hooks/use-place-actions';
import { useSpotSummary } from '@/hooks/use-spots';
import type { PlaceTarget } from '@/types/navigation';

import { PlaceOptions } from './place-options';

interface PlacePickerSheetProps {
  isOpen: boolean;
  target: PlaceTarget;
  selectedPlace: Place;
  onClose(): void;
}

export function PlacePickerSheet({
  isOpen,
  target,
  selectedPlace,
  onClose,
}: PlacePickerSheetProps): ReactElement {
  const actions = usePlaceActions(target, onClose);
  const { isListLong } = useSpotSummary();
  return (
    <BottomSheet
      isOpen={isOpen}
      title={target === 'active' ? 'Choose a place' : `Choose a place for ${target}`}
      subtitle="Worked out on this phone"
      layout={isListLong ? 'fullHeightList' : 'list'}
      onClose={actions.dismiss}
    >
      <PlaceOptions selectedPlace={selectedPlace} actions={actions} />
    </BottomSheet>
  );
}
