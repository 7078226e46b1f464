import { SPLIT_BATCH_PAIR_COUNT, SPLIT_UNLOCK_PICK_COUNT, type NearbyCard } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';
import { getDocumentsById } from '../core/collections';
import type { RequestContext } from '../core/context';
import { fillWithCards, loadNearbyCards } from '../pulse/nearbyCards';
import type { Candidate } from '../pulse/ranking';
import type { SearchResult } from '../pulse/runSearch';
import { formatPairId, getPairs, isInContact } from '../sparks/collections';
import { getSplitPickReference, getSplitPicks } from './collections';
import type { SplitState } from './splitState';

const BATCH_USER_COUNT = 2 * SPLIT_BATCH_PAIR_COUNT;

/** Bounds the reads for a viewer who has already unlocked or sparked most users in range. */
const MAX_DRAW_COUNT = 100;

/** Returns the candidates in `dueIds`, followed by a random sample of the others. */
function orderCandidates(candidates: Candidate[], dueIds: string[]): Candidate[] {
  const drawn = dueIds.flatMap((id) => candidates.find(({ userId }) => userId === id) ?? []);
  const remaining = candidates.filter(({ userId }) => !dueIds.includes(userId));
  while (drawn.length < MAX_DRAW_COUNT && remaining.length > 0) {
    drawn.push(...remaining.splice(randomInt(remaining.length), 1));
  }
  return drawn;
}

/** Returns the candidates whom the caller has neither unlocked nor contacted, each with the caller's pick. */
async function readUnhandledCandidates(
  { database, userId }: RequestContext,
  transaction: Transaction,
  candidates: Candidate[],
) {
  const getPickId = (candidate: Candidate) => getSplitPickReference(database, userId, candidate.userId).id;
  const getPairId = (candidate: Candidate) => formatPairId(userId, candidate.userId);
  const [picks, pairs] = await Promise.all([
    getDocumentsById(transaction, getSplitPicks(database), candidates.map(getPickId)),
    getDocumentsById(transaction, getPairs(database), candidates.map(getPairId)),
  ]);
  return candidates.flatMap((candidate) => {
    const pick = picks.get(getPickId(candidate));
    const pair = pairs.get(getPairId(candidate));
    return isInContact(pair) || (pick?.count ?? 0) >= SPLIT_UNLOCK_PICK_COUNT ? [] : [{ candidate, pick }];
  });
}

/** Returns the cards of one batch, with those of `dueIds` first, and the caller's pick count for each by user id. */
export async function drawSplitCards(
  context: RequestContext,
  transaction: Transaction,
  { criteria, listCandidates }: SearchResult,
  { servedPairs, dueIds }: Pick<SplitState, 'servedPairs'> & { dueIds: string[] },
): Promise<{ cards: NearbyCard[]; pickCounts: Record<string, number> }> {
  const servedBands = new Map(servedPairs.flatMap(({ bands }) => Object.entries(bands)));
  const countsByUserId = new Map<string, number>();

  const { cards } = await fillWithCards(orderCandidates(listCandidates(), dueIds), BATCH_USER_COUNT, async (batch) => {
    const unhandled = await readUnhandledCandidates(context, transaction, batch);
    for (const { candidate, pick } of unhandled) countsByUserId.set(candidate.userId, pick?.count ?? 0);
    // A pick makes a user return. With a current band, the caller could locate that user from other cells.
    const withFirstBands = unhandled.map(({ candidate, pick }) => ({
      ...candidate,
      band: pick?.band ?? servedBands.get(candidate.userId) ?? candidate.band,
    }));
    return loadNearbyCards(context, transaction, criteria, withFirstBands);
  });
  return {
    cards,
    pickCounts: Object.fromEntries(cards.map(({ userId }) => [userId, countsByUserId.get(userId) ?? 0])),
  };
}
