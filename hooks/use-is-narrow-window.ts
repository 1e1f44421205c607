import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 360;

/** True on the smallest phones, where a few labels take a shorter form. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH;
}
