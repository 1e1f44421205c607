import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { scheduleForecasts } from '@/domain/calendar/forecast-scheduler';
import type { MonthIndex } from '@/domain/calendar/month';
import { listMonthQueries, type ForecastLocation } from '@/domain/calendar/month-forecasts';
import type { DayForecast } from '@/domain/forecast/types';

/**
 * Returns the forecasts of the leading consecutive `months` that are complete, one array for each.
 * The result grows a month at a time, and only while the screen is focused.
 */
export function useRangeForecasts(
  { lat, lon, zone }: ForecastLocation,
  months: MonthIndex[],
): DayForecast[][] {
  const isFocused = useIsFocused();
  const key = `${lat}|${lon}|${zone}|${months[0]}`;
  const [state, setState] = useState({ key, forecastsByMonth: [] as DayForecast[][] });
  if (state.key !== key) setState({ key, forecastsByMonth: [] });
  const { forecastsByMonth } = state;
  const nextMonth = months.at(forecastsByMonth.length);

  useEffect(() => {
    if (!isFocused || nextMonth === undefined) return;
    return scheduleForecasts(listMonthQueries({ lat, lon, zone }, nextMonth), (forecasts) =>
      setState({ key, forecastsByMonth: [...forecastsByMonth, forecasts] }),
    );
  }, [isFocused, nextMonth, forecastsByMonth, key, lat, lon, zone]);

  return forecastsByMonth.slice(0, months.length);
}
