import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useIsPro } from './use-pro-gate';
import { useStores } from './use-stores';

/** Closes the Paywall once the user has Pro, by any route, and resumes the blocked action. */
export function usePaywallCompletion(): void {
  const navigation = useNavigation();
  const { paywall } = useStores();
  const isPro = useIsPro();
  const isFocused = useIsFocused();

  const onUnlocked = useEffectEvent(() => {
    const { resumeAction } = paywall.getState();
    navigation.goBack();
    resumeAction?.();
  });
  useEffect(() => {
    if (isPro && isFocused) onUnlocked();
  }, [isPro, isFocused]);

  useEffect(() => () => paywall.setState({ resumeAction: null }), [paywall]);
}
