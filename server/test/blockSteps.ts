import type { User } from '@nearlight/common';
import { callFunction } from './context';
import { database } from './database';
import { createNearbyUser } from './presence';
import { getBlocks } from '../src/moderation/collections';

/** Two nearby users, new for each test. */
export let sam: User;
export let mira: User;

beforeEach(async () => {
  [sam, mira] = await Promise.all([createNearbyUser(), createNearbyUser({ profile: { displayName: 'Mira' } })]);
});

export const callBlockUser = (blocker: User, blocked: User) =>
  callFunction('blockUser', blocker, { userId: blocked.id });
export const callUnblockUser = (blocker: User, blocked: User) =>
  callFunction('unblockUser', blocker, { userId: blocked.id });

/** Returns whether Sam gets Mira's card, and whether Mira gets Sam's. */
export async function getVisibility(now = Date.now()) {
  const responses = await Promise.all([
    callFunction('getProfileCards', sam, { userIds: [mira.id] }, { now }),
    callFunction('getProfileCards', mira, { userIds: [sam.id] }, { now }),
  ]);
  return responses.map(({ cards }) => cards.length === 1);
}

export async function listBlocks(blocker: User) {
  const { docs } = await getBlocks(database).where('blockerId', '==', blocker.id).get();
  return docs.map((snapshot) => snapshot.data());
}
