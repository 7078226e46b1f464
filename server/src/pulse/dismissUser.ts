import { ApiError, DISMISSAL_DURATION_MS, type ParsedRequest } from '@nearlight/common';
import { getUsers } from '../account/collections';
import type { RequestContext } from '../core/context';
import { prepareEntryChange, updateDismissals } from './dismissals';
import { removeCardWithoutLock } from './removeCard';

/** The response is the same for every userId, so that it reveals neither a block nor a deletion. */
export async function dismissUser(context: RequestContext, { userId }: ParsedRequest<'dismissUser'>): Promise<void> {
  const { database, userId: viewerId, now } = context;
  if (userId === viewerId) throw new ApiError('invalidRequest', 'userId must not be the caller.', { field: 'userId' });

  const isStored = await database.runTransaction(async (transaction) => {
    const [userSnapshot, { writeEntry }] = await Promise.all([
      transaction.get(getUsers(database).doc(userId)),
      prepareEntryChange(context, transaction, viewerId, userId, { dismissedUntil: now + DISMISSAL_DURATION_MS }),
    ]);
    // A deleted user must get no new record.
    if (!userSnapshot.exists || userSnapshot.data()?.status === 'deleted') return false;
    writeEntry();
    return true;
  });
  // A search locks the dismissals and then writes the feed, so one transaction over both would deadlock with it.
  if (isStored) await removeCardWithoutLock(context, viewerId, userId);
}

export function undoDismissal(context: RequestContext, { userId }: ParsedRequest<'undoDismissal'>): Promise<void> {
  return updateDismissals(context, context.userId, (entries) =>
    entries.map((entry) => (entry.userId === userId ? { ...entry, dismissedUntil: 0 } : entry)),
  );
}

export function clearDismissals(context: RequestContext): Promise<void> {
  return updateDismissals(context, context.userId, (entries) =>
    entries.map((entry) => ({ ...entry, dismissedUntil: 0 })),
  );
}
