import type { ReactElement } from 'react';

import { useStoredData } from '@/hooks/use-stored-data';

import { Notice } from './notice';

/** Renders only while stored data could not be read. */
export function StorageNotice(): ReactElement | null {
  const { hasFailed, load } = useStoredData();
  if (!hasFailed) return null;
  return (
    <Notice
      tone="error"
      title="Couldn't open your saved data"
      message="It's still on this phone, and nothing has been overwritten."
      action={{ label: 'Try again', onPress: load }}
    />
  );
}
