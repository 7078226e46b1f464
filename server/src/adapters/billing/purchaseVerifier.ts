import type { ProductId, StoreName } from '@nearlight/common';

/** Identifies a purchase at its store. */
export interface PurchaseLookup {
  store: StoreName;
  storeTxId: string;
  /** Google Play finds a one-time purchase only together with its product. Null selects a subscription. */
  productId: ProductId | null;
}

/** The current state of a purchase, as its store reports it. */
export interface StorePurchase {
  /** Constant across renewals: the App Store's original transaction id, or the Google Play purchase token. */
  storeTxId: string;
  productId: string;
  /** The user id that the app attached to the purchase. Null for a purchase that was made outside the app. */
  accountId: string | null;
  state: 'purchased' | 'paymentPending' | 'revoked';
  quantity: number;
  /** Null for a one-time product. Includes a billing grace period. */
  expiresAt: number | null;
  willRenew: boolean;
  /** The product that replaces productId at the next renewal. */
  nextProductId: string | null;
  /** The subscription that this one continues, after a plan change or a resubscription. */
  replacedStoreTxId: string | null;
  /** True for a sandbox or licence-tester purchase, which costs no money. */
  isTest: boolean;
  /** Google Play refunds a purchase that is not acknowledged within three days. Always false for the App Store. */
  needsAcknowledgement: boolean;
}

/** An HTTP request to a store notification endpoint. */
export interface StoreNotification {
  store: StoreName;
  /** The Authorization header. */
  authorization: string | undefined;
  body: unknown;
}

/** Each method rejects when the store does not respond. */
export interface StoreVerifier {
  /** Returns null when the store has no such purchase for this app. */
  getPurchase(lookup: PurchaseLookup): Promise<StorePurchase | null>;
  isAuthenticNotification(notification: StoreNotification): Promise<boolean>;
}

/** Both stores behind one interface. Only Google Play has acknowledgements and voided purchases. */
export interface PurchaseVerifier extends StoreVerifier {
  /** Also consumes a one-time product, so that it can be bought again. */
  acknowledgePurchase(storeTxId: string, productId: ProductId): Promise<void>;
  /** Returns the one-time purchases that were refunded or charged back since `startTime`. */
  listVoidedStoreTxIds(startTime: number): Promise<string[]>;
}
