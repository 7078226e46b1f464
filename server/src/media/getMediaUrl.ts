import { VIEWED_IMAGE_LIFETIME_MS, type ApiResponse, type ParsedRequest } from '@nearlight/common';
import { getChats, getMessages } from '../chat/collections';
import { isInOpenChat } from '../chat/chatAccess';
import type { RequestContext } from '../core/context';
import { createMediaUnavailableError, getMedia, isMediaAvailable } from './collections';
import { parseMediaKey } from './mediaKey';
import { createMediaPath } from './mediaUrl';

export function getMediaUrl(
  context: RequestContext,
  { key }: ParsedRequest<'getMediaUrl'>,
): Promise<ApiResponse<'getMediaUrl'>> {
  const { database, userId, now } = context;
  const { mediaId } = parseMediaKey(key);
  const reference = getMedia(database).doc(mediaId);

  return database.runTransaction(async (transaction) => {
    const media = (await transaction.get(reference)).data();
    if (!isMediaAvailable(media, now) || media.chatId === null || media.messageId === null) {
      throw createMediaUnavailableError(mediaId);
    }
    // Read without a lock, which would delay senders. downloadMedia checks again that the chat is open.
    const chat = (await getChats(database).doc(media.chatId).get()).data();
    const messageReference = getMessages(database, media.chatId).doc(media.messageId);
    const message = (await transaction.get(messageReference)).data();
    if (!isInOpenChat(chat, userId) || message?.mediaKey !== mediaId) throw createMediaUnavailableError(mediaId);

    const path = createMediaPath(context, mediaId, 'user');
    // Viewing lasting media leaves no record.
    const startsExpiry = media.expiresAt !== null && !media.isViewed && media.uploaderId !== userId;
    if (!startsExpiry) return { path, mediaExpiresAt: media.expiresAt };

    const mediaExpiresAt = now + VIEWED_IMAGE_LIFETIME_MS;
    transaction.update(reference, { isViewed: true, expiresAt: mediaExpiresAt });
    transaction.update(messageReference, { mediaExpiresAt });
    return { path, mediaExpiresAt };
  });
}
