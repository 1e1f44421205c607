import {
  getDateInZone,
  getDayInterval,
  getUtcOffsetMinutes,
  isKnownZone,
  resolveWallClockTime,
} from '@/domain/time/zone';

describe('isKnownZone', () => {
  it.each([
    ['America/Chicago', true],
    ['Asia/Calcutta', true],
    ['UTC', true],
    ['Mars/Olympus_Mons', false],
    ['', false],
  ])('for "%s" returns %s', (zone, expected) => {
    expect(isKnownZone(zone)).toBe(expected);
  });
});

describe('getUtcOffsetMinutes', () => {
  it.each([
    ['America/Chicago', '2027-11-07T06:59:59.999Z', -300],
    ['America/Chicago', '2027-11-07T07:00:00.000Z', -360],
    ['Africa/Monrovia', '1971-06-01T00:00:00.000Z', -44.5],
  ])('in %s at %s returns %d', (zone, instant, expected) => {
    expect(getUtcOffsetMinutes(instant, zone)).toBe(expected);
  });
});

describe('getDateInZone', () => {
  it('changes date at midnight in the zone', () => {
    const midnightMs = Date.parse('2027-11-12T06:00Z');
    expect(getDateInZone(midnightMs - 1, 'America/Chicago')).toBe('2027-11-11');
    expect(getDateInZone(midnightMs, 'America/Chicago')).toBe('2027-11-12');
  });
});

describe('resolveWallClockTime', () => {
  it.each([
    ['noon after a transition', '2027-03-14', 12, '2027-03-14T17:00Z'],
    ['a skipped hour forward', '2027-03-14', 2, '2027-03-14T08:00Z'],
    ['a repeated hour to its first occurrence', '2027-11-07', 1, '2027-11-07T06:00Z'],
  ])('resolves %s', (_description, date, hour, expected) => {
    expect(resolveWallClockTime(date, hour, 'America/Chicago')).toBe(Date.parse(expected));
  });
});

describe('getDayInterval', () => {
  it.each([
    ['23 hours', '2027-03-14', 'America/Chicago', '2027-03-14T06:00Z', '2027-03-15T05:00Z'],
    ['25 hours', '2027-11-07', 'America/Chicago', '2027-11-07T05:00Z', '2027-11-08T06:00Z'],
    ['24.5 hours', '2027-04-04', 'Australia/Lord_Howe', '2027-04-03T13:00Z', '2027-04-04T13:30Z'],
    ['a midnight gap', '2027-09-05', 'America/Santiago', '2027-09-05T04:00Z', '2027-09-06T03:00Z'],
    ['two midnights', '2023-11-05', 'America/Havana', '2023-11-05T04:00Z', '2023-11-06T05:00Z'],
    ['a skipped date', '2011-12-30', 'Pacific/Apia', '2011-12-30T10:00Z', '2011-12-30T10:00Z'],
    [
      'offset seconds',
      '1972-01-07',
      'Africa/Monrovia',
      '1972-01-07T00:44:30Z',
      '1972-01-08T00:00Z',
    ],
  ])('handles %s (%s in %s)', (_description, date, zone, start, end) => {
    expect(getDayInterval(date, zone)).toEqual({
      start: new Date(start).toISOString(),
      end: new Date(end).toISOString(),
    });
  });
});
