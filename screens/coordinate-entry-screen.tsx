import { useState, type ReactElement } from 'react';

import { CoordinateForm } from '@/components/coordinates/coordinate-form';
import { LocationRefusalNotice } from '@/components/places/location-refusal-notice';
import { DiscardDialog } from '@/components/ui/discard-dialog';
import { Screen } from '@/components/ui/screen';
import { createPlace, type Place } from '@/domain/location/place';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { usePlaceTarget } from '@/hooks/use-place-target';
import type { RootScreenProps } from '@/types/navigation';

export function CoordinateEntryScreen({
  navigation,
  route,
}: RootScreenProps<'CoordinateEntry'>): ReactElement {
  const { target, locationRefusal } = route.params;
  const { place, setPlace } = usePlaceTarget(target);
  const [isDirty, setIsDirty] = useState(false);
  const discardGuard = useDiscardGuard(isDirty);

  function commitPlace(nextPlace: Place): void {
    discardGuard.disableGuard();
    navigation.goBack();
    setPlace(nextPlace);
  }

  return (
    <Screen title="Enter coordinates" onBack={navigation.goBack}>
      <CoordinateForm
        header={
          locationRefusal && (
            <LocationRefusalNotice
              // Typing changes the key, so that a late fix cannot discard the typed text.
              key={String(isDirty)}
              refusal={locationRefusal}
              onLocated={commitPlace}
            />
          )
        }
        initialValue={place?.type === 'manual' ? place : null}
        onDirtyChange={setIsDirty}
        onSubmit={(coordinates) => commitPlace(createPlace('manual', coordinates))}
      />
      <DiscardDialog guard={discardGuard} />
    </Screen>
  );
}
