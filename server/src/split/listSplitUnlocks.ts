import { MAX_CARDS_PER_REQUEST, SPLIT_UNLOCK_PICK_COUNT, type ApiResponse } from '@nearlight/common';
import { getDocumentsById } from '../core/collections';
import type { RequestContext } from '../core/context';
import { getAvailableAccounts } from '../profile/availableAccounts';
import { createProfileCard } from '../profile/createProfileCard';
import { getPresences } from '../pulse/collections';
import { getSplitPicks } from './collections';

export function listSplitUnlocks(context: RequestContext): Promise<ApiResponse<'listSplitUnlocks'>> {
  const { database, user: viewer, now } = context;
  const query = getSplitPicks(database)
    .where('pickerId', '==', viewer.id)
    .where('count', '==', SPLIT_UNLOCK_PICK_COUNT)
    .orderBy('pickedAt', 'desc')
    .limit(MAX_CARDS_PER_REQUEST);

  return database.runTransaction(
    async (transaction) => {
      const pickedIds = (await transaction.get(query)).docs.map((snapshot) => snapshot.data().pickedId);
      const [accounts, presences] = await Promise.all([
        getAvailableAccounts(context, transaction, viewer.id, pickedIds),
        getDocumentsById(transaction, getPresences(database), pickedIds),
      ]);
      const cards = [...accounts.values()]
        .filter(({ settings }) => !settings.invisible)
        .map((account) =>
          createProfileCard(account, { viewer, lastActiveAt: presences.get(account.user.id)?.updatedAt ?? null, now }),
        );
      return { cards };
    },
    { readOnly: true },
  );
}
