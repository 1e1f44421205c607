import { startTransition, useEffect, useState } from 'react';

import { scheduleForecasts } from '@/domain/calendar/forecast-scheduler';
import type { MonthIndex } from '@/domain/calendar/month';
import {
  findCachedMonth,
  listMonthQueries,
  type ForecastLocation,
} from '@/domain/calendar/month-forecasts';
import type { DayForecast } from '@/domain/forecast/types';

/** Returns one forecast for each day of `month`, or null while the scheduler computes them. */
export function useMonthForecasts(
  { lat, lon, zone }: ForecastLocation,
  month: MonthIndex,
): DayForecast[] | null {
  const key = `${lat}|${lon}|${zone}|${month}`;
  // The compiler memoizes this lookup by its arguments, so a later result must arrive as state.
  const cachedForecasts = findCachedMonth({ lat, lon, zone }, month);
  const [computed, setComputed] = useState<{ key: string; forecasts: DayForecast[] }>();
  const forecasts = computed?.key === key ? computed.forecasts : cachedForecasts;
  const isPending = forecasts === null;

  useEffect(() => {
    if (!isPending) return;
    return scheduleForecasts(listMonthQueries({ lat, lon, zone }, month), (results) =>
      // A transition lets a tap interrupt the render of the month's cells.
      startTransition(() => setComputed({ key, forecasts: results })),
    );
  }, [isPending, key, lat, lon, zone, month]);

  return forecasts;
}
