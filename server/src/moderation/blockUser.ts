import { ApiError, MAX_BLOCK_COUNT, type ParsedRequest } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { readLatestAccount } from '../account/readLatestAccount';
import type { RequestContext } from '../core/context';
import { getAvailableAccounts } from '../profile/availableAccounts';
import { getBlockReference, getBlocks } from './collections';
import { prepareMutualHiding } from './hiddenUsers';
import { getInheritedBlockReference } from './inheritedBlocks';
import { separateUsers } from './separateUsers';

/** Reads and then writes, so it comes after the other reads of `transaction`. */
async function applyBlock(context: RequestContext, transaction: Transaction, targetId: string): Promise<void> {
  const { database, userId: blockerId } = context;
  const [reverseBlock, hideUsers] = await Promise.all([
    transaction.get(getBlockReference(database, targetId, blockerId)),
    prepareMutualHiding(context, transaction, { initiatorId: blockerId, targetId, expiresAt: null }),
  ]);
  await separateUsers(context, transaction, blockerId, targetId);
  hideUsers();
  // As eraseBlockedNames does when the caller is suspended or deleted.
  if (reverseBlock.exists) transaction.update(reverseBlock.ref, { blockedName: null });
}

/**
 * The response and the stored block are the same for a deleted or unknown user as for one who has blocked the caller.
 * Any difference would reveal that block. The block of a deleted user applies to the latest account of their address.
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

  await database.runTransaction(async (transaction) => {
    const [block, target, availableAccounts, blockCount] = await Promise.all([
      transaction.get(blockReference),
      readLatestAccount(context, transaction, blockedId),
      getAvailableAccounts(context, transaction, blockerId, [blockedId]),
      getBlocks(database).where('blockerId', '==', blockerId).count().get(),
    ]);
    if (block.exists) return; // Retried request.
    if (blockCount.data().count >= MAX_BLOCK_COUNT) {
      throw new ApiError('blockLimitReached', `The caller has ${MAX_BLOCK_COUNT} blocks.`, { limit: MAX_BLOCK_COUNT });
    }

    // target is the caller if blockedId is a former account of their own address.
    if (target !== undefined && target.id !== blockerId) {
      // A deleted user is hidden already, and must get no new document.
      if (target.status !== 'deleted') await applyBlock(context, transaction, target.id);
      if (target.id !== blockedId) {
        const inheritedBlock = { blockerId, blockedId, successorId: target.id };
        transaction.set(getInheritedBlockReference(database, blockerId, blockedId), inheritedBlock);
      }
    }
    const blockedName = availableAccounts.get(blockedId)?.profile.displayName ?? null;
    transaction.create(blockReference, { blockerId, blockedId, blockedName, createdAt: now });
  });
}
