import type { ServerContext } from '../../core/context';
import { getAllNotifications } from '../../notifications/collections';
import { removeFromDiscovery } from '../../pulse/removeFromDiscovery';
import { getPairs } from '../../sparks/collections';
import { getBlocks } from '../collections';
import { getPairBackups } from './pairBackups';
import { reinstatePair } from './reinstatePair';
import { suspendPair } from './suspendPair';

const CONCURRENT_PAIR_COUNT = 10;

/** Returns the users who have a Spark, chat, notification, block or backup that involves `userId`. */
async function listRelatedUserIds({ database }: ServerContext, userId: string): Promise<string[]> {
  const [pairs, backups, notifications, blocks] = await Promise.all([
    getPairs(database).where('userIds', 'array-contains', userId).get(),
    getPairBackups(database).where('userIds', 'array-contains', userId).get(),
    getAllNotifications(database).where('actorId', '==', userId).get(),
    getBlocks(database).where('blockedId', '==', userId).get(),
  ]);
  const userIds = new Set([
    ...[...pairs.docs, ...backups.docs].flatMap((snapshot) => snapshot.data().userIds),
    ...notifications.docs.flatMap(({ ref }) => ref.parent.parent?.id ?? []),
    ...blocks.docs.map((snapshot) => snapshot.data().blockerId),
  ]);
  userIds.delete(userId);
  return [...userIds];
}

async function updatePairs(context: ServerContext, userId: string, updatePair: typeof suspendPair): Promise<void> {
  const otherIds = await listRelatedUserIds(context, userId);
  while (otherIds.length > 0) {
    await Promise.all(otherIds.splice(0, CONCURRENT_PAIR_COUNT).map((otherId) => updatePair(context, userId, otherId)));
  }
}

/**
 * The status alone already rejects every call and read. This removes what other users' devices are listening to.
 * It is idempotent, so a retried request completes an interrupted run.
 */
export async function applySuspension(context: ServerContext, userId: string): Promise<void> {
  await Promise.all([removeFromDiscovery(context, userId), updatePairs(context, userId, suspendPair)]);
}

/** Restores what applySuspension removed. The user returns to Pulse with their next heartbeat. */
export function applyReinstatement(context: ServerContext, userId: string): Promise<void> {
  return updatePairs(context, userId, reinstatePair);
}
