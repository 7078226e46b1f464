import { ApiError, getOtherUserId, MINUTE_MS, type ApiResponse, type ParsedRequest } from '@nearlight/common';
import { v5 as createNameBasedUuid } from 'uuid';
import { getUsers } from '../account/collections';
import { getDocumentsById } from '../core/collections';
import type { RequestContext } from '../core/context';
import { deriveDocumentId } from '../core/identifiers';
import { readRateLimitUsage, recordRateLimitUse, type RateLimit } from '../core/rateLimit';
import { getMedia } from '../media/collections';
import { queuePendingContent } from '../moderation/pendingContent';
import { writeNotification } from '../notifications/writeNotification';
import { getProfiles } from '../profile/collections';
import { createChatUnavailableError, isInOpenChat, requireUnpausedChat } from './chatAccess';
import { getChats, getMessages } from './collections';
import { createMessage } from './createMessage';
import { prepareContent } from './prepareContent';
import { writeMessage } from './writeMessage';

export const MESSAGE_RATE_LIMIT: RateLimit = { name: 'messages', limit: 120, windowMs: MINUTE_MS };

export function sendMessage(
  context: RequestContext,
  request: ParsedRequest<'sendMessage'>,
): Promise<ApiResponse<'sendMessage'>> {
  const { database, userId, requestId, now } = context;
  const { chatId } = request;
  // Flags and reports name a message by id alone, so a requestId that is reused in another chat must yield another id.
  const messageId = createNameBasedUuid(chatId, deriveDocumentId(context));
  // The second is the id up to 2.0.0, whose request can be retried after an upgrade.
  const retryIds = [messageId, deriveDocumentId(context)];

  return database.runTransaction(async (transaction) => {
    const chat = (await transaction.get(getChats(database).doc(chatId))).data();
    if (!isInOpenChat(chat, userId)) throw createChatUnavailableError(chatId);

    const recipientId = getOtherUserId(chat, userId);
    const [storedMessages, recipientSnapshot, profileSnapshot, rateLimitUsage] = await Promise.all([
      getDocumentsById(transaction, getMessages(database, chatId), retryIds),
      transaction.get(getUsers(database).doc(recipientId)),
      transaction.get(getProfiles(database).doc(userId)),
      readRateLimitUsage(context, transaction, MESSAGE_RATE_LIMIT, userId),
    ]);
    const [storedMessage] = storedMessages.values();
    if (storedMessage) return { message: storedMessage }; // Retried request.
    // A block or an unmatch closes the chat in its own transaction, so only the recipient's status remains to check.
    if (recipientSnapshot.data()?.status !== 'active') throw createChatUnavailableError(chatId);
    requireUnpausedChat(chat);
    // A profile that version 1.1.0 hid has no isPaused on its chats.
    if (profileSnapshot.data()?.moderationState === 'hidden') {
      throw new ApiError('senderProfileHidden', `User ${userId} has a hidden profile.`);
    }

    const message = createMessage({
      ...(await prepareContent(context, transaction, chat, request)),
      id: messageId,
      chatId,
      senderId: userId,
      sequence: chat.lastSequence + 1,
      requestId,
      createdAt: now,
    });

    recordRateLimitUse(context, transaction, rateLimitUsage);
    writeMessage(context, transaction, message, recipientId);
    writeNotification(context, transaction, recipientId, { kind: 'message', actorId: userId, chatId });
    if (message.mediaKey !== null) {
      const reference = getMedia(database).doc(message.mediaKey);
      transaction.update(reference, { chatId, messageId, expiresAt: message.mediaExpiresAt });
    }
    if (request.kind === 'planResponse') {
      transaction.update(getMessages(database, chatId).doc(request.planMessageId), { plan: message.plan });
    }
    if (message.moderationState === 'pending') {
      queuePendingContent(context, transaction, {
        targetType: 'message',
        targetId: messageId,
        parentId: chatId,
        authorId: userId,
        text: message.body ?? '',
        mediaKey: message.mediaKey,
      });
    }
    return { message };
  });
}
