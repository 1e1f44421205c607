import { createStore, type StoreApi } from 'zustand';

import type { RegionalSettings } from '@/services/system-service';

export interface SystemState {
  /** Epoch milliseconds, refreshed at each minute boundary and on return to the foreground. */
  now: number;
  regionalSettings: RegionalSettings;
}

export function createSystemStore(regionalSettings: RegionalSettings): StoreApi<SystemState> {
  return createStore<SystemState>(() => ({ now: Date.now(), regionalSettings }));
}
