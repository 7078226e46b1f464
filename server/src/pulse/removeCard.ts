import type { PulseFeed } from '@nearlight/common';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

/** `feedSnapshot` must have been read in `transaction`. */
export function removeCardFromFeed(
  transaction: Transaction,
  feedSnapshot: DocumentSnapshot<PulseFeed>,
  userId: string,
): void {
  const feed = feedSnapshot.data();
  if (!feed?.userIds.includes(userId)) return;
  const cards = feed.cards.filter((card) => card.userId !== userId);
  transaction.update(feedSnapshot.ref, { cards, userIds: cards.map((card) => card.userId) });
}
