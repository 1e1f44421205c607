import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { formatReminderCount } from '@/domain/reminders/format-reminder';
import { useReminders } from '@/hooks/use-reminders';
import type { SpotDeletion } from '@/hooks/use-spot-deletion';

export function DeleteSpotDialog({ deletion }: { deletion: SpotDeletion }): ReactElement | null {
  const { dialog, confirmDeletion } = deletion;
  const { reminders } = useReminders(dialog.isOpen);
  if (!dialog.value) return null;
  const { id, name } = dialog.value;
  const reminderCount = reminders.filter(({ place }) => place.spotId === id).length;
  const reminderClause =
    reminderCount === 0 ? '' : `, and ${formatReminderCount(reminderCount)} will be canceled`;
  return (
    <ConfirmDialog
      isOpen={dialog.isOpen}
      title="Delete this spot?"
      message={`“${name}” will be removed from this phone${reminderClause}. You can't undo this.`}
      confirmLabel="Delete"
      onConfirm={confirmDeletion}
      onCancel={dialog.close}
    />
  );
}
