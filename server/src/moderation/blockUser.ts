import { ApiError, MAX_BLOCK_COUNT, type ParsedRequest } from '@nearlight/common';
import { getUsers } from '../account/collections';
import type { RequestContext } from '../core/context';
import { getAvailableAccounts } from '../profile/availableAccounts';
import { getBlockReference, getBlocks } from './collections';
import { prepareMutualHiding } from './hiddenUsers';
import { separateUsers } from './separateUsers';

/**
 * The response and the stored block are the same for a deleted or unknown user as for one who has blocked the caller.
 * Any difference would reveal that block.
 */
export async function blockUser(
  context: RequestContext,
  { userId: blockedId }: ParsedRequest<'blockUser'>,
): Promise<void> {
  const { database, userId: blockerId, now } = context;
  if (blockedId === blockerId) {
    throw new ApiError('invalidRequest', 'userId must not be the caller.', { field: 'userId' });
  }
  const blockReference = getBlockReference(database, blockerId, blockedId);
  const separation = { initiatorId: blockerId, targetId: blockedId, expiresAt: null };

  await database.runTransaction(async (transaction) => {
    const [block, reverseBlock, blockedUser, availableAccounts, hideUsers, blockCount] = await Promise.all([
      transaction.get(blockReference),
      transaction.get(getBlockReference(database, blockedId, blockerId)),
      transaction.get(getUsers(database).doc(blockedId)),
      getAvailableAccounts(context, transaction, blockerId, [blockedId]),
      prepareMutualHiding(context, transaction, separation),
      getBlocks(database).where('blockerId', '==', blockerId).count().get(),
    ]);
    if (block.exists) return; // Retried request.
    if (blockCount.data().count >= MAX_BLOCK_COUNT) {
      throw new ApiError('blockLimitReached', `The caller has ${MAX_BLOCK_COUNT} blocks.`, { limit: MAX_BLOCK_COUNT });
    }

    // A deleted user is hidden already, and must get no new document.
    if (blockedUser.exists && blockedUser.data()?.status !== 'deleted') {
      await separateUsers(context, transaction, blockerId, blockedId);
      hideUsers();
    }
    // As eraseBlockedNames does when the caller is suspended or deleted.
    if (reverseBlock.exists) transaction.update(reverseBlock.ref, { blockedName: null });
    const blockedName = availableAccounts.get(blockedId)?.profile.displayName ?? null;
    transaction.create(blockReference, { blockerId, blockedId, blockedName, createdAt: now });
  });
}
