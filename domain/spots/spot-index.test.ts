import { createTestSpot } from '@/tests/support/spot-fixtures';

import { filterSpots, upsertSpots } from './spot-index';

function filterNames(names: string[], query: string) {
  const spots = names.map((name) => createTestSpot(name));
  return filterSpots(upsertSpots([], spots), query).map(({ name }) => name);
}

test('names sort without regard to case or accents', () => {
  expect(filterNames(['Fork', 'Étang', 'dam'], '')).toEqual(['dam', 'Étang', 'Fork']);
});

test('numbers in names sort by value', () => {
  expect(filterNames(['Stand 10', 'Stand 2'], '')).toEqual(['Stand 2', 'Stand 10']);
});

test.each([
  ['ETANG', 'Étang Noir'],
  ['noir eta', 'Étang Noir'],
  ['mjosa', 'Mjøsa'],
  ["pa's", 'Pa’s pond'],
])('the query %j matches only %j', (query, expectedName) => {
  expect(filterNames(['Étang Noir', 'Mjøsa', 'Pa’s pond'], query)).toEqual([expectedName]);
});
