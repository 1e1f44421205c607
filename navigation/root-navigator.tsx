import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useHasOpenModal } from '@/hooks/use-modal-stack';
import { useSetting } from '@/hooks/use-settings';
import { useTheme } from '@/hooks/use-theme';
import { AboutScreen } from '@/screens/about-screen';
import { CoordinateEntryScreen } from '@/screens/coordinate-entry-screen';
import { DayScreen } from '@/screens/day-screen';
import { PaywallScreen } from '@/screens/paywall-screen';
import { PrivacyScreen } from '@/screens/privacy-screen';
import { RemindersScreen } from '@/screens/reminders-screen';
import { SpotFormScreen } from '@/screens/spot-form-screen';
import { SpotImportScreen } from '@/screens/spot-import-screen';
import { TermsScreen } from '@/screens/terms-screen';
import { WelcomeScreen } from '@/screens/welcome-screen';
import type { RootStackParamList } from '@/types/navigation';

import { createNavigationTheme } from './library-themes';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Every screen uses card presentation: a native modal on iOS would cover sheets and dialogs. */
export function RootNavigator(): ReactElement {
  const hasActivePlace = useSetting('activePlace') !== null;
  const hasOpenModal = useHasOpenModal();
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden={hasOpenModal} collapsable={false} style={styles.container}>
      <NavigationContainer theme={createNavigationTheme(theme)}>
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
        >
          {hasActivePlace ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="Day" component={DayScreen} />
              <Stack.Screen name="Reminders" component={RemindersScreen} />
            </>
          ) : (
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
          )}
          <Stack.Screen
            name="CoordinateEntry"
            component={CoordinateEntryScreen}
            // A new key closes the screen together with the welcome screen below it.
            navigationKey={hasActivePlace ? 'tabs' : 'welcome'}
          />
          <Stack.Screen name="SpotForm" component={SpotFormScreen} />
          <Stack.Screen name="SpotImport" component={SpotImportScreen} />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
          />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Terms" component={TermsScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
