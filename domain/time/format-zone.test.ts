import { formatUtcOffset, formatZoneCity } from '@/domain/time/format-zone';

describe('formatZoneCity', () => {
  it.each([
    ['America/Chicago', 'Chicago'],
    ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
    ['Asia/Calcutta', 'Kolkata'],
    ['US/Central', 'Chicago'],
    ['UTC', 'UTC'],
    ['Etc/GMT', 'UTC'],
    ['Etc/GMT+5', 'UTC−5'],
    ['Etc/GMT-14', 'UTC+14'],
  ])('formats %s as "%s"', (zone, expected) => {
    expect(formatZoneCity(zone)).toBe(expected);
  });
});

describe('formatUtcOffset', () => {
  it.each([
    ['America/Chicago', 'UTC−6'],
    ['America/St_Johns', 'UTC−3:30'],
    ['Asia/Kolkata', 'UTC+5:30'],
    ['Europe/London', 'UTC'],
  ])('formats %s in November as "%s"', (zone, expected) => {
    expect(formatUtcOffset('2027-11-12T12:00:00.000Z', zone)).toBe(expected);
  });
});
