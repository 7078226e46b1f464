import { ApiError, type AccountStatus, type ParsedRequest, type User } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { getUsers } from '../../account/collections';
import { isUnderage } from '../../account/getAge';
import { readLatestAccount } from '../../account/readLatestAccount';
import { readMailboxOfUser } from '../../auth/mailbox';
import { liftStoredSuspensions } from '../../auth/restrictions';
import { runReadOnlyTransaction } from '../../core/transactions';
import { applyReinstatement, applySuspension } from '../suspension/applySuspension';
import type { ModeratorContext } from './defineModeratorCallable';
import { prepareHiding } from './hiddenContent';
import { readReview } from './readReview';
import { createAlreadyResolvedError, createUserTarget, runAction } from './runAction';

async function requireLatestAccount(
  context: ModeratorContext,
  transaction: Transaction,
  userId: string,
): Promise<User> {
  const user = await readLatestAccount(context, transaction, userId);
  if (user === undefined) throw new ApiError('userUnavailable', `User ${userId} does not exist.`);
  return user;
}

function listMailboxUsers(context: ModeratorContext, userId: string): Promise<User[]> {
  return runReadOnlyTransaction(context.database, async (transaction) => {
    const user = await requireLatestAccount(context, transaction, userId);
    return (await readMailboxOfUser(context, transaction, user)).users;
  });
}

/** A deleted account stays deleted. Its suspensionReason keeps the e-mail address from starting a new one. */
function writeSuspension(
  { database }: ModeratorContext,
  transaction: Transaction,
  users: User[],
  reason: string,
): void {
  for (const user of users.filter(({ suspensionReason }) => suspensionReason === null)) {
    const status = user.status === 'deleted' ? 'deleted' : 'suspended';
    transaction.update(getUsers(database).doc(user.id), { status, suspensionReason: reason });
  }
}

function getReinstatedStatus(user: User, now: number): AccountStatus {
  if (user.status === 'deleted') return 'deleted';
  if (isUnderage(user, now)) return 'ineligible';
  return user.termsAcceptedAt === null ? 'onboarding' : 'active';
}

/** Suspends every account of the user's mailbox. With a `review`, it also resolves those items and hides the reported content. */
export async function suspendUser(
  context: ModeratorContext,
  { userId, review, reason }: ParsedRequest<'suspendUser'>,
): Promise<void> {
  await runAction(context, reason, async (transaction) => {
    const user = await requireLatestAccount(context, transaction, userId);
    const { users } = await readMailboxOfUser(context, transaction, user);
    if (review === undefined) {
      if (user.suspensionReason !== null) throw createAlreadyResolvedError(`User ${userId} is already suspended`);
      writeSuspension(context, transaction, users, reason);
      return { action: 'suspend', target: createUserTarget(userId), resolvedItemCount: 0 };
    }

    const { target, resolveItems } = await readReview(context, transaction, review);
    if (target.authorId !== userId) {
      throw new ApiError('invalidRequest', 'userId must be the author of the reviewed target.', { field: 'userId' });
    }
    // The suspension itself already hides the profile, and a reinstatement must show it again.
    const hideTargets = await prepareHiding(context, transaction, target.targetType === 'user' ? [] : [target]);
    hideTargets();
    writeSuspension(context, transaction, users, reason);
    return { action: 'suspend', target, resolvedItemCount: resolveItems('actioned') };
  });
  for (const { id } of await listMailboxUsers(context, userId)) await applySuspension(context, id);
}

export async function reinstateUser(
  context: ModeratorContext,
  { userId, reason }: ParsedRequest<'reinstateUser'>,
): Promise<void> {
  await runAction(context, reason, async (transaction) => {
    const user = await requireLatestAccount(context, transaction, userId);
    if (user.suspensionReason === null) throw createAlreadyResolvedError(`User ${userId} is not suspended`);
    const mailbox = await readMailboxOfUser(context, transaction, user);
    for (const suspendedUser of mailbox.users.filter(({ suspensionReason }) => suspensionReason !== null)) {
      const status = getReinstatedStatus(suspendedUser, context.now);
      transaction.update(getUsers(context.database).doc(suspendedUser.id), { status, suspensionReason: null });
    }
    liftStoredSuspensions(context, transaction, mailbox);
    return { action: 'reinstate', target: createUserTarget(userId), resolvedItemCount: 0 };
  });
  for (const { id } of await listMailboxUsers(context, userId)) await applyReinstatement(context, id);
}
