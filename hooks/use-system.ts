import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { CalendarDate } from '@/domain/time/types';
import { getDateInZone } from '@/domain/time/zone';
import type { RegionalSettings } from '@/services/system-service';

import { useStores } from './use-stores';

/** Returns epoch milliseconds. The caller re-renders every minute. */
export function useNow(): number {
  return useStore(useStores().system, (state) => state.now);
}

/** Returns the current date in `zone`. The caller re-renders only when that date changes. */
export function useToday(zone: string): CalendarDate {
  return useStore(useStores().system, (state) => getDateInZone(state.now, zone));
}

export function useRegionalSettings(): RegionalSettings {
  return useStore(
    useStores().system,
    useShallow((state) => state.regionalSettings),
  );
}
