import type { Spark } from '@nearlight/common';
import type { ServerContext } from '../core/context';
import { getReplies, isPublished, type MomentReply } from '../moments/collections';

/**
 * Returns the sender's reply that the card of `spark` shows, which a report of the Spark therefore covers. As in
 * readOpening, that is the reply to the Spark's Moment, or else to the recipient's newest Moment that has one.
 */
export async function findSparkReply({ database, now }: ServerContext, spark: Spark): Promise<MomentReply | undefined> {
  const query = getReplies(database).where('senderId', '==', spark.fromId).where('recipientId', '==', spark.toId);
  const replies = (await query.get()).docs
    .map((snapshot) => snapshot.data())
    .filter((reply) => isPublished(reply, now))
    .sort((first, second) => second.expiresAt - first.expiresAt);
  return replies.find(({ momentId }) => momentId === spark.momentId) ?? replies[0];
}
