import {
  getEffectivePlan,
  getEffectiveTier,
  hasFeature,
  type PaidFeature,
  type Plan,
  type Profile,
  type Tier,
  type User,
} from '@nearlight/common';
import { useSessionStore } from '../../stores/account/sessionStore';
import { useNow, useNowSelector } from '../shared/useNow';

/** For every screen behind sign-in, which the navigator shows only once the user has loaded. */
export function useUser(): User {
  const user = useSessionStore((state) => state.user);
  if (!user) throw new Error('useUser was called while signed out.');
  return user;
}

/** For the screens of an active account, which the navigator shows only once the profile has loaded. */
export function useProfile(): Profile {
  const profile = useSessionStore((state) => state.profile);
  if (!profile) throw new Error('useProfile was called before profile setup.');
  return profile;
}

/** The plan that applies now. The component renders on every tick of the clock. */
export function usePlan(): Plan {
  return getEffectivePlan(useUser(), useNow());
}

/** The effective tier, which becomes `free` when the subscription expires. */
export function useTier(): Tier {
  const user = useUser();
  return useNowSelector((now) => getEffectiveTier(user, now));
}

export function useHasFeature(feature: PaidFeature): boolean {
  const user = useUser();
  return useNowSelector((now) => hasFeature(user, feature, now));
}
