import { computeDayForecast } from '@/domain/forecast/compute-day-forecast';

import { countDaylightMajorMinutes, getDaylightMajors } from './daylight-majors';

const MINNESOTA = computeDayForecast({
  date: '2027-11-12',
  lat: 45,
  lon: -93,
  zone: 'America/Chicago',
});
const SVALBARD = { lat: 78.22, lon: 15.63, zone: 'Europe/Oslo' };
const [MAJOR] = MINNESOTA.periods.filter(({ centerEvent }) => centerEvent === 'underfoot');

describe('getDaylightMajors', () => {
  it('omits minors and the major at night', () => {
    expect(getDaylightMajors(MINNESOTA)).toEqual([MAJOR]);
  });

  it('omits a major that is centered outside the day', () => {
    const day = { ...MINNESOTA.day, end: MAJOR.centerTime };
    expect(getDaylightMajors({ ...MINNESOTA, day })).toEqual([]);
  });
});

describe('countDaylightMajorMinutes', () => {
  it('counts a whole major in daylight', () => {
    expect(countDaylightMajorMinutes(MINNESOTA)).toBe(120);
  });

  it('counts only the part before sunset', () => {
    const daylightIntervals = [{ start: MINNESOTA.day.start, end: MAJOR.centerTime }];
    expect(countDaylightMajorMinutes({ ...MINNESOTA, daylightIntervals })).toBe(60);
  });

  it('counts nothing in polar night', () => {
    const forecast = computeDayForecast({ ...SVALBARD, date: '2027-12-21' });
    expect(countDaylightMajorMinutes(forecast)).toBe(0);
  });
});
