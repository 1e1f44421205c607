import type { ForecastComparison } from '@/domain/compare/compare-forecasts';

import { formatCountDifference, formatDetailDifference } from './difference-text';

const COMPARISON: ForecastComparison = {
  isSameQuery: false,
  daylightMajorCounts: { A: 1, B: 1 },
  ratings: { A: 3, B: 3 },
  timing: null,
};

test.each([
  [0, 0, 'Neither A nor B has a daylight major'],
  [1, 1, 'A and B each have 1 daylight major'],
  [2, 1, 'A has 2 daylight majors and B has 1'],
  [1, 0, 'A has 1 daylight major and B has none'],
  [0, 2, 'B has 2 daylight majors and A has none'],
])('formats counts of %i and %i', (A, B, expected) => {
  expect(formatCountDifference({ ...COMPARISON, daylightMajorCounts: { A, B } })).toBe(expected);
});

test.each<[Partial<ForecastComparison>, string]>([
  [{}, 'Both rate 3 stars.'],
  [{ isSameQuery: true }, 'They show the same place and day. Change one to compare.'],
  [
    { ratings: { A: 3, B: 4 }, timing: { type: 'startTime', minutes: 52, basis: 'timeOfDay' } },
    'B rates 1 star higher. Its major starts 52 min later in the day.',
  ],
  [
    { ratings: { A: 4, B: 2 }, timing: { type: 'startTime', minutes: 65, basis: 'elapsedTime' } },
    'A rates 2 stars higher. Its major starts 1 h 5 min earlier.',
  ],
  [
    { timing: { type: 'startTime', minutes: -10, basis: 'localClocks' } },
    "Both rate 3 stars. B's major starts 10 min earlier, each by its own clock.",
  ],
  [
    { ratings: { A: 3, B: 4 }, timing: { type: 'daylightMajorTime', minutes: -40 } },
    'B rates 1 star higher. A has 40 min more major time in daylight.',
  ],
  [
    { ratings: { A: 3, B: 4 }, timing: { type: 'daylightMajorTime', minutes: 120 } },
    'B rates 1 star higher. It has 2 h more major time in daylight.',
  ],
])('formats the details of %j', (overrides, expected) => {
  const text = formatDetailDifference({ ...COMPARISON, ...overrides });

  expect(text.replaceAll('\u00A0', ' ')).toBe(expected);
});
