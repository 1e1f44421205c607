import { useRef, useState } from 'react';

import { createSpotPlace } from '@/domain/location/resolve-place';
import { createSpot, updateSpot, type Spot, type SpotDetails } from '@/domain/spots/spot';

import { useProGate } from './use-pro-gate';
import { useServices } from './use-services';
import { useUpdateSettings } from './use-settings';
import { useSpotReminderSync } from './use-spot-reminder-sync';
import { useStores } from './use-stores';
import { useShowToast } from './use-toast';

export type SpotSaveFailure = 'readFailed' | 'writeFailed';

interface SpotSavingOptions {
  /** Null for a new spot. */
  existingSpot: Spot | null;
  onSaved(spot: Spot): void;
}

interface SpotSaving {
  isSaving: boolean;
  failure: SpotSaveFailure | null;
  saveSpot(details: SpotDetails): Promise<void>;
}

/** Saves one form's spot, once. A new spot is subject to the free limit; an edit never is. */
export function useSpotSaving({ existingSpot, onSaved }: SpotSavingOptions): SpotSaving {
  const { system } = useServices();
  const { settings, spots } = useStores();
  const runGated = useProGate();
  const updateSettings = useUpdateSettings();
  const showToast = useShowToast();
  const syncReminders = useSpotReminderSync();
  const [status, setStatus] = useState<'idle' | 'saving' | SpotSaveFailure>('idle');
  // A retry reuses the id: on iOS a write that was reported as failed can still be stored later.
  const [newSpotId] = useState(() => system.createUuid());
  // A second tap can arrive before the render that disables the button.
  const hasStartedWrite = useRef(false);

  async function writeSpot(spot: Spot): Promise<void> {
    if (hasStartedWrite.current) return;
    hasStartedWrite.current = true;
    setStatus('saving');
    try {
      await spots.getState().saveSpots([spot]);
    } catch {
      hasStartedWrite.current = false;
      setStatus('writeFailed');
      return;
    }
    // The active place keeps a copy of the coordinates, for a launch that cannot read its spot.
    const isActive = settings.getState().value.activePlace?.spotId === spot.id;
    if (isActive) updateSettings({ activePlace: createSpotPlace(spot) });
    const message = 'Spot saved';
    if (existingSpot) syncReminders({ spotId: spot.id, spot, message });
    else showToast(message);
    onSaved(spot);
  }

  async function saveSpot(details: SpotDetails): Promise<void> {
    if (existingSpot) return writeSpot(updateSpot(existingSpot, details, Date.now()));

    // The limit needs the number of saved spots, which only a complete read gives.
    await spots.getState().load();
    if (hasStartedWrite.current) return;
    const { loadStatus, index } = spots.getState();
    if (loadStatus !== 'loaded') return setStatus('readFailed');
    setStatus('idle');
    runGated({ type: 'addSpots', savedCount: index.length, addedCount: 1 }, () => {
      void writeSpot(createSpot(newSpotId, details, Date.now()));
    });
  }

  return {
    isSaving: status === 'saving',
    failure: status === 'idle' || status === 'saving' ? null : status,
    saveSpot,
  };
}
