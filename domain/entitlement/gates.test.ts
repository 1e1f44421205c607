import { isActionAllowed } from './gates';

test.each([
  ['2027-12-30', false],
  ['2027-12-31', true],
  ['2028-01-01', true],
  ['2028-01-02', false],
])('on 2027-12-31, viewing %s without Pro is allowed: %s', (date, expected) => {
  expect(isActionAllowed({ type: 'viewDate', date, today: '2027-12-31' }, false)).toBe(expected);
});

test.each([
  [1, 1, true],
  [2, 1, false],
  [0, 3, false],
])('with %i spots, adding %i without Pro is allowed: %s', (savedCount, addedCount, expected) => {
  expect(isActionAllowed({ type: 'addSpots', savedCount, addedCount }, false)).toBe(expected);
});

test('Pro has no spot limit', () => {
  expect(isActionAllowed({ type: 'addSpots', savedCount: 5000, addedCount: 1 }, true)).toBe(true);
});
