import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useProGate } from '@/hooks/use-pro-gate';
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
  useReminderTaps();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen
        name="Calendar"
        component={CalendarScreen}
        listeners={({ navigation }) => ({
          tabPress(event) {
            event.preventDefault();
            runGated({ type: 'openCalendar' }, () => navigation.navigate('Calendar'));
          },
        })}
      />
      <Tabs.Screen name="Compare" component={CompareScreen} />
      <Tabs.Screen name="Spots" component={SpotsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
