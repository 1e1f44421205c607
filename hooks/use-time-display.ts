import { resolveDisplayZone, type DisplayZone } from '@/domain/settings/resolve-display-zone';
import type { TimeDisplay } from '@/domain/time/types';

import { useSetting } from './use-settings';
import { useRegionalSettings } from './use-system';

/** Returns how to display times for a place whose own zone is `placeZone`. */
export function useTimeDisplay(placeZone: string): TimeDisplay & DisplayZone {
  const timeMode = useSetting('timeMode');
  const namedZone = useSetting('namedZone');
  const clock = useSetting('clock');
  const deviceZone = useRegionalSettings().timeZone;
  return { clock, ...resolveDisplayZone({ timeMode, namedZone, placeZone, deviceZone }) };
}
