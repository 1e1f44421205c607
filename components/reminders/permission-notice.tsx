import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useOpenAppSettings } from '@/hooks/use-open-app-settings';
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
  const openAppSettings = useOpenAppSettings();
  if (permission === null || permission === 'granted') return null;

  return (
    <Notice
      {...NOTICES[permission]}
      icon="notifications-off"
      action={{ label: 'Open settings', onPress: openAppSettings }}
    />
  );
}
