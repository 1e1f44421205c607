import { useStore } from 'zustand';

import type { Place } from '@/domain/location/place';
import { resolvePlace, type ResolvedPlace } from '@/domain/location/resolve-place';
import { lookUpSpot } from '@/stores/spot-store';

import { useSetting } from './use-settings';
import { useStores } from './use-stores';

/** Returns `place` with the current values of its spot, or its fallback if the spot is deleted. */
export function useResolvedPlace(place: Place): ResolvedPlace {
  const spotLookup = useStore(useStores().spots, (state) => lookUpSpot(state, place.spotId));
  const lastFix = useSetting('lastFix');
  return resolvePlace(place, spotLookup, lastFix);
}

/** Returns the active place. Only screens behind the welcome screen may call it. */
export function useActivePlace(): ResolvedPlace {
  const activePlace = useSetting('activePlace');
  if (!activePlace) throw new Error('useActivePlace requires settings.activePlace to be set.');
  return useResolvedPlace(activePlace);
}
