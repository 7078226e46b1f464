import type { NativeTransaction, StoreBillingModule } from '@nearlight/client/modules/store-billing';
import { formatPrice } from '@nearlight/client/src/locales/format';
import { createStoreBilling } from '@nearlight/client/src/services/billing/createStoreBilling';
import { isSubscriptionProduct, productIdSchema, type ProductId } from '@nearlight/common';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { callDevServer, type StorePurchaseChange } from '../devApi';
import { DEV_HOST } from './devHost';

const TRANSACTIONS_KEY = 'nearlight-dev/storeTransactions';

const EURO_PRICES: Record<ProductId, number> = {
  plus_1_month: 5.99,
  plus_3_months: 13.99,
  plus_12_months: 35.9,
  pro_1_month: 11.99,
  pro_3_months: 26.99,
  pro_12_months: 71.9,
  sparks_5: 1.99,
  sparks_15: 4.99,
  sparks_40: 9.99,
  ultra_1: 2.49,
  ultra_5: 8.99,
};

export interface FakeBillingState {
  /** How the payment sheet ends. `open` leaves it open. */
  purchaseOutcome: 'success' | 'cancel' | 'failure' | 'delay' | 'open';
  /** How a request for the products ends. */
  catalogOutcome: 'success' | 'failure' | 'open';
}

interface FakeTransaction extends NativeTransaction {
  /** The subscription that ends when this one is paid. */
  replacedStoreTxId?: string | null;
}

const createPendingPromise = () => new Promise<never>(() => {});

// The device's store account outlives the app and its sign-ins, as a real one does.
async function readTransactions(): Promise<FakeTransaction[]> {
  return JSON.parse((await AsyncStorage.getItem(TRANSACTIONS_KEY)) ?? '[]');
}

async function replaceTransaction(storeTxId: string | null, ...replacements: FakeTransaction[]): Promise<void> {
  const others = (await readTransactions()).filter((transaction) => transaction.storeTxId !== storeTxId);
  await AsyncStorage.setItem(TRANSACTIONS_KEY, JSON.stringify([...others, ...replacements]));
}

/** A fake of the native store module, below the app's own Billing adapter. Its ledger is on the dev server. */
export function createFakeBilling() {
  const state = createStore<FakeBillingState>(() => ({ purchaseOutcome: 'success', catalogOutcome: 'success' }));
  const listeners = new Set<(transaction: NativeTransaction) => void>();
  let lastStoreTxId: string | undefined;

  const module: StoreBillingModule = {
    async getProducts(productIds) {
      const { catalogOutcome } = state.getState();
      if (catalogOutcome === 'failure') throw new Error('FakeBilling has catalogOutcome=failure.');
      if (catalogOutcome === 'open') return createPendingPromise();
      return productIds.map((productId) => {
        const price = EURO_PRICES[productIdSchema.parse(productId)];
        return { productId, price, currencyCode: 'EUR', displayPrice: formatPrice(price, 'EUR') };
      });
    },

    async purchase(productId, _isSubscription, accountId, replacedStoreTxId, isDeferred) {
      const { purchaseOutcome } = state.getState();
      if (purchaseOutcome === 'cancel') return { status: 'cancelled' };
      if (purchaseOutcome === 'failure') throw new Error('FakeBilling has purchaseOutcome=failure.');
      if (purchaseOutcome === 'open') return createPendingPromise();

      const isPaymentPending = purchaseOutcome === 'delay';
      const request = {
        productId: productIdSchema.parse(productId),
        accountId,
        replacedStoreTxId,
        isDeferred,
        isPaymentPending,
      };
      // After a deferred change, the new transaction has the old product until the renewal.
      const purchase = await callDevServer(DEV_HOST, 'addStorePurchase', request);
      lastStoreTxId = purchase.storeTxId;
      const transaction = { ...purchase, isFinished: false, isPaymentPending, replacedStoreTxId };
      await replaceTransaction(isPaymentPending ? null : replacedStoreTxId, transaction);
      return { status: 'purchased', transaction };
    },

    getTransactions: readTransactions,
    refreshTransactions: async () => {},

    async finishTransaction(storeTxId, isSubscription) {
      const transactions = (await readTransactions()).filter((transaction) => transaction.storeTxId === storeTxId);
      const keptTransactions = isSubscription ? transactions.map((item) => ({ ...item, isFinished: true })) : [];
      await replaceTransaction(storeTxId, ...keptTransactions);
    },

    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };

  return {
    ...createStoreBilling(module, 'googlePlay'),
    state,
    readTransactions,

    async completeDelayedPayments(): Promise<void> {
      for (const pendingTransaction of (await readTransactions()).filter((item) => item.isPaymentPending)) {
        const transaction = { ...pendingTransaction, isPaymentPending: false };
        await callDevServer(DEV_HOST, 'changeStorePurchase', { storeTxId: transaction.storeTxId, change: 'pay' });
        await replaceTransaction(transaction.replacedStoreTxId ?? null);
        await replaceTransaction(transaction.storeTxId, transaction);
        listeners.forEach((listener) => listener(transaction));
      }
    },

    /** Like Google Play, it sends the app no event. */
    async declineDelayedPayments(): Promise<void> {
      for (const { storeTxId, isPaymentPending } of await readTransactions()) {
        if (isPaymentPending) await replaceTransaction(storeTxId);
      }
    },

    /** Changes the subscription, or for a refund the last purchase. Returns false when there is none. */
    async changePurchase(change: StorePurchaseChange): Promise<boolean> {
      const subscription = (await readTransactions()).find(({ productId }) =>
        isSubscriptionProduct(productIdSchema.parse(productId)),
      );
      const storeTxId = (change === 'refund' ? lastStoreTxId : undefined) ?? subscription?.storeTxId;
      if (storeTxId === undefined) return false;
      const { productId } = await callDevServer(DEV_HOST, 'changeStorePurchase', { storeTxId, change });
      if (change === 'renew' && subscription) await replaceTransaction(storeTxId, { ...subscription, productId });
      if (change === 'refund' || change === 'expire') await replaceTransaction(storeTxId);
      lastStoreTxId = undefined;
      return true;
    },
  };
}
