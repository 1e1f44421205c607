import { darkMapColors, lightMapColors, type MapColors } from '@/styles/map-colors';

import { useTheme } from './use-theme';

export function useMapColors(): MapColors {
  return useTheme().isDark ? darkMapColors : lightMapColors;
}
