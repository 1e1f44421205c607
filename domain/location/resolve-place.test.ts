import { MILLE_LACS } from '@/tests/support/spot-fixtures';

import { createSpotPlace, resolvePlace } from './resolve-place';

const place = createSpotPlace(MILLE_LACS);
const lastFix = { lat: 40, lon: -105, timeZone: 'America/Denver' };

test('a spot supplies its current coordinates', () => {
  expect(resolvePlace(place, { ...MILLE_LACS, lat: 47 }, lastFix).lat).toBe(47);
});

test('a missing spot falls back to the last fix', () => {
  expect(resolvePlace(place, 'missing', lastFix)).toMatchObject({ type: 'current', ...lastFix });
});

test('a missing spot without a last fix becomes a manual place', () => {
  expect(resolvePlace(place, 'missing', null)).toMatchObject({ type: 'manual', lat: 46.24 });
});

test('an unavailable spot keeps the stored coordinates', () => {
  expect(resolvePlace(place, 'unavailable', lastFix)).toEqual({ ...place, spot: null });
});
