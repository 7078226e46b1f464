import type { TargetType } from '@nearlight/common';
import { createAccountStore } from '../../core/accountStore';

export interface SafetyTarget {
  userId: string;
  /** What the user wrote, where the sheet opens from that. */
  content?: { type: Exclude<TargetType, 'user'>; id: string };
  /** The open chat with the user. It adds Unmatch, and the last messages to a report. Required for a message. */
  chatId?: string;
}

interface SafetySheetState {
  target: SafetyTarget | null;
  /** Copied at opening, because a block by the other user removes their card while a report is being written. */
  name: string | undefined;
}

export const useSafetySheetStore = createAccountStore<SafetySheetState>({
  name: 'safetySheet',
  initialState: { target: null, name: undefined },
});

export function openSafetySheet(target: SafetyTarget, name: string | undefined): void {
  useSafetySheetStore.setState({ target, name });
}

export function closeSafetySheet(): void {
  useSafetySheetStore.setState({ target: null, name: undefined });
}
