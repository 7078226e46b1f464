import { DAY_MS, PRODUCTS, type Purchase } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { getWallets } from '../sparks/collections';
import { getPurchaseReference, getPurchases } from './collections';

/** Covers an outage of the job. Google Play lists at most 30 days. */
const VOIDED_PURCHASE_LOOKBACK_MS = 7 * DAY_MS;

function getSparkCount({ productId, quantity }: Purchase): number {
  const product = PRODUCTS[productId];
  return product.kind === 'subscription' ? 0 : product.sparkCount * quantity;
}

/** Writes a purchase of Sparks, and changes the balance when it is granted, refunded, or its refund is reversed. */
export async function writeSparkPurchase(
  { database }: ServerContext,
  transaction: Transaction,
  purchase: Purchase,
  storedPurchase: Purchase | undefined,
): Promise<void> {
  const wallet = await transaction.get(getWallets(database).doc(purchase.userId));
  const balanceField = purchase.kind === 'pack' ? 'packBalance' : 'ultraBalance';
  const balance = wallet.data()?.[balanceField];
  const wasGranted = storedPurchase !== undefined && !storedPurchase.isRevoked;
  let { reclaimedSparkCount } = purchase;

  if (balance !== undefined && wasGranted && purchase.isRevoked) {
    // Sparks that were already spent leave no debt.
    reclaimedSparkCount = Math.min(balance, getSparkCount(purchase));
    transaction.update(wallet.ref, { [balanceField]: balance - reclaimedSparkCount });
  } else if (balance !== undefined && !wasGranted && !purchase.isRevoked) {
    transaction.update(wallet.ref, { [balanceField]: balance + (reclaimedSparkCount ?? getSparkCount(purchase)) });
    reclaimedSparkCount = null;
  }
  transaction.set(getPurchases(database).doc(purchase.id), { ...purchase, reclaimedSparkCount });
}

/** Takes back a refunded Google Play purchase of Sparks, without a look-up: a consumed one can still read as paid. */
export async function voidSparkPurchase(context: ServerContext, storeTxId: string): Promise<void> {
  const { database } = context;
  await database.runTransaction(async (transaction) => {
    const purchase = (await transaction.get(getPurchaseReference(database, 'googlePlay', storeTxId))).data();
    if (purchase === undefined || purchase.kind === 'subscription' || purchase.isVoided) return;
    await writeSparkPurchase(context, transaction, { ...purchase, isRevoked: true, isVoided: true }, purchase);
  });
}

/** Applies the refunds whose notification was lost. */
export async function revokeVoidedPurchases(context: ServerContext): Promise<void> {
  const startTime = context.now - VOIDED_PURCHASE_LOOKBACK_MS;
  for (const storeTxId of await context.adapters.purchaseVerifier.listVoidedStoreTxIds(startTime)) {
    await voidSparkPurchase(context, storeTxId);
  }
}
