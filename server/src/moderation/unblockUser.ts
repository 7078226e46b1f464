import type { ParsedRequest } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../core/context';
import { getBlockReference } from './collections';
import { removeBlockEntries } from './hiddenUsers';
import { getInheritedBlockReference, getInheritedBlocks } from './inheritedBlocks';

/** Counts the caller's blocks that apply to `targetId`: of that account, and of former accounts of its address. */
async function countBlocks(
  { database, userId: blockerId }: RequestContext,
  transaction: Transaction,
  targetId: string,
): Promise<number> {
  const [block, inheritedBlocks] = await Promise.all([
    transaction.get(getBlockReference(database, blockerId, targetId)),
    transaction.get(
      getInheritedBlocks(database).where('blockerId', '==', blockerId).where('successorId', '==', targetId),
    ),
  ]);
  return Number(block.exists) + inheritedBlocks.size;
}

/** The chat and the Sparks that the block ended stay ended. A block by the other user stays in force. */
export async function unblockUser(
  context: RequestContext,
  { userId: blockedId }: ParsedRequest<'unblockUser'>,
): Promise<void> {
  const { database, userId: blockerId } = context;

  await database.runTransaction(async (transaction) => {
    const [block, inheritedBlock] = await Promise.all([
      transaction.get(getBlockReference(database, blockerId, blockedId)),
      transaction.get(getInheritedBlockReference(database, blockerId, blockedId)),
    ]);
    if (!block.exists) return; // Retried request.

    const targetId = inheritedBlock.data()?.successorId ?? blockedId;
    const isLastBlock = (await countBlocks(context, transaction, targetId)) === 1;
    if (isLastBlock) await removeBlockEntries(context, transaction, blockerId, targetId);
    transaction.delete(block.ref);
    if (inheritedBlock.exists) transaction.delete(inheritedBlock.ref);
  });
}
