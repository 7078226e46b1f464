import { ApiError, type ParsedRequest } from '@nearlight/common';
import { getUsers } from '../../account/collections';
import { getEvidenceHolds } from '../collections';
import { copyContentForHold, deleteHeldContent } from '../reports/heldContent';
import { finishDeferredErasures } from '../reports/purgeEvidence';
import type { ModeratorContext } from './defineModeratorCallable';
import { createAlreadyResolvedError, createUserTarget, requireOtherUser, runAction } from './runAction';

/** Suspends every purge of the evidence about `userId`. It also works on a deleted account, until its final erasure. */
export async function placeHold(
  context: ModeratorContext,
  { userId, reason }: ParsedRequest<'placeHold'>,
): Promise<void> {
  const { database, now } = context;
  requireOtherUser(context, userId);
  await runAction(context, reason, async (transaction) => {
    const [user, hold] = await Promise.all([
      transaction.get(getUsers(database).doc(userId)),
      transaction.get(getEvidenceHolds(database).doc(userId)),
    ]);
    if (!user.exists) throw new ApiError('userUnavailable', `User ${userId} does not exist.`);
    if (hold.exists) throw createAlreadyResolvedError(`User ${userId} already has a hold`);
    transaction.create(hold.ref, { authorId: userId, reason, createdAt: now });
    return { action: 'placeHold', target: createUserTarget(userId), resolvedItemCount: 0 };
  });
  await copyContentForHold(context, userId);
}

export async function liftHold(
  context: ModeratorContext,
  { userId, reason }: ParsedRequest<'liftHold'>,
): Promise<void> {
  requireOtherUser(context, userId);
  await runAction(context, reason, async (transaction) => {
    const hold = await transaction.get(getEvidenceHolds(context.database).doc(userId));
    if (!hold.exists) throw createAlreadyResolvedError(`User ${userId} has no hold`);
    transaction.delete(hold.ref);
    return { action: 'liftHold', target: createUserTarget(userId), resolvedItemCount: 0 };
  });
  await deleteHeldContent(context, userId);
  await finishDeferredErasures(context, userId);
}
