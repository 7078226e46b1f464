import { countSchema, idSchema, sparkSchema, timestampSchema, walletSchema } from '@nearlight/common';
import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';
import { openCollection } from '../core/collections';

/** The state between two users, in one server-only document, which also serializes crossed Sparks. */
const pairSchema = z.object({
  userIds: z.array(idSchema),
  pendingSparkId: idSchema.nullable(),
  /** The open chat. */
  chatId: idSchema.nullable(),
  /** By sender id: the end of the cooldown after a decline, which applies to Sparks and replies. */
  cooldownEndsAt: z.record(z.string(), timestampSchema),
  /** By sender id: the number of declined Sparks. From MAX_DECLINE_COUNT on, the cooldown has no end. */
  declineCounts: z.record(z.string(), countSchema).default({}),
  /** By sender id: expiresAt of their last Spark, unless it was accepted or declined. A cooldown for Sparks starts then. */
  unansweredSparkExpiresAt: z.record(z.string(), timestampSchema).default({}),
});

export type Pair = z.infer<typeof pairSchema>;

export function createEmptyPair(userIdA: string, userIdB: string): Pair {
  return pairSchema.parse({ userIds: [userIdA, userIdB], pendingSparkId: null, chatId: null, cooldownEndsAt: {} });
}

export function getPairs(database: Firestore) {
  return openCollection(database, 'pairs', pairSchema);
}

/** The id of a document about two users. It does not depend on the order of the arguments. */
export function formatPairId(userIdA: string, userIdB: string): string {
  return [userIdA, userIdB].sort().join('_');
}

/** True while the two users have an open chat or a pending Spark. */
export function isInContact(pair: Pair | undefined): boolean {
  return Boolean(pair?.chatId ?? pair?.pendingSparkId);
}

export function getPairReference(database: Firestore, userIdA: string, userIdB: string) {
  return getPairs(database).doc(formatPairId(userIdA, userIdB));
}

export function getSparks(database: Firestore) {
  return openCollection(database, 'sparks', sparkSchema);
}

export function getWallets(database: Firestore) {
  return openCollection(database, 'wallets', walletSchema);
}
