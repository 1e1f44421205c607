import { useState, type ReactElement } from 'react';

import { CoordinateForm } from '@/components/coordinates/coordinate-form';
import { LocationRefusalNotice } from '@/components/places/location-refusal-notice';
import { DiscardDialog } from '@/components/ui/discard-dialog';
import { Screen } from '@/components/ui/screen';
import { createPlace, type ZonedCoordinates } from '@/domain/location/place';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useSetting, useUpdateSettings } from '@/hooks/use-settings';
import type { RootScreenProps } from '@/types/navigation';

export function CoordinateEntryScreen({
  navigation,
  route,
}: RootScreenProps<'CoordinateEntry'>): ReactElement {
  const { locationRefusal } = route.params;
  const activePlace = useSetting('activePlace');
  const updateSettings = useUpdateSettings();
  const [isDirty, setIsDirty] = useState(false);
  const discardGuard = useDiscardGuard(isDirty);

  function savePlace(coordinates: ZonedCoordinates): void {
    discardGuard.disableGuard();
    navigation.goBack();
    updateSettings({ activePlace: createPlace('manual', coordinates) });
  }

  return (
    <Screen title="Enter coordinates" onBack={navigation.goBack}>
      <CoordinateForm
        header={locationRefusal && <LocationRefusalNotice refusal={locationRefusal} />}
        initialValue={activePlace?.type === 'manual' ? activePlace : null}
        onDirtyChange={setIsDirty}
        onSubmit={savePlace}
      />
      <DiscardDialog guard={discardGuard} />
    </Screen>
  );
}
