import { ApiError, MAX_BLOCK_COUNT, type ParsedRequest } from '@nearlight/common';
import { getUsers } from '../account/collections';
import type { RequestContext } from '../core/context';
import { getAvailableAccounts } from '../profile/availableAccounts';
import { getBlockReference, getBlocks } from './collections';
import { hideUsersFromEachOther } from './hiddenUsers';
import { separateUsers } from './separateUsers';

export async function blockUser(
  context: RequestContext,
  { userId: blockedId }: ParsedRequest<'blockUser'>,
): Promise<void> {
  const { database, userId: blockerId, now } = context;
  if (blockedId === blockerId) {
    throw new ApiError('invalidRequest', 'userId must not be the caller.', { field: 'userId' });
  }
  const blockReference = getBlockReference(database, blockerId, blockedId);

  await database.runTransaction(async (transaction) => {
    const [block, blockedUser, availableAccounts, blockCount] = await Promise.all([
      transaction.get(blockReference),
      transaction.get(getUsers(database).doc(blockedId)),
      getAvailableAccounts(context, transaction, blockerId, [blockedId]),
      getBlocks(database).where('blockerId', '==', blockerId).count().get(),
    ]);
    if (block.exists) return; // Retried request.
    // A deleted user is already hidden, and a block would store their id again.
    if (!blockedUser.exists || blockedUser.data()?.status === 'deleted') return;
    // Without a limit, a user could fill their own hiddenUsers document, after which nobody could block them.
    if (blockCount.data().count >= MAX_BLOCK_COUNT) {
      throw new ApiError('blockLimitReached', `The caller has ${MAX_BLOCK_COUNT} blocks.`, { limit: MAX_BLOCK_COUNT });
    }

    await separateUsers(context, transaction, blockerId, blockedId);
    hideUsersFromEachOther(context, transaction, { initiatorId: blockerId, targetId: blockedId, expiresAt: null });
    const blockedName = availableAccounts.get(blockedId)?.profile.displayName ?? null;
    transaction.create(blockReference, { blockerId, blockedId, blockedName, createdAt: now });
  });
}
