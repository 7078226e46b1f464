import { create } from 'zustand';

interface SheetState {
  /** The ids of the open sheets, from the bottom to the top. */
  sheetIds: string[];
  /** The number of sheets that are sliding out. They are not in sheetIds. */
  closingCount: number;
}

export const useSheetStore = create<SheetState>(() => ({ sheetIds: [], closingCount: 0 }));

const closeHandlersById = new Map<string, () => void>();

export function selectIsSheetOpen({ sheetIds }: SheetState): boolean {
  return sheetIds.length > 0;
}

/** Returns the function that unregisters `sheetId`. */
export function registerSheet(sheetId: string, onClose: () => void): () => void {
  closeHandlersById.set(sheetId, onClose);
  useSheetStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
  return () => {
    closeHandlersById.delete(sheetId);
    useSheetStore.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
  };
}

/** Returns the function to call once the sheet is unmounted. */
export function registerClosingSheet(): () => void {
  useSheetStore.setState(({ closingCount }) => ({ closingCount: closingCount + 1 }));
  return () => useSheetStore.setState(({ closingCount }) => ({ closingCount: closingCount - 1 }));
}

/** Calls each open sheet's onInterrupt, or else its onClose. A sheet would cover a screen that is opened from outside it. */
export function closeAllSheets(): void {
  [...closeHandlersById.values()].forEach((closeSheet) => closeSheet());
}
