import { useTranslation } from 'react-i18next';
import { useStoreProducts } from '../../hooks/billing/useStoreProducts';
import type { Billing } from '../../services/billing/Billing';
import { Skeleton, SkeletonGroup, Text } from '../shared';

/** The store's price of one Ultra Spark. */
export function UltraSparkPrice({ billing }: { billing: Billing }) {
  const { t } = useTranslation();
  const { products } = useStoreProducts(billing);
  if (products === null) {
    return (
      <SkeletonGroup className="py-1">
        <Skeleton className="h-3 w-3/5" />
      </SkeletonGroup>
    );
  }
  const price = products.find(({ productId }) => productId === 'ultra_1')?.displayPrice;
  return (
    <Text variant="label" weight="bold" color="onPremiumContainer">
      {price === undefined ? t('sparks.ultra.priceInStore') : t('sparks.ultra.price', { price })}
    </Text>
  );
}
