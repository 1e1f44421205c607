import { getDayForecast } from '@/domain/forecast/forecast-cache';
import type { Rating } from '@/domain/forecast/types';
import type { Spot } from '@/domain/spots/spot';
import { getDateInZone } from '@/domain/time/zone';

import { useSystemState } from './use-system';
import { useTimeDisplay } from './use-time-display';

/** Returns today's rating at `spot`. Computes nothing and returns null unless `isEnabled`. */
export function useSpotRating({ lat, lon, timeZone }: Spot, isEnabled: boolean): Rating | null {
  const { zone } = useTimeDisplay(timeZone);
  const date = useSystemState(({ now }) => (isEnabled ? getDateInZone(now, zone) : null));
  return date === null ? null : getDayForecast({ date, lat, lon, zone }).rating;
}
