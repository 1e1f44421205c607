import { formatAge } from '@/domain/time/format-time';
import { toEpochMs } from '@/domain/time/instant';

import { useSetting } from './use-settings';
import { useSystemState } from './use-system';

/** Returns text such as "Last fix 2 hours ago", or null before the first fix. */
export function useLastFixLabel(): string | null {
  const lastFixAt = useSetting('lastFixAt');
  return useSystemState(({ now }) =>
    lastFixAt === null ? null : `Last fix ${formatAge(Math.max(0, now - toEpochMs(lastFixAt)))}`,
  );
}
