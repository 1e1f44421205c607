import type { StoreApi } from 'zustand';

import {
  EMPTY_ENTITLEMENT_CACHE,
  entitlementCacheSchema,
  type EntitlementCache,
} from '@/domain/entitlement/entitlement';
import type { StorageService } from '@/services/storage-service';

import { createRecordStore, type RecordState } from './create-record-store';

export const ENTITLEMENT_KEY = 'entitlement';

export function createEntitlementStore(
  storage: StorageService,
): StoreApi<RecordState<EntitlementCache>> {
  return createRecordStore({
    storage,
    key: ENTITLEMENT_KEY,
    schema: entitlementCacheSchema,
    defaultValue: EMPTY_ENTITLEMENT_CACHE,
  });
}
