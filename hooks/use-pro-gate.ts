import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { getProStatus, hasProAccess, type ProStatus } from '@/domain/entitlement/entitlement';
import { isActionAllowed, type GatedAction } from '@/domain/entitlement/gates';

import { useStores } from './use-stores';
import { useSystemState } from './use-system';

export function useProStatus(): ProStatus {
  const cache = useStore(useStores().entitlement, (state) => state.value);
  return useSystemState((state) => getProStatus(cache, state.now));
}

export function useIsPro(): boolean {
  const cache = useStore(useStores().entitlement, (state) => state.value);
  return useSystemState((state) => hasProAccess(cache, state.now));
}

/** Returns a function that runs `runAction` now if `action` is allowed, or else after a purchase. */
export function useProGate(): (action: GatedAction, runAction: () => void) => void {
  const navigation = useNavigation();
  const { paywall } = useStores();
  const isPro = useIsPro();
  return (action, runAction) => {
    if (isActionAllowed(action, isPro)) return runAction();
    paywall.setState({ resumeAction: runAction });
    navigation.navigate('Paywall', { blockedAction: action.type });
  };
}
