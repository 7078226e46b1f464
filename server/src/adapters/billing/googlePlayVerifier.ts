import { isSubscriptionProduct, type StoreTransaction } from '@nearlight/common';
import * as z from 'zod';
import { fetchStoreResource } from './fetchStoreResource';
import type { PurchaseVerifier, StorePurchase } from './purchaseVerifier';

export interface GooglePlayConfig {
  packageName: string;
  apiUrl: string;
  /** Returns an OAuth token with GOOGLE_PLAY_SCOPE. */
  getAccessToken(): Promise<string>;
}

export const GOOGLE_PLAY_API_URL = 'https://androidpublisher.googleapis.com';
export const GOOGLE_PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const accountSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() });

const productPurchaseSchema = accountSchema.extend({
  productId: z.string().optional(),
  purchaseState: z.literal([0, 1, 2]),
  purchaseType: z.number().optional(),
  quantity: z.number().default(1),
  refundableQuantity: z.number().optional(),
});

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: z.string().transform(Date.parse).optional(),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
});

const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string(),
  lineItems: z.tuple([lineItemSchema], lineItemSchema),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: accountSchema.optional(),
  /** Present when the user subscribed again in the Play Store, outside the app. */
  outOfAppPurchaseContext: z.object({ expiredExternalAccountIdentifiers: accountSchema.optional() }).optional(),
});

const PRODUCT_STATES = { 0: 'purchased', 1: 'revoked', 2: 'paymentPending' } as const;
const TEST_PURCHASE_TYPE = 0;

// Every other state (on hold, paused, expired) gives no access. A cancelled subscription runs until expiryTime.
const SUBSCRIPTION_STATES: Record<string, StorePurchase['state']> = {
  SUBSCRIPTION_STATE_ACTIVE: 'purchased',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'purchased',
  SUBSCRIPTION_STATE_CANCELED: 'purchased',
  SUBSCRIPTION_STATE_PENDING: 'paymentPending',
};

async function getProductPurchase(
  purchasesUrl: string,
  accessToken: string,
  { storeTxId, productId }: StoreTransaction,
): Promise<StorePurchase | null> {
  const url = `${purchasesUrl}/products/${productId}/tokens/${storeTxId}`;
  const purchase = await fetchStoreResource(url, accessToken, productPurchaseSchema);
  if (purchase === null) return null;

  const state = PRODUCT_STATES[purchase.purchaseState];
  return {
    storeTxId,
    productId: purchase.productId ?? productId,
    accountId: purchase.obfuscatedExternalAccountId ?? null,
    state: state === 'purchased' && purchase.refundableQuantity === 0 ? 'revoked' : state,
    quantity: purchase.quantity,
    expiresAt: null,
    willRenew: false,
    replacedStoreTxId: null,
    isTest: purchase.purchaseType === TEST_PURCHASE_TYPE,
  };
}

async function getSubscriptionPurchase(
  purchasesUrl: string,
  accessToken: string,
  { storeTxId }: StoreTransaction,
): Promise<StorePurchase | null> {
  const url = `${purchasesUrl}/subscriptionsv2/tokens/${storeTxId}`;
  const purchase = await fetchStoreResource(url, accessToken, subscriptionPurchaseSchema);
  if (purchase === null) return null;

  const [lineItem] = purchase.lineItems;
  const account =
    purchase.externalAccountIdentifiers ?? purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    storeTxId,
    productId: lineItem.productId,
    accountId: account?.obfuscatedExternalAccountId ?? null,
    state: SUBSCRIPTION_STATES[purchase.subscriptionState] ?? 'revoked',
    quantity: 1,
    expiresAt: lineItem.expiryTime ?? null,
    willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
    replacedStoreTxId: purchase.linkedPurchaseToken ?? null,
    isTest: purchase.testPurchase !== undefined,
  };
}

/** Looks purchases up with the Google Play Developer API, which answers only for the package in the URL. */
export function createGooglePlayVerifier(config: GooglePlayConfig): PurchaseVerifier {
  const purchasesUrl = `${config.apiUrl}/androidpublisher/v3/applications/${config.packageName}/purchases`;
  return {
    async getPurchase(transaction) {
      const getPurchase = isSubscriptionProduct(transaction.productId) ? getSubscriptionPurchase : getProductPurchase;
      return getPurchase(purchasesUrl, await config.getAccessToken(), transaction);
    },
  };
}
