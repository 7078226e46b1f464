import {
  countAdvancedFilters,
  type ParsedRequest,
  type PulseFeed,
  type PulseFilters,
  type PulsePage,
} from '@nearlight/common';
import { requireFeature } from '../billing/requireFeature';
import type { RequestContext } from '../core/context';
import { checkRateLimit } from '../core/rateLimit';
import { runReadOnlyTransaction } from '../core/transactions';
import { getPresences, getPulseFeeds } from './collections';
import { recordPresence } from './presence';
import { decodeCursor, encodeCursor } from './pulseCursor';
import { PULSE_REFRESH_RATE_LIMIT } from './rateLimits';
import { searchNearby } from './searchNearby';

function checkFilterAccess(context: RequestContext, filters: PulseFilters): void {
  if (countAdvancedFilters(filters) > 0) requireFeature(context, 'advancedFilters');
}

export async function refreshPulse(
  context: RequestContext,
  { cell, filters }: ParsedRequest<'refreshPulse'>,
): Promise<PulseFeed> {
  const { database, userId, now } = context;
  checkFilterAccess(context, filters);
  let recordedPresence: Promise<unknown> | undefined;

  return database.runTransaction(async (transaction) => {
    // Counted here and not by the wrapper, which would spend a commit on it before the search.
    const recordUse = await checkRateLimit(context, transaction, PULSE_REFRESH_RATE_LIMIT, userId);
    // It runs beside the search, and once however often the transaction is retried. Its refusal aborts the feed.
    recordedPresence ??= recordPresence(context, cell);
    const searchResult = searchNearby(context, transaction, { cell, filters, position: null });
    // The search ends before a refusal rolls back. A read after that would open a transaction and hold its locks.
    await Promise.allSettled([searchResult, recordedPresence]);
    await recordedPresence;
    const { cards, lastPosition } = await searchResult;

    const search = { cell, filters, position: lastPosition };
    const feed: PulseFeed = {
      cards,
      userIds: cards.map((card) => card.userId),
      nextCursor: await encodeCursor(context, search),
      refreshedAt: now,
    };
    recordUse();
    transaction.set(getPulseFeeds(database).doc(userId), feed);
    transaction.update(getPresences(database).doc(userId), { feedSearch: { ...search, refreshedAt: now } });
    return feed;
  });
}

export async function getPulsePage(
  context: RequestContext,
  { cursor }: ParsedRequest<'getPulsePage'>,
): Promise<PulsePage> {
  const search = await decodeCursor(context, cursor);
  checkFilterAccess(context, search.filters);

  const [{ cards, lastPosition }] = await Promise.all([
    runReadOnlyTransaction(context.database, (transaction) => searchNearby(context, transaction, search)),
    recordPresence(context, search.cell),
  ]);
  return { cards, nextCursor: await encodeCursor(context, { ...search, position: lastPosition }) };
}
