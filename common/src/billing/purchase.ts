import * as z from 'zod';
import { countSchema, idSchema, timestampSchema } from '../api/primitives';
import { getProductTier, productIdSchema } from './products';

export const storeNameSchema = z.enum(['appStore', 'googlePlay']);

export type StoreName = z.infer<typeof storeNameSchema>;

/** A device's claim about a purchase. The server uses it only to look the purchase up at the store. */
export const storeTransactionSchema = z.object({
  store: storeNameSchema,
  /** An App Store transaction id or a Google Play purchase token. It becomes a URL path segment. */
  storeTxId: z.string().regex(/^\w[\w.-]{0,999}$/),
  productId: productIdSchema,
});

export type StoreTransaction = z.infer<typeof storeTransactionSchema>;

/** purchases/{purchaseId}. Read by its owner; written only by the server. One document spans all renewals. */
export const purchaseSchema = storeTransactionSchema.extend({
  id: idSchema,
  userId: idSchema,
  /** The account id that the store holds. It differs from userId after a restore from a deleted account. */
  storeAccountId: z.string().nullable(),
  kind: z.enum(['subscription', 'pack', 'ultra']),
  quantity: countSchema,
  /** True after a refund, and while the store withholds access. */
  isRevoked: z.boolean(),
  /** True once a plan change has replaced this subscription. */
  isReplaced: z.boolean(),
  expiresAt: timestampSchema.nullable(),
  willRenew: z.boolean(),
  grantedAt: timestampSchema,
  /** The start of the store look-up that this document reflects. */
  checkedAt: timestampSchema,
});

export type Purchase = z.infer<typeof purchaseSchema>;

export function isActivePurchase({ kind, isRevoked, isReplaced, expiresAt }: Purchase, now: number): boolean {
  return !isRevoked && !isReplaced && (kind !== 'subscription' || (expiresAt ?? 0) > now);
}

/** Returns the active subscription with the highest tier, and among those the latest expiry. */
export function selectCurrentSubscription(subscriptions: Purchase[], now: number): Purchase | undefined {
  const latestFirst = subscriptions
    .filter((purchase) => isActivePurchase(purchase, now))
    .sort((a, b) => (b.expiresAt ?? 0) - (a.expiresAt ?? 0));
  return latestFirst.find(({ productId }) => getProductTier(productId) === 'pro') ?? latestFirst[0];
}
