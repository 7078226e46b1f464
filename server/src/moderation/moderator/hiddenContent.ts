import { formatTargetKey, type ModerationTarget, type Report } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { getMessages } from '../../chat/collections';
import type { ServerContext } from '../../core/context';
import { getReplies } from '../../moments/collections';
import { getPairReference, getSparks } from '../../sparks/collections';
import { getHiddenContent } from '../collections';
import { EVIDENCE_RETENTION_MS } from '../retention';
import { findSparkReply } from '../sparkReply';
import { readContent } from './readContent';

async function findReplyTargets(
  context: ServerContext,
  transaction: Transaction,
  target: ModerationTarget,
): Promise<ModerationTarget[]> {
  if (target.targetType !== 'spark') return [];
  const spark = (await transaction.get(getSparks(context.database).doc(target.targetId))).data();
  const reply = spark && (await findSparkReply(context, spark));
  return reply ? [{ ...target, targetType: 'momentReply', targetId: reply.id, parentId: reply.momentId }] : [];
}

/** A reply becomes the first message of a chat under the same id. Returns the one of the two that `target` is not. */
async function findCopies(
  { database }: ServerContext,
  transaction: Transaction,
  target: ModerationTarget,
): Promise<ModerationTarget[]> {
  if (target.targetType !== 'message' && target.targetType !== 'momentReply') return [];
  const reply = (await transaction.get(getReplies(database).doc(target.targetId))).data();
  if (reply === undefined) return [];
  if (target.targetType === 'message') return [{ ...target, targetType: 'momentReply', parentId: reply.momentId }];
  const pair = (await transaction.get(getPairReference(database, reply.senderId, reply.recipientId))).data();
  return pair?.chatId ? [{ ...target, targetType: 'message', parentId: pair.chatId }] : [];
}

/** Returns the reported user's messages in the evidence of `reports`. An entry has the message's time, and no id. */
export async function findReportedMessages(
  { database }: ServerContext,
  transaction: Transaction,
  reports: Report[],
): Promise<ModerationTarget[]> {
  const targets: ModerationTarget[] = [];
  for (const { parentId, authorId, evidence } of reports) {
    const times = evidence?.entries.filter(({ isByAuthor }) => isByAuthor).map(({ createdAt }) => createdAt) ?? [];
    if (parentId === null || times.length === 0) continue;
    const query = getMessages(database, parentId).where('senderId', '==', authorId).where('createdAt', 'in', times);
    for (const { id } of (await transaction.get(query)).docs) {
      targets.push({ targetType: 'message', targetId: id, parentId, authorId });
    }
  }
  return targets;
}

async function prepareTargetHiding(
  context: ServerContext,
  transaction: Transaction,
  { targetType, targetId, parentId, authorId }: ModerationTarget,
): Promise<() => void> {
  const { database, now } = context;
  const target = { targetType, targetId, parentId, authorId };
  const content = await readContent(context, transaction, target);
  return () => {
    // Hiding a hidden profile rejects its rewrite. Other hidden content has no body left to keep.
    if (content === null || (content.moderationState === 'hidden' && targetType !== 'user')) return;
    const { kind, text, mediaKey, isNotificationSeen = null, expiresAt = Infinity } = content;
    content.update('hidden', { text: null, mediaKey: null });
    transaction.set(getHiddenContent(database).doc(formatTargetKey(target)), {
      ...target,
      kind,
      text,
      mediaKey,
      isNotificationSeen,
      createdAt: now,
      expiresAt: Math.min(expiresAt, now + EVIDENCE_RETENTION_MS),
    });
  };
}

/** Reads `targets`, and returns the function that moves their bodies to hiddenContent, from where they can be restored. */
export async function prepareHiding(
  context: ServerContext,
  transaction: Transaction,
  targets: ModerationTarget[],
): Promise<() => void> {
  const sparkReplies = await Promise.all(targets.map((target) => findReplyTargets(context, transaction, target)));
  const originals = [...targets, ...sparkReplies.flat()];
  const copies = await Promise.all(originals.map((target) => findCopies(context, transaction, target)));
  const targetsByKey = new Map([...originals, ...copies.flat()].map((target) => [formatTargetKey(target), target]));
  const writes = await Promise.all(
    [...targetsByKey.values()].map((target) => prepareTargetHiding(context, transaction, target)),
  );
  return () => writes.forEach((write) => write());
}
