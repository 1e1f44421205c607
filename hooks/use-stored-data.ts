import { useStore } from 'zustand';

import { useStores } from './use-stores';

interface StoredData {
  /** True until the first screen has its data. A long list of spots finishes loading later. */
  isLoading: boolean;
  hasFailed: boolean;
  /** Reads every record that is not loaded yet. */
  load(): void;
}

/** Combines the load status of all persisted stores. */
export function useStoredData(): StoredData {
  const { entitlement, settings, spots } = useStores();
  const statuses = [
    useStore(entitlement, (state) => state.loadStatus),
    useStore(settings, (state) => state.loadStatus),
  ];
  const isFirstBatchPending = useStore(spots, (state) => state.isFirstBatchPending);
  const haveSpotsFailed = useStore(spots, (state) => state.loadStatus === 'failed');

  async function loadStores(): Promise<void> {
    await Promise.all([entitlement.getState().load(), settings.getState().load()]);
    await spots.getState().load(settings.getState().value.activePlace?.spotId);
  }

  return {
    isLoading: statuses.includes('loading') || isFirstBatchPending,
    hasFailed: statuses.includes('failed') || haveSpotsFailed,
    load: () => void loadStores(),
  };
}
