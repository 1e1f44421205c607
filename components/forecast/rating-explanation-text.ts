import { ONE_POINT_PHASE_DAYS, TWO_POINT_PHASE_DAYS } from '@/domain/forecast/rating';
import type { DayForecast, MoonEvent, Period, SunOverlap, Syzygy } from '@/domain/forecast/types';
import { formatTime, formatTimeRange } from '@/domain/time/format-time';
import type { TimeDisplay } from '@/domain/time/types';

const PERIOD_NAMES: Record<MoonEvent, string> = {
  overhead: 'overhead major',
  underfoot: 'underfoot major',
  rise: 'moonrise minor',
  set: 'moonset minor',
};

const PHASE_RULE = `Within ${TWO_POINT_PHASE_DAYS} days of new or full earns 2 points, within ${ONE_POINT_PHASE_DAYS} days earns 1.`;

export function formatPhaseExplanation({ kind, offsetDays }: Syzygy): string {
  // Rounding up keeps the displayed distance on the same side of each threshold as the exact one.
  const distanceDays = Math.ceil(Math.abs(offsetDays) * 10) / 10;
  const unit = distanceDays === 1 ? 'day' : 'days';
  const direction = offsetDays < 0 ? 'after' : 'before';
  return `${distanceDays} ${unit} ${direction} the ${kind} moon. ${PHASE_RULE}`;
}

function formatOverlap(period: Period, overlap: SunOverlap, display: TimeDisplay): string {
  const { sunEvent, sunEventTime } = overlap;
  let relation = 'spans';
  if (period.end <= sunEventTime) relation = 'reaches the hour before';
  if (period.start >= sunEventTime) relation = 'starts in the hour after';
  const subject = `The ${PERIOD_NAMES[period.centerEvent]} (${formatTimeRange(period, display)})`;
  return `${subject} ${relation} ${sunEvent} at ${formatTime(sunEventTime, display)}.`;
}

/** Returns one sentence per match, followed by the limits that reduced the points. */
export function formatOverlapExplanation(forecast: DayForecast, display: TimeDisplay): string[] {
  const { overlaps, overlap: points } = forecast.ratingParts;
  if (forecast.sunrise === null && forecast.sunset === null) {
    return ["The sun doesn't rise or set on this day, so no period can earn a point."];
  }
  if (overlaps.length === 0) {
    return [
      'No period comes within an hour of sunrise or sunset. Each one that does earns 1 point.',
    ];
  }

  const sentences = overlaps.flatMap((overlap) => {
    const period = forecast.periods[overlap.periodIndex];
    return period ? [formatOverlap(period, overlap, display)] : [];
  });
  const periodCount = new Set(overlaps.map((overlap) => overlap.periodIndex)).size;
  if (overlaps.length > periodCount) sentences.push('A period earns at most 1 point.');
  if (periodCount > points) {
    sentences.push(`${periodCount} periods match, but overlap is capped at ${points} points.`);
  }
  return sentences;
}
