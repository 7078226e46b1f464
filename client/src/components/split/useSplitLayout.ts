import { useWindowSize } from '../../hooks/shared/useWindowSize';

const REGULAR_SIZES = {
  maxLargeNameLength: 6,
  coverHeight: 104,
  avatarSize: 52,
  bioLineCount: 6,
  interestCount: 3,
  minHeight: 440,
};
const COMPACT_SIZES = {
  maxLargeNameLength: 0,
  coverHeight: 60,
  avatarSize: 42,
  bioLineCount: 3,
  interestCount: 1,
  minHeight: 280,
};

const STACKED_SIZES = { ...COMPACT_SIZES, maxLargeNameLength: 12, interestCount: 3 };
/** Leaves the top of the second card in view. */
const SHORT_STACKED_SIZES = { ...STACKED_SIZES, bioLineCount: 2, interestCount: 0 };

/** A name above maxLargeNameLength is set in smaller type. */
export type SplitLayout = typeof REGULAR_SIZES & { isStacked: boolean };

/** With large text, half of the window is too narrow for a word, so the cards are stacked. */
export function useSplitLayout(): SplitLayout {
  const { isShort, isVeryShort, isVeryNarrow } = useWindowSize();
  if (isVeryNarrow) return { ...(isVeryShort ? SHORT_STACKED_SIZES : STACKED_SIZES), isStacked: true };
  return { ...(isShort ? COMPACT_SIZES : REGULAR_SIZES), isStacked: false };
}
