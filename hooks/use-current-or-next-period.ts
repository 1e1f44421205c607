import { useStore } from 'zustand';

import type { Period } from '@/domain/forecast/types';
import { findCurrentOrNextPeriod } from '@/domain/periods/select-periods';

import { useStores } from './use-stores';

/** The caller re-renders when the result changes, not every minute. */
export function useCurrentOrNextPeriod(periods: Period[]): Period | undefined {
  return useStore(useStores().system, (state) => findCurrentOrNextPeriod(periods, state.now));
}
