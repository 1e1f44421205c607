import type { ReactElement } from 'react';

import type { DiscardGuard } from '@/hooks/use-discard-guard';

import { ConfirmDialog } from './confirm-dialog';

export function DiscardDialog({ guard }: { guard: DiscardGuard }): ReactElement {
  return (
    <ConfirmDialog
      isOpen={guard.isConfirming}
      title="Discard your changes?"
      message="What you entered hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={guard.confirmDiscard}
      onCancel={guard.cancelDiscard}
    />
  );
}
