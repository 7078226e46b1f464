import { ApiError, type ModerationTarget, type ModeratorAction } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { deriveDocumentId } from '../../core/identifiers';
import { getAuditLog } from '../collections';
import type { ModeratorContext } from './defineModeratorCallable';

interface ActionOutcome {
  target: ModerationTarget;
  resolvedItemCount: number;
}

export function createAlreadyResolvedError(description: string): ApiError {
  return new ApiError('alreadyResolved', `${description}; another moderator may have acted first.`);
}

/** Runs `applyAction` and writes its audit entry in one transaction. A retried request changes nothing. */
export function runAction(
  context: ModeratorContext,
  { action, reason }: { action: ModeratorAction; reason: string },
  applyAction: (transaction: Transaction) => Promise<ActionOutcome>,
): Promise<void> {
  const { database, userId: moderatorId, moderatorName, now } = context;
  const reference = getAuditLog(database).doc(deriveDocumentId(context));

  return database.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return; // Retried request.
    const { target, resolvedItemCount } = await applyAction(transaction);
    const { targetType, targetId, parentId, authorId } = target;
    if (authorId === moderatorId) {
      throw new ApiError('forbidden', `Moderator ${moderatorId} cannot act on their own account or content.`);
    }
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
