import type { Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../core/context';
import { getMoments, getReplies, getReplyId, isPublished, type Moment, type MomentReply } from '../moments/collections';

/** The Moment and the reply with which a chat between two users would open. */
export interface Opening {
  moment: Moment;
  reply: MomentReply | null;
}

/** Returns the Moment if it is published, and by the caller or `otherUserId`. */
export async function readPairMoment(
  { database, userId, now }: RequestContext,
  transaction: Transaction,
  otherUserId: string,
  momentId: string | null,
): Promise<Moment | null> {
  if (momentId === null) return null;
  const moment = (await transaction.get(getMoments(database).doc(momentId))).data();
  return moment !== undefined && isPublished(moment, now) && [userId, otherUserId].includes(moment.authorId)
    ? moment
    : null;
}

async function readReplyToMoment(
  { database, userId, now }: RequestContext,
  transaction: Transaction,
  otherUserId: string,
  moment: Moment,
): Promise<MomentReply | null> {
  const replyId = getReplyId({ momentId: moment.id, senderId: moment.authorId === userId ? otherUserId : userId });
  const reply = (await transaction.get(getReplies(database).doc(replyId))).data();
  return reply !== undefined && isPublished(reply, now) ? reply : null;
}

/** Returns the reply between the two users, in either direction, whose Moment is the newest. */
async function readLatestReply(
  { database, userId, now }: RequestContext,
  transaction: Transaction,
  otherUserId: string,
): Promise<MomentReply | null> {
  const query = getReplies(database)
    .where('senderId', 'in', [userId, otherUserId])
    .where('recipientId', 'in', [userId, otherUserId])
    .where('moderationState', 'in', ['ok', 'pending'])
    .where('expiresAt', '>', now)
    .orderBy('expiresAt', 'desc')
    .limit(1);
  return (await transaction.get(query)).docs[0]?.data() ?? null;
}

/**
 * Returns, in this order of preference: the Moment `momentId` with its reply; the latest reply between the caller and
 * `otherUserId` with its Moment; the Moment `momentId` alone. Costs at most 4 reads.
 */
export async function readOpening(
  context: RequestContext,
  transaction: Transaction,
  otherUserId: string,
  momentId: string | null,
): Promise<Opening | null> {
  const moment = await readPairMoment(context, transaction, otherUserId, momentId);
  const reply = moment && (await readReplyToMoment(context, transaction, otherUserId, moment));
  if (moment !== null && reply !== null) return { moment, reply };

  const latestReply = await readLatestReply(context, transaction, otherUserId);
  const repliedMoment = await readPairMoment(context, transaction, otherUserId, latestReply?.momentId ?? null);
  if (repliedMoment !== null) return { moment: repliedMoment, reply: latestReply };
  return moment && { moment, reply: null };
}
