import { useStore } from 'zustand';

import type { Settings } from '@/domain/settings/settings';

import { useStores } from './use-stores';
import { useShowToast } from './use-toast';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useStores().settings, (state) => state.value[name]);
}

/** Returns a function that applies `changes` at once and reports a failed write to the user. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useStores();
  const showToast = useShowToast();
  return (changes) => {
    settings
      .getState()
      .update((value) => ({ ...value, ...changes }))
      .catch(() => showToast("Couldn't save that. It lasts until you close the app.", 'error'));
  };
}
