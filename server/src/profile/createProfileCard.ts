import { getVisibleIntentions, MINUTE_MS, type ProfileCard } from '@nearlight/common';
import { getAge } from '../account/getAge';
import type { Account } from './availableAccounts';
import type { Viewer } from './viewer';

const ONLINE_WINDOW_MINUTES = 5;

interface CardOptions {
  viewerId: string;
  viewer: Viewer;
  /** Null shows no online dot. */
  lastActiveAt: number | null;
  now: number;
}

/** Compares whole minutes, so that the time at which the dot goes out does not reveal lastActiveAt. */
function isOnline(lastActiveAt: number, now: number): boolean {
  return Math.floor(now / MINUTE_MS) - Math.floor(lastActiveAt / MINUTE_MS) <= ONLINE_WINDOW_MINUTES;
}

export function requiresVerification({ settings }: Account, viewer: Pick<Viewer, 'verified'>): boolean {
  return settings.verifiedOnlySparks && !viewer.verified;
}

/** The only form in which a user reaches another user's client. */
export function createProfileCard(account: Account, { viewerId, viewer, lastActiveAt, now }: CardOptions): ProfileCard {
  const { user, profile, settings } = account;
  const age = getAge(user, now);
  if (age === null) throw new Error(`Active user ${user.id} has birthDate=null.`);
  // Dating fit and verifiedOnlySparks apply between two users.
  const isOwnCard = user.id === viewerId;
  return {
    userId: user.id,
    displayName: profile.displayName,
    bio: profile.bio,
    interests: profile.interests,
    intentions: isOwnCard ? profile.intentions : getVisibleIntentions(viewer, profile),
    languages: profile.languages,
    gender: profile.gender,
    colour: settings.colour,
    age,
    verified: user.verified,
    online: !settings.appearOffline && lastActiveAt !== null && isOnline(lastActiveAt, now),
    requiresVerification: !isOwnCard && requiresVerification(account, viewer),
  };
}
