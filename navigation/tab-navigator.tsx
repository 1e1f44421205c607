import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useDeferredValue, type ReactElement } from 'react';

import { useIsPro, useProGate } from '@/hooks/use-pro-gate';
import { useReminderTaps } from '@/hooks/use-reminder-taps';
import { CalendarScreen } from '@/screens/calendar-screen';
import { CompareScreen } from '@/screens/compare-screen';
import { SettingsScreen } from '@/screens/settings-screen';
import { SpotsScreen } from '@/screens/spots-screen';
import { TodayScreen } from '@/screens/today-screen';
import type { TabParamList } from '@/types/navigation';

import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const runGated = useProGate();
  const isPro = useIsPro();
  // Tabs mount in an interruptible render after Today has painted, so a tap only has to show them.
  const hasPainted = useDeferredValue(true, false);
  useReminderTaps();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, lazy: !hasPainted }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen
        name="Calendar"
        component={CalendarScreen}
        options={{ lazy: !hasPainted || !isPro }}
        listeners={({ navigation }) => ({
          tabPress(event) {
            event.preventDefault();
            runGated({ type: 'openCalendar' }, () => navigation.navigate('Calendar'));
          },
        })}
      />
      <Tabs.Screen name="Compare" component={CompareScreen} />
      {/* A mounted list would compute ratings for rows that the user cannot see. */}
      <Tabs.Screen name="Spots" component={SpotsScreen} options={{ lazy: true }} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
