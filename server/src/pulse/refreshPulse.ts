import {
  countAdvancedFilters,
  PULSE_PAGE_SIZE,
  type ParsedRequest,
  type PulseFeed,
  type PulseFilters,
  type PulsePage,
} from '@nearlight/common';
import { FieldValue } from 'firebase-admin/firestore';
import { requireFeature } from '../billing/requireFeature';
import type { RequestContext } from '../core/context';
import { readRateLimitUsage, recordRateLimitUse, requireWithinRateLimit } from '../core/rateLimit';
import { runReadOnlyTransaction } from '../core/transactions';
import { getPresences, getPulseFeeds } from './collections';
import { preparePresence, recordPresence } from './presence';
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

  return database.runTransaction(async (transaction) => {
    // The rate limit and the presence share the feed's commit, which saves a round trip and a write.
    const [rateLimitUsage, { fields }] = await Promise.all([
      readRateLimitUsage(context, transaction, PULSE_REFRESH_RATE_LIMIT, userId),
      preparePresence(context, cell),
    ]);
    requireWithinRateLimit(context, rateLimitUsage);
    const { cards, lastPosition } = await searchNearby(context, transaction, { cell, filters, position: null });

    const search = { cell, filters, position: lastPosition };
    const feed: PulseFeed = {
      cards,
      userIds: cards.map((card) => card.userId),
      nextCursor: await encodeCursor(context, search),
      roundedCount: lastPosition === null ? null : PULSE_PAGE_SIZE,
      refreshedAt: now,
    };
    recordRateLimitUse(context, transaction, rateLimitUsage);
    transaction.set(getPulseFeeds(database).doc(userId), feed);
    const feedSearch = { ...search, refreshedAt: now };
    transaction.set(
      getPresences(database).doc(userId),
      { ...fields, feedSearch, servedIds: feed.userIds },
      { merge: true },
    );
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
  if (cards.length > 0) {
    const servedIds = FieldValue.arrayUnion(...cards.map((card) => card.userId));
    await getPresences(context.database).doc(context.userId).update({ servedIds });
  }
  return { cards, nextCursor: await encodeCursor(context, { ...search, position: lastPosition }) };
}
