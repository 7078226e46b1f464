import { PRODUCTS } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { Checkout } from '../../hooks/billing/useCheckout';
import { useColors } from '../../hooks/shared/useColors';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { useSparkBalance } from '../../hooks/sparks/useSparks';
import { formatPrice } from '../../locales/format';
import { getProductName } from '../../locales/productName';
import type { StoreProduct } from '../../services/billing/Billing';
import { Card, Icon, SectionTitle, Text } from '../shared';

const PRODUCT_IDS = { pack: ['sparks_5', 'sparks_15', 'sparks_40'], ultra: ['ultra_1', 'ultra_5'] } as const;

type SparkKind = keyof typeof PRODUCT_IDS;

interface SparkTileProps {
  productId: (typeof PRODUCT_IDS)[SparkKind][number];
  storeProduct: StoreProduct;
  checkout: Checkout;
}

function SparkTile({ productId, storeProduct: { displayPrice, price, currencyCode }, checkout }: SparkTileProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { isNarrow } = useWindowSize();
  const { kind, sparkCount } = PRODUCTS[productId];
  const isBusy = checkout.busyProductId === productId;
  const isPending = checkout.isPending(productId) && !isBusy;
  const priceClassName = kind === 'pack' ? 'bg-primaryContainer' : 'bg-premiumContainer';
  const priceColor = kind === 'pack' ? 'onPrimaryContainer' : 'onPremiumContainer';

  return (
    <Card
      hasPadding={false}
      accessibilityLabel={t('billing.buy', { product: getProductName(productId), price: displayPrice })}
      onPress={isPending ? undefined : () => checkout.startPurchase(productId)}
      className={`items-center ${isNarrow ? 'flex-row gap-2.5 px-3 py-2.5' : 'flex-1 p-2 pt-3'}`}
    >
      <View className="flex-row items-center gap-1">
        <Icon name={kind === 'pack' ? 'flash' : 'star'} size={18} color={kind === 'pack' ? 'primary' : 'premium'} />
        <Text variant="title" weight="bold">
          {sparkCount}
        </Text>
      </View>
      <View className={isNarrow ? 'flex-1' : 'mb-2 items-center'}>
        <Text variant="caption" weight="semibold" numberOfLines={1} adjustsFontSizeToFit>
          {t(`billing.packNames.${productId}`)}
        </Text>
        {!isNarrow && (
          <Text variant="footnote" color="textMuted" className="text-center">
            {t('billing.unitPrice', { price: formatPrice(price / sparkCount, currencyCode) })}
          </Text>
        )}
      </View>
      <View
        className={`min-h-9 items-center justify-center rounded-full px-2.5 ${isNarrow ? '' : 'mt-auto self-stretch'} ${isPending ? 'bg-surfaceMuted' : priceClassName}`}
      >
        {isBusy ? (
          <ActivityIndicator aria-hidden size="small" color={colors[priceColor]} />
        ) : (
          <Text
            variant="label"
            weight="bold"
            color={isPending ? 'textMuted' : priceColor}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {isPending ? t('billing.pendingBadge') : displayPrice}
          </Text>
        )}
      </View>
    </Card>
  );
}

interface SparkProductsProps {
  kind: SparkKind;
  products: StoreProduct[];
  checkout: Checkout;
}

/** The Spark packs or the Ultra Sparks, each a tile that starts its purchase. */
export function SparkProducts({ kind, products, checkout }: SparkProductsProps) {
  const { t } = useTranslation();
  const { isNarrow } = useWindowSize();
  const ownedCount = useSparkBalance()?.[`${kind}Balance`] ?? 0;
  const offers = PRODUCT_IDS[kind].flatMap((productId) => {
    const storeProduct = products.find((product) => product.productId === productId);
    return storeProduct === undefined ? [] : [{ productId, storeProduct }];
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
      <View className={`gap-2 ${isNarrow ? '' : 'flex-row'}`}>
        {offers.map((offer) => (
          <SparkTile key={offer.productId} {...offer} checkout={checkout} />
        ))}
      </View>
      <Text variant="footnote" color="textMuted">
        {t(`billing.sectionNotes.${kind}`)}
      </Text>
    </View>
  );
}
