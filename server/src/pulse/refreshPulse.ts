import { getNearbyAreaIds, PULSE_PAGE_SIZE, type ParsedRequest, type PulseFeed } from '@nearlight/common';
import type { RequestContext } from '../core/context';
import { getPulseFeeds, getPulseSearches } from './collections';
import { fillWithCards, loadNearbyCards } from './nearbyCards';
import { createNextCursor, RANKING_BATCH_SIZE } from './paging';
import { rankCandidates, type Candidate } from './ranking';
import { PULSE_REFRESH_RATE_LIMIT } from './rateLimits';
import { runSearch } from './runSearch';

/** Keeps the first digit: 247 becomes 200. An exact count would show each arrival, departure and block. */
function roundCountDown(count: number): number {
  const unit = 10 ** (String(count).length - 1);
  return Math.floor(count / unit) * unit;
}

function rankAndCount({ userId, now }: RequestContext, candidates: Candidate[]) {
  return { ranking: rankCandidates(candidates, RANKING_BATCH_SIZE, userId, now), candidateCount: candidates.length };
}

export function refreshPulse(
  context: RequestContext,
  { cell, filters }: ParsedRequest<'refreshPulse'>,
): Promise<PulseFeed> {
  const { database, userId, requestId, now } = context;

  return runSearch(
    context,
    { cell, filters, rateLimit: PULSE_REFRESH_RATE_LIMIT },
    async (transaction, { criteria, listCandidates, dismissedIds }) => {
      const { ranking, candidateCount } = rankAndCount(context, listCandidates());
      const { cards, examinedCount } = await fillWithCards(ranking, PULSE_PAGE_SIZE, (batch) =>
        loadNearbyCards(context, transaction, criteria, batch),
      );
      const userIds = cards.map((card) => card.userId);
      const acceptsArrivals = cards.length < PULSE_PAGE_SIZE;
      const search = {
        ...criteria,
        id: requestId,
        refreshedAt: now,
        rankedIds: ranking.map((candidate) => candidate.userId),
        hasUnrankedUsers: candidateCount > ranking.length,
        servedIds: userIds,
        feedUserIds: userIds,
        openAreaIds: acceptsArrivals ? getNearbyAreaIds(cell, filters.maxBand) : [],
        excludedIds: acceptsArrivals ? [...dismissedIds] : [],
      };
      const nextCursor = createNextCursor(search, examinedCount);
      const roundedCount = nextCursor === null ? null : roundCountDown(cards.length + candidateCount - examinedCount);
      const feed = { cards, userIds, nextCursor, roundedCount, refreshedAt: now };

      transaction.set(getPulseSearches(database).doc(userId), search);
      transaction.set(getPulseFeeds(database).doc(userId), feed);
      return feed;
    },
  );
}
