import { getDistanceBand, type DistanceBand, type NearbyCard, type PulseFeed } from '@nearlight/common';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { processEachDocument } from '../core/batches';
import type { ServerContext } from '../core/context';
import { getPulseFeeds, getPulseSearches, type PulseSearch } from './collections';
import { commitUnlessChanged } from './commitUnlessChanged';

interface FeedState {
  viewerId: string;
  feed: PulseFeed | undefined;
  search: PulseSearch | undefined;
}

async function readFeedState(database: Firestore, transaction: Transaction, viewerId: string): Promise<FeedState> {
  const [feedSnapshot, searchSnapshot] = await Promise.all([
    transaction.get(getPulseFeeds(database).doc(viewerId)),
    transaction.get(getPulseSearches(database).doc(viewerId)),
  ]);
  return { viewerId, feed: feedSnapshot.data(), search: searchSnapshot.data() };
}

/** Gives the card of `userId` a new band, or removes it for a null band. Does nothing if the feed lacks the card. */
function writeCardBand(
  database: Firestore,
  transaction: Transaction,
  { viewerId, feed, search }: FeedState,
  userId: string,
  band: DistanceBand | null,
): void {
  if (!feed?.cards.some((card) => card.userId === userId && card.band !== band)) return;
  const cards = feed.cards.flatMap((card): NearbyCard[] => {
    if (card.userId !== userId) return [card];
    return band === null ? [] : [{ ...card, band }];
  });
  const userIds = cards.map((card) => card.userId);
  transaction.update(getPulseFeeds(database).doc(viewerId), { cards, userIds });
  if (search !== undefined) transaction.update(getPulseSearches(database).doc(viewerId), { feedUserIds: userIds });
}

/**
 * Reads the viewer's feed, and returns the function that removes the card of `userId` from it. No arrival adds the card
 * again before the viewer's next search.
 */
export async function prepareCardRemoval(
  { database }: ServerContext,
  transaction: Transaction,
  viewerId: string,
  userId: string,
): Promise<() => void> {
  const state = await readFeedState(database, transaction, viewerId);
  return () => {
    writeCardBand(database, transaction, state, userId, null);
    if (state.search === undefined) return;
    // The write also fails the precondition of an arrival that has already read the search.
    transaction.update(getPulseSearches(database).doc(viewerId), { excludedIds: FieldValue.arrayUnion(userId) });
  };
}

/**
 * Does what prepareCardRemoval does, for a user whom the viewer's next search omits. It holds no lock between two
 * operations, so it cannot deadlock with that search.
 */
export async function removeCardWithoutLock(
  { database }: ServerContext,
  viewerId: string,
  userId: string,
): Promise<void> {
  const searchChange = { excludedIds: FieldValue.arrayUnion(userId), feedUserIds: FieldValue.arrayRemove(userId) };
  await commitUnlessChanged(database.batch().update(getPulseSearches(database).doc(viewerId), searchChange));

  for (;;) {
    const snapshot = await getPulseFeeds(database).doc(viewerId).get();
    const feed = snapshot.data();
    if (!feed?.userIds.includes(userId)) return;
    const feedChange = {
      cards: feed.cards.filter((card) => card.userId !== userId),
      userIds: FieldValue.arrayRemove(userId),
    };
    const batch = database.batch().update(snapshot.ref, feedChange, { lastUpdateTime: snapshot.updateTime });
    if (await commitUnlessChanged(batch)) return;
  }
}

/** Updates the user's band in every feed that has their card, and removes the card where `cell` is out of range. */
export function moveCardInAllFeeds({ database }: ServerContext, userId: string, cell: string | null): Promise<void> {
  // One feed a transaction, so that a contended feed delays no other.
  return processEachDocument(getPulseFeeds(database).where('userIds', 'array-contains', userId), ({ id: viewerId }) =>
    database.runTransaction(async (transaction) => {
      const state = await readFeedState(database, transaction, viewerId);
      const { search } = state;
      const band = cell === null || search === undefined ? null : getDistanceBand(search.cell, cell);
      const isInRange = band !== null && search !== undefined && band <= search.filters.maxBand;
      writeCardBand(database, transaction, state, userId, isInRange ? band : null);
    }),
  );
}

/**
 * Call it after the commit that hides the user: a refresh that read the account before that commit has written its
 * feed by then, and a later one omits the user.
 */
export function removeCardFromAllFeeds(context: ServerContext, userId: string): Promise<void> {
  return moveCardInAllFeeds(context, userId, null);
}
