import type { NearbyCard, PulseFeed } from '@nearlight/common';
import type { DocumentReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { getPulseFeeds } from './collections';

const FEEDS_PER_TRANSACTION = 20;

export function writeFeedCards(
  transaction: Transaction,
  reference: DocumentReference<PulseFeed>,
  cards: NearbyCard[],
): void {
  transaction.update(reference, { cards, userIds: cards.map((card) => card.userId) });
}

/** `feedSnapshot` must have been read in `transaction`. */
export function removeCardFromFeed(
  transaction: Transaction,
  feedSnapshot: DocumentSnapshot<PulseFeed>,
  userId: string,
): void {
  const feed = feedSnapshot.data();
  if (!feed?.userIds.includes(userId)) return;
  const cards = feed.cards.filter((card) => card.userId !== userId);
  writeFeedCards(transaction, feedSnapshot.ref, cards);
}

/** Reads the viewer's feed, and returns the function that removes the card of `userId` from it. */
export async function prepareCardRemoval(
  { database }: ServerContext,
  transaction: Transaction,
  viewerId: string,
  userId: string,
): Promise<() => void> {
  const feedSnapshot = await transaction.get(getPulseFeeds(database).doc(viewerId));
  return () => removeCardFromFeed(transaction, feedSnapshot, userId);
}

/**
 * Call it after the commit that hides the user: a refresh that read the account before that commit has written its
 * feed by then, and a later one leaves the user out.
 */
export async function removeCardFromAllFeeds({ database }: ServerContext, userId: string): Promise<void> {
  const query = getPulseFeeds(database).where('userIds', 'array-contains', userId).limit(FEEDS_PER_TRANSACTION);
  let feedCount;
  do {
    feedCount = await database.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(query);
      for (const feedSnapshot of docs) removeCardFromFeed(transaction, feedSnapshot, userId);
      return docs.length;
    });
  } while (feedCount === FEEDS_PER_TRANSACTION);
}
