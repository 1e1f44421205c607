import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useServices } from '@/hooks/use-services';
import { useShowToast } from '@/hooks/use-toast';
import type { NotificationPermission } from '@/services/notification-service';

const NOTICES = {
  denied: {
    tone: 'error',
    title: "Notifications aren't allowed",
    message: "Reminders can't reach you until you allow notifications for Moonwake.",
  },
  blocked: {
    tone: 'error',
    title: 'Notifications are off',
    message: "Reminders can't reach you until you turn them on in your phone's settings.",
  },
  provisional: {
    tone: 'info',
    title: 'Reminders arrive quietly',
    message: 'They go to Notification Center with no sound or banner.',
  },
} as const;

export function PermissionNotice({
  permission,
}: {
  permission: NotificationPermission | null;
}): ReactElement | null {
  const { system } = useServices();
  const showToast = useShowToast();
  if (permission === null || permission === 'granted') return null;

  function openSettings(): void {
    system
      .openAppSettings()
      .catch(() => showToast("Couldn't open your phone's settings.", 'error'));
  }

  return (
    <Notice
      {...NOTICES[permission]}
      icon="notifications-off"
      action={{ label: 'Open settings', onPress: openSettings }}
    />
  );
}
