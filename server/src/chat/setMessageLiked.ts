import type { ApiResponse, ParsedRequest } from '@nearlight/common';
import type { RequestContext } from '../core/context';
import {
  createChatUnavailableError,
  createMessageUnavailableError,
  isInOpenChat,
  requireUnpausedChat,
} from './chatAccess';
import { getChats, getMessages } from './collections';

/** Writes the message alone, so a like sends no push and changes no summary. */
export async function setMessageLiked(
  { database, userId }: RequestContext,
  { chatId, messageId, isLiked }: ParsedRequest<'setMessageLiked'>,
): Promise<ApiResponse<'setMessageLiked'>> {
  const reference = getMessages(database, chatId).doc(messageId);
  const [chatSnapshot, messageSnapshot] = await Promise.all([getChats(database).doc(chatId).get(), reference.get()]);
  const chat = chatSnapshot.data();
  if (!isInOpenChat(chat, userId)) throw createChatUnavailableError(chatId);
  requireUnpausedChat(chat);

  const message = messageSnapshot.data();
  if (message === undefined || message.senderId === userId || message.moderationState === 'hidden') {
    throw createMessageUnavailableError(messageId);
  }
  const likedById = isLiked ? userId : null;
  await reference.update({ likedById });
  return { message: { ...message, likedById } };
}
