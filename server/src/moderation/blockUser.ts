import { ApiError, type ParsedRequest } from '@nearlight/common';
import { getUsers } from '../account/collections';
import type { RequestContext } from '../core/context';
import { getBlocks } from './collections';
import { hideUsersFromEachOther } from './hiddenUsers';
import { separateUsers } from './separateUsers';

export async function blockUser(
  context: RequestContext,
  { userId: blockedId }: ParsedRequest<'blockUser'>,
): Promise<void> {
  const { database, userId: blockerId, now } = context;
  if (blockedId === blockerId)
    throw new ApiError('invalidRequest', 'userId must not be the caller.', { field: 'userId' });
  const blockReference = getBlocks(database).doc(`${blockerId}_${blockedId}`);

  await database.runTransaction(async (transaction) => {
    const [block, blockedUser] = await Promise.all([
      transaction.get(blockReference),
      transaction.get(getUsers(database).doc(blockedId)),
    ]);
    if (block.exists) return; // Retried request.
    // A deleted user is already hidden, and a block would store their id again.
    if (!blockedUser.exists || blockedUser.data()?.status === 'deleted') return;

    await separateUsers(context, transaction, blockerId, blockedId);
    hideUsersFromEachOther(context, transaction, { initiatorId: blockerId, targetId: blockedId, expiresAt: null });
    transaction.create(blockReference, { blockerId, blockedId, createdAt: now });
  });
}
