import * as z from 'zod';
import type { StorePurchase } from './purchaseVerifier';

const accountSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() });

export const productPurchaseSchema = accountSchema.extend({
  productId: z.string().optional(),
  purchaseState: z.literal([0, 1, 2]),
  consumptionState: z.number().optional(),
  purchaseType: z.number().optional(),
  quantity: z.number().default(1),
  refundableQuantity: z.number().optional(),
});

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: z.string().transform(Date.parse).optional(),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
  deferredItemReplacement: z.object({ productId: z.string() }).optional(),
});

export const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(lineItemSchema).nonempty(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: accountSchema.optional(),
  /** Present from a resubscription in the Play Store until its acknowledgement. */
  outOfAppPurchaseContext: z
    .object({
      expiredExternalAccountIdentifiers: accountSchema.optional(),
      expiredPurchaseToken: z.string().optional(),
    })
    .optional(),
});

export const voidedPurchasesSchema = z.object({
  voidedPurchases: z.array(z.object({ purchaseToken: z.string() })).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

const PRODUCT_STATES = { 0: 'purchased', 1: 'revoked', 2: 'paymentPending' } as const;
const TEST_PURCHASE_TYPE = 0;
const CONSUMED_STATE = 1;

// Every other state (on hold, paused, expired) gives no access. A cancelled subscription runs until expiryTime.
const SUBSCRIPTION_STATES: Record<string, StorePurchase['state']> = {
  SUBSCRIPTION_STATE_ACTIVE: 'purchased',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'purchased',
  SUBSCRIPTION_STATE_CANCELED: 'purchased',
  SUBSCRIPTION_STATE_PENDING: 'paymentPending',
};

export function convertProductPurchase(
  purchase: z.output<typeof productPurchaseSchema>,
  storeTxId: string,
  requestedProductId: string,
): StorePurchase {
  const state = PRODUCT_STATES[purchase.purchaseState];
  return {
    storeTxId,
    productId: purchase.productId ?? requestedProductId,
    accountId: purchase.obfuscatedExternalAccountId ?? null,
    state: state === 'purchased' && purchase.refundableQuantity === 0 ? 'revoked' : state,
    quantity: purchase.quantity,
    expiresAt: null,
    willRenew: false,
    nextProductId: null,
    replacedStoreTxId: null,
    isTest: purchase.purchaseType === TEST_PURCHASE_TYPE,
    needsAcknowledgement: purchase.consumptionState !== CONSUMED_STATE,
  };
}

export function convertSubscriptionPurchase(
  purchase: z.output<typeof subscriptionPurchaseSchema>,
  storeTxId: string,
): StorePurchase {
  const { lineItems, outOfAppPurchaseContext } = purchase;
  // A deferred plan change has two items, in either order. The new one has no expiryTime until it starts.
  const currentItem = lineItems.reduce((a, b) => ((b.expiryTime ?? 0) > (a.expiryTime ?? 0) ? b : a));
  const account = purchase.externalAccountIdentifiers ?? outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    storeTxId,
    productId: currentItem.productId,
    accountId: account?.obfuscatedExternalAccountId ?? null,
    state: SUBSCRIPTION_STATES[purchase.subscriptionState] ?? 'revoked',
    quantity: 1,
    expiresAt: currentItem.expiryTime ?? null,
    willRenew: lineItems.some((item) => item.autoRenewingPlan?.autoRenewEnabled),
    nextProductId: currentItem.deferredItemReplacement?.productId ?? null,
    replacedStoreTxId: purchase.linkedPurchaseToken ?? outOfAppPurchaseContext?.expiredPurchaseToken ?? null,
    isTest: purchase.testPurchase !== undefined,
    needsAcknowledgement: purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}
