import { MAX_CARDS_PER_REQUEST, SPLIT_UNLOCK_PICK_COUNT, type ApiResponse } from '@nearlight/common';
import type { RequestContext } from '../core/context';
import { runReadOnlyTransaction } from '../core/transactions';
import { readProfileCards } from '../profile/getProfileCards';
import { getSplitPicks } from './collections';

export function listSplitUnlocks(context: RequestContext): Promise<ApiResponse<'listSplitUnlocks'>> {
  const { database, userId } = context;
  const query = getSplitPicks(database)
    .where('pickerId', '==', userId)
    .where('count', '==', SPLIT_UNLOCK_PICK_COUNT)
    .orderBy('pickedAt', 'desc')
    .limit(MAX_CARDS_PER_REQUEST);

  return runReadOnlyTransaction(database, async (transaction) => {
    const pickedIds = (await transaction.get(query)).docs.map((snapshot) => snapshot.data().pickedId);
    return { cards: await readProfileCards(context, transaction, pickedIds, ({ settings }) => !settings.invisible) };
  });
}
