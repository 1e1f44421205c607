import { addDays } from '@/domain/time/calendar-date';
import type { CalendarDate } from '@/domain/time/types';

import type { EntitlementCache } from './entitlement';

export const FREE_SPOT_LIMIT = 2;

/** Every action that depends on Pro. */
export type GatedAction =
  | { type: 'openCalendar' }
  | { type: 'viewDate'; date: CalendarDate; today: CalendarDate }
  | { type: 'addSpots'; savedCount: number; addedCount: number };

export function isActionAllowed(action: GatedAction, isPro: boolean): boolean {
  if (isPro) return true;
  switch (action.type) {
    case 'viewDate':
      return action.date === action.today || action.date === addDays(action.today, 1);
    case 'addSpots':
      return action.savedCount + action.addedCount <= FREE_SPOT_LIMIT;
    case 'openCalendar':
      return false;
  }
}

/**
 * Follows the store's last response, not the clock: a subscription that looks expired has usually
 * renewed, and the refresh that confirms it races the ad request.
 */
export function areAdsAllowed(cache: EntitlementCache): boolean {
  return !cache.isPro;
}
