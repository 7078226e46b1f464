import {
  MAX_CARDS_PER_REQUEST,
  SPLIT_UNLOCK_PICK_COUNT,
  type ApiResponse,
  type ParsedRequest,
} from '@nearlight/common';
import type { RequestContext } from '../core/context';
import { runReadOnlyTransaction } from '../core/transactions';
import { readProfileCards } from '../profile/getProfileCards';
import { getSplitPicks } from './collections';

export function listSplitUnlocks(
  context: RequestContext,
  { cursor }: ParsedRequest<'listSplitUnlocks'>,
): Promise<ApiResponse<'listSplitUnlocks'>> {
  const { database, userId } = context;
  const query = getSplitPicks(database)
    .where('pickerId', '==', userId)
    .where('count', '==', SPLIT_UNLOCK_PICK_COUNT)
    .orderBy('pickedAt', 'desc')
    .limit(MAX_CARDS_PER_REQUEST);

  return runReadOnlyTransaction(database, async (transaction) => {
    const { docs } = await transaction.get(cursor === null ? query : query.startAfter(cursor));
    const picks = docs.map((snapshot) => snapshot.data());
    const pickedIds = picks.map(({ pickedId }) => pickedId);
    return {
      cards: (await readProfileCards(context, transaction, pickedIds, ({ settings }) => !settings.invisible)).map(
        (card) => ({ ...card, band: null }),
      ),
      nextCursor: picks[MAX_CARDS_PER_REQUEST - 1]?.pickedAt ?? null,
    };
  });
}
