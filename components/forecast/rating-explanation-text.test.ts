import { computeDayForecast } from '@/domain/forecast/compute-day-forecast';

import { formatOverlapExplanation, formatPhaseExplanation } from './rating-explanation-text';

test('a distance just past a threshold is not displayed as the threshold', () => {
  expect(formatPhaseExplanation({ kind: 'full', offsetDays: 1.52 })).toMatch(/^1\.6 days before/);
});

test('a past syzygy is described with "after"', () => {
  expect(formatPhaseExplanation({ kind: 'new', offsetDays: -1 })).toMatch(/^1 day after the new/);
});

test('the explanation states the cap when more periods match than points are awarded', () => {
  const zone = 'America/Anchorage';
  const forecast = computeDayForecast({ date: '2027-04-13', lat: 64.84, lon: -147.72, zone });

  expect(formatOverlapExplanation(forecast, { zone, clock: '24h' }).at(-1)).toBe(
    '3 periods match, but overlap is capped at 2 points.',
  );
});
