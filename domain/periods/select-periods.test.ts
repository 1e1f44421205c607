import { computeDayForecast } from '@/domain/forecast/compute-day-forecast';

import { findCurrentOrNextPeriod, findTopPeriod } from './select-periods';

const minor = { kind: 'minor', start: '2027-01-01T10:00:00.000Z', end: '2027-01-01T11:00:00.000Z' };
const major = { kind: 'major', start: '2027-01-01T10:30:00.000Z', end: '2027-01-01T12:30:00.000Z' };

describe('findCurrentOrNextPeriod', () => {
  test.each([
    ['the earliest period before any starts', '09:00', minor],
    ['a period from its first instant', '10:00', minor],
    ['the major when two periods are in progress', '10:45', major],
    ['undefined from the end of the last period', '12:30', undefined],
  ])('returns %s', (_name, time, expected) => {
    const nowMs = Date.parse(`2027-01-01T${time}:00Z`);

    expect(findCurrentOrNextPeriod([minor, major], nowMs)).toBe(expected);
  });
});

describe('findTopPeriod', () => {
  test('prefers a daylight major to a minor at sunset', () => {
    const query = { date: '2027-11-12', lat: 45, lon: -93, zone: 'America/Chicago' };

    expect(findTopPeriod(computeDayForecast(query))?.centerEvent).toBe('underfoot');
  });

  test('prefers a major that overlaps a sun event to one that does not', () => {
    const query = { date: '2027-11-05', lat: 45, lon: -93, zone: 'America/Chicago' };
    const forecast = computeDayForecast(query);
    const topIndex = forecast.periods.indexOf(findTopPeriod(forecast));

    expect(forecast.ratingParts.overlaps.map((overlap) => overlap.periodIndex)).toContain(topIndex);
  });
});
