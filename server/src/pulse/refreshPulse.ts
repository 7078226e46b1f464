import {
  countAdvancedFilters,
  type ParsedRequest,
  type PulseFeed,
  type PulseFilters,
  type PulsePage,
} from '@nearlight/common';
import { requireFeature } from '../billing/requireFeature';
import type { RequestContext } from '../core/context';
import { runReadOnlyTransaction } from '../core/transactions';
import { getPresences, getPulseFeeds } from './collections';
import { recordPresence } from './presence';
import { decodeCursor, encodeCursor } from './pulseCursor';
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
    // It runs beside the search, and once however often the transaction is retried. Its refusal aborts the feed.
    recordedPresence ??= recordPresence(context, cell);
    const [{ cards, lastPosition }] = await Promise.all([
      searchNearby(context, transaction, { cell, filters, position: null }),
      recordedPresence,
    ]);
    const search = { cell, filters, position: lastPosition };
    const feed: PulseFeed = {
      cards,
      userIds: cards.map((card) => card.userId),
      nextCursor: await encodeCursor(context, search),
      refreshedAt: now,
    };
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
  await recordPresence(context, search.cell);

  const { cards, lastPosition } = await runReadOnlyTransaction(context.database, (transaction) =>
    searchNearby(context, transaction, search),
  );
  return { cards, nextCursor: await encodeCursor(context, { ...search, position: lastPosition }) };
}
