import { useWindowDimensions } from 'react-native';

const COMPACT_WINDOW_HEIGHT = 700;

/** True on a short phone, where illustrations and cards use their smaller size. */
export function useIsCompactWindow(): boolean {
  return useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
}
