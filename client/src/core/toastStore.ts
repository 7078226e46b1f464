import { create } from 'zustand';
import type { IconName } from '../constants/icons';

export interface Toast {
  message: string;
  icon?: IconName;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
  /** The default grows with the length of `message`. */
  durationMs?: number;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, options: Omit<Toast, 'message'> = {}): void {
  useToastStore.setState({ toast: { message, ...options } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
