import { createContext, memo, use, useEffect, useState, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

export const SHEET_EXIT_DURATION_MS = 180;

const ClosingContext = createContext(false);

/** True while the surrounding SheetPresence keeps its children mounted for their exit animation. */
export function useIsSheetClosing(): boolean {
  return use(ClosingContext);
}

/** Ignores new children while isFrozen is true. */
const FrozenContent = memo(
  function FrozenContent({ children }: { children: ReactNode; isFrozen: boolean }) {
    return children;
  },
  (_previousProps, { isFrozen }) => isFrozen,
);

/** Keeps a conditionally rendered sheet mounted, with its last props, until it has slid out. */
export function SheetPresence({ children }: { children: ReactNode }) {
  const hasChildren = Boolean(children);
  const isParentClosing = useIsSheetClosing();
  const isMotionReduced = useReducedMotion();
  const [isRetained, setIsRetained] = useState(hasChildren);
  if (hasChildren && !isRetained) setIsRetained(true);
  const isClosing = !hasChildren && isRetained && !isMotionReduced;

  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(() => setIsRetained(false), SHEET_EXIT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isClosing]);

  if (!hasChildren && !isClosing) return null;
  return (
    <ClosingContext value={isClosing || isParentClosing}>
      <FrozenContent isFrozen={isClosing}>{children}</FrozenContent>
    </ClosingContext>
  );
}
