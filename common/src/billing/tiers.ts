import * as z from 'zod';
import { timestampSchema } from '../api/primitives';
import { DAY_MS } from '../time/durations';

export const tierSchema = z.enum(['free', 'plus', 'pro']);

export type Tier = z.infer<typeof tierSchema>;

const planSchema = z.object({
  /** The purchased tier. Use getEffectiveTier, which also applies the plan's end. */
  tier: tierSchema,
  tierExpiresAt: timestampSchema.nullable(),
  tierWillRenew: z.boolean(),
});

export type Plan = z.infer<typeof planSchema>;

/** The fields of a user that the purchases determine. */
export const subscriptionSchema = planSchema.extend({
  /** The plan that follows `tier`: a scheduled downgrade, or a lower tier that was bought separately. */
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

/** A store can report a renewal hours after the period has ended. */
export const RENEWAL_LEEWAY_MS = DAY_MS;

/** Returns the time at which the plan's features stop, unless a renewal is reported first. 0 for Free. */
export function getPlanEndTime({ tierExpiresAt, tierWillRenew }: Plan): number {
  if (tierExpiresAt === null) return 0;
  return tierWillRenew ? tierExpiresAt + RENEWAL_LEEWAY_MS : tierExpiresAt;
}

export function includesTier(tier: Tier, requiredTier: Tier): boolean {
  return TIER_RANKS[tier] >= TIER_RANKS[requiredTier];
}

/** A plan ends at getPlanEndTime, whether or not a job has updated the stored fields yet. */
export function getEffectivePlan(subscription: Subscription, now: number): Plan {
  const plans = [subscription, subscription.fallbackPlan];
  return plans.find((plan) => plan && getPlanEndTime(plan) > now) ?? FREE_PLAN;
}

export function getEffectiveTier(subscription: Subscription, now: number): Tier {
  return getEffectivePlan(subscription, now).tier;
}

export function hasFeature(subscription: Subscription, feature: PaidFeature, now: number): boolean {
  return includesTier(getEffectiveTier(subscription, now), FEATURE_TIERS[feature]);
}
