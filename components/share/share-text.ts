import {
  formatPeriodWindow,
  MOON_EVENT_LABELS,
  PERIOD_KIND_LABELS,
} from '@/components/forecast/period-text';
import { formatStarCount, RATING_LABELS } from '@/components/forecast/rating-text';
import type { DayForecast, Period } from '@/domain/forecast/types';
import type { ResolvedPlace } from '@/domain/location/resolve-place';
import { getPublicPlaceName } from '@/domain/location/public-place-name';
import { formatDateWithYear, formatWeekday } from '@/domain/time/format-date';
import { formatTime } from '@/domain/time/format-time';
import { formatZoneCity } from '@/domain/time/format-zone';
import type { ClockFormat, IsoInstant, TimeDisplay } from '@/domain/time/types';

function joinMessage(place: ResolvedPlace, { date, zone }: DayForecast, lines: string[]): string {
  const dateLabel = `${formatWeekday(date)}, ${formatDateWithYear(date)}`;
  const placeName = getPublicPlaceName(place);
  const heading = placeName === null ? dateLabel : `${placeName}, ${dateLabel}`;
  const text = [heading, ...lines, `${formatZoneCity(zone)} time, from Moonwake`].join('\n');
  // A no-break space would make an SMS use its shorter Unicode segments.
  return text.replaceAll('\u00A0', ' ');
}

function formatPeriodLine(period: Period, display: TimeDisplay): string {
  return `${PERIOD_KIND_LABELS[period.kind]}: ${formatPeriodWindow(period, display)}`;
}

function formatEventLine(label: string, times: IsoInstant[], display: TimeDisplay): string {
  const timeLabels = times.map((time) => formatTime(time, display));
  return `${label}: ${timeLabels.join(' and ') || 'none'}`;
}

export function formatDayMessage(
  place: ResolvedPlace,
  forecast: DayForecast,
  clock: ClockFormat,
): string {
  const { rating, phaseName, periods, events, zone } = forecast;
  const display = { zone, clock };
  return joinMessage(place, forecast, [
    `${RATING_LABELS[rating]}, ${formatStarCount(rating)}. ${phaseName}.`,
    '',
    ...periods.map((period) => formatPeriodLine(period, display)),
    formatEventLine('Sunrise', events.sunrises, display),
    formatEventLine('Sunset', events.sunsets, display),
    '',
  ]);
}

export function formatPeriodMessage(
  place: ResolvedPlace,
  forecast: DayForecast,
  period: Period,
  clock: ClockFormat,
): string {
  const display = { zone: forecast.zone, clock };
  return joinMessage(place, forecast, [
    formatPeriodLine(period, display),
    formatEventLine(MOON_EVENT_LABELS[period.centerEvent], [period.centerTime], display),
  ]);
}
