import { useWindowDimensions } from 'react-native';

const COMPACT_WINDOW_HEIGHT = 700;

/** True on a short phone or with large text, where illustrations and cards use their smaller size. */
export function useIsCompactWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < COMPACT_WINDOW_HEIGHT;
}
