import { useProfile } from '../account/useSession';

/** While it is true, every chat of the signed-in user is paused. */
export function useIsOwnProfileHidden(): boolean {
  return useProfile().moderationState === 'hidden';
}
