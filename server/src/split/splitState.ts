import { distanceBandSchema, idSchema } from '@nearlight/common';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';
import { processEachDocument } from '../core/batches';
import { openCollection } from '../core/collections';
import type { RequestContext, ServerContext } from '../core/context';

/** Enough for the pairs that two devices hold, and for picks that wait offline. */
const MAX_SERVED_PAIR_COUNT = 40;
const MAX_RETURNING_USER_COUNT = 20;

const servedPairSchema = z.object({
  id: idSchema,
  userIds: z.array(idSchema),
  /** By user id: the band on the card. */
  bands: z.record(z.string(), distanceBandSchema).default({}),
  pickedId: idSchema.nullable(),
});

const splitStateSchema = z.object({
  /** Oldest first. */
  servedPairs: z.array(servedPairSchema),
  /** Users with one or two picks, in the order in which they are served again. */
  returningIds: z.array(idSchema),
  /** The owner and every user that the document names, for account deletion. */
  userIds: z.array(idSchema),
});

export type SplitState = Omit<z.infer<typeof splitStateSchema>, 'userIds'>;

/** splitDecks/{userId}. Server-only. */
export function getSplitStates(database: Firestore) {
  return openCollection(database, 'splitDecks', splitStateSchema);
}

export async function readSplitState(
  { database, userId }: RequestContext,
  transaction: Transaction,
): Promise<SplitState> {
  const state = (await transaction.get(getSplitStates(database).doc(userId))).data();
  return state ?? { servedPairs: [], returningIds: [] };
}

export function writeSplitState(
  { database, userId }: Pick<RequestContext, 'database' | 'userId'>,
  transaction: Transaction,
  state: SplitState,
): void {
  const servedPairs = state.servedPairs.slice(-MAX_SERVED_PAIR_COUNT);
  const returningIds = state.returningIds.slice(0, MAX_RETURNING_USER_COUNT);
  const userIds = [...new Set([userId, ...servedPairs.flatMap((pair) => pair.userIds), ...returningIds])];
  transaction.set(getSplitStates(database).doc(userId), { servedPairs, returningIds, userIds });
}

/** Keeps the pairs open, so that the other picks which their owners have queued still count. */
export function removeUserFromSplitStates({ database }: ServerContext, userId: string): Promise<void> {
  const isOtherUser = (id: string) => id !== userId;
  return processEachDocument(getSplitStates(database).where('userIds', 'array-contains', userId), ({ ref }) =>
    database.runTransaction(async (transaction) => {
      const state = (await transaction.get(ref)).data();
      if (state === undefined) return;
      const servedPairs = state.servedPairs
        .filter(({ pickedId }) => pickedId !== userId)
        .map((pair) => ({
          ...pair,
          userIds: pair.userIds.filter(isOtherUser),
          bands: Object.fromEntries(Object.entries(pair.bands).filter(([id]) => isOtherUser(id))),
        }));
      const returningIds = state.returningIds.filter(isOtherUser);
      writeSplitState({ database, userId: ref.id }, transaction, { servedPairs, returningIds });
    }),
  );
}
