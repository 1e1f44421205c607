import { createFallbackPlace } from '@/domain/location/resolve-place';
import type { Spot } from '@/domain/spots/spot';

import { useModal, type ModalState } from './use-modal';
import { useUpdateSettings } from './use-settings';
import { useSpotReminderSync } from './use-spot-reminder-sync';
import { useStores } from './use-stores';
import { useShowToast } from './use-toast';

export interface SpotDeletion {
  /** Open it with the spot to delete. */
  dialog: ModalState<Spot>;
  confirmDeletion(): void;
}

/** Deletes a spot after confirmation, and replaces the active place if it was that spot. */
export function useSpotDeletion(onDeleted?: () => void): SpotDeletion {
  const { settings, spots } = useStores();
  const updateSettings = useUpdateSettings();
  const showToast = useShowToast();
  const syncReminders = useSpotReminderSync();
  const dialog = useModal<Spot>();

  function completeDeletion(spot: Spot): void {
    const { activePlace, lastFix } = settings.getState().value;
    let message = 'Spot deleted';
    if (activePlace?.spotId === spot.id) {
      updateSettings({ activePlace: createFallbackPlace(spot, lastFix) });
      message = `Spot deleted. Today now uses ${lastFix ? 'your last fix' : 'its coordinates'}.`;
    }
    syncReminders({ spotId: spot.id, spot: null, message });
    onDeleted?.();
  }

  function confirmDeletion(): void {
    const spot = dialog.value;
    if (!dialog.isOpen || !spot) return;
    dialog.close();
    spots
      .getState()
      .deleteSpot(spot.id)
      .then(
        () => completeDeletion(spot),
        () => showToast("Couldn't delete that spot. Try again.", 'error'),
      );
  }

  return { dialog, confirmDeletion };
}
