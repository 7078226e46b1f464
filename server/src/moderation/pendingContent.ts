import { formatTargetKey, pendingContentSchema, type PendingContent, type TargetType } from '@nearlight/common';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { openCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { classifyText, type ModerationKind } from './moderateText';

type ContentToQueue = Pick<PendingContent, 'targetType' | 'targetId' | 'authorId' | 'text'> &
  Partial<Pick<PendingContent, 'parentId' | 'mediaKey' | 'isRewrite'>>;

const KINDS_BY_TARGET_TYPE: Record<TargetType, ModerationKind> = {
  user: 'bio',
  moment: 'moment',
  momentReply: 'message',
  spark: 'message',
  message: 'message',
};

export function getPendingContent(database: Firestore) {
  return openCollection(database, 'pendingContent', pendingContentSchema);
}

function getCategory({ targetType, text, mediaKey }: ContentToQueue): PendingContent['category'] {
  if (mediaKey) return 'explicit';
  const classification = classifyText(text, KINDS_BY_TARGET_TYPE[targetType]);
  return classification.result === 'ok' ? null : classification.category;
}

/** Queues published content for a moderator. One write, and no read. */
export function queuePendingContent(
  { database, now }: ServerContext,
  transaction: Transaction,
  content: ContentToQueue,
): void {
  const { parentId = null, mediaKey = null, isRewrite = false } = content;
  const category = getCategory(content);
  transaction.set(getPendingContent(database).doc(formatTargetKey(content)), {
    ...content,
    parentId,
    mediaKey,
    isRewrite,
    category,
    isUnderage: category === 'underage',
    createdAt: now,
  });
}
