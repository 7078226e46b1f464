import type { Profile } from '../profile/profile';

export const NEARBY_ALERTS_PER_DAY = 3;

const MIN_SHARED_INTEREST_COUNT = 2;

type AlertTraits = Pick<Profile, 'interests' | 'intentions'>;

export function qualifiesForNearbyAlert(traitsA: AlertTraits, traitsB: AlertTraits): boolean {
  const sharedInterests = traitsA.interests.filter((interest) => traitsB.interests.includes(interest));
  const hasSharedIntention = traitsA.intentions.some((intention) => traitsB.intentions.includes(intention));
  return hasSharedIntention && sharedInterests.length >= MIN_SHARED_INTEREST_COUNT;
}
