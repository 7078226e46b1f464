import { create } from 'zustand';
import type { IconName } from '../constants/icons';

export interface Toast {
  message: string;
  icon?: IconName;
  tone?: 'success' | 'error';
}

interface ToastState {
  toast: Toast | null;
  /** Mounted hosts, oldest first. The last one draws the toast, since an open sheet covers the others. */
  hostIds: string[];
}

export const useToastStore = create<ToastState>(() => ({ toast: null, hostIds: [] }));

/** Each open sheet adds a host to the app's own. */
export function selectIsSheetOpen({ hostIds }: ToastState): boolean {
  return hostIds.length > 1;
}

export function showToast(message: string, options: Omit<Toast, 'message'> = {}): void {
  useToastStore.setState({ toast: { message, ...options } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

function unregisterToastHost(hostId: string): void {
  useToastStore.setState((state) => {
    const hostIds = state.hostIds.filter((id) => id !== hostId);
    return { hostIds, toast: hostIds.length === 0 ? null : state.toast };
  });
}

/** Returns the function that unregisters hostId. The toast is discarded with the last host. */
export function registerToastHost(hostId: string): () => void {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () => unregisterToastHost(hostId);
}
