import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import type { SpotDeletion } from '@/hooks/use-spot-deletion';

export function DeleteSpotDialog({ deletion }: { deletion: SpotDeletion }): ReactElement | null {
  const { dialog, confirmDeletion } = deletion;
  if (!dialog.value) return null;
  return (
    <ConfirmDialog
      isOpen={dialog.isOpen}
      title="Delete this spot?"
      message={`“${dialog.value.name}” will be removed from this phone. You can't undo this.`}
      confirmLabel="Delete"
      onConfirm={confirmDeletion}
      onCancel={dialog.close}
    />
  );
}
