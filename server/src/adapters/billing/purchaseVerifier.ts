import type { StoreName, StoreTransaction } from '@nearlight/common';

/** The current state of a purchase, as its store reports it. */
export interface StorePurchase {
  /** Constant across renewals: the App Store's original transaction id, or the Google Play purchase token. */
  storeTxId: string;
  productId: string;
  /** The user id that the app attached to the purchase. */
  accountId: string | null;
  state: 'purchased' | 'paymentPending' | 'revoked';
  quantity: number;
  /** Null for a one-time product. Includes a billing grace period. */
  expiresAt: number | null;
  willRenew: boolean;
  /** The subscription that this one replaced in a plan change. */
  replacedStoreTxId: string | null;
  /** True for a sandbox or licence-tester purchase, which costs no money. */
  isTest: boolean;
}

export interface PurchaseVerifier {
  /** Returns null when the store has no such purchase for this app. Rejects when the store cannot answer. */
  getPurchase(transaction: StoreTransaction): Promise<StorePurchase | null>;
}

/** Routes a look-up to its store. Test purchases count only for `testerUserIds`, such as App Review's account. */
export function createPurchaseVerifier(
  verifiers: Record<StoreName, PurchaseVerifier>,
  testerUserIds: readonly string[],
): PurchaseVerifier {
  return {
    async getPurchase(transaction) {
      const purchase = await verifiers[transaction.store].getPurchase(transaction);
      const isFromTester = testerUserIds.some((userId) => userId === purchase?.accountId);
      return purchase?.isTest && !isFromTester ? null : purchase;
    },
  };
}
