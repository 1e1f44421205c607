import { z } from 'zod';

import { MS_PER_DAY, toEpochMs, toIsoInstant } from '@/domain/time/instant';

/** How long a cached subscription is trusted past `expiresAt` with no response from the store. */
export const GRACE_PERIOD_MS = 3 * MS_PER_DAY;

const entitlementSchema = z.object({
  isPro: z.boolean(),
  source: z.enum(['subscription', 'lifetime', 'none']),
  productId: z.string().nullable(),
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const entitlementCacheSchema = entitlementSchema.extend({
  checkedAt: z.iso.datetime(),
  /** Distinguishes an ended subscription from none once the store stops reporting it. */
  hasSubscribed: z.boolean(),
});
export type EntitlementCache = z.infer<typeof entitlementCacheSchema>;

export const NO_ENTITLEMENT: Entitlement = {
  isPro: false,
  source: 'none',
  productId: null,
  expiresAt: null,
};

export const EMPTY_ENTITLEMENT_CACHE: EntitlementCache = {
  ...NO_ENTITLEMENT,
  checkedAt: toIsoInstant(0),
  hasSubscribed: false,
};

/** `grace` is a subscription past its end date whose renewal the store has not confirmed. */
export type ProStatus = 'free' | 'subscribed' | 'grace' | 'lifetime' | 'expired';

export function getProStatus(cache: EntitlementCache, nowMs: number): ProStatus {
  if (cache.source === 'lifetime' && cache.isPro) return 'lifetime';
  if (cache.source === 'subscription' && cache.isPro && cache.expiresAt !== null) {
    const expiresAtMs = toEpochMs(cache.expiresAt);
    if (nowMs < expiresAtMs) return 'subscribed';
    return nowMs <= expiresAtMs + GRACE_PERIOD_MS ? 'grace' : 'expired';
  }
  return cache.hasSubscribed ? 'expired' : 'free';
}

export function hasProAccess(cache: EntitlementCache, nowMs: number): boolean {
  const status = getProStatus(cache, nowMs);
  return status !== 'free' && status !== 'expired';
}

/** Returns the cache after a response from the store. Lifetime access is never removed. */
export function applyBillingResponse(
  cache: EntitlementCache,
  response: Entitlement,
  nowMs: number,
): EntitlementCache {
  const { isPro, source, productId, expiresAt } =
    getProStatus(cache, nowMs) === 'lifetime' ? cache : response;
  return {
    isPro,
    source,
    productId,
    expiresAt,
    checkedAt: toIsoInstant(nowMs),
    hasSubscribed: cache.hasSubscribed || response.source === 'subscription',
  };
}
