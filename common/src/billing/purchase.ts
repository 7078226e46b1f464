import * as z from 'zod';
import { countSchema, idSchema, timestampSchema } from '../api/primitives';
import { getProductTier, productIdSchema } from './products';
import { FREE_PLAN, getPlanEndTime, includesTier, type Plan, type Subscription } from './tiers';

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
  /** The product that replaces productId at the next renewal. */
  nextProductId: productIdSchema.nullable().default(null),
  quantity: countSchema,
  /** True for a sandbox or licence-tester purchase, which cost no money. */
  isTest: z.boolean().default(false),
  /** True after a refund, and while the store withholds access. */
  isRevoked: z.boolean(),
  /** True once Google Play has listed these Sparks as refunded. No later look-up grants them again. */
  isVoided: z.boolean().default(false),
  /** The Sparks that a refund took from the balance, and that its reversal returns. Null when none is recorded. */
  reclaimedSparkCount: countSchema.nullable().default(null),
  /** True once a plan change has replaced this subscription. */
  isReplaced: z.boolean(),
  expiresAt: timestampSchema.nullable(),
  willRenew: z.boolean(),
  grantedAt: timestampSchema,
  /** The start of the store look-up that this document reflects. */
  checkedAt: timestampSchema,
});

export type Purchase = z.infer<typeof purchaseSchema>;

/** Returns the plan of the current period, and the plan of a downgrade that starts at its end. */
function getPlans({ productId, nextProductId, expiresAt, willRenew, isRevoked, isReplaced }: Purchase): Plan[] {
  if (isRevoked || isReplaced) return [];
  const plan = { tier: getProductTier(productId), tierExpiresAt: expiresAt, tierWillRenew: willRenew };
  const nextTier = getProductTier(nextProductId ?? productId);
  if (!willRenew || includesTier(nextTier, plan.tier)) return [plan];
  return [
    { ...plan, tierWillRenew: false },
    { ...plan, tier: nextTier },
  ];
}

/** Returns the plan with the highest tier at `time`, and among those the one that ends last. */
function selectBestPlan(plans: Plan[], time: number): Plan | undefined {
  const latestFirst = plans
    .filter((plan) => getPlanEndTime(plan) > time)
    .sort((a, b) => getPlanEndTime(b) - getPlanEndTime(a));
  return latestFirst.find(({ tier }) => tier === 'pro') ?? latestFirst[0];
}

export function isActivePurchase(purchase: Purchase, now: number): boolean {
  if (purchase.kind !== 'subscription') return !purchase.isRevoked;
  return selectBestPlan(getPlans(purchase), now) !== undefined;
}

/** Returns the subscription that provides the user's plan at `now`. */
export function selectCurrentSubscription(subscriptions: Purchase[], now: number): Purchase | undefined {
  const purchasesByPlan = new Map(
    subscriptions.flatMap((purchase) => getPlans(purchase).map((plan) => [plan, purchase] as const)),
  );
  const plan = selectBestPlan([...purchasesByPlan.keys()], now);
  return plan && purchasesByPlan.get(plan);
}

/** Returns the fields of the user who owns `subscriptions`. */
export function getSubscriptionFields(subscriptions: Purchase[], now: number): Subscription {
  const plans = subscriptions.flatMap(getPlans);
  const plan = selectBestPlan(plans, now);
  if (plan === undefined) return { ...FREE_PLAN, fallbackPlan: null };
  return { ...plan, fallbackPlan: selectBestPlan(plans, getPlanEndTime(plan)) ?? null };
}
