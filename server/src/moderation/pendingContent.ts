import { idSchema, timestampSchema } from '@nearlight/common';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { openCollection } from '../core/collections';
import type { ServerContext } from '../core/context';

const pendingContentSchema = z.object({
  targetType: z.enum(['user', 'moment', 'momentReply', 'spark', 'message']),
  targetId: z.string(),
  /** The chat of a message, or the Moment of a reply. */
  parentId: idSchema.nullable(),
  authorId: idSchema,
  text: z.string(),
  createdAt: timestampSchema,
});

type PendingContent = z.infer<typeof pendingContentSchema>;

export function getPendingContent(database: Firestore) {
  return openCollection(database, 'pendingContent', pendingContentSchema);
}

/** Queues published content for a moderator. One write, and no read. */
export function queuePendingContent(
  { database, now }: ServerContext,
  transaction: Transaction,
  content: Omit<PendingContent, 'createdAt' | 'parentId'> & { parentId?: string },
): void {
  const reference = getPendingContent(database).doc(`${content.targetType}_${content.targetId}`);
  transaction.set(reference, { ...content, parentId: content.parentId ?? null, createdAt: now });
}
