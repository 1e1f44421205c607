import type {
  ForecastComparison,
  StartTimeBasis,
  TimingDifference,
} from '@/domain/compare/compare-forecasts';
import type { CompareColumn } from '@/domain/compare/slot-selection';
import { formatDuration } from '@/domain/time/format-time';

const BASIS_SUFFIXES: Record<StartTimeBasis, string> = {
  elapsedTime: '',
  timeOfDay: ' in the day',
  localClocks: ', each by its own clock',
};

/** Returns text such as "A has 2 daylight majors and B has 1". */
export function formatCountDifference({ daylightMajorCounts }: ForecastComparison): string {
  const { A, B } = daylightMajorCounts;
  if (A === 0 && B === 0) return 'Neither A nor B has a daylight major';
  if (A === B) return `A and B each have ${formatCount(A, 'daylight major')}`;
  if (A === 0) return `B has ${formatCount(B, 'daylight major')} and A has none`;
  return `A has ${formatCount(A, 'daylight major')} and B has ${B === 0 ? 'none' : B}`;
}

/** Returns text such as "B rates 1 star higher. Its major starts 54 min later in the day." */
export function formatDetailDifference(comparison: ForecastComparison): string {
  const { isSameQuery, ratings, timing } = comparison;
  if (isSameQuery) return 'They show the same place and day. Change one to compare.';

  const higherRatedColumn =
    ratings.A === ratings.B ? null : getGreaterColumn(ratings.B - ratings.A);
  const ratingText = higherRatedColumn
    ? `${higherRatedColumn} rates ${formatCount(Math.abs(ratings.B - ratings.A), 'star')} higher.`
    : `Both rate ${formatCount(ratings.A, 'star')}.`;
  return timing ? `${ratingText} ${formatTiming(timing, higherRatedColumn)}` : ratingText;
}

function formatTiming(timing: TimingDifference, higherRatedColumn: CompareColumn | null): string {
  const duration = formatDuration(Math.abs(timing.minutes)).replaceAll(' ', '\u00A0');
  const greaterColumn = getGreaterColumn(timing.minutes);
  if (timing.type === 'daylightMajorTime') {
    const subject = greaterColumn === higherRatedColumn ? 'It' : greaterColumn;
    return `${subject} has ${duration} more major time in daylight.`;
  }
  const subject = higherRatedColumn ? 'Its' : "B's";
  const direction = greaterColumn === (higherRatedColumn ?? 'B') ? 'later' : 'earlier';
  return `${subject} major starts ${duration} ${direction}${BASIS_SUFFIXES[timing.basis]}.`;
}

/** `difference` is B minus A. */
function getGreaterColumn(difference: number): CompareColumn {
  return difference > 0 ? 'B' : 'A';
}

function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
