import { processEachDocument } from '../core/batches';
import type { ServerContext } from '../core/context';
import { getBlocks } from './collections';

/** Erases the name of `userId` from other users' blocked lists. The blocks stay, or their removal would reveal its cause. */
export function eraseBlockedNames({ database }: ServerContext, userId: string): Promise<void> {
  return processEachDocument(getBlocks(database).where('blockedId', '==', userId), async (snapshot) => {
    if (snapshot.data().blockedName === null) return;
    // The block may have been lifted since the query.
    await database.runTransaction(async (transaction) => {
      if ((await transaction.get(snapshot.ref)).exists) transaction.update(snapshot.ref, { blockedName: null });
    });
  });
}
