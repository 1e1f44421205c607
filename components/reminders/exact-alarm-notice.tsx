import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { useOpenAppSettings } from '@/hooks/use-open-app-settings';

/** Always shown on Android, because the app cannot read whether exact alarms are allowed. */
export function ExactAlarmNotice(): ReactElement | null {
  const openAppSettings = useOpenAppSettings();
  if (Platform.OS !== 'android') return null;
  return (
    <Notice
      icon="alarm-outline"
      title="Reminders arriving late?"
      message="Allow “Alarms & reminders” for Moonwake in your phone's settings."
      action={{ label: 'Open app settings', onPress: openAppSettings }}
    />
  );
}
