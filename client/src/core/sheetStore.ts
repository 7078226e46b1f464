import { create } from 'zustand';

/** The ids of the open sheets, from the bottom to the top. */
export const useSheetStore = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

export function selectIsSheetOpen({ sheetIds }: { sheetIds: string[] }): boolean {
  return sheetIds.length > 0;
}

/** Returns the function that unregisters `sheetId`. */
export function registerSheet(sheetId: string): () => void {
  useSheetStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
  return () => useSheetStore.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
}
