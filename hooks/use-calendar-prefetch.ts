import { useEffect } from 'react';

import { scheduleForecasts } from '@/domain/calendar/forecast-scheduler';
import { getMonthIndex } from '@/domain/calendar/month';
import { listMonthQueries } from '@/domain/calendar/month-forecasts';
import { isActionAllowed } from '@/domain/entitlement/gates';
import type { ZonedCoordinates } from '@/domain/location/place';

import { useForecastLocation } from './use-forecast-location';
import { useIsPro } from './use-pro-gate';
import { useToday } from './use-system';

/** Caches the current month at `place`, so that the Calendar opens with its ratings. */
export function useCalendarPrefetch(place: ZonedCoordinates): void {
  const { lat, lon, zone } = useForecastLocation(place);
  const month = getMonthIndex(useToday(zone));
  const isAllowed = isActionAllowed({ type: 'openCalendar' }, useIsPro());
  useEffect(() => {
    if (isAllowed) return scheduleForecasts(listMonthQueries({ lat, lon, zone }, month));
  }, [isAllowed, lat, lon, zone, month]);
}
