import { useAuthStore } from '../core/authStore';
import { useSessionStore } from '../stores/account/sessionStore';

export type StackName = 'signedOut' | 'onboarding' | 'ineligible' | 'suspended' | 'active';

/** Returns the stack for the account's status, or null while the account's documents are loading. */
export function useStackName(): StackName | null {
  const isSignedIn = useAuthStore((state) => state.userId !== null);
  const status = useSessionStore((state) => state.user?.status);
  const hasProfile = useSessionStore((state) => state.profile !== null);

  if (!isSignedIn) return 'signedOut';
  if (status === undefined || status === 'deleted' || (status === 'active' && !hasProfile)) return null;
  return status;
}
