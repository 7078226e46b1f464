import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 66;

/** The distance from the screen's top edge to its header. */
export function useTopInset(): number {
  return Math.max(useSafeAreaInsets().top, 12) + 8;
}

/** The distance from the screen's bottom edge to its lowest control. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, 16);
}

/** The bottom padding that lets a tab's list scroll clear of the floating tab bar. */
export function useTabBarInset(): number {
  return useBottomInset() + TAB_BAR_HEIGHT + 16;
}
