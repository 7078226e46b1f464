import {
  ApiError,
  isActivePurchase,
  productIdSchema,
  PRODUCTS,
  type ApiResponse,
  type Purchase,
  type StoreTransaction,
} from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { getUsers } from '../account/collections';
import type { StorePurchase } from '../adapters/billing/purchaseVerifier';
import type { ServerContext } from '../core/context';
import { getPurchaseReference, getPurchases } from './collections';
import { prepareTierUpdate, prepareWalletUpdate } from './entitlements';

type SyncStatus = ApiResponse<'syncPurchase'>['status'];

async function isAccountDeleted({ database }: ServerContext, transaction: Transaction, userId: string) {
  const user = (await transaction.get(getUsers(database).doc(userId))).data();
  return user === undefined || user.status === 'deleted';
}

/** The store's account id decides when it is new, as when a lapsed subscription is bought again by another account. */
function getRecordedOwnerId({ accountId }: StorePurchase, storedPurchase: Purchase | undefined): string | null {
  if (storedPurchase === undefined) return accountId;
  return accountId === null || accountId === storedPurchase.storeAccountId ? storedPurchase.userId : accountId;
}

/** Only a subscription moves to the caller, and only from a deleted account. */
async function requireClaim(
  context: ServerContext,
  transaction: Transaction,
  { callerId, ownerId, kind }: { callerId: string; ownerId: string | null; kind: Purchase['kind'] },
): Promise<void> {
  if (ownerId === callerId) return;
  if (kind === 'subscription' && ownerId !== null && (await isAccountDeleted(context, transaction, ownerId))) return;
  throw new ApiError('purchaseOtherAccount', `The purchase was not made by user ${callerId}.`);
}

/** Returns the subscription that a plan change replaced, marked as such. */
async function getReplacedPurchases(
  { database }: ServerContext,
  transaction: Transaction,
  { store }: Purchase,
  { replacedStoreTxId, state }: StorePurchase,
): Promise<Purchase[]> {
  if (replacedStoreTxId === null || state !== 'purchased') return [];
  const replacedPurchase = (await transaction.get(getPurchaseReference(database, store, replacedStoreTxId))).data();
  return replacedPurchase === undefined ? [] : [{ ...replacedPurchase, isReplaced: true }];
}

async function writePurchase(
  context: ServerContext,
  transaction: Transaction,
  {
    purchase,
    storedPurchase,
    storePurchase,
  }: { purchase: Purchase; storedPurchase?: Purchase; storePurchase: StorePurchase },
): Promise<void> {
  const changedPurchases = [purchase, ...(await getReplacedPurchases(context, transaction, purchase, storePurchase))];
  const affectedUserIds = new Set([...changedPurchases, storedPurchase ?? purchase].map(({ userId }) => userId));
  const updates = await Promise.all(
    purchase.kind === 'subscription'
      ? [...affectedUserIds].map((userId) => prepareTierUpdate(context, transaction, userId, changedPurchases))
      : [prepareWalletUpdate(context, transaction, storedPurchase, purchase)],
  );
  for (const applyUpdate of updates) applyUpdate();
  for (const changed of changedPurchases) transaction.set(getPurchases(context.database).doc(changed.id), changed);
}

/**
 * Looks a purchase up at its store, and makes the tier and balances match the answer. `callerId` is the user who
 * claims the purchase, or null when a store notification or a job asks.
 */
export async function reconcilePurchase(
  context: ServerContext,
  storeTransaction: StoreTransaction,
  callerId: string | null,
): Promise<SyncStatus> {
  const { database, adapters, now } = context;
  const { store } = storeTransaction;
  const storePurchase = await adapters.purchaseVerifier.getPurchase(storeTransaction);
  const productId = productIdSchema.safeParse(storePurchase?.productId).data;
  if (storePurchase === null || productId === undefined) {
    throw new ApiError('purchaseNotFound', `store=${store} has no such purchase of a Nearlight product.`);
  }
  if (storePurchase.state === 'paymentPending') return 'paymentPending';

  const { kind } = PRODUCTS[productId];
  const reference = getPurchaseReference(database, store, storePurchase.storeTxId);
  const getStatus = (purchase: Purchase) => (isActivePurchase(purchase, now) ? 'granted' : 'inactive');

  return database.runTransaction(async (transaction) => {
    const storedPurchase = (await transaction.get(reference)).data();
    const ownerId = getRecordedOwnerId(storePurchase, storedPurchase);
    if (callerId !== null) await requireClaim(context, transaction, { callerId, ownerId, kind });
    const userId = callerId ?? ownerId;
    if (userId === null || (await isAccountDeleted(context, transaction, userId))) return 'inactive';
    // A look-up that started later has already been applied, or a plan change has ended this subscription.
    if (storedPurchase && (storedPurchase.checkedAt > now || storedPurchase.isReplaced))
      return getStatus(storedPurchase);

    const purchase: Purchase = {
      id: reference.id,
      userId,
      store,
      storeTxId: storePurchase.storeTxId,
      storeAccountId: storePurchase.accountId ?? storedPurchase?.storeAccountId ?? null,
      productId,
      kind,
      quantity: storePurchase.quantity,
      isRevoked: storePurchase.state === 'revoked',
      isReplaced: false,
      expiresAt: storePurchase.expiresAt,
      willRenew: storePurchase.willRenew,
      grantedAt: storedPurchase?.grantedAt ?? now,
      checkedAt: now,
    };
    await writePurchase(context, transaction, { purchase, storedPurchase, storePurchase });
    return getStatus(purchase);
  });
}
