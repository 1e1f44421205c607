import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
// Paper's Babel plugin has no mapping for MD3LightTheme or MD3DarkTheme: they bundle all of Paper.
import { DefaultTheme as paperDefaultTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from '@/styles/themes';

export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const { surface } = colors;
  return {
    ...paperDefaultTheme,
    dark: isDark,
    colors: {
      ...paperDefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.textMuted,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.error,
      onError: colors.onError,
      errorContainer: colors.errorContainer,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.header,
      text: colors.text,
      border: colors.divider,
      notification: colors.error,
    },
  };
}
