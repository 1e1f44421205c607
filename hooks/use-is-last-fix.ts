import type { Place } from '@/domain/location/place';

import { useSetting } from './use-settings';

/** False for a place from an earlier fix, which remains when another screen makes a new fix. */
export function useIsLastFix({ type, lat, lon }: Place): boolean {
  const lastFix = useSetting('lastFix');
  return type === 'current' && lat === lastFix?.lat && lon === lastFix.lon;
}
