import { PREMIUM_GRADIENT, PRODUCTS, SHADOWS, type ProductId } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { getProductName } from '../../locales/productName';
import { findOutgoingSpark, sparkOutbox } from '../../services/sparks/sparkOutbox';
import { getRecipientName } from '../../services/sparks/sparkPresenter';
import { resubmitSpark } from '../../services/sparks/submitSpark';
import { Button, Entrance, GradientFill, HeroBackground, Icon, ScrollScreen, Text } from '../shared';
import { PlanBenefits } from './PlanBenefits';
import { PLAN_ICONS } from './PlanCard';

const ONE_TIME_ICONS = { pack: 'flash', ultra: 'star' } as const;

interface PurchaseSuccessProps {
  productId: ProductId;
  isScheduled: boolean;
  sparkRecipientId: string | undefined;
  onClose: () => void;
}

/** Confirms a purchase, and offers to resubmit the rejected Spark to `sparkRecipientId`. */
export function PurchaseSuccess({ productId, isScheduled, sparkRecipientId, onClose }: PurchaseSuccessProps) {
  const { t } = useTranslation();
  const isCompact = useWindowSize().isShort;
  const ringClassName = isCompact ? 'p-2.5' : 'p-6';
  const product = PRODUCTS[productId];
  const waitingSpark = sparkOutbox.useStore(({ entries }) => findOutgoingSpark(entries, sparkRecipientId)?.payload);
  const isUltraProduct = product.kind === 'ultra';
  const canFinishSpark = waitingSpark && !isScheduled && (waitingSpark.ultraMessage !== null) === isUltraProduct;
  const textName = isScheduled ? 'scheduled' : product.kind;

  const footer = canFinishSpark ? (
    <>
      <Button
        label={t(`billing.success.${isUltraProduct ? 'sendUltra' : 'sendSpark'}`, {
          name: getRecipientName(waitingSpark.target.userId),
        })}
        icon={isUltraProduct ? 'star' : 'flash'}
        onPress={() => {
          onClose();
          resubmitSpark(waitingSpark.target.userId);
        }}
      />
      <Button label={t('billing.success.later')} variant="ghost" onPress={onClose} />
    </>
  ) : (
    <Button label={t('billing.success.continue')} onPress={onClose} />
  );

  return (
    <ScrollScreen footer={footer} contentClassName="px-5">
      <View className="grow items-center justify-center gap-2 overflow-hidden rounded-card border border-onHero/10 bg-hero p-6">
        <HeroBackground glowPosition={0.35} />
        <Entrance effect="pop">
          <View className={`rounded-full border border-onHero/10 ${ringClassName}`}>
            <View className={`rounded-full border border-onHero/20 ${ringClassName}`}>
              <View className="rounded-full" style={{ boxShadow: SHADOWS.glow }}>
                <View className="h-24 w-24 items-center justify-center overflow-hidden rounded-full">
                  <GradientFill gradient={PREMIUM_GRADIENT} />
                  <Icon
                    name={product.kind === 'subscription' ? PLAN_ICONS[product.tier] : ONE_TIME_ICONS[product.kind]}
                    size={46}
                    color="onPremium"
                  />
                </View>
              </View>
            </View>
          </View>
        </Entrance>
        <Text
          role="heading"
          aria-live="polite"
          variant={isCompact ? 'title' : 'display'}
          color="onHero"
          className="mt-3 text-center"
        >
          {t(`billing.success.${textName}.title`, { product: getProductName(productId) })}
        </Text>
        <Text color="onHeroMuted" className="text-center">
          {t(`billing.success.${textName}.message`)}
        </Text>
        {product.kind === 'subscription' && !isScheduled && (
          <View className="mt-3 self-stretch px-2">
            <PlanBenefits tier={product.tier} />
          </View>
        )}
      </View>
    </ScrollScreen>
  );
}
