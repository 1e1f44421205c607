import type { DayForecast } from '@/domain/forecast/types';

import { getClippedSpan, getSpanCenter, type Span } from './day-position';

export type LightLevel = 'night' | 'twilight' | 'daylight';

interface SkyStop {
  offset: number;
  level: LightLevel;
}

type SkyIntervals = Pick<DayForecast, 'day' | 'daylightIntervals' | 'civilLightIntervals'>;

/** How far a transition reaches into a segment of each level, as a fraction of the day. */
const FADE_LENGTHS: Record<LightLevel, number> = { night: 0.028, twilight: 0.016, daylight: 0.034 };

/** Two gradient stops for each segment of constant light level, in ascending order of offset. */
export function computeSkyStops(intervals: SkyIntervals): SkyStop[] {
  const { day, daylightIntervals, civilLightIntervals } = intervals;
  const daylightSpans = daylightIntervals.map((interval) => getClippedSpan(interval, day));
  const civilLightSpans = civilLightIntervals.map((interval) => getClippedSpan(interval, day));
  const edges = [...daylightSpans, ...civilLightSpans].flatMap(({ start, end }) => [start, end]);
  const boundaries = [...new Set([0, ...edges, 1])].sort((first, second) => first - second);

  return boundaries.slice(1).flatMap((end, index) => {
    const start = boundaries[index] ?? 0;
    const center = getSpanCenter({ start, end });
    const level = getLightLevel(center, daylightSpans, civilLightSpans);
    return [
      { offset: start === 0 ? 0 : Math.min(start + FADE_LENGTHS[level], center), level },
      { offset: end === 1 ? 1 : Math.max(end - FADE_LENGTHS[level], center), level },
    ];
  });
}

function getLightLevel(
  position: number,
  daylightSpans: Span[],
  civilLightSpans: Span[],
): LightLevel {
  const containsPosition = ({ start, end }: Span): boolean => start <= position && position < end;
  if (daylightSpans.some(containsPosition)) return 'daylight';
  if (civilLightSpans.some(containsPosition)) return 'twilight';
  return 'night';
}
