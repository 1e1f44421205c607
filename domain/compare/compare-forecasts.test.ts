import { computeDayForecast } from '@/domain/forecast/compute-day-forecast';

import { compareForecasts } from './compare-forecasts';

const MINNESOTA = { lat: 45, lon: -93, zone: 'America/Chicago' };
const MILLE_LACS = { lat: 46.24, lon: -93.65, zone: 'America/Chicago' };
const COLORADO = { lat: 40, lon: -105, zone: 'America/Denver' };

function compareDays(dateA: string, dateB: string, locationB = MINNESOTA) {
  return compareForecasts(
    computeDayForecast({ date: dateA, ...MINNESOTA }),
    computeDayForecast({ date: dateB, ...locationB }),
  );
}

test('counts the daylight majors of each day', () => {
  expect(compareDays('2027-06-10', '2027-11-20').daylightMajorCounts).toEqual({ A: 2, B: 0 });
});

test('starts on one date in one zone differ by elapsed time', () => {
  // 9:34 AM and 9:36 AM.
  expect(compareDays('2027-11-12', '2027-11-12', MILLE_LACS).timing).toEqual({
    type: 'startTime',
    minutes: 2,
    basis: 'elapsedTime',
  });
});

test('starts on different dates differ by time of day', () => {
  // 9:34 AM and 10:26 AM.
  expect(compareDays('2027-11-12', '2027-11-13').timing).toEqual({
    type: 'startTime',
    minutes: 52,
    basis: 'timeOfDay',
  });
});

test('starts across a daylight-saving change differ by the displayed times', () => {
  // 4:29 PM daylight time and 3:29 PM standard time, both 21:29 UTC.
  expect(compareDays('2027-11-03', '2027-11-18').timing).toMatchObject({ minutes: -60 });
});

test('starts in different zones differ by local clocks', () => {
  // 9:24 AM in Denver is 50 minutes after 9:34 AM in Chicago.
  expect(compareDays('2027-11-12', '2027-11-12', COLORADO).timing).toEqual({
    type: 'startTime',
    minutes: -10,
    basis: 'localClocks',
  });
});

test.each([
  ['no daylight major', '2027-11-20', -120],
  ['two daylight majors', '2027-06-10', 120],
])('a day with %s is compared by major time in daylight', (_, date, minutes) => {
  expect(compareDays('2027-11-12', date).timing).toEqual({ type: 'daylightMajorTime', minutes });
});

test('equal queries have no timing difference', () => {
  expect(compareDays('2027-11-12', '2027-11-12')).toMatchObject({
    isSameQuery: true,
    timing: null,
  });
});
