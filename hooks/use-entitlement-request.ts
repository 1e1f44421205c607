import {
  applyBillingResponse,
  EMPTY_ENTITLEMENT_CACHE,
  hasProAccess,
  type Entitlement,
} from '@/domain/entitlement/entitlement';

import { useStores } from './use-stores';
import { useShowToast } from './use-toast';

/**
 * Returns a function that caches the response to a store request and resolves with whether that
 * response grants Pro. A rejected request leaves the cache unchanged.
 */
export function useEntitlementRequest(): (request: Promise<Entitlement>) => Promise<boolean> {
  const { entitlement } = useStores();
  const showToast = useShowToast();

  return async (request) => {
    const cacheAtStart = entitlement.getState().value;
    const response = await request;
    const now = Date.now();
    const grantsPro = hasProAccess(
      applyBillingResponse(EMPTY_ENTITLEMENT_CACHE, response, now),
      now,
    );

    // A response without Pro must not overwrite a purchase that completed during `request`.
    const isOutdated = !grantsPro && entitlement.getState().value !== cacheAtStart;
    if (!isOutdated) {
      entitlement
        .getState()
        .update((cache) => applyBillingResponse(cache, response, now))
        .catch(() => {
          // A failed write affects only a Pro user, who has no access on the next offline launch.
          if (grantsPro) showToast("Couldn't save your Pro status on this phone.", 'error');
        });
    }
    return grantsPro;
  };
}
