import { z } from 'zod';

export const tierSchema = z.enum(['free', 'plus', 'pro']);

export type Tier = z.infer<typeof tierSchema>;

export interface Subscription {
  tier: Tier;
  tierExpiresAt: number | null;
}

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

/** A subscription ends at tierExpiresAt, whether or not a job has updated `tier` yet. */
export function getEffectiveTier({ tier, tierExpiresAt }: Subscription, now: number): Tier {
  return tierExpiresAt !== null && tierExpiresAt > now ? tier : 'free';
}

export function hasFeature(subscription: Subscription, feature: PaidFeature, now: number): boolean {
  return TIER_RANKS[getEffectiveTier(subscription, now)] >= TIER_RANKS[FEATURE_TIERS[feature]];
}
