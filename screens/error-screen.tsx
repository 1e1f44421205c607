import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';

export function ErrorScreen({ onRetry }: { onRetry(): void }): ReactElement {
  return (
    <Screen title="Moonwake">
      <ScrollContent>
        <EmptyState
          title="Something went wrong"
          message="Everything you saved is still on this phone."
        >
          <Button label="Back to Today" icon="refresh" onPress={onRetry} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
