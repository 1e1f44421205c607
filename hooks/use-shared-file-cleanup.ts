import { useEffect } from 'react';

import { useServices } from './use-services';

/** Deletes, on mount, the exports that an earlier launch left in the cache. */
export function useSharedFileCleanup(): void {
  const { files } = useServices();
  useEffect(() => files.deleteSharedFiles(), [files]);
}
