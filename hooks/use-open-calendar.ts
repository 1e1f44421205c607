import { useNavigation } from '@react-navigation/native';

import { useProGate } from './use-pro-gate';

/** Returns a function that opens the Calendar tab, through the Paywall for a free user. */
export function useOpenCalendar(): () => void {
  const navigation = useNavigation();
  const runGated = useProGate();
  return () =>
    runGated({ type: 'openCalendar' }, () => navigation.navigate('Tabs', { screen: 'Calendar' }));
}
