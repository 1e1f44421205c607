import { useEffect } from 'react';

import { useServices } from './use-services';

/** Shows reminders that arrive while the app is open. Call it once, at the root. */
export function useForegroundNotifications(): void {
  const { notifications } = useServices();
  useEffect(() => notifications.enableForegroundPresentation(), [notifications]);
}
