import { idSchema, sparkSchema, timestampSchema, walletSchema } from '@nearlight/common';
import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';
import { openCollection } from '../core/collections';

/** The state between two users, in one server-only document, which also serializes crossed Sparks. */
const pairSchema = z.object({
  userIds: z.array(idSchema),
  pendingSparkId: idSchema.nullable(),
  /** The open chat. */
  chatId: idSchema.nullable(),
  /** By the id of a sender whose Spark was declined: when they may spark or reply again. */
  cooldownEndsAt: z.record(z.string(), timestampSchema),
});

export type Pair = z.infer<typeof pairSchema>;

export function getPairs(database: Firestore) {
  return openCollection(database, 'pairs', pairSchema);
}

export function getPairReference(database: Firestore, userIdA: string, userIdB: string) {
  return getPairs(database).doc([userIdA, userIdB].sort().join('_'));
}

export function getSparks(database: Firestore) {
  return openCollection(database, 'sparks', sparkSchema);
}

export function getWallets(database: Firestore) {
  return openCollection(database, 'wallets', walletSchema);
}
