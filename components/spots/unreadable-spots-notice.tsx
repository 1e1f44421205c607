import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';

export function UnreadableSpotsNotice({ count }: { count: number }): ReactElement {
  return (
    <Notice
      tone="error"
      title={`${count} saved ${count === 1 ? 'spot' : 'spots'} couldn't be read`}
      message="Nothing has been deleted. Check for a Moonwake update, or add what is missing again."
    />
  );
}
