import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { CalendarDate } from '@/domain/time/types';
import { getDateInZone } from '@/domain/time/zone';
import type { RegionalSettings } from '@/services/system-service';
import type { SystemState } from '@/stores/system-store';

import { useStores } from './use-stores';

/** The caller re-renders only when the result of `selector` changes, not on every minute tick. */
export function useSystemState<Value>(selector: (state: SystemState) => Value): Value {
  return useStore(useStores().system, selector);
}

/** Returns epoch milliseconds. The caller re-renders every minute. */
export function useNow(): number {
  return useSystemState(({ now }) => now);
}

/** Returns the current date in `zone`. The caller re-renders only when that date changes. */
export function useToday(zone: string): CalendarDate {
  return useSystemState(({ now }) => getDateInZone(now, zone));
}

export function useRegionalSettings(): RegionalSettings {
  return useSystemState(useShallow((state) => state.regionalSettings));
}
