import { computeDayForecast } from '@/domain/forecast/compute-day-forecast';
import { addDays } from '@/domain/time/calendar-date';
import { formatTime } from '@/domain/time/format-time';

const MINNEAPOLIS = { lat: 45, lon: -93, zone: 'America/Chicago' };
const SVALBARD = { lat: 78.22, lon: 15.63, zone: 'Arctic/Longyearbyen' };

function computeConsecutiveForecasts(startDate: string, dayCount: number) {
  return Array.from({ length: dayCount }, (_, dayIndex) =>
    computeDayForecast({ ...MINNEAPOLIS, date: addDays(startDate, dayIndex) }),
  );
}

describe('computeDayForecast', () => {
  it.each([
    ['sunrise', '7:05\u00A0AM'],
    ['sunset', '4:46\u00A0PM'],
    ['moonrise', '3:33\u00A0PM'],
    ['moonset', '5:33\u00A0AM'],
  ] as const)('finds %s at %s for 45, -93 on 2027-11-12', (event, expected) => {
    const forecast = computeDayForecast({ ...MINNEAPOLIS, date: '2027-11-12' });
    expect(formatTime(forecast[event] ?? NaN, { zone: forecast.zone, clock: '12h' })).toBe(
      expected,
    );
  });

  it('rates 45, -93 on 2027-11-12 as 3', () => {
    expect(computeDayForecast({ ...MINNEAPOLIS, date: '2027-11-12' }).rating).toBe(3);
  });

  it('gives a full moon with a minor at sunset 2 phase points and 1 overlap point', () => {
    const query = { date: '2027-12-13', lat: 63, lon: -150, zone: 'America/Anchorage' };
    expect(computeDayForecast(query)).toMatchObject({
      phaseName: 'Full moon',
      rating: 3,
      ratingParts: { phase: 2, overlap: 1, overlapEvents: ['sunset'] },
    });
  });

  it('lists two moonrises and puts the first in the single field', () => {
    const query = { date: '2027-06-30', lat: 64.84, lon: -147.72, zone: 'America/Anchorage' };
    const { moonrise, events } = computeDayForecast(query);
    expect(events.moonrises).toEqual([moonrise, expect.any(String)]);
  });

  it('has a null moonrise and no rise period on a day without one', () => {
    const query = { date: '2020-04-12', lat: 34.52, lon: -112.38, zone: 'America/Phoenix' };
    const { moonrise, periods } = computeDayForecast(query);
    expect(moonrise).toBeNull();
    expect(periods.map((period) => period.centerEvent)).not.toContain('rise');
  });

  it('covers a polar day with one daylight interval', () => {
    const forecast = computeDayForecast({ ...SVALBARD, date: '2027-06-21' });
    expect(forecast).toMatchObject({ sunrise: null, sunset: null });
    expect(forecast.daylightIntervals).toEqual([forecast.day]);
  });

  it('has no light in a polar night', () => {
    expect(computeDayForecast({ ...SVALBARD, date: '2027-12-21' })).toMatchObject({
      daylightIntervals: [],
      civilLightIntervals: [],
    });
  });

  it('splits daylight when sunset comes after midnight', () => {
    const query = { date: '2027-06-21', lat: 64.15, lon: -21.94, zone: 'Atlantic/Reykjavik' };
    const { day, sunrise, sunset, daylightIntervals } = computeDayForecast(query);
    expect(daylightIntervals).toEqual([
      { start: day.start, end: sunset },
      { start: sunrise, end: day.end },
    ]);
  });

  it('has no periods on a date that the zone skipped', () => {
    const query = { date: '2011-12-30', lat: -13.8, lon: -171.8, zone: 'Pacific/Apia' };
    expect(computeDayForecast(query).periods).toEqual([]);
  });

  it('samples positive moon altitudes only before moonset and after moonrise', () => {
    const { moonAltitudes } = computeDayForecast({ ...MINNEAPOLIS, date: '2027-11-12' });
    const expected = moonAltitudes.map((_, index) => index / 2 < 5.55 || index / 2 > 15.55);
    expect(moonAltitudes.map((degrees) => degrees > 0)).toEqual(expected);
  });

  it('gives a period that crosses midnight the same window on both days', () => {
    const forecasts = computeConsecutiveForecasts('2027-01-01', 365);
    const periodsAtDayEnd = forecasts
      .slice(0, -1)
      .flatMap(({ periods, day }) => periods.filter((period) => period.end > day.end));
    const periodsAtDayStart = forecasts
      .slice(1)
      .flatMap(({ periods, day }) => periods.filter((period) => period.start < day.start));
    expect(periodsAtDayEnd.length).toBeGreaterThan(50);
    expect(periodsAtDayStart).toEqual(periodsAtDayEnd);
  });

  it('names each principal phase on one date of a lunation', () => {
    const principalNames = computeConsecutiveForecasts('2027-10-29', 29)
      .map((forecast) => forecast.phaseName)
      .filter((phaseName) => !/^(Waxing|Waning)/.test(phaseName));
    expect(principalNames).toEqual(['New moon', 'First quarter', 'Full moon', 'Last quarter']);
  });
});
