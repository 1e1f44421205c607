import type { ReactElement } from 'react';

import { getDayForecast } from '@/domain/forecast/forecast-cache';
import type { DayForecast, Period } from '@/domain/forecast/types';
import { findCurrentOrNextPeriod } from '@/domain/periods/select-periods';
import { addDays } from '@/domain/time/calendar-date';
import { formatDuration } from '@/domain/time/format-time';
import { MS_PER_MINUTE, toEpochMs } from '@/domain/time/instant';
import type { IsoInstant, TimeDisplay } from '@/domain/time/types';
import { useNow } from '@/hooks/use-system';

import { PeriodHeadline } from './period-headline';
import { PERIOD_KIND_LABELS } from './period-text';

interface PeriodCountdownProps {
  /** Today's forecast. */
  forecast: DayForecast;
  display: TimeDisplay;
}

function formatTimeUntil(instant: IsoInstant, nowMs: number): string {
  return formatDuration(Math.ceil((toEpochMs(instant) - nowMs) / MS_PER_MINUTE));
}

function formatCountdown({ kind, start, end }: Period, nowMs: number): string {
  return nowMs < toEpochMs(start)
    ? `${PERIOD_KIND_LABELS[kind]} in ${formatTimeUntil(start, nowMs)}`
    : `${PERIOD_KIND_LABELS[kind]} now · ${formatTimeUntil(end, nowMs)} left`;
}

/** Counts down to the current or next period; after today's last, names tomorrow's first. */
export function PeriodCountdown({ forecast, display }: PeriodCountdownProps): ReactElement | null {
  const now = useNow();
  const period = findCurrentOrNextPeriod(forecast.periods, now);
  if (period) {
    return (
      <PeriodHeadline title={formatCountdown(period, now)} period={period} display={display} />
    );
  }

  const { date, lat, lon, zone } = forecast;
  const nextDay = getDayForecast({ date: addDays(date, 1), lat, lon, zone });
  const nextDayPeriod = findCurrentOrNextPeriod(nextDay.periods, now);
  if (!nextDayPeriod) return null;
  const title = `${PERIOD_KIND_LABELS[nextDayPeriod.kind]} tomorrow`;
  return <PeriodHeadline title={title} period={nextDayPeriod} display={display} />;
}
