import type { Period } from '@/domain/forecast/types';
import { findCurrentOrNextPeriod } from '@/domain/periods/select-periods';

import { useSystemState } from './use-system';

/** The caller re-renders when the result changes, not every minute. */
export function useCurrentOrNextPeriod(periods: Period[]): Period | undefined {
  return useSystemState((state) => findCurrentOrNextPeriod(periods, state.now));
}
