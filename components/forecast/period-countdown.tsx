import type { ReactElement } from 'react';

import { getNextDayForecast } from '@/domain/forecast/next-day-forecast';
import type { DayForecast } from '@/domain/forecast/types';
import { findCurrentOrNextPeriod } from '@/domain/periods/select-periods';
import { formatDuration, formatTime, formatTimeRange } from '@/domain/time/format-time';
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

/** Counts down to the current or next period; after today's last, names tomorrow's first. */
export function PeriodCountdown({ forecast, display }: PeriodCountdownProps): ReactElement | null {
  const now = useNow();
  const todayPeriod = findCurrentOrNextPeriod(forecast.periods, now);
  const period = todayPeriod ?? findCurrentOrNextPeriod(getNextDayForecast(forecast).periods, now);
  if (!period) return null;

  const { kind, start, end } = period;
  const kindLabel = PERIOD_KIND_LABELS[kind];
  if (toEpochMs(start) <= now) {
    const title = `${kindLabel} now · ${formatTimeUntil(end, now)} left`;
    return <PeriodHeadline kind={kind} title={title} detail={`to ${formatTime(end, display)}`} />;
  }
  const title = `${kindLabel} ${todayPeriod ? `in ${formatTimeUntil(start, now)}` : 'tomorrow'}`;
  return <PeriodHeadline kind={kind} title={title} detail={formatTimeRange(period, display)} />;
}
