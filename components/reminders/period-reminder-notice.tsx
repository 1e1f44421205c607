import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { MAX_REMINDER_COUNT } from '@/domain/reminders/reminder';
import type { PeriodReminder } from '@/hooks/use-period-reminder';

import { PermissionNotice } from './permission-notice';

const FAILURE_TEXT = {
  limitReached: {
    title: `You have ${MAX_REMINDER_COUNT} reminders`,
    message: "That's the most Moonwake can keep. Cancel one under Reminders in Settings first.",
  },
  leadTimePassed: { title: 'That time has just passed', message: 'The reminder was not set.' },
  failed: { title: "Couldn't set that reminder", message: 'Choose a time to try again.' },
};

/** Shows the most relevant problem with a period's reminder, if there is one. */
export function PeriodReminderNotice({ state }: { state: PeriodReminder }): ReactElement | null {
  const { failure, loadStatus, permission, reminder, reload } = state;
  if (failure && failure !== 'permissionDenied') {
    return <Notice tone="error" {...FAILURE_TEXT[failure]} />;
  }
  if (loadStatus === 'failed') {
    return (
      <Notice
        tone="error"
        title="Couldn't check your reminders"
        action={{ label: 'Try again', onPress: reload }}
      />
    );
  }
  return failure || reminder ? <PermissionNotice permission={permission} /> : null;
}
