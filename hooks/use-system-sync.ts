import { useEffect, useEffectEvent, useRef } from 'react';

import { MS_PER_MINUTE } from '@/domain/time/instant';

import { useForegroundListener } from './use-foreground-listener';
import { useServices } from './use-services';
import { useStores } from './use-stores';

/** Keeps the system store's time and regional settings current. Call it once, at the root. */
export function useSystemSync(): void {
  const { system } = useServices();
  const systemStore = useStores().system;
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  // Timers pause in the background, so every refresh realigns the next one to a minute boundary.
  function refreshAndSchedule(): void {
    const now = Date.now();
    systemStore.setState({ now, regionalSettings: system.getRegionalSettings() });
    clearTimeout(timer.current);
    timer.current = setTimeout(refreshAndSchedule, MS_PER_MINUTE - (now % MS_PER_MINUTE));
  }

  const onMount = useEffectEvent(refreshAndSchedule);
  useEffect(() => {
    onMount();
    return () => clearTimeout(timer.current);
  }, []);
  useForegroundListener(refreshAndSchedule);
}
