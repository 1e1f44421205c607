import { findNearestSyzygy, getPhaseName } from '@/domain/forecast/moon-phase';
import { MS_PER_DAY } from '@/domain/time/instant';

const LUNATION = {
  newMoon: 0.2 * MS_PER_DAY,
  firstQuarter: 7 * MS_PER_DAY,
  fullMoon: 14.9 * MS_PER_DAY,
  lastQuarter: 22.5 * MS_PER_DAY,
  nextNewMoon: 29.8 * MS_PER_DAY,
};

describe('getPhaseName', () => {
  it.each([
    [0, 'New moon'],
    [6, 'Waxing crescent'],
    [7, 'First quarter'],
    [8, 'Waxing gibbous'],
    [14, 'Full moon'],
    [15, 'Waning gibbous'],
    [22, 'Last quarter'],
    [28, 'Waning crescent'],
    [29, 'New moon'],
  ])('names day %d "%s"', (dayIndex, expected) => {
    const day = { start: dayIndex * MS_PER_DAY, end: (dayIndex + 1) * MS_PER_DAY };
    expect(getPhaseName(LUNATION, day)).toBe(expected);
  });
});

describe('findNearestSyzygy', () => {
  it.each([
    [7.5, 'new', -7.3],
    [7.6, 'full', 7.3],
    [16, 'full', -1.1],
    [28, 'new', 1.8],
  ])('at day %d finds the %s moon at an offset of %d days', (elapsedDays, kind, offsetDays) => {
    expect(findNearestSyzygy(LUNATION, elapsedDays * MS_PER_DAY)).toEqual({
      kind,
      offsetDays: expect.closeTo(offsetDays),
    });
  });
});
