import { MINUTE_MS, type ProfileCard, type User } from '@nearlight/common';
import { getAge } from '../account/getAge';
import type { Account } from './availableAccounts';

const ONLINE_WINDOW_MS = 5 * MINUTE_MS;

interface CardOptions {
  viewer: Pick<User, 'verified'>;
  /** The presence's updatedAt, or null to show no online dot. */
  lastActiveAt: number | null;
  now: number;
}

/** The only form in which a user reaches another user's client. */
export function createProfileCard(
  { user, profile, settings }: Account,
  { viewer, lastActiveAt, now }: CardOptions,
): ProfileCard {
  const age = getAge(user, now);
  if (age === null) throw new Error(`Active user ${user.id} has birthDate=null.`);
  return {
    userId: user.id,
    displayName: profile.displayName,
    bio: profile.bio,
    interests: profile.interests,
    intentions: profile.intentions,
    languages: profile.languages,
    gender: profile.gender,
    colour: settings.colour,
    age,
    verified: user.verified,
    online: !settings.appearOffline && lastActiveAt !== null && now - lastActiveAt < ONLINE_WINDOW_MS,
    requiresVerification: settings.verifiedOnlySparks && !viewer.verified,
  };
}
