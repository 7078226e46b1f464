import { useEffect, useEffectEvent, useId, useLayoutEffect, useState } from 'react';
import { registerClosingSheet, registerSheet, useSheetStore } from '../../core/sheetStore';

/**
 * Registers a sheet in the sheet store. `isPresented` turns true once no other sheet is sliding out, since iOS presents
 * one sibling modal at a time.
 */
export function useSheetPresentation(isClosing: boolean, onInterrupt: () => void) {
  const sheetId = useId();
  const [isPresented, setIsPresented] = useState(false);
  const closeSheet = useEffectEvent(onInterrupt);

  // A layout effect, so that it precedes the check below of a sheet that opens in the same commit.
  useLayoutEffect(() => {
    if (isClosing) return registerClosingSheet();
  }, [isClosing]);

  useEffect(() => {
    if (isClosing) return;
    function presentIfIdle() {
      if (useSheetStore.getState().closingCount === 0) setIsPresented(true);
    }
    presentIfIdle();
    return useSheetStore.subscribe(presentIfIdle);
  }, [isClosing]);

  useEffect(() => {
    if (!isClosing) return registerSheet(sheetId, () => closeSheet());
  }, [isClosing, sheetId]);

  return { sheetId, isPresented };
}
