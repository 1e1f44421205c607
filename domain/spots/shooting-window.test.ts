import { computeDayForecast } from '@/domain/forecast/compute-day-forecast';

import { computeShootingWindow } from './shooting-window';

test('offsets that exceed the daylight give no window', () => {
  const query = { date: '2027-12-21', lat: 64.84, lon: -147.72, zone: 'America/Anchorage' };
  const hours = { startOffsetMinutes: 120, endOffsetMinutes: -120 };

  expect(computeShootingWindow(hours, computeDayForecast(query))).toEqual({
    ok: false,
    errorCode: 'emptyWindow',
  });
});

test('the last sunrise before the polar day has no sunset', () => {
  const query = { date: '2027-05-18', lat: 69.65, lon: 18.96, zone: 'Europe/Oslo' };
  const hours = { startOffsetMinutes: 0, endOffsetMinutes: 0 };

  expect(computeShootingWindow(hours, computeDayForecast(query))).toEqual({
    ok: false,
    errorCode: 'noSunset',
  });
});
