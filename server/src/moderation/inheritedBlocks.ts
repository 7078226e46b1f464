import { blockSchema, formatBlockId, idSchema, type Block } from '@nearlight/common';
import type { Firestore } from 'firebase-admin/firestore';
import { openCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { getBlockReference, getBlocks } from './collections';
import { prepareMutualHiding } from './hiddenUsers';

type BlockKey = Pick<Block, 'blockerId' | 'blockedId'>;

const inheritedBlockSchema = blockSchema.pick({ blockerId: true, blockedId: true }).extend({ successorId: idSchema });

/**
 * inheritedBlocks/{block id}: the later account to which the block of a deleted account applies. It is server-only and
 * the block is not written to, so that the blocker learns neither of that account nor of the deletion.
 */
export function getInheritedBlocks(database: Firestore) {
  return openCollection(database, 'inheritedBlocks', inheritedBlockSchema);
}

export function getInheritedBlockReference(database: Firestore, blockerId: string, blockedId: string) {
  return getInheritedBlocks(database).doc(formatBlockId(blockerId, blockedId));
}

function inheritBlock(context: ServerContext, { blockerId, blockedId }: BlockKey, successorId: string): Promise<void> {
  const { database } = context;
  return database.runTransaction(async (transaction) => {
    const [block, inheritedBlock, hideUsers] = await Promise.all([
      transaction.get(getBlockReference(database, blockerId, blockedId)),
      transaction.get(getInheritedBlockReference(database, blockerId, blockedId)),
      prepareMutualHiding(context, transaction, { initiatorId: blockerId, targetId: successorId, expiresAt: null }),
    ]);
    if (!block.exists || inheritedBlock.data()?.successorId === successorId) return;
    hideUsers();
    transaction.set(inheritedBlock.ref, { blockerId, blockedId, successorId });
  });
}

/** Applies the blocks of `formerUserId`, and those that it had inherited, to `successorId`. It is idempotent. */
export async function inheritBlocks(context: ServerContext, formerUserId: string, successorId: string): Promise<void> {
  const [blocks, inheritedBlocks] = await Promise.all([
    getBlocks(context.database).where('blockedId', '==', formerUserId).get(),
    getInheritedBlocks(context.database).where('successorId', '==', formerUserId).get(),
  ]);
  // One at a time, because each transaction writes the hiddenUsers page of successorId.
  for (const snapshot of [...blocks.docs, ...inheritedBlocks.docs]) {
    await inheritBlock(context, snapshot.data(), successorId);
  }
}
