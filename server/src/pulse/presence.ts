import { getAreaId, getEffectiveSettings, getPlanEndTime, type Profile, type User } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { getUsers } from '../account/collections';
import { getAge } from '../account/getAge';
import type { ServerContext } from '../core/context';
import { getProfiles } from '../profile/collections';
import { createViewer } from '../profile/viewer';
import { getPresences, getPulseSearches, type Presence } from './collections';
import { PRESENCE_LIFETIME_MS } from './searchIndex/indexEntry';
import { mergeAfterWrite } from './searchIndex/mergeBlocks';
import { writePresence } from './writePresence';

export function isPresenceFresh({ updatedAt, withdrawsAt }: Presence, now: number): boolean {
  return now < (withdrawsAt ?? updatedAt + PRESENCE_LIFETIME_MS);
}

function copyAccountFields(user: User, profile: Profile, now: number) {
  return {
    ...createViewer(user, profile),
    age: getAge(user, now) ?? 0,
    invisibleUntil: getEffectiveSettings(profile, user, now).invisible ? getPlanEndTime(user) : 0,
  };
}

export function buildPresence(user: User, profile: Profile, cell: string | null, now: number): Presence {
  return {
    ...copyAccountFields(user, profile, now),
    userId: user.id,
    cell,
    areaId: cell === null ? null : getAreaId(cell),
    updatedAt: now,
    withdrawsAt: null,
    isSignedOut: false,
    lastSearch: null,
    isAnnounced: false,
    hasMoved: false,
    acceptsNearbyAlerts: false,
    indexVersion: 0,
  };
}

/** Replaces the user's presence with the result of `transformPresence`. Does nothing for a user without one. */
export async function updatePresence(
  context: ServerContext,
  userId: string,
  transformPresence: (presence: Presence, transaction: Transaction) => Promise<Presence>,
): Promise<void> {
  const regions = await context.database.runTransaction(async (transaction) => {
    const previous = (await transaction.get(getPresences(context.database).doc(userId))).data();
    if (previous === undefined) return [];
    return writePresence(context, transaction, { previous, next: await transformPresence(previous, transaction) });
  });
  await Promise.all(regions.map((region) => mergeAfterWrite(context, region)));
}

/** Call it after a change to the user's profile, settings or badge. It updates the copies in their presence and search. */
export function syncPresenceWithAccount(context: ServerContext, userId: string): Promise<void> {
  const { database, now } = context;
  return updatePresence(context, userId, async (presence, transaction) => {
    const [userSnapshot, profileSnapshot, searchSnapshot] = await Promise.all([
      transaction.get(getUsers(database).doc(userId)),
      transaction.get(getProfiles(database).doc(userId)),
      transaction.get(getPulseSearches(database).doc(userId)),
    ]);
    const [user, profile] = [userSnapshot.data(), profileSnapshot.data()];
    if (user === undefined || profile === undefined) return presence;
    if (searchSnapshot.exists) transaction.update(searchSnapshot.ref, { viewer: createViewer(user, profile) });
    const fields = copyAccountFields(user, profile, now);
    // A user who becomes visible again is announced by their next heartbeat.
    return { ...presence, ...fields, isAnnounced: presence.isAnnounced && fields.invisibleUntil === 0 };
  });
}
