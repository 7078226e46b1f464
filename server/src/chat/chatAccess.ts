import { ApiError, type Chat } from '@nearlight/common';

export function isInChat(chat: Chat | undefined, userId: string): chat is Chat {
  return chat?.userA === userId || chat?.userB === userId;
}

export function isInOpenChat(chat: Chat | undefined, userId: string): chat is Chat {
  return isInChat(chat, userId) && chat.state === 'open';
}

/** The same for a closed, unknown or foreign chat, so that neither a block nor a chat's existence is revealed. */
export function createChatUnavailableError(chatId: string): ApiError {
  return new ApiError('userUnavailable', `The caller has no open chat with chatId=${chatId}.`);
}

export function createMessageUnavailableError(messageId: string): ApiError {
  return new ApiError('messageUnavailable', `The chat has no message ${messageId} that this request can refer to.`);
}

export function requireUnpausedChat({ id, isPaused }: Chat): void {
  if (isPaused) throw new ApiError('chatPaused', `Chat ${id} is paused while a profile is hidden.`);
}
