import {
  applyBillingResponse,
  EMPTY_ENTITLEMENT_CACHE,
  type Entitlement,
} from '@/domain/entitlement/entitlement';
import { toEpochMs } from '@/domain/time/instant';
import { ENTITLEMENT_KEY } from '@/stores/entitlement-store';
import { serializeRecord } from '@/stores/stored-record';

export { createSubscription, LIFETIME_ENTITLEMENT } from '@/dev/fake-products';

/** Returns the cache record that the app writes when the store answers `entitlement` at `now`. */
export function createEntitlementEntry(
  entitlement: Entitlement,
  now: string,
): [key: string, value: string] {
  const cache = applyBillingResponse(EMPTY_ENTITLEMENT_CACHE, entitlement, toEpochMs(now));
  return [ENTITLEMENT_KEY, serializeRecord(cache)];
}
