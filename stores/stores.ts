import { createContext } from 'react';

import type { RegionalSettings } from '@/services/system-service';
import type { StorageService } from '@/services/storage-service';

import { createCompareStore } from './compare-store';
import { createEntitlementStore } from './entitlement-store';
import { createOverlayStore } from './overlay-store';
import { createPaywallStore } from './paywall-store';
import { createSettingsStore } from './settings-store';
import { createSpotStore } from './spot-store';
import { createSystemStore } from './system-store';

export interface Stores {
  compare: ReturnType<typeof createCompareStore>;
  entitlement: ReturnType<typeof createEntitlementStore>;
  overlay: ReturnType<typeof createOverlayStore>;
  paywall: ReturnType<typeof createPaywallStore>;
  settings: ReturnType<typeof createSettingsStore>;
  spots: ReturnType<typeof createSpotStore>;
  system: ReturnType<typeof createSystemStore>;
}

/** Creates the state of one app launch. */
export function createStores(storage: StorageService, regionalSettings: RegionalSettings): Stores {
  return {
    compare: createCompareStore(),
    entitlement: createEntitlementStore(storage),
    overlay: createOverlayStore(),
    paywall: createPaywallStore(),
    settings: createSettingsStore(storage, regionalSettings.clock),
    spots: createSpotStore(storage),
    system: createSystemStore(regionalSettings),
  };
}

export const StoresContext = createContext<Stores | null>(null);
