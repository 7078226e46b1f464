import * as z from 'zod';
import type { Tier } from './tiers';

/** The same ids are registered in App Store Connect and the Play Console. */
export const productIdSchema = z.enum([
  'plus_1_month',
  'plus_3_months',
  'plus_12_months',
  'pro_1_month',
  'pro_3_months',
  'pro_12_months',
  'sparks_5',
  'sparks_15',
  'sparks_40',
  'ultra_1',
  'ultra_5',
]);

export type ProductId = z.infer<typeof productIdSchema>;

export type PaidTier = Exclude<Tier, 'free'>;

export type Product =
  { kind: 'subscription'; tier: PaidTier; monthCount: 1 | 3 | 12 } | { kind: 'pack' | 'ultra'; sparkCount: number };

export const PRODUCTS = {
  plus_1_month: { kind: 'subscription', tier: 'plus', monthCount: 1 },
  plus_3_months: { kind: 'subscription', tier: 'plus', monthCount: 3 },
  plus_12_months: { kind: 'subscription', tier: 'plus', monthCount: 12 },
  pro_1_month: { kind: 'subscription', tier: 'pro', monthCount: 1 },
  pro_3_months: { kind: 'subscription', tier: 'pro', monthCount: 3 },
  pro_12_months: { kind: 'subscription', tier: 'pro', monthCount: 12 },
  sparks_5: { kind: 'pack', sparkCount: 5 },
  sparks_15: { kind: 'pack', sparkCount: 15 },
  sparks_40: { kind: 'pack', sparkCount: 40 },
  ultra_1: { kind: 'ultra', sparkCount: 1 },
  ultra_5: { kind: 'ultra', sparkCount: 5 },
} as const satisfies Record<ProductId, Product>;

export function isSubscriptionProduct(productId: ProductId): boolean {
  return PRODUCTS[productId].kind === 'subscription';
}

/** Returns `free` for a one-time product. */
export function getProductTier(productId: ProductId): Tier {
  const product = PRODUCTS[productId];
  return product.kind === 'subscription' ? product.tier : 'free';
}
