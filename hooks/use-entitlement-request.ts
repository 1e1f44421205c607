import {
  applyStoreAnswer,
  EMPTY_ENTITLEMENT_CACHE,
  hasProAccess,
  type Entitlement,
} from '@/domain/entitlement/entitlement';

import { useStores } from './use-stores';
import { useShowToast } from './use-toast';

/**
 * Returns a function that caches the answer to a store request and resolves with whether that
 * answer grants Pro. A rejected request leaves the cache unchanged.
 */
export function useEntitlementRequest(): (request: Promise<Entitlement>) => Promise<boolean> {
  const { entitlement } = useStores();
  const showToast = useShowToast();

  return async (request) => {
    const cacheAtStart = entitlement.getState().value;
    const answer = await request;
    const now = Date.now();
    const grantsPro = hasProAccess(applyStoreAnswer(EMPTY_ENTITLEMENT_CACHE, answer, now), now);

    // A slow "none" must not undo a purchase that completed while it was in flight.
    const isOutdated = !grantsPro && entitlement.getState().value !== cacheAtStart;
    if (!isOutdated) {
      entitlement
        .getState()
        .update((cache) => applyStoreAnswer(cache, answer, now))
        .catch(() => {
          // Only a Pro user loses anything to an unsaved answer: access on the next offline launch.
          if (grantsPro) showToast("Couldn't save your Pro status on this phone.", 'error');
        });
    }
    return grantsPro;
  };
}
