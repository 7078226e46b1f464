import { useWindowSize } from '../../hooks/shared/useWindowSize';

const REGULAR_SIZES = { coverHeight: 104, avatarSize: 52, bioLineCount: 6, interestCount: 3, minHeight: 440 };
const COMPACT_SIZES = { coverHeight: 66, avatarSize: 42, bioLineCount: 3, interestCount: 2, minHeight: 280 };

export type SplitLayout = typeof REGULAR_SIZES & { isStacked: boolean };

/** With large text, half of the window is too narrow for a word, so the cards are stacked. */
export function useSplitLayout(): SplitLayout {
  const { isShort, isVeryNarrow } = useWindowSize();
  return { ...(isShort ? COMPACT_SIZES : REGULAR_SIZES), isStacked: isVeryNarrow };
}
