import { useStore } from 'zustand';

import type { Place } from '@/domain/location/place';
import type { PlaceTarget } from '@/types/navigation';

import { useSetting, useUpdateSettings } from './use-settings';
import { useStores } from './use-stores';

interface PlaceTargetState {
  /** Null before the first place is chosen. */
  place: Place | null;
  setPlace(place: Place): void;
}

/** Reads and writes the place that `target` holds. */
export function usePlaceTarget(target: PlaceTarget): PlaceTargetState {
  const { compare } = useStores();
  const activePlace = useSetting('activePlace');
  const updateSettings = useUpdateSettings();
  const columnPlace = useStore(compare, ({ selections }) =>
    target === 'active' ? null : selections[target].place,
  );
  return {
    place: columnPlace ?? activePlace,
    setPlace(place) {
      if (target === 'active') updateSettings({ activePlace: place });
      else compare.getState().updateSelection(target, { place });
    },
  };
}
