import { ApiError, type Purchase } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { getUsers } from '../account/collections';
import type { StorePurchase } from '../adapters/billing/purchaseVerifier';
import type { ServerContext } from '../core/context';

interface OwnershipRequest extends Pick<Purchase, 'store' | 'kind'> {
  storePurchase: StorePurchase;
  /** The stored version of the purchase, or else the subscription that it continues. */
  previousPurchase: Purchase | undefined;
  /** The user who claims the purchase. Null for a store notification or a job. */
  callerId: string | null;
}

async function isAccountDeleted({ database }: ServerContext, transaction: Transaction, userId: string) {
  const user = (await transaction.get(getUsers(database).doc(userId))).data();
  return user === undefined || user.status === 'deleted';
}

/** The store's account id decides when it is new, as when another account buys an expired subscription again. */
function getRecordedOwnerId({ storePurchase: { accountId }, previousPurchase }: OwnershipRequest): string | null {
  if (previousPurchase === undefined) return accountId;
  return accountId === null || accountId === previousPurchase.storeAccountId ? previousPurchase.userId : accountId;
}

/**
 * A Google Play token proves possession of the purchase, while an App Store transaction id can be guessed. Consumed
 * Sparks have been granted, although the deletion of that account has erased their record.
 */
function isClaimableWithoutOwner({ store, kind, storePurchase }: OwnershipRequest): boolean {
  return store === 'googlePlay' && (kind === 'subscription' || storePurchase.needsAcknowledgement);
}

/** Returns the user to whom the purchase is granted, or null when no account can receive it. */
export async function resolveOwnerId(
  context: ServerContext,
  transaction: Transaction,
  request: OwnershipRequest,
): Promise<string | null> {
  const { callerId, kind } = request;
  const ownerId = getRecordedOwnerId(request);
  const isOwnerDeleted = ownerId !== null && (await isAccountDeleted(context, transaction, ownerId));
  if (callerId === null || callerId === ownerId) return isOwnerDeleted ? null : ownerId;

  const isClaimable = ownerId === null ? isClaimableWithoutOwner(request) : isOwnerDeleted && kind === 'subscription';
  if (!isClaimable) throw new ApiError('purchaseOtherAccount', `The purchase was not made by user ${callerId}.`);
  return (await isAccountDeleted(context, transaction, callerId)) ? null : callerId;
}
