import {
  formatDateWithYear,
  formatLongDate,
  formatShortDate,
  formatWeekday,
} from '@/domain/time/format-date';

describe('date formats', () => {
  it.each([
    ['Friday, November 12', formatLongDate],
    ['Fri, Nov 12', formatShortDate],
    ['Nov 12, 2027', formatDateWithYear],
    ['Friday', formatWeekday],
  ])('formats 2027-11-12 as "%s"', (expected, formatDate) => {
    expect(formatDate('2027-11-12')).toBe(expected);
  });
});
