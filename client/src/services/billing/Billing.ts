import type { ProductId, StoreName, StoreTransaction } from '@nearlight/common';
import type { Unsubscribe } from '../../core/subscriptions';

export interface StoreProduct {
  productId: ProductId;
  /** Formatted by the store, for the user's storefront. */
  displayPrice: string;
  price: number;
  currencyCode: string;
}

/** A `delayed` purchase waits for an approval or a payment, and arrives later through onEntitlementChange. */
export type PurchaseResult =
  { status: 'purchased'; transaction: StoreTransaction } | { status: 'cancelled' } | { status: 'delayed' };

/** The device's app store. Each method rejects when the store fails. */
export interface Billing {
  store: StoreName;
  getProducts(): Promise<StoreProduct[]>;
  /** The store records `accountId` with the purchase, and the server checks it. A downgrade starts at the renewal. */
  purchase(productId: ProductId, accountId: string): Promise<PurchaseResult>;
  /** Returns the subscription of the device's store account, which the purchase of a plan replaces. */
  getSubscription(): Promise<StoreTransaction | null>;
  /** Returns the products whose payment the store waits for, or null where the store keeps no such list. */
  getUnpaidProductIds(): Promise<ProductId[] | null>;
  /** Returns the current subscriptions and unfinished purchases of the device's store account. */
  restore(): Promise<StoreTransaction[]>;
  /** Emits each unfinished transaction: at once, when the app resumes, and when the store adds one. */
  onEntitlementChange(listener: (transaction: StoreTransaction) => void): Unsubscribe;
  /** Tells the store that the purchase was delivered. Until then the store keeps emitting it. */
  finishTransaction(transaction: StoreTransaction): Promise<void>;
}
