import { DAY_MS, PRODUCTS, type ProductId, type StoreTransaction } from '@nearlight/common';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import type { PurchaseVerifier, StorePurchase } from '../src/adapters/billing/purchaseVerifier';

/** The records of a simulated store. They are in Firestore, so that every process of a test sees the same ones. */
function getLedgerEntry(storeTxId: string) {
  // The prefix keeps a transaction id such as __name__ from being one that Firestore reserves.
  return getFirestore().collection('devStoreLedger').doc(`transaction_${storeTxId}`);
}

export async function getStorePurchase(storeTxId: string): Promise<StorePurchase | null> {
  return ((await getLedgerEntry(storeTxId).get()).data() as StorePurchase | undefined) ?? null;
}

export const ledgerVerifier: PurchaseVerifier = { getPurchase: ({ storeTxId }) => getStorePurchase(storeTxId) };

/** Returns the length of one subscription period, or null for a one-time product. */
export function getPeriodMs(productId: ProductId): number | null {
  const product = PRODUCTS[productId];
  return product.kind === 'subscription' ? Math.round((product.monthCount * 365) / 12) * DAY_MS : null;
}

export async function addStorePurchase(
  accountId: string | null,
  productId: ProductId,
  overrides: Partial<StorePurchase> = {},
): Promise<StoreTransaction> {
  const periodMs = getPeriodMs(productId);
  const purchase: StorePurchase = {
    storeTxId: randomUUID(),
    productId,
    accountId,
    state: 'purchased',
    quantity: 1,
    expiresAt: periodMs && Date.now() + periodMs,
    willRenew: periodMs !== null,
    replacedStoreTxId: null,
    isTest: false,
    ...overrides,
  };
  await getLedgerEntry(purchase.storeTxId).set(purchase);
  return { store: 'googlePlay', storeTxId: purchase.storeTxId, productId };
}

export async function updateStorePurchase(storeTxId: string, change: Partial<StorePurchase>): Promise<void> {
  await getLedgerEntry(storeTxId).update(change);
}

/** Returns the body that Pub/Sub pushes for a Google Play real-time developer notification. */
export function createPlayNotification(purchaseToken: string, eventName = 'subscriptionNotification') {
  const notification = { version: '1.0', eventTimeMillis: String(Date.now()), [eventName]: { purchaseToken } };
  return { message: { data: Buffer.from(JSON.stringify(notification)).toString('base64'), messageId: randomUUID() } };
}
