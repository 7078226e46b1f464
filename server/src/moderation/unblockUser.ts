import type { ParsedRequest } from '@nearlight/common';
import type { RequestContext } from '../core/context';
import { getBlockReference } from './collections';
import { removeBlockEntries } from './hiddenUsers';

/** The chat and the Sparks that the block ended stay ended. A block by the other user stays in force. */
export async function unblockUser(
  context: RequestContext,
  { userId: blockedId }: ParsedRequest<'unblockUser'>,
): Promise<void> {
  const { database, userId: blockerId } = context;
  const blockReference = getBlockReference(database, blockerId, blockedId);

  await database.runTransaction(async (transaction) => {
    if (!(await transaction.get(blockReference)).exists) return; // Retried request.
    await removeBlockEntries(context, transaction, blockerId, blockedId);
    transaction.delete(blockReference);
  });
}
