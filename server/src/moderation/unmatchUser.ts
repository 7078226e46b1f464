import { ApiError, getOtherUserId, UNMATCH_DURATION_MS, type ParsedRequest } from '@nearlight/common';
import { isInChat } from '../chat/chatAccess';
import { getChats } from '../chat/collections';
import type { RequestContext } from '../core/context';
import { prepareMutualHiding } from './hiddenUsers';
import { separateUsers } from './separateUsers';

/** Has the effects of a block, for UNMATCH_DURATION_MS, and leaves no entry in the blocked list. */
export async function unmatchUser(context: RequestContext, { chatId }: ParsedRequest<'unmatchUser'>): Promise<void> {
  const { database, userId, now } = context;

  await database.runTransaction(async (transaction) => {
    const chat = (await transaction.get(getChats(database).doc(chatId))).data();
    if (!isInChat(chat, userId)) {
      throw new ApiError('forbidden', `The caller is not in chat ${chatId}.`);
    }
    if (chat.state === 'closed') return; // Retried request, or the other user ended it first.

    const targetId = getOtherUserId(chat, userId);
    const separation = { initiatorId: userId, targetId, expiresAt: now + UNMATCH_DURATION_MS };
    const hideUsers = await prepareMutualHiding(context, transaction, separation);
    await separateUsers(context, transaction, userId, targetId);
    hideUsers();
  });
}
