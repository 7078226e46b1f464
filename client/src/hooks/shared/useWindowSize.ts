import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_PHONE_WIDTH = 360;
const MIN_REGULAR_SCALED_WIDTH = 370;
const MIN_TWO_COLUMN_SCALED_WIDTH = 300;
const MIN_BAR_SCALED_WIDTH = 270;
const MIN_ICON_SCALED_WIDTH = 240;
const MIN_REGULAR_SCALED_HEIGHT = 700;
const MIN_ILLUSTRATION_SCALED_HEIGHT = 480;

export function useWindowSize() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    /** Ignores the font scale. For text whose scaling is capped. */
    isSmallPhone: width < MIN_REGULAR_PHONE_WIDTH,
    /** A small phone or large text: controls in one row need a compact layout. */
    isNarrow: width / fontScale < MIN_REGULAR_SCALED_WIDTH,
    /** Large text: what is side by side otherwise needs a row of its own. */
    isVeryNarrow: width / fontScale < MIN_TWO_COLUMN_SCALED_WIDTH,
    /** Large text on a small phone, or the largest text: a decorative icon gives its room to the text. */
    isExtremelyNarrow: width / fontScale < MIN_ICON_SCALED_WIDTH,
    /** A short phone or large text: illustrations and cards use their smaller size. */
    isShort: height / fontScale < MIN_REGULAR_SCALED_HEIGHT,
    /** Large text on a short phone, or the largest text: illustrations are omitted. */
    isVeryShort: height / fontScale < MIN_ILLUSTRATION_SCALED_HEIGHT,
    /** The largest font scale at which a header or a row of buttons fits. React Native rejects a limit below 1. */
    maxBarFontScale: Math.max(1, width / MIN_BAR_SCALED_WIDTH),
  };
}
