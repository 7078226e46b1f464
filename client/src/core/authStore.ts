import { create } from 'zustand';

interface AuthState {
  /** False until the saved state of the last account has been read. */
  isRestored: boolean;
  /** The account whose data the account stores hold. */
  userId: string | null;
  /** Aborts when that account closes. Undefined while signed out. */
  sessionSignal: AbortSignal | undefined;
}

export const useAuthStore = create<AuthState>(() => ({ isRestored: false, userId: null, sessionSignal: undefined }));

export function getUserId(): string {
  const { userId } = useAuthStore.getState();
  if (userId === null) throw new Error('getUserId was called while signed out.');
  return userId;
}
