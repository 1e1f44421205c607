import type { DayForecast, Period, Rating } from '@/domain/forecast/types';
import { countDaylightMajorMinutes, getDaylightMajors } from '@/domain/periods/daylight-majors';
import { MS_PER_MINUTE, toEpochMs } from '@/domain/time/instant';
import { getUtcOffsetMinutes } from '@/domain/time/zone';

import type { CompareColumn } from './slot-selection';

/**
 * What a difference between two displayed start times means. Only with `elapsedTime` is it also
 * the time that passes between the two starts.
 */
export type StartTimeBasis = 'elapsedTime' | 'timeOfDay' | 'localClocks';

/** `minutes` is B minus A, and never 0. */
export type TimingDifference =
  | { type: 'startTime'; minutes: number; basis: StartTimeBasis }
  | { type: 'daylightMajorTime'; minutes: number };

export interface ForecastComparison {
  /** True when both columns hold the same coordinates, date and zone. */
  isSameQuery: boolean;
  daylightMajorCounts: Record<CompareColumn, number>;
  ratings: Record<CompareColumn, Rating>;
  timing: TimingDifference | null;
}

export function compareForecasts(a: DayForecast, b: DayForecast): ForecastComparison {
  return {
    isSameQuery: a.date === b.date && a.lat === b.lat && a.lon === b.lon && a.zone === b.zone,
    daylightMajorCounts: { A: getDaylightMajors(a).length, B: getDaylightMajors(b).length },
    ratings: { A: a.rating, B: b.rating },
    timing: compareStartTimes(a, b) ?? compareDaylightMajorTime(a, b),
  };
}

/** Returns null unless each day has exactly one daylight major, since no other pairing is clear. */
function compareStartTimes(a: DayForecast, b: DayForecast): TimingDifference | null {
  const majorA = findSingleDaylightMajor(a);
  const majorB = findSingleDaylightMajor(b);
  if (!majorA || !majorB) return null;

  const minutes = Math.round(getStartMinute(b, majorB) - getStartMinute(a, majorA));
  if (minutes === 0) return null;
  const elapsedMinutes = (toEpochMs(majorB.start) - toEpochMs(majorA.start)) / MS_PER_MINUTE;
  if (minutes === elapsedMinutes) return { type: 'startTime', minutes, basis: 'elapsedTime' };
  return { type: 'startTime', minutes, basis: a.zone === b.zone ? 'timeOfDay' : 'localClocks' };
}

function findSingleDaylightMajor(forecast: DayForecast): Period | undefined {
  const majors = getDaylightMajors(forecast);
  return majors.length === 1 ? majors[0] : undefined;
}

function compareDaylightMajorTime(a: DayForecast, b: DayForecast): TimingDifference | null {
  const minutes = countDaylightMajorMinutes(b) - countDaylightMajorMinutes(a);
  return minutes === 0 ? null : { type: 'daylightMajorTime', minutes };
}

/** Returns wall-clock minutes after 00:00 on `date`; negative for a start on the previous date. */
function getStartMinute({ date, zone }: DayForecast, { start }: Period): number {
  return (toEpochMs(start) - Date.parse(date)) / MS_PER_MINUTE + getUtcOffsetMinutes(start, zone);
}
