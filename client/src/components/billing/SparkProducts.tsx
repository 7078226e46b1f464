import { PRODUCTS, type ProductId } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useColors } from '../../hooks/shared/useColors';
import { useSparkBalance } from '../../hooks/sparks/useSparks';
import { getProductName } from '../../locales/productName';
import type { StoreProduct } from '../../services/billing/Billing';
import { Card, Icon, SectionTitle, Text } from '../shared';

const PRODUCT_IDS = { pack: ['sparks_5', 'sparks_15', 'sparks_40'], ultra: ['ultra_1', 'ultra_5'] } as const;

interface SparkProductsProps {
  kind: keyof typeof PRODUCT_IDS;
  products: StoreProduct[];
  busyProductId: ProductId | null;
  onPurchase: (productId: ProductId) => void;
}

/** The Spark packs or the Ultra Sparks, each a tile that starts its purchase. */
export function SparkProducts({ kind, products, busyProductId, onPurchase }: SparkProductsProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const ownedCount = useSparkBalance()?.[`${kind}Balance`] ?? 0;
  const offers = PRODUCT_IDS[kind].flatMap((productId) => {
    const displayPrice = products.find((product) => product.productId === productId)?.displayPrice;
    return displayPrice === undefined ? [] : [{ productId, displayPrice }];
  });
  if (offers.length === 0) return null;

  return (
    <View className="my-1 gap-2">
      <View className="flex-row items-center justify-between gap-3">
        <SectionTitle title={t(`billing.sections.${kind}`)} />
        {ownedCount > 0 && (
          <Text variant="caption" weight="bold" color="primary" className="shrink">
            {t('billing.owned', { count: ownedCount })}
          </Text>
        )}
      </View>
      <View className="flex-row gap-2">
        {offers.map(({ productId, displayPrice }) => (
          <Card
            key={productId}
            hasPadding={false}
            accessibilityLabel={t('billing.buy', { product: getProductName(productId), price: displayPrice })}
            onPress={() => onPurchase(productId)}
            className="flex-1 items-center px-1 py-2.5"
          >
            <View className="flex-row items-center gap-1">
              <Icon
                name={kind === 'pack' ? 'flash' : 'star'}
                size={17}
                color={kind === 'pack' ? 'primary' : 'premium'}
              />
              <Text variant="title">{PRODUCTS[productId].sparkCount}</Text>
            </View>
            <Text variant="caption" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
              {t(`billing.packNames.${productId}`)}
            </Text>
            {busyProductId === productId ? (
              <ActivityIndicator aria-hidden size="small" color={colors.primary} />
            ) : (
              <Text variant="label" weight="bold" numberOfLines={1} adjustsFontSizeToFit>
                {displayPrice}
              </Text>
            )}
          </Card>
        ))}
      </View>
      <Text variant="footnote" color="textMuted">
        {t(`billing.sectionNotes.${kind}`)}
      </Text>
    </View>
  );
}
