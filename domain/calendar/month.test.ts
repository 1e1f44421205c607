import { getMonthIndex, getMonthRange, listMonths, listWeeks } from './month';

describe('listWeeks', () => {
  it.each([
    ['2026-02-01', 4],
    ['2027-11-01', 5],
    ['2028-12-01', 6],
  ])('gives the month of %s %i rows', (date, expected) => {
    expect(listWeeks(getMonthIndex(date), 0)).toHaveLength(expected);
  });

  it.each([
    [0, 1],
    [1, 0],
    [6, 2],
  ])('with first weekday %i puts a Monday in column %i', (firstWeekday, expected) => {
    const [firstWeek] = listWeeks(getMonthIndex('2027-11-01'), firstWeekday);
    expect(firstWeek.indexOf('2027-11-01')).toBe(expected);
  });
});

it.each(['2028-02-29', '2100-02-28', '2100-12-31'])('ends a month on %s', (date) => {
  expect(getMonthRange(getMonthIndex(date)).end).toBe(date);
});

it('lists the months of a range across a year boundary', () => {
  const expected = ['2027-11-01', '2027-12-01', '2028-01-01'].map(getMonthIndex);
  expect(listMonths({ start: '2027-11-30', end: '2028-01-01' })).toEqual(expected);
});
