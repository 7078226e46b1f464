import type { Profile } from '../profile/profile';
import { DAY_MS } from '../time/durations';

export const NEARBY_ALERTS_PER_DAY = 3;

/** How long after a user's last visit they receive alerts for its cell. */
export const NEARBY_SUBSCRIPTION_LIFETIME_MS = 7 * DAY_MS;

const MIN_SHARED_INTEREST_COUNT = 2;

type AlertTraits = Pick<Profile, 'interests' | 'intentions'>;

export function qualifiesForNearbyAlert(traitsA: AlertTraits, traitsB: AlertTraits): boolean {
  const sharedInterests = traitsA.interests.filter((interest) => traitsB.interests.includes(interest));
  const hasSharedIntention = traitsA.intentions.some((intention) => traitsB.intentions.includes(intention));
  return hasSharedIntention && sharedInterests.length >= MIN_SHARED_INTEREST_COUNT;
}
