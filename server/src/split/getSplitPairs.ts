import {
  SPLIT_BATCH_PAIR_COUNT,
  type ApiResponse,
  type NearbyCard,
  type ParsedRequest,
  type SplitPair,
} from '@nearlight/common';
import { randomInt, randomUUID } from 'node:crypto';
import type { RequestContext } from '../core/context';
import { getHiddenUserIds } from '../moderation/hiddenUsers';
import { loadNearbyCards } from '../pulse/loadNearbyCards';
import { recordPresence } from '../pulse/presence';
import { getSplitPickReference } from './collections';
import { drawRandomCandidates, findReturningCandidates } from './findSplitCandidates';
import { readSplitDeck, writeSplitDeck } from './splitDeck';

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

/** The caller's latest picks are in the next batch, which keeps three picks within reach in a city of any size. */
export async function getSplitPairs(
  context: RequestContext,
  { cell }: ParsedRequest<'getSplitPairs'>,
): Promise<ApiResponse<'getSplitPairs'>> {
  const { database, userId } = context;
  await recordPresence(context, cell);

  return database.runTransaction(async (transaction) => {
    const [deck, hiddenUserIds] = await Promise.all([
      readSplitDeck(context, transaction),
      getHiddenUserIds(context, transaction, userId),
    ]);
    const returningIds = deck.returningIds.filter((id) => !hiddenUserIds.has(id));
    const dueIds = returningIds.slice(0, SPLIT_BATCH_PAIR_COUNT);

    const returning = await findReturningCandidates(context, cell, dueIds);
    const excludedIds = new Set([userId, ...hiddenUserIds, ...dueIds]);
    const drawn = await drawRandomCandidates(context, cell, 2 * SPLIT_BATCH_PAIR_COUNT - returning.length, excludedIds);
    const cards = await loadNearbyCards(context, transaction, [...returning, ...drawn]);
    const pairs = createPairs(cards);
    if (pairs.length === 0) return { pairs, pickCounts: {} };

    const picks = await transaction.getAll(
      ...cards.map((card) => getSplitPickReference(database, userId, card.userId)),
    );
    const newPairs = pairs.map((pair) => ({
      id: pair.id,
      userIds: pair.cards.map((card) => card.userId),
      pickedId: null,
    }));
    writeSplitDeck(context, transaction, {
      servedPairs: [...deck.servedPairs, ...newPairs],
      returningIds: [...returningIds.slice(SPLIT_BATCH_PAIR_COUNT), ...dueIds],
    });
    const pickCounts = Object.fromEntries(cards.map((card, index) => [card.userId, picks[index]?.data()?.count ?? 0]));
    return { pairs, pickCounts };
  });
}
