import { idSchema } from '@nearlight/common';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';
import { processEachDocument } from '../core/batches';
import { openCollection } from '../core/collections';
import type { RequestContext, ServerContext } from '../core/context';

/** Enough for the pairs that two devices hold, and for picks that wait offline. */
const MAX_SERVED_PAIR_COUNT = 40;
const MAX_RETURNING_USER_COUNT = 20;

const splitDeckSchema = z.object({
  /** Oldest first. */
  servedPairs: z.array(z.object({ id: idSchema, userIds: z.array(idSchema), pickedId: idSchema.nullable() })),
  /** Users with one or two picks, in the order in which they are served again. */
  returningIds: z.array(idSchema),
  /** The owner and every user that the deck names, for account deletion. */
  userIds: z.array(idSchema),
});

export type SplitDeck = Omit<z.infer<typeof splitDeckSchema>, 'userIds'>;

/** splitDecks/{userId}. Server-only. */
export function getSplitDecks(database: Firestore) {
  return openCollection(database, 'splitDecks', splitDeckSchema);
}

export async function readSplitDeck(
  { database, userId }: RequestContext,
  transaction: Transaction,
): Promise<SplitDeck> {
  const deck = (await transaction.get(getSplitDecks(database).doc(userId))).data();
  return deck ?? { servedPairs: [], returningIds: [] };
}

export function writeSplitDeck(
  { database, userId }: Pick<RequestContext, 'database' | 'userId'>,
  transaction: Transaction,
  deck: SplitDeck,
): void {
  const servedPairs = deck.servedPairs.slice(-MAX_SERVED_PAIR_COUNT);
  const returningIds = deck.returningIds.slice(0, MAX_RETURNING_USER_COUNT);
  const userIds = [...new Set([userId, ...servedPairs.flatMap((pair) => pair.userIds), ...returningIds])];
  transaction.set(getSplitDecks(database).doc(userId), { servedPairs, returningIds, userIds });
}

/** Keeps the pairs open, so that the other picks which the decks' owners have queued still count. */
export function removeUserFromDecks({ database }: ServerContext, userId: string): Promise<void> {
  const isOtherUser = (id: string) => id !== userId;
  return processEachDocument(getSplitDecks(database).where('userIds', 'array-contains', userId), ({ ref }) =>
    database.runTransaction(async (transaction) => {
      const deck = (await transaction.get(ref)).data();
      if (deck === undefined) return;
      const servedPairs = deck.servedPairs
        .filter(({ pickedId }) => pickedId !== userId)
        .map((pair) => ({ ...pair, userIds: pair.userIds.filter(isOtherUser) }));
      const returningIds = deck.returningIds.filter(isOtherUser);
      writeSplitDeck({ database, userId: ref.id }, transaction, { servedPairs, returningIds });
    }),
  );
}
