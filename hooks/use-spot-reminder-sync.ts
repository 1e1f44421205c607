import { formatReminderCount } from '@/domain/reminders/format-reminder';
import type { Spot } from '@/domain/spots/spot';
import { syncSpotReminders } from '@/services/reminder-scheduling';

import { useServices } from './use-services';
import { useShowToast } from './use-toast';

interface SpotChange {
  spotId: string;
  /** Null after a deletion. */
  spot: Spot | null;
  /** The confirmation, to which the effect on reminders is appended. */
  message: string;
}

function appendSentence(message: string, sentence: string): string {
  return `${message.replace(/\.$/, '')}. ${sentence}`;
}

/** Returns a function that updates a changed spot's reminders, then shows one toast for both. */
export function useSpotReminderSync(): (change: SpotChange) => void {
  const { notifications } = useServices();
  const showToast = useShowToast();

  return ({ spotId, spot, message }) => {
    syncSpotReminders(notifications, spotId, spot).then(
      (canceledCount) => {
        const sentence = `${formatReminderCount(canceledCount)} canceled.`;
        showToast(canceledCount === 0 ? message : appendSentence(message, sentence));
      },
      () => {
        const sentence = "Its reminders couldn't be updated. Check Reminders in Settings.";
        showToast(appendSentence(message, sentence), 'error');
      },
    );
  };
}
