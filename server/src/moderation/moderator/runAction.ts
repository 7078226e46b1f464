import { ApiError, type ModerationTarget, type ModeratorAction } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { deriveDocumentId } from '../../core/identifiers';
import { getAuditLog } from '../collections';
import type { ModeratorContext } from './defineModeratorCallable';

interface ActionOutcome {
  action: ModeratorAction;
  target: ModerationTarget;
  resolvedItemCount: number;
}

export function createUserTarget(userId: string): ModerationTarget {
  return { targetType: 'user', targetId: userId, parentId: null, authorId: userId };
}

export function createAlreadyResolvedError(description: string): ApiError {
  return new ApiError('alreadyResolved', `${description}; another moderator may have acted first.`);
}

export function requireOtherUser({ userId: moderatorId }: ModeratorContext, userId: string): void {
  if (userId === moderatorId) {
    throw new ApiError('forbidden', `Moderator ${moderatorId} cannot act on their own account or content.`);
  }
}

/** Runs `applyAction` and writes its audit entry in one transaction. A retried request changes nothing. */
export function runAction(
  context: ModeratorContext,
  reason: string,
  applyAction: (transaction: Transaction) => Promise<ActionOutcome>,
): Promise<void> {
  const { database, userId: moderatorId, moderatorName, now } = context;
  const reference = getAuditLog(database).doc(deriveDocumentId(context));

  return database.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return; // Retried request.
    const { action, target, resolvedItemCount } = await applyAction(transaction);
    const { targetType, targetId, parentId, authorId } = target;
    requireOtherUser(context, authorId);
    transaction.create(reference, {
      id: reference.id,
      action,
      reason,
      targetType,
      targetId,
      parentId,
      authorId,
      moderatorId,
      moderatorName,
      resolvedItemCount,
      createdAt: now,
    });
  });
}
