import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.2;

/** True at system text sizes where side-by-side text needs to be stacked or shortened. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
