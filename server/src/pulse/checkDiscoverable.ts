import { DEFAULT_PULSE_FILTERS, type ApiResponse, type ParsedRequest } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../core/context';
import { runReadOnlyTransaction } from '../core/transactions';
import { readSplitState } from '../split/splitState';
import { getPresences, getPulseSearches } from './collections';
import { readExclusions } from './exclusions';
import { loadNearbyCards } from './nearbyCards';
import { isSearchCurrent } from './paging';
import { isPresenceFresh } from './presence';
import { findCandidates } from './ranking';
import { readIndex } from './searchIndex/readIndex';

async function readServedIds(context: RequestContext, transaction: Transaction): Promise<Set<string>> {
  const [searchSnapshot, { servedPairs }] = await Promise.all([
    transaction.get(getPulseSearches(context.database).doc(context.userId)),
    readSplitState(context, transaction),
  ]);
  const search = searchSnapshot.data();
  const pulseIds = search !== undefined && isSearchCurrent(search, context.now) ? search.servedIds : [];
  return new Set([...pulseIds, ...servedPairs.flatMap((pair) => pair.userIds)]);
}

/**
 * The range is measured from the caller's own presence, so the response holds nothing that a search would not show.
 * An id that was not served is dropped before any read, so its user's state affects neither the response nor its time.
 */
export function checkDiscoverable(
  context: RequestContext,
  { userIds }: ParsedRequest<'checkDiscoverable'>,
): Promise<ApiResponse<'checkDiscoverable'>> {
  const { database, userId, now } = context;
  return runReadOnlyTransaction(database, async (transaction) => {
    const [presenceSnapshot, servedIds, { excludedIds }] = await Promise.all([
      transaction.get(getPresences(database).doc(userId)),
      readServedIds(context, transaction),
      readExclusions(context, transaction),
    ]);
    const presence = presenceSnapshot.data();
    const requestedIds = new Set(userIds.filter((id) => servedIds.has(id)));
    if (requestedIds.size === 0 || !presence?.cell || !isPresenceFresh(presence, now)) return { userIds: [] };

    const criteria = { viewerId: userId, viewer: presence, cell: presence.cell, filters: DEFAULT_PULSE_FILTERS };
    const { entries } = await readIndex(context, 'present', criteria.cell, criteria.filters.maxBand);
    const requestedEntries = entries.filter((entry) => requestedIds.has(entry.userId));
    const cards = await loadNearbyCards(
      context,
      transaction,
      criteria,
      findCandidates(requestedEntries, criteria, excludedIds, now),
    );
    // The order of the index would show who was active last.
    const discoverableIds = new Set(cards.map((card) => card.userId));
    return { userIds: [...requestedIds].filter((id) => discoverableIds.has(id)) };
  });
}
