import { ApiError, getOtherUserId, UNMATCH_DURATION_MS, type ParsedRequest } from '@nearlight/common';
import { addInheritedUnmatch } from '../account/inheritance';
import { readLatestAccount } from '../account/readLatestAccount';
import { isInChat } from '../chat/chatAccess';
import { getChats } from '../chat/collections';
import type { RequestContext } from '../core/context';
import { prepareMutualHiding } from './hiddenUsers';
import { separateUsers } from './separateUsers';

/**
 * Has the effects of a block, for UNMATCH_DURATION_MS, and leaves no entry in the blocked list. It also applies to a
 * closed chat, since the block, suspension or deletion that closed it may not keep the users apart.
 */
export async function unmatchUser(context: RequestContext, { chatId }: ParsedRequest<'unmatchUser'>): Promise<void> {
  const { database, userId, now } = context;

  await database.runTransaction(async (transaction) => {
    const chat = (await transaction.get(getChats(database).doc(chatId))).data();
    if (!isInChat(chat, userId)) {
      throw new ApiError('forbidden', `The caller is not in chat ${chatId}.`);
    }

    const target = await readLatestAccount(context, transaction, getOtherUserId(chat, userId));
    if (target === undefined) return;
    // Counted from closedAt, so that a retried request yields the same entry.
    const unmatch = { initiatorId: userId, expiresAt: (chat.closedAt ?? now) + UNMATCH_DURATION_MS };
    if (target.status === 'deleted') return addInheritedUnmatch(context, transaction, target.id, unmatch);

    const hideUsers = await prepareMutualHiding(context, transaction, { ...unmatch, targetId: target.id });
    await separateUsers(context, transaction, userId, target.id);
    hideUsers();
  });
}
