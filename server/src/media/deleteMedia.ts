import type { MediaKind, ParsedRequest } from '@nearlight/common';
import type { Query } from 'firebase-admin/firestore';
import { processEachDocument } from '../core/batches';
import type { RequestContext, ServerContext } from '../core/context';
import { getMedia, type Media } from './collections';
import { parseMediaKey } from './mediaKey';

/** Deletes the bytes before the record, so that an interrupted deletion is found and repeated. */
export async function purgeMedia({ database, adapters }: ServerContext, mediaId: string): Promise<void> {
  await adapters.mediaStore.delete(mediaId);
  await getMedia(database).doc(mediaId).delete();
}

function purgeMatchingMedia(context: ServerContext, query: Query<Media>): Promise<void> {
  return processEachDocument(query, ({ id }) => purgeMedia(context, id));
}

/** Covers expired images, uploads that no message used, and abandoned verification frames. */
export function purgeExpiredMedia(context: ServerContext): Promise<void> {
  return purgeMatchingMedia(context, getMedia(context.database).where('expiresAt', '<=', context.now));
}

export function purgeMediaOfChat(context: ServerContext, chatId: string): Promise<void> {
  return purgeMatchingMedia(context, getMedia(context.database).where('chatId', '==', chatId));
}

/** Media in a chat is left to purgeMediaOfChat, since the other user can still report an ended chat. */
export function purgeUnusedUploads(context: ServerContext, userId: string, kind?: MediaKind): Promise<void> {
  const query = getMedia(context.database).where('uploaderId', '==', userId).where('chatId', '==', null);
  return purgeMatchingMedia(context, kind ? query.where('kind', '==', kind) : query);
}

/** Deletes the caller's unused upload. Any other key is ignored, which also makes a retry succeed. */
export async function deleteMedia(context: RequestContext, { key }: ParsedRequest<'deleteMedia'>): Promise<void> {
  const { database, userId } = context;
  const reference = getMedia(database).doc(parseMediaKey(key).mediaId);
  const isDeletable = await database.runTransaction(async (transaction) => {
    const media = (await transaction.get(reference)).data();
    if (media?.uploaderId !== userId || media.messageId !== null) return false;
    // Expiring it first keeps a concurrent sendMessage from using it.
    transaction.update(reference, { expiresAt: 0 });
    return true;
  });
  if (isDeletable) await purgeMedia(context, reference.id);
}
