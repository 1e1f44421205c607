import { createClampedRange, moveRangeStart, resolveDateRange } from './range-selection';

const TODAY = '2027-11-12';
const RANGE = { start: '2027-12-01', end: '2027-12-10' };

it.each([
  ['a reversed range', TODAY, '2027-11-01', TODAY],
  ['a range over 12 months', TODAY, '2029-01-01', '2028-11-11'],
  ['a range past 2100', '2100-12-01', '2101-02-01', '2100-12-31'],
])('clamps the end of %s', (_, start, end, expected) => {
  expect(createClampedRange(start, end).end).toBe(expected);
});

describe('moveRangeStart', () => {
  it('keeps an end that is still later', () => {
    expect(moveRangeStart(RANGE, TODAY).end).toBe(RANGE.end);
  });

  it('keeps the length when the start passes the end', () => {
    expect(moveRangeStart(RANGE, '2028-03-01').end).toBe('2028-03-10');
  });
});

describe('resolveDateRange', () => {
  it.each([null, { start: '2027-01-01', end: '2027-11-11' }])(
    'replaces %j by the default',
    (range) => {
      expect(resolveDateRange(range, TODAY)).toEqual({ start: TODAY, end: '2028-01-31' });
    },
  );

  it('drops the past days of a range in progress', () => {
    expect(resolveDateRange(RANGE, '2027-12-05')).toEqual({ ...RANGE, start: '2027-12-05' });
  });

  it('keeps a future range', () => {
    expect(resolveDateRange(RANGE, TODAY)).toEqual(RANGE);
  });
});
