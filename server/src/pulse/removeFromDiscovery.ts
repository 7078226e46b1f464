import { processEachDocument } from '../core/batches';
import type { ServerContext } from '../core/context';
import { getPresences, getPulseFeeds, getPulseSearches } from './collections';
import { eraseSupersededEntries } from './eraseSupersededEntries';
import { updatePresence } from './presence';
import { removeCardFromAllFeeds } from './removeCard';

const SEARCH_ID_FIELDS = ['rankedIds', 'servedIds', 'excludedIds'] as const;

async function erasePresence(context: ServerContext, userId: string): Promise<void> {
  await updatePresence(context, userId, async (presence) => ({ ...presence, withdrawsAt: 0 }));
  await eraseSupersededEntries(context, userId);
  // Last, since its cell tells a repeated run which region to merge.
  await getPresences(context.database).doc(userId).delete();
}

/** Deletes a suspended or deleted user's card from all feeds, and their feed, search, index entries and presence. */
export async function removeFromDiscovery(context: ServerContext, userId: string): Promise<void> {
  const { database } = context;
  await removeCardFromAllFeeds(context, userId);
  await database
    .batch()
    .delete(getPulseSearches(database).doc(userId))
    .delete(getPulseFeeds(database).doc(userId))
    .commit();
  await erasePresence(context, userId);
}

/** Erases a deleted user's id from other users' searches. */
export async function eraseFromSearches({ database }: ServerContext, userId: string): Promise<void> {
  for (const field of SEARCH_ID_FIELDS) {
    await processEachDocument(getPulseSearches(database).where(field, 'array-contains', userId), ({ ref }) =>
      database.runTransaction(async (transaction) => {
        const search = (await transaction.get(ref)).data();
        if (search === undefined) return;
        transaction.update(ref, {
          rankedIds: search.rankedIds.map((id) => (id === userId ? null : id)),
          servedIds: search.servedIds.filter((id) => id !== userId),
          excludedIds: search.excludedIds.filter((id) => id !== userId),
        });
      }),
    );
  }
}
