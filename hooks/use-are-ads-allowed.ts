import { useStore } from 'zustand';

import { isActionAllowed } from '@/domain/entitlement/gates';

import { useIsPro } from './use-pro-gate';
import { useStores } from './use-stores';

/** Returns true only for a user known to be free: an unread cache may belong to a Pro user. */
export function useAreAdsAllowed(): boolean {
  const isCacheLoaded = useStore(useStores().entitlement, (state) => state.loadStatus === 'loaded');
  const areAdsHidden = isActionAllowed({ type: 'hideAds' }, useIsPro());
  return isCacheLoaded && !areAdsHidden;
}
