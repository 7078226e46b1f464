import type { FeedMoment } from '@nearlight/common';
import { createAccountStore } from '../../core/accountStore';

type MomentSheet = { kind: 'composer' } | { kind: 'reply'; moment: FeedMoment };

/** Outside the lists, so that a sheet and its text stay open when the row that opened it is removed. */
export const useMomentSheetStore = createAccountStore<{ sheet: MomentSheet | null }>({
  name: 'momentSheet',
  initialState: { sheet: null },
});

export function openMomentSheet(sheet: MomentSheet): void {
  useMomentSheetStore.setState({ sheet });
}

export function openMomentComposer(): void {
  openMomentSheet({ kind: 'composer' });
}

/** A request can finish after its sheet was closed, and must not close one that was opened since. */
export function closeMomentSheet(sheet: MomentSheet | null): void {
  if (useMomentSheetStore.getState().sheet === sheet) useMomentSheetStore.setState({ sheet: null });
}
