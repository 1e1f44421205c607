import { createContext } from 'react';

import type { RegionalSettings } from '@/services/system-service';
import type { StorageService } from '@/services/storage-service';

import { createOverlayStore } from './overlay-store';
import { createSettingsStore } from './settings-store';
import { createSystemStore } from './system-store';

export interface Stores {
  overlay: ReturnType<typeof createOverlayStore>;
  settings: ReturnType<typeof createSettingsStore>;
  system: ReturnType<typeof createSystemStore>;
}

/** Creates the state of one app launch. */
export function createStores(storage: StorageService, regionalSettings: RegionalSettings): Stores {
  return {
    overlay: createOverlayStore(),
    settings: createSettingsStore(storage, regionalSettings.clock),
    system: createSystemStore(regionalSettings),
  };
}

export const StoresContext = createContext<Stores | null>(null);
