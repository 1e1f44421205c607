import { useState, type ReactElement } from 'react';

import { DeleteSpotDialog } from '@/components/spots/delete-spot-dialog';
import { SpotForm } from '@/components/spots/spot-form';
import { SpotLimitNotice } from '@/components/spots/spot-limit-notice';
import { Button } from '@/components/ui/button';
import { DiscardDialog } from '@/components/ui/discard-dialog';
import { Screen } from '@/components/ui/screen';
import { createSpotPlace } from '@/domain/location/resolve-place';
import { findSpot } from '@/domain/spots/spot-index';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { usePlaceTarget } from '@/hooks/use-place-target';
import { useSpotDeletion } from '@/hooks/use-spot-deletion';
import { useSpotSaving } from '@/hooks/use-spot-saving';
import { useStores } from '@/hooks/use-stores';
import type { RootScreenProps } from '@/types/navigation';

export function SpotFormScreen({ navigation, route }: RootScreenProps<'SpotForm'>): ReactElement {
  const { spotId = null, coordinates = null, target } = route.params;
  const { spots } = useStores();
  // Read once, so that a deletion does not turn the closing screen into a new spot's form.
  const [existingSpot] = useState(() => findSpot(spots.getState().index, spotId));
  const { setPlace } = usePlaceTarget(target ?? 'active');
  const [isDirty, setIsDirty] = useState(false);
  const discardGuard = useDiscardGuard(isDirty);

  function closeForm(): void {
    discardGuard.disableGuard();
    // The user may have left during the write.
    if (navigation.isFocused()) navigation.goBack();
  }

  const deletion = useSpotDeletion(closeForm);
  const { isSaving, failure, saveSpot } = useSpotSaving({
    existingSpot,
    onSaved(spot) {
      if (target) setPlace(createSpotPlace(spot));
      closeForm();
    },
  });

  return (
    <Screen title={existingSpot ? 'Edit spot' : 'New spot'} onBack={navigation.goBack}>
      <SpotForm
        initialValue={existingSpot ?? coordinates}
        header={!existingSpot && !isSaving && <SpotLimitNotice />}
        isSaving={isSaving}
        failure={failure}
        onDirtyChange={setIsDirty}
        onSubmit={saveSpot}
      >
        {existingSpot && (
          <Button
            label="Delete spot"
            icon="trash-outline"
            variant="destructiveText"
            onPress={() => deletion.dialog.open(existingSpot)}
          />
        )}
      </SpotForm>
      <DeleteSpotDialog deletion={deletion} />
      <DiscardDialog guard={discardGuard} />
    </Screen>
  );
}
