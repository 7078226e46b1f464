import * as z from 'zod';
import { timestampSchema } from '../api/primitives';

export const tierSchema = z.enum(['free', 'plus', 'pro']);

export type Tier = z.infer<typeof tierSchema>;

const planSchema = z.object({
  /** The purchased tier. Use getEffectiveTier, which also applies tierExpiresAt. */
  tier: tierSchema,
  tierExpiresAt: timestampSchema.nullable(),
  tierWillRenew: z.boolean(),
});

export type Plan = z.infer<typeof planSchema>;

/** The fields of a user that the purchases determine. */
export const subscriptionSchema = planSchema.extend({
  /** A lower tier, bought separately, that outlasts `tier`. */
  fallbackPlan: planSchema.nullable().default(null),
});

export type Subscription = z.infer<typeof subscriptionSchema>;

export const FREE_PLAN: Plan = { tier: 'free', tierExpiresAt: null, tierWillRenew: false };

/** The lowest tier that includes each paid feature. */
export const FEATURE_TIERS = {
  advancedFilters: 'plus',
  profileColour: 'plus',
  goldFrame: 'plus',
  unlimitedSparks: 'pro',
  invisible: 'pro',
  appearOffline: 'pro',
  verifiedOnlySparks: 'pro',
  lastingImages: 'pro',
  voiceMessages: 'pro',
  readReceipts: 'pro',
} as const satisfies Record<string, Tier>;

export type PaidFeature = keyof typeof FEATURE_TIERS;

const TIER_RANKS: Record<Tier, number> = { free: 0, plus: 1, pro: 2 };

/** A plan ends at its tierExpiresAt, whether or not a job has updated the stored fields yet. */
export function getEffectivePlan(subscription: Subscription, now: number): Plan {
  const plans = [subscription, subscription.fallbackPlan];
  return plans.find((plan) => (plan?.tierExpiresAt ?? 0) > now) ?? FREE_PLAN;
}

export function getEffectiveTier(subscription: Subscription, now: number): Tier {
  return getEffectivePlan(subscription, now).tier;
}

export function hasFeature(subscription: Subscription, feature: PaidFeature, now: number): boolean {
  return TIER_RANKS[getEffectiveTier(subscription, now)] >= TIER_RANKS[FEATURE_TIERS[feature]];
}
