import {
  getProductTier,
  includesTier,
  isSubscriptionProduct,
  productIdSchema,
  type StoreName,
  type StoreTransaction,
} from '@nearlight/common';
import type { NativeTransaction, StoreBillingModule } from '../../../modules/store-billing';
import { subscribeToResume } from '../../core/deviceStore';
import { logError } from '../../core/logError';
import { combineSubscriptions } from '../../core/subscriptions';
import type { Billing } from './Billing';

const SUBSCRIPTION_IDS = productIdSchema.options.filter(isSubscriptionProduct);
const ONE_TIME_IDS = productIdSchema.options.filter((productId) => !isSubscriptionProduct(productId));

export function createStoreBilling(module: StoreBillingModule, store: StoreName): Billing {
  /** Keeps the paid transactions of products that this version of the app sells. */
  function convertTransactions(transactions: NativeTransaction[]): StoreTransaction[] {
    return transactions.flatMap(({ storeTxId, productId, isPaymentPending }) => {
      const knownId = productIdSchema.safeParse(productId).data;
      return knownId === undefined || isPaymentPending ? [] : [{ store, storeTxId, productId: knownId }];
    });
  }

  async function getSubscription(): Promise<StoreTransaction | null> {
    const transactions = convertTransactions(await module.getTransactions());
    return transactions.find(({ productId }) => isSubscriptionProduct(productId)) ?? null;
  }

  return {
    store,
    getSubscription,

    async getUnpaidProductIds() {
      if (store === 'appStore') return null;
      const unpaidTransactions = (await module.getTransactions()).filter(({ isPaymentPending }) => isPaymentPending);
      return productIdSchema.options.filter((id) => unpaidTransactions.some(({ productId }) => productId === id));
    },

    async getProducts() {
      const lists = await Promise.all([
        module.getProducts(SUBSCRIPTION_IDS, true),
        module.getProducts(ONE_TIME_IDS, false),
      ]);
      return lists.flat().map((product) => ({ ...product, productId: productIdSchema.parse(product.productId) }));
    },

    async purchase(productId, accountId) {
      const isSubscription = isSubscriptionProduct(productId);
      // Unless it is told which subscription to replace, Google Play bills the old and the new one.
      const replaced = isSubscription ? await getSubscription() : null;
      const isDowngrade =
        replaced !== null && !includesTier(getProductTier(productId), getProductTier(replaced.productId));
      const result = await module.purchase(
        productId,
        isSubscription,
        accountId,
        replaced?.storeTxId ?? null,
        isDowngrade,
      );
      if (result.status !== 'purchased') return result;
      const [transaction] = convertTransactions([result.transaction]);
      return transaction === undefined ? { status: 'delayed' } : { status: 'purchased', transaction };
    },

    async restore() {
      await module.refreshTransactions();
      return convertTransactions(await module.getTransactions());
    },

    onEntitlementChange(listener) {
      let isSubscribed = true;
      function emitUnfinished(transactions: NativeTransaction[]) {
        if (isSubscribed) convertTransactions(transactions.filter(({ isFinished }) => !isFinished)).forEach(listener);
      }
      function checkTransactions() {
        module.getTransactions().then(emitUnfinished, (error) => logError('getTransactions failed.', error));
      }

      checkTransactions();
      const subscription = module.addListener('onTransaction', (transaction) => emitUnfinished([transaction]));
      return combineSubscriptions([
        subscribeToResume(checkTransactions),
        () => subscription.remove(),
        () => (isSubscribed = false),
      ]);
    },

    finishTransaction: ({ storeTxId, productId }) =>
      module.finishTransaction(storeTxId, isSubscriptionProduct(productId)),
  };
}
