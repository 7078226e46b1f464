import {
  MINUTE_MS,
  SPLIT_BATCH_PAIR_COUNT,
  type ApiResponse,
  type NearbyCard,
  type ParsedRequest,
  type SplitPair,
} from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { randomInt, randomUUID } from 'node:crypto';
import type { RequestContext } from '../core/context';
import { readRateLimitUsage, recordRateLimitUse, requireWithinRateLimit, type RateLimit } from '../core/rateLimit';
import { getHiddenUserIds } from '../moderation/hiddenUsers';
import { getPresences } from '../pulse/collections';
import { loadNearbyCards, type Candidate } from '../pulse/loadNearbyCards';
import { preparePresence } from '../pulse/presence';
import { getSplitPickReference } from './collections';
import { findSplitCandidates } from './findSplitCandidates';
import { readSplitDeck, writeSplitDeck } from './splitDeck';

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

/** Returns how often the caller has picked each of `candidates`, by user id. A missing id has no picks. */
async function readPickCounts(
  { database, userId }: RequestContext,
  transaction: Transaction,
  candidates: Candidate[],
): Promise<Map<string, number>> {
  if (candidates.length === 0) return new Map();
  const references = candidates.map(({ presence }) => getSplitPickReference(database, userId, presence.userId));
  const picks = (await transaction.getAll(...references)).flatMap((snapshot) => snapshot.data() ?? []);
  return new Map(picks.map(({ pickedId, count }) => [pickedId, count]));
}

/** The caller's latest picks are in the next batch, which keeps three picks within reach in a city of any size. */
export async function getSplitPairs(
  context: RequestContext,
  { cell }: ParsedRequest<'getSplitPairs'>,
): Promise<ApiResponse<'getSplitPairs'>> {
  const { database, userId } = context;
  return database.runTransaction(async (transaction) => {
    // The rate limit and the presence share the deck's reads and commit, which saves four round trips.
    const [rateLimitUsage, { fields }, deck, hiddenUserIds] = await Promise.all([
      readRateLimitUsage(context, transaction, SPLIT_BATCH_RATE_LIMIT, userId),
      preparePresence(context, cell),
      readSplitDeck(context, transaction),
      getHiddenUserIds(context, transaction, userId),
    ]);
    requireWithinRateLimit(context, rateLimitUsage);
    const returningIds = deck.returningIds.filter((id) => !hiddenUserIds.has(id));
    const dueIds = returningIds.slice(0, SPLIT_BATCH_PAIR_COUNT);
    const candidates = await findSplitCandidates(context, cell, dueIds, hiddenUserIds);
    const [cards, countsByUserId] = await Promise.all([
      loadNearbyCards(context, transaction, candidates),
      readPickCounts(context, transaction, candidates),
    ]);

    recordRateLimitUse(context, transaction, rateLimitUsage);
    transaction.set(getPresences(database).doc(userId), fields, { merge: true });
    const pairs = createPairs(cards);
    if (pairs.length === 0) return { pairs, pickCounts: {} };

    const newPairs = pairs.map((pair) => ({
      id: pair.id,
      userIds: pair.cards.map((card) => card.userId),
      pickedId: null,
    }));
    writeSplitDeck(context, transaction, {
      servedPairs: [...deck.servedPairs, ...newPairs],
      returningIds: [...returningIds.slice(SPLIT_BATCH_PAIR_COUNT), ...dueIds],
    });
    const pickCounts = Object.fromEntries(cards.map((card) => [card.userId, countsByUserId.get(card.userId) ?? 0]));
    return { pairs, pickCounts };
  });
}
