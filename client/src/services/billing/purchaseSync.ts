import { isSubscriptionProduct, storeTransactionSchema, type StoreTransaction } from '@nearlight/common';
import * as z from 'zod';
import { callApi } from '../../core/callApi';
import { subscribeToResume } from '../../core/deviceStore';
import { getRejectionText } from '../../core/errorText';
import { playHaptic } from '../../core/haptics';
import { logError } from '../../core/logError';
import { createOutbox } from '../../core/outbox';
import { combineSubscriptions, type Unsubscribe } from '../../core/subscriptions';
import { showToast } from '../../core/toastStore';
import { i18n } from '../../locales/i18n';
import { getProductName } from '../../locales/productName';
import { setPurchaseProgress, usePurchaseStore } from '../../stores/billing/purchaseStore';
import { getServices } from '../services';
import { addDelayedPurchase, refreshDelayedPurchases, removeDelayedPurchase } from './delayedPurchases';

const unsyncedPurchaseSchema = z.object({
  transaction: storeTransactionSchema,
  /** The product that the user chose. Null for a transaction that the store reported by itself, such as a renewal. */
  chosenProductId: storeTransactionSchema.shape.productId.nullable(),
});

type UnsyncedPurchase = z.infer<typeof unsyncedPurchaseSchema>;

/** Syncs `transaction` with the server, and only then finishes it at the store. */
export async function syncTransaction(transaction: StoreTransaction) {
  const { status } = await callApi('syncPurchase', transaction);
  if (status === 'granted') {
    usePurchaseStore.setState(({ grantedStoreTxIds }) => ({
      grantedStoreTxIds: [...grantedStoreTxIds, transaction.storeTxId],
    }));
  }
  if (status !== 'paymentPending') {
    // The store reports an unfinished transaction again, and a second sync grants nothing.
    await getServices()
      .billing?.finishTransaction(transaction)
      .catch((error: unknown) => logError('finishTransaction failed.', error));
  }
  return status;
}

/** Returns the product whose progress the Store shows, if `purchase` completes it. */
function getAwaitedProductId({ transaction, chosenProductId }: UnsyncedPurchase) {
  const { progress } = usePurchaseStore.getState();
  const productId = chosenProductId ?? transaction.productId;
  const isAwaited = progress.status === 'syncing' && progress.productId === productId;
  return isAwaited ? productId : chosenProductId;
}

function showGrant(purchase: UnsyncedPurchase): void {
  const { productId } = purchase.transaction;
  const awaitedProductId = getAwaitedProductId(purchase);
  const isRenewal = awaitedProductId === null && isSubscriptionProduct(productId);
  if (isRenewal) return;

  playHaptic('success');
  if (awaitedProductId !== null && usePurchaseStore.getState().isStoreOpen) {
    setPurchaseProgress({
      status: awaitedProductId === productId ? 'granted' : 'scheduled',
      productId: awaitedProductId,
    });
    return;
  }
  if (awaitedProductId !== null) setPurchaseProgress({ status: 'idle' });
  showToast(i18n.t('billing.grantedToast', { product: getProductName(productId) }));
}

function showFailure(purchase: UnsyncedPurchase, message: string): void {
  const productId = getAwaitedProductId(purchase);
  if (productId === null) return;
  setPurchaseProgress({ status: 'failed', productId, message });
  if (!usePurchaseStore.getState().isStoreOpen) showToast(message, { tone: 'error' });
}

function showDelay(purchase: UnsyncedPurchase): void {
  addDelayedPurchase(purchase.transaction.productId);
  if (getAwaitedProductId(purchase) !== null) setPurchaseProgress({ status: 'idle' });
}

/** Purchases that the server has not confirmed yet. They are saved on the device and retried. */
export const purchaseOutbox = createOutbox<UnsyncedPurchase>({
  name: 'purchaseOutbox',
  // The store reports an unfinished transaction again after the next sign-in.
  unsentKind: null,
  payloadSchema: unsyncedPurchaseSchema,
  getOrderKey: ({ transaction }) => transaction.storeTxId,

  async send({ payload: purchase }) {
    const status = await syncTransaction(purchase.transaction);
    if (status === 'granted') showGrant(purchase);
    else if (status === 'inactive') showFailure(purchase, i18n.t('billing.progress.inactive'));
    else showDelay(purchase);
  },

  // The transaction stays unfinished, so the store offers it again, to the account that bought it too.
  onRejected({ id, payload }, rejection) {
    purchaseOutbox.remove(id);
    showFailure(payload, getRejectionText(rejection));
  },
});

export function queuePurchaseSync(purchase: UnsyncedPurchase): void {
  purchaseOutbox.enqueue(purchase, purchase.transaction.storeTxId);
}

function handleStoreTransaction(transaction: StoreTransaction): void {
  const wasDelayed = removeDelayedPurchase(transaction.productId);
  queuePurchaseSync({ transaction, chosenProductId: wasDelayed ? transaction.productId : null });
}

export function startPurchaseSync(): Unsubscribe {
  const unsubscribe = combineSubscriptions([
    purchaseOutbox.start(),
    getServices().billing?.onEntitlementChange(handleStoreTransaction),
    subscribeToResume(() => void refreshDelayedPurchases()),
  ]);
  void refreshDelayedPurchases();
  return unsubscribe;
}
