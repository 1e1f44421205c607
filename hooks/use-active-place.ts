import type { Place } from '@/domain/location/place';

import { useSetting } from './use-settings';

/** Returns the active place. Only screens behind the welcome screen may call it. */
export function useActivePlace(): Place {
  const activePlace = useSetting('activePlace');
  if (!activePlace) throw new Error('useActivePlace requires settings.activePlace to be set.');
  return activePlace;
}
