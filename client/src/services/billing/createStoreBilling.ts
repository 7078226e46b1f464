import { isSubscriptionProduct, productIdSchema, type StoreName, type StoreTransaction } from '@nearlight/common';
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

  async function findSubscriptionTxId(): Promise<string | null> {
    const transactions = convertTransactions(await module.getTransactions());
    return transactions.find(({ productId }) => isSubscriptionProduct(productId))?.storeTxId ?? null;
  }

  return {
    store,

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
      const replacedStoreTxId = isSubscription ? await findSubscriptionTxId() : null;
      const result = await module.purchase(productId, isSubscription, accountId, replacedStoreTxId);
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
      function reportUnfinished(transactions: NativeTransaction[]) {
        if (isSubscribed) convertTransactions(transactions.filter(({ isFinished }) => !isFinished)).forEach(listener);
      }
      function checkTransactions() {
        module.getTransactions().then(reportUnfinished, (error) => logError('getTransactions failed.', error));
      }

      checkTransactions();
      const subscription = module.addListener('onTransaction', (transaction) => reportUnfinished([transaction]));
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
