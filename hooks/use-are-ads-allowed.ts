import { useStore } from 'zustand';

import { areAdsAllowed } from '@/domain/entitlement/gates';

import { useStores } from './use-stores';

/** Returns true only for a user known to be free: an unread cache may belong to a Pro user. */
export function useAreAdsAllowed(): boolean {
  return useStore(
    useStores().entitlement,
    ({ loadStatus, value }) => loadStatus === 'loaded' && areAdsAllowed(value),
  );
}
