import { DAY_MS, isSubscriptionProduct, PRODUCTS, type ProductId, type StoreTransaction } from '@nearlight/common';
import { getFirestore } from 'firebase-admin/firestore';
import { UnsecuredJWT } from 'jose';
import { randomUUID } from 'node:crypto';
import type { PurchaseVerifier, StoreNotification, StorePurchase } from '../src/adapters/billing/purchaseVerifier';

/** The Authorization header with which the simulated store sends its notifications. */
export const LEDGER_AUTHORIZATION = 'Bearer ledger';

interface LedgerEntry extends StorePurchase {
  /** Listed as refunded, whatever `state` says, like a consumed Google Play purchase. */
  isVoided?: boolean;
}

/** The records of a simulated store. They are in Firestore, so that every process of a test sees the same ones. */
function getLedger() {
  return getFirestore().collection('devStoreLedger');
}

function getLedgerEntry(storeTxId: string) {
  // The prefix keeps a transaction id such as __name__ from being one that Firestore reserves.
  return getLedger().doc(`transaction_${storeTxId}`);
}

export async function getStorePurchase(storeTxId: string): Promise<StorePurchase | null> {
  return ((await getLedgerEntry(storeTxId).get()).data() as StorePurchase | undefined) ?? null;
}

export const ledgerVerifier: PurchaseVerifier = {
  getPurchase: ({ storeTxId }) => getStorePurchase(storeTxId),
  isAuthenticNotification: async ({ authorization }) => authorization === LEDGER_AUTHORIZATION,
  acknowledgePurchase: (storeTxId) => updateStorePurchase(storeTxId, { needsAcknowledgement: false }),
  async listVoidedStoreTxIds() {
    const { docs } = await getLedger().where('isVoided', '==', true).get();
    return docs.map((snapshot) => String(snapshot.get('storeTxId')));
  },
};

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
    nextProductId: null,
    replacedStoreTxId: null,
    isTest: false,
    needsAcknowledgement: true,
    ...overrides,
  };
  await getLedgerEntry(purchase.storeTxId).set(purchase);
  return { store: 'googlePlay', storeTxId: purchase.storeTxId, productId };
}

export async function updateStorePurchase(storeTxId: string, change: Partial<LedgerEntry>): Promise<void> {
  await getLedgerEntry(storeTxId).update(change);
}

/** Returns the request that Pub/Sub pushes for a Google Play real-time developer notification. */
export function createPlayNotification(event: object): StoreNotification {
  const data = Buffer.from(JSON.stringify({ version: '1.0', eventTimeMillis: String(Date.now()), ...event }));
  const body = { message: { data: data.toString('base64'), messageId: randomUUID() } };
  return { store: 'googlePlay', authorization: LEDGER_AUTHORIZATION, body };
}

/** Returns the notification that Google Play sends when the state of a purchase changes. */
export function createPlayChangeNotification({
  storeTxId: purchaseToken,
  productId,
}: Pick<StoreTransaction, 'storeTxId' | 'productId'>): StoreNotification {
  return createPlayNotification(
    isSubscriptionProduct(productId)
      ? { subscriptionNotification: { purchaseToken } }
      : { oneTimeProductNotification: { purchaseToken, sku: productId } },
  );
}

/** Returns an App Store server notification without a signature, which only ledgerVerifier accepts. */
export function createAppStoreNotification(originalTransactionId: string): StoreNotification {
  const signedTransactionInfo = new UnsecuredJWT({ transactionId: '2', originalTransactionId }).encode();
  const signedPayload = new UnsecuredJWT({ data: { signedTransactionInfo } }).encode();
  return { store: 'appStore', authorization: LEDGER_AUTHORIZATION, body: { signedPayload } };
}
