import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { removeFormatToParts } from '@/domain/time/remove-format-to-parts';
import type { Services } from '@/services/services';

import { AppRoot } from './app-root';

/** Starts the app on `services`. Each entry point calls it once. */
export function registerApp(services: Services): void {
  if (Platform.OS === 'ios') removeFormatToParts();
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(function App(): ReactElement {
    return <AppRoot services={services} />;
  });
}
