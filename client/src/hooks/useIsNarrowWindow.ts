import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 360;

/** Ignores the font scale, unlike useIsNarrow. For text whose scaling is capped. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH;
}
