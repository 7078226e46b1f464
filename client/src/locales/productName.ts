import { PRODUCTS, type ProductId } from '@nearlight/common';
import { i18n } from './i18n';

/** "Nearlight Pro", "15 Sparks" or "1 Ultra Spark". */
export function getProductName(productId: ProductId): string {
  const product = PRODUCTS[productId];
  return product.kind === 'subscription'
    ? i18n.t(`billing.planNames.${product.tier}`)
    : i18n.t(`billing.productNames.${product.kind}`, { count: product.sparkCount });
}
