import type { ModerationTarget } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { getAllMessages, getChats, getMessages } from '../../chat/collections';
import type { ServerContext } from '../../core/context';
import { getSparks } from '../../sparks/collections';
import { findSparkReply } from '../sparkReply';

export interface LinkedTarget extends ModerationTarget {
  /** The Spark that shows this reply, if that Spark is the reviewed target. */
  sparkId?: string;
}

/** Returns the newest chat that opened with the reply. An older chat of the same users cannot be reopened. */
async function findChatIdOfReply(
  { database }: ServerContext,
  transaction: Transaction,
  replyId: string,
): Promise<string | undefined> {
  const { docs } = await transaction.get(getAllMessages(database).where('id', '==', replyId));
  const [newestCopy] = docs
    .filter((snapshot) => snapshot.data().momentId !== null)
    .sort((first, second) => second.createTime.toMillis() - first.createTime.toMillis());
  return newestCopy?.data().chatId;
}

/** Prefers the first message of the Spark's chat, which outlives the reply. */
async function findReplyIdOfSpark(
  context: ServerContext,
  transaction: Transaction,
  { targetId: sparkId, authorId }: ModerationTarget,
): Promise<string | undefined> {
  const { database } = context;
  const [chat] = (await transaction.get(getChats(database).where('sparkId', '==', sparkId))).docs;
  const messages = chat && (await transaction.get(getMessages(database, chat.id).where('sequence', '==', 1)));
  const firstMessage = messages?.docs[0]?.data();
  if (firstMessage?.senderId === authorId && firstMessage.momentId !== null) return firstMessage.id;

  const spark = (await transaction.get(getSparks(database).doc(sparkId))).data();
  return spark && (await findSparkReply(context, spark))?.id;
}

/** A reply becomes the first message of a chat under the same id. Either of the two can have been deleted. */
async function findReplyWithCopy(
  context: ServerContext,
  transaction: Transaction,
  target: LinkedTarget,
): Promise<LinkedTarget[]> {
  const chatId = await findChatIdOfReply(context, transaction, target.targetId);
  if (chatId === undefined) return [target];
  return [
    { ...target, targetType: 'momentReply', parentId: null },
    { ...target, targetType: 'message', parentId: chatId },
  ];
}

/** Returns `target` with the other documents in which users read the same content. */
export async function findLinkedTargets(
  context: ServerContext,
  transaction: Transaction,
  { targetType, targetId, parentId, authorId }: ModerationTarget,
): Promise<LinkedTarget[]> {
  const target = { targetType, targetId, parentId, authorId };
  if (targetType === 'message' || targetType === 'momentReply') return findReplyWithCopy(context, transaction, target);

  const replyId = targetType === 'spark' ? await findReplyIdOfSpark(context, transaction, target) : undefined;
  if (replyId === undefined) return [target];
  const reply = { targetType: 'momentReply', targetId: replyId, parentId: null, authorId, sparkId: targetId } as const;
  return [target, ...(await findReplyWithCopy(context, transaction, reply))];
}
