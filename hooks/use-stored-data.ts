import { useStore } from 'zustand';

import { useStores } from './use-stores';

interface StoredData {
  isLoading: boolean;
  hasFailed: boolean;
  /** Reads every record that is not loaded yet. */
  load(): void;
}

/** Combines the load status of all persisted stores. */
export function useStoredData(): StoredData {
  const { entitlement, settings } = useStores();
  const statuses = [
    useStore(entitlement, (state) => state.loadStatus),
    useStore(settings, (state) => state.loadStatus),
  ];
  return {
    isLoading: statuses.includes('loading'),
    hasFailed: statuses.includes('failed'),
    load: () => [entitlement, settings].forEach((store) => store.getState().load()),
  };
}
