import { useEffect, useState } from 'react';

import { useForegroundListener } from './use-foreground-listener';
import { useServices } from './use-services';

/** Returns whether the phone is online, and false until that is known. */
export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  const [isOnline, setIsOnline] = useState<boolean>();

  useEffect(() => {
    // A change event that arrives before the first read resolves is the newer value.
    void connectivity.isOnline().then((value) => setIsOnline((current) => current ?? value));
    return connectivity.subscribe(setIsOnline);
  }, [connectivity]);
  // Android sends no change event when it unblocks the network for a returning app.
  useForegroundListener(() => void connectivity.isOnline().then(setIsOnline));

  return isOnline ?? false;
}
