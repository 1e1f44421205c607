import {
  applyBillingResponse,
  EMPTY_ENTITLEMENT_CACHE,
  getProStatus,
  GRACE_PERIOD_MS,
  hasProAccess,
  NO_ENTITLEMENT,
} from './entitlement';

const expiresAt = '2027-11-01T00:00:00.000Z';
const expiresAtMs = Date.parse(expiresAt);
const subscription = { isPro: true, source: 'subscription', productId: 'monthly', expiresAt };
const lifetime = { isPro: true, source: 'lifetime', productId: 'lifetime', expiresAt: null };

function createCache(...responses) {
  return responses.reduce(
    (cache, response) => applyBillingResponse(cache, response, 0),
    EMPTY_ENTITLEMENT_CACHE,
  );
}

test('a subscription grants access at the last instant of the grace period', () => {
  expect(hasProAccess(createCache(subscription), expiresAtMs + GRACE_PERIOD_MS)).toBe(true);
});

test('a subscription grants no access 1 ms after the grace period', () => {
  expect(hasProAccess(createCache(subscription), expiresAtMs + GRACE_PERIOD_MS + 1)).toBe(false);
});

test('the grace period lasts 3 days', () => {
  expect(getProStatus(createCache(subscription), Date.parse('2027-11-03T23:59Z'))).toBe('grace');
  expect(getProStatus(createCache(subscription), Date.parse('2027-11-04T00:01Z'))).toBe('expired');
});

test('lifetime access never expires', () => {
  expect(hasProAccess(createCache(lifetime), Date.parse('2100-01-01'))).toBe(true);
});

test.each([
  ['none', NO_ENTITLEMENT],
  ['a subscription', subscription],
])('lifetime access survives a response of %s', (_name, response) => {
  expect(createCache(lifetime, response)).toMatchObject(lifetime);
});

test('a response of none ends a cached subscription at once', () => {
  expect(getProStatus(createCache(subscription, NO_ENTITLEMENT), expiresAtMs - 1)).toBe('expired');
});

test('a user who never subscribed is free', () => {
  expect(getProStatus(createCache(NO_ENTITLEMENT), expiresAtMs)).toBe('free');
});
