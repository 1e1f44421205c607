import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { useStoredData } from '@/hooks/use-stored-data';
import { useSystemSync } from '@/hooks/use-system-sync';

const ICON_FONTS = { ...Ionicons.font, ...MaterialCommunityIcons.font };

/** Keeps the splash screen up until stored data and icon fonts have loaded or failed. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const storedData = useStoredData();
  const [areFontsLoaded, fontError] = useFonts(ICON_FONTS);
  const isReady = !storedData.isLoading && (areFontsLoaded || fontError !== null);
  useSystemSync();

  const onMount = useEffectEvent(storedData.load);
  useEffect(() => onMount(), []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? children : null;
}
