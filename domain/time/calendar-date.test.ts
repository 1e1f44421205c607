import { addDays, countDaysBetween, getWeekday } from '@/domain/time/calendar-date';

describe.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2100-02-28', 1, '2100-03-01'],
  ['1970-01-01', -1, '1969-12-31'],
  ['2027-03-01', 365, '2028-02-29'],
])('%s plus %d days is %s', (start, dayCount, end) => {
  it('addDays returns the end date', () => {
    expect(addDays(start, dayCount)).toBe(end);
  });

  it('countDaysBetween returns the day count', () => {
    expect(countDaysBetween(start, end)).toBe(dayCount);
  });
});

describe('getWeekday', () => {
  it('numbers Sunday 0 and Saturday 6', () => {
    expect(['2027-11-07', '2027-11-13'].map(getWeekday)).toEqual([0, 6]);
  });
});
