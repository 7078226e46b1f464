import {
  MINUTE_MS,
  SPLIT_BATCH_PAIR_COUNT,
  type ApiResponse,
  type NearbyCard,
  type ParsedRequest,
  type SplitPair,
} from '@nearlight/common';
import { randomInt, randomUUID } from 'node:crypto';
import type { RequestContext } from '../core/context';
import type { RateLimit } from '../core/rateLimit';
import { runSearch } from '../pulse/runSearch';
import { drawSplitCards } from './drawSplitCards';
import { readSplitState, writeSplitState } from './splitState';

/** Two pairs a second. It bounds picks too, since each needs a served pair. */
const SPLIT_BATCH_RATE_LIMIT: RateLimit = { name: 'splitBatches', limit: 30, windowMs: MINUTE_MS };

/** Pairs each card with the one half the list further on, so a returning user at the front meets a newly drawn one. */
function createPairs(cards: NearbyCard[]): SplitPair[] {
  const offset = Math.ceil(cards.length / 2);
  return Array.from({ length: SPLIT_BATCH_PAIR_COUNT }).flatMap((_, index) => {
    const first = cards[index % cards.length];
    const second = cards[(index + offset) % cards.length];
    if (first === undefined || second === undefined || first === second) return [];
    return { id: randomUUID(), cards: randomInt(2) === 0 ? [first, second] : [second, first] };
  });
}

function createServedPair({ id, cards }: SplitPair) {
  const bands = Object.fromEntries(cards.map(({ userId, band }) => [userId, band]));
  return { id, userIds: cards.map((card) => card.userId), bands, pickedId: null };
}

/** The caller's latest picks are in the next batch, which keeps three picks within reach in a city of any size. */
export function getSplitPairs(
  context: RequestContext,
  { cell, filters }: ParsedRequest<'getSplitPairs'>,
): Promise<ApiResponse<'getSplitPairs'>> {
  return runSearch(context, { cell, filters, rateLimit: SPLIT_BATCH_RATE_LIMIT }, async (transaction, result) => {
    const { servedPairs, returningIds } = await readSplitState(context, transaction);
    const returningCandidates = result.listCandidates(new Set(returningIds));
    const dueIds = returningIds
      .filter((id) => returningCandidates.some(({ userId }) => userId === id))
      .slice(0, SPLIT_BATCH_PAIR_COUNT);
    const { cards, pickCounts } = await drawSplitCards(context, transaction, result, { servedPairs, dueIds });
    const pairs = createPairs(cards);
    if (pairs.length === 0) return { pairs, pickCounts: {} };

    writeSplitState(context, transaction, {
      servedPairs: [...servedPairs, ...pairs.map(createServedPair)],
      returningIds: [...returningIds.filter((id) => !dueIds.includes(id)), ...dueIds],
    });
    return { pairs, pickCounts };
  });
}
