import { formatTargetKey, type ParsedRequest } from '@nearlight/common';
import type { Query } from 'firebase-admin/firestore';
import { writeInBatches } from '../core/batches';
import type { RequestContext, ServerContext } from '../core/context';
import { getPendingContent } from '../moderation/pendingContent';
import { getMoments, getReplies, type Moment, type MomentReply } from './collections';
import { deleteReplyNotification } from './replyNotification';

/** Deletes the results of `query`, each with its notification and its copy in the moderators' queue. */
export function deleteContent<Content extends Moment | MomentReply>(
  query: Query<Content>,
  targetType: 'moment' | 'momentReply',
): Promise<number> {
  return writeInBatches(query, (batch, snapshot) => {
    batch.delete(snapshot.ref);
    // get() skips validation, so that an invalid document is deleted too.
    if (targetType === 'momentReply') {
      deleteReplyNotification(query.firestore, batch, {
        momentId: snapshot.get('momentId'),
        senderId: snapshot.get('senderId'),
        recipientId: snapshot.get('recipientId'),
      });
    }
    if (snapshot.get('moderationState') !== 'pending') return;
    batch.delete(getPendingContent(query.firestore).doc(formatTargetKey({ targetType, targetId: snapshot.get('id') })));
  });
}

/** Another user's Moment counts as one that does not exist. */
export async function deleteMoment(
  { database, userId }: RequestContext,
  { momentId }: ParsedRequest<'deleteMoment'>,
): Promise<void> {
  // The Moment goes first, so that no reply can follow. A retried request deletes the replies that remain.
  await deleteContent(getMoments(database).where('id', '==', momentId).where('authorId', '==', userId), 'moment');
  await deleteContent(
    getReplies(database).where('momentId', '==', momentId).where('recipientId', '==', userId),
    'momentReply',
  );
}

export async function purgeMoments({ database, now }: ServerContext): Promise<void> {
  await deleteContent(getMoments(database).where('expiresAt', '<=', now), 'moment');
  await deleteContent(getReplies(database).where('expiresAt', '<=', now), 'momentReply');
}
