import { getDistanceBand, type ApiResponse, type ParsedRequest } from '@nearlight/common';
import { getDocumentsById } from '../core/collections';
import type { RequestContext } from '../core/context';
import { runReadOnlyTransaction } from '../core/transactions';
import { getAvailableAccounts } from '../profile/availableAccounts';
import { readSplitDeck } from '../split/splitDeck';
import { getPresences } from './collections';
import { readDismissedIds } from './dismissals';
import { isPresenceFresh } from './presence';

export function checkDiscoverable(
  context: RequestContext,
  { userIds }: ParsedRequest<'checkDiscoverable'>,
): Promise<ApiResponse<'checkDiscoverable'>> {
  const { database, userId, now } = context;
  return runReadOnlyTransaction(database, async (transaction) => {
    const [presences, accounts, dismissedIds, { servedPairs }] = await Promise.all([
      getDocumentsById(transaction, getPresences(database), [...new Set([userId, ...userIds])]),
      getAvailableAccounts(context, transaction, userId, userIds),
      readDismissedIds(context, transaction, userId),
      readSplitDeck(context, transaction),
    ]);
    const viewer = presences.get(userId);
    const servedIds = new Set([...(viewer?.servedIds ?? []), ...servedPairs.flatMap((pair) => pair.userIds)]);

    function isDiscoverable(id: string): boolean {
      const presence = presences.get(id);
      if (!servedIds.has(id) || dismissedIds.has(id) || accounts.get(id)?.settings.invisible !== false) return false;
      if (!viewer?.cell || !presence?.cell || !isPresenceFresh(presence, now)) return false;
      return getDistanceBand(viewer.cell, presence.cell) !== null;
    }
    return { userIds: userIds.filter(isDiscoverable) };
  });
}
