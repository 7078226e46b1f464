import { createContext, type ReactNode } from 'react';
import { useWindowSize } from '../../hooks/shared/useWindowSize';

/** An upper bound for the `maxFontSizeMultiplier` of every Text and Icon below it. */
export const MaxFontScaleContext = createContext(Infinity);

/** Limits the text size of a header, footer or toast, which would otherwise leave no room for the content. */
export function FontScaleLimit({ children }: { children: ReactNode }) {
  return <MaxFontScaleContext value={useWindowSize().maxBarFontScale}>{children}</MaxFontScaleContext>;
}
