import type { Transaction } from 'firebase-admin/firestore';
import { isInOpenChat } from '../chat/chatAccess';
import { getChats, getMessages } from '../chat/collections';
import type { RequestContext } from '../core/context';
import { createMediaUnavailableError, getMedia, isMediaAvailable } from './collections';
import { parseMediaKey } from './mediaKey';

/** Throws mediaUnavailable unless `key` is the unexpired media of a visible message in an open chat of the caller. */
export async function readMessageMedia(
  { database, userId, now }: RequestContext,
  transaction: Transaction,
  key: string,
) {
  const { mediaId } = parseMediaKey(key);
  const mediaReference = getMedia(database).doc(mediaId);
  const media = (await transaction.get(mediaReference)).data();
  if (!isMediaAvailable(media, now) || media.chatId === null || media.messageId === null) {
    throw createMediaUnavailableError(mediaId);
  }
  // Read without a lock, which would delay senders. downloadMedia checks again that the chat is open.
  const chat = (await getChats(database).doc(media.chatId).get()).data();
  const messageReference = getMessages(database, media.chatId).doc(media.messageId);
  const message = (await transaction.get(messageReference)).data();
  if (!isInOpenChat(chat, userId) || message?.mediaKey !== mediaId) throw createMediaUnavailableError(mediaId);
  return { media, mediaReference, messageReference };
}
