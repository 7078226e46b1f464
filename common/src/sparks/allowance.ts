import * as z from 'zod';
import { countSchema } from '../api/primitives';
import { getEffectiveTier, type Subscription, type Tier } from '../billing/tiers';
import type { Wallet } from './wallet';

/** Sparks per day. Null means unlimited. */
export const DAILY_SPARK_ALLOWANCES = { free: 5, plus: 20, pro: null } as const satisfies Record<Tier, number | null>;

export const sparkBalanceSchema = z.object({
  /** Null when the tier has no daily limit. */
  dailyRemaining: countSchema.nullable(),
  packBalance: countSchema,
  ultraBalance: countSchema,
});

export type SparkBalance = z.infer<typeof sparkBalanceSchema>;

type SparkPayment = 'unlimited' | 'daily' | 'pack' | 'ultra';

export function getDailyUsed(wallet: Wallet, now: number): number {
  return now < wallet.dailyResetAt ? wallet.dailyUsed : 0;
}

export function getSparkBalance(wallet: Wallet, subscription: Subscription, now: number): SparkBalance {
  const allowance = DAILY_SPARK_ALLOWANCES[getEffectiveTier(subscription, now)];
  return {
    // dailyUsed exceeds the allowance when a subscription ends during the day.
    dailyRemaining: allowance === null ? null : Math.max(0, allowance - getDailyUsed(wallet, now)),
    packBalance: wallet.packBalance,
    ultraBalance: wallet.ultraBalance,
  };
}

/** Returns the part of `balance` that pays for the next Spark, or null when none can. */
export function selectSparkPayment(balance: SparkBalance, isUltra: boolean): SparkPayment | null {
  if (isUltra) return balance.ultraBalance > 0 ? 'ultra' : null;
  if (balance.dailyRemaining === null) return 'unlimited';
  if (balance.dailyRemaining > 0) return 'daily';
  return balance.packBalance > 0 ? 'pack' : null;
}
