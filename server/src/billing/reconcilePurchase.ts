import {
  ApiError,
  isActivePurchase,
  productIdSchema,
  PRODUCTS,
  type ApiResponse,
  type ProductId,
  type Purchase,
  type StoreName,
} from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import type { PurchaseLookup, StorePurchase } from '../adapters/billing/purchaseVerifier';
import type { ServerContext } from '../core/context';
import { getPurchaseReference, getPurchases } from './collections';
import { resolveOwnerId } from './ownership';
import { writeSparkPurchase } from './sparkPurchases';
import { prepareTierUpdate } from './tierUpdate';

type SyncStatus = ApiResponse<'syncPurchase'>['status'];

interface PurchaseUpdate {
  store: StoreName;
  productId: ProductId;
  storePurchase: StorePurchase;
  callerId: string | null;
}

/** Writes `changedPurchases`, and the tier of their owners and of `previousOwnerId`. */
async function writeSubscriptions(
  context: ServerContext,
  transaction: Transaction,
  changedPurchases: Purchase[],
  previousOwnerId: string,
): Promise<void> {
  const userIds = new Set([previousOwnerId, ...changedPurchases.map(({ userId }) => userId)]);
  const tierUpdates = await Promise.all(
    [...userIds].map((userId) => prepareTierUpdate(context, transaction, userId, changedPurchases)),
  );
  for (const updateTier of tierUpdates) updateTier();
  for (const purchase of changedPurchases) transaction.set(getPurchases(context.database).doc(purchase.id), purchase);
}

/** Returns the purchase as it is stored afterwards, or null when it has no owner. */
async function applyStorePurchase(
  context: ServerContext,
  transaction: Transaction,
  { store, productId, storePurchase, callerId }: PurchaseUpdate,
): Promise<Purchase | null> {
  const { database, now } = context;
  const { storeTxId, replacedStoreTxId, state } = storePurchase;
  const { kind } = PRODUCTS[productId];
  const readPurchase = async (id: string) => (await transaction.get(getPurchaseReference(database, store, id))).data();
  const storedPurchase = await readPurchase(storeTxId);
  const replacedPurchase = replacedStoreTxId === null ? undefined : await readPurchase(replacedStoreTxId);
  const previousPurchase = storedPurchase ?? replacedPurchase;

  const userId = await resolveOwnerId(context, transaction, { store, kind, storePurchase, previousPurchase, callerId });
  if (userId === null) return null;
  if (storedPurchase !== undefined) {
    const isLookupStale = storedPurchase.checkedAt > now;
    if (isLookupStale || storedPurchase.isReplaced || storedPurchase.isVoided) return storedPurchase;
  }

  const purchase: Purchase = {
    id: getPurchaseReference(database, store, storeTxId).id,
    userId,
    store,
    storeTxId,
    storeAccountId: storePurchase.accountId ?? previousPurchase?.storeAccountId ?? null,
    productId,
    nextProductId: productIdSchema.safeParse(storePurchase.nextProductId).data ?? null,
    kind,
    quantity: storePurchase.quantity,
    isTest: storePurchase.isTest,
    isRevoked: state === 'revoked',
    isVoided: false,
    isReplaced: false,
    reclaimedSparkCount: storedPurchase?.reclaimedSparkCount ?? null,
    expiresAt: storePurchase.expiresAt,
    willRenew: storePurchase.willRenew,
    grantedAt: storedPurchase?.grantedAt ?? now,
    checkedAt: now,
  };
  if (kind === 'subscription') {
    const endedPurchases = replacedPurchase && state === 'purchased' ? [{ ...replacedPurchase, isReplaced: true }] : [];
    await writeSubscriptions(context, transaction, [purchase, ...endedPurchases], storedPurchase?.userId ?? userId);
  } else {
    await writeSparkPurchase(context, transaction, purchase, storedPurchase);
  }
  return purchase;
}

/**
 * Looks a purchase up at its store, and makes the tier and balances match the response. `callerId` is the user who
 * claims the purchase, or null for a store notification or a job.
 */
export async function reconcilePurchase(
  context: ServerContext,
  lookup: PurchaseLookup,
  callerId: string | null,
): Promise<SyncStatus> {
  const { database, adapters, now } = context;
  const { store } = lookup;
  const storePurchase = await adapters.purchaseVerifier.getPurchase(lookup);
  const productId = productIdSchema.safeParse(storePurchase?.productId).data;
  if (storePurchase === null || productId === undefined) {
    throw new ApiError('purchaseNotFound', `store=${store} has no such purchase of a Nearlight product.`);
  }
  if (storePurchase.state === 'paymentPending') return 'paymentPending';

  const purchase = await database.runTransaction((transaction) =>
    applyStorePurchase(context, transaction, { store, productId, storePurchase, callerId }),
  );
  if (purchase === null || !isActivePurchase(purchase, now)) return 'inactive';
  // After the grant, so that the store refunds a purchase that was never delivered. A failure makes the caller retry.
  if (storePurchase.needsAcknowledgement) {
    await adapters.purchaseVerifier.acknowledgePurchase(purchase.storeTxId, productId);
  }
  return 'granted';
}

/** Applies the store's current state for the purchase's own account. A purchase that the store does not know is ignored. */
export async function refreshPurchase(context: ServerContext, lookup: PurchaseLookup): Promise<void> {
  try {
    await reconcilePurchase(context, lookup, null);
  } catch (error) {
    if (!(error instanceof ApiError && error.reason === 'purchaseNotFound')) throw error;
  }
}
