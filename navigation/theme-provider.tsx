import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-settings';
import { ThemeContext } from '@/hooks/use-theme';
import { darkTheme, lightTheme } from '@/styles/themes';

import { createPaperTheme } from './library-themes';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { system } = useServices();
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme();
  const forcedScheme = appearance === 'system' ? null : appearance;
  const theme = (forcedScheme ?? systemScheme) === 'dark' ? darkTheme : lightTheme;

  useEffect(() => system.setColorScheme(forcedScheme), [system, forcedScheme]);
  useEffect(() => {
    // The root view shows between screens during a transition.
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style="light" />
      <PaperProvider theme={createPaperTheme(theme)}>{children}</PaperProvider>
    </ThemeContext>
  );
}
