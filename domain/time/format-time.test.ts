import { formatAge, formatDuration, formatTime, formatTimeRange } from '@/domain/time/format-time';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/time/instant';

const zone = 'America/Chicago';

describe('formatTime', () => {
  it.each([
    ['2027-11-12T13:05:00.000Z', '12h', '7:05\u00A0AM'],
    ['2027-11-12T06:00:00.000Z', '12h', '12:00\u00A0AM'],
    ['2027-11-12T18:00:00.000Z', '12h', '12:00\u00A0PM'],
    ['2027-11-12T13:05:00.000Z', '24h', '07:05'],
    ['2027-11-12T06:00:00.000Z', '24h', '00:00'],
  ] as const)('formats %s on a %s clock as %s', (instant, clock, expected) => {
    expect(formatTime(instant, { zone, clock })).toBe(expected);
  });
});

describe('formatTimeRange', () => {
  it('joins both ends with a no-break space and an en dash', () => {
    const interval = { start: '2027-11-12T21:03:00.000Z', end: '2027-11-12T22:03:00.000Z' };
    expect(formatTimeRange(interval, { zone, clock: '24h' })).toBe('15:03\u00A0– 16:03');
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '0 min'],
    [42, '42 min'],
    [59.6, '1 h'],
    [120, '2 h'],
    [125, '2 h 5 min'],
  ])('formats %d minutes as "%s"', (minutes, expected) => {
    expect(formatDuration(minutes)).toBe(expected);
  });
});

describe('formatAge', () => {
  it.each([
    [-MS_PER_HOUR, 'just now'],
    [MS_PER_MINUTE - 1, 'just now'],
    [5 * MS_PER_MINUTE, '5 min ago'],
    [MS_PER_HOUR, '1 hour ago'],
    [MS_PER_DAY - 1, '23 hours ago'],
    [MS_PER_DAY, '1 day ago'],
    [3 * MS_PER_DAY, '3 days ago'],
  ])('formats %d ms as "%s"', (elapsedMs, expected) => {
    expect(formatAge(elapsedMs)).toBe(expected);
  });
});
