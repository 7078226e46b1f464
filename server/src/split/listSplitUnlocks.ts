import {
  canDiscoverEachOther,
  MAX_CARDS_PER_REQUEST,
  SPLIT_UNLOCK_PICK_COUNT,
  type ApiResponse,
  type ParsedRequest,
} from '@nearlight/common';
import type { RequestContext } from '../core/context';
import { runReadOnlyTransaction } from '../core/transactions';
import type { Account } from '../profile/availableAccounts';
import { requiresVerification } from '../profile/createProfileCard';
import { readProfileCards } from '../profile/getProfileCards';
import type { Viewer } from '../profile/viewer';
import { readExclusions } from '../pulse/exclusions';
import { getSplitPicks } from './collections';

function isUnlockShown(account: Account, viewer: Viewer): boolean {
  if (account.settings.invisible || requiresVerification(account, viewer)) return false;
  return canDiscoverEachOther(viewer, account.profile);
}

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
    const [{ docs }, { excludedIds }] = await Promise.all([
      transaction.get(cursor === null ? query : query.startAfter(cursor)),
      readExclusions(context, transaction),
    ]);
    const picks = docs.map((snapshot) => snapshot.data());
    const bandsByUserId = new Map(picks.map(({ pickedId, band }) => [pickedId, band]));
    const pickedIds = [...bandsByUserId.keys()].filter((id) => !excludedIds.has(id));
    const cards = await readProfileCards(context, transaction, pickedIds, isUnlockShown);
    return {
      cards: cards.map((card) => ({ ...card, band: bandsByUserId.get(card.userId) ?? null })),
      nextCursor: picks[MAX_CARDS_PER_REQUEST - 1]?.pickedAt ?? null,
    };
  });
}
