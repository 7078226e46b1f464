import { PRODUCTS, type PaidTier } from '@nearlight/common';
import type { StoreProduct } from '../../services/billing/Billing';

export interface PlanOffer extends StoreProduct {
  monthCount: 1 | 3 | 12;
  monthlyPrice: number;
  /** Against paying monthly, rounded down so that it never overstates. */
  savingPercent: number;
}

export function getPlanOffers(products: StoreProduct[], tier: PaidTier): PlanOffer[] {
  const terms = products.flatMap((storeProduct) => {
    const product = PRODUCTS[storeProduct.productId];
    if (product.kind !== 'subscription' || product.tier !== tier) return [];
    return [{ ...storeProduct, monthCount: product.monthCount, monthlyPrice: storeProduct.price / product.monthCount }];
  });
  const basePrice = terms.find(({ monthCount }) => monthCount === 1)?.price;

  return terms
    .map((term) => ({
      ...term,
      savingPercent: basePrice ? Math.floor(100 - (100 * term.monthlyPrice) / basePrice) : 0,
    }))
    .sort((a, b) => a.monthCount - b.monthCount);
}
