import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ExactAlarmNotice } from '@/components/reminders/exact-alarm-notice';
import { PermissionNotice } from '@/components/reminders/permission-notice';
import { ReminderRow } from '@/components/reminders/reminder-row';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useReminders } from '@/hooks/use-reminders';
import { useTheme } from '@/hooks/use-theme';
import type { RootScreenProps } from '@/types/navigation';

export function RemindersScreen({ navigation }: RootScreenProps<'Reminders'>): ReactElement {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const { loadStatus, reminders, permission, reload, cancelReminder } = useReminders(isFocused);

  function renderContent(): ReactElement {
    if (loadStatus === 'loading') {
      return <ActivityIndicator aria-label="Loading reminders" color={colors.primary} />;
    }
    if (loadStatus === 'failed') {
      return (
        <EmptyState
          icon="alert-circle-outline"
          title="Couldn't load your reminders"
          message="Your phone didn't return the list. Nothing has been canceled."
        >
          <Button label="Try again" icon="refresh" onPress={reload} />
        </EmptyState>
      );
    }
    if (reminders.length === 0) {
      return (
        <EmptyState
          title="No upcoming reminders"
          message="Tap a major or minor period, then Remind me, to get a notification before it starts."
        >
          <Button
            label="See today's periods"
            onPress={() => navigation.popTo('Tabs', { screen: 'Today' })}
          />
        </EmptyState>
      );
    }
    return (
      <>
        <PermissionNotice permission={permission} />
        {reminders.map((reminder) => (
          <ReminderRow
            key={reminder.id}
            reminder={reminder}
            onOpen={(date) => navigation.navigate('Day', { place: reminder.place, date })}
            onCancel={() => cancelReminder(reminder)}
          />
        ))}
        <ExactAlarmNotice />
      </>
    );
  }

  return (
    <Screen title="Reminders" onBack={navigation.goBack}>
      <ScrollContent>{renderContent()}</ScrollContent>
    </Screen>
  );
}
