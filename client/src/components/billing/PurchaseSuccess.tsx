import { PRODUCTS, type ProductId } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { getProductName } from '../../locales/productName';
import type { StoreFeature } from '../../navigation/routes';
import { findOutgoingSpark, sparkOutbox } from '../../services/sparks/sparkOutbox';
import { getRecipientName } from '../../services/sparks/sparkPresenter';
import { resubmitSpark } from '../../services/sparks/submitSpark';
import { paidSwitchSchema } from '../../stores/billing/purchaseStore';
import { Button, Entrance, HeroBackground, Screen, Text } from '../shared';
import { PlanBenefits } from './PlanBenefits';
import { PLAN_ICONS, PlanEmblem } from './PlanEmblem';
import { SwitchConfirmation } from './SwitchConfirmation';

const ONE_TIME_ICONS = { pack: 'flash', ultra: 'star' } as const;

interface PurchaseSuccessProps {
  productId: ProductId;
  isScheduled: boolean;
  /** The feature that opened the Store. */
  feature: StoreFeature | undefined;
  sparkRecipientId: string | undefined;
  onClose: () => void;
}

/** Confirms a purchase, and offers to resubmit the rejected Spark to `sparkRecipientId`. */
export function PurchaseSuccess({ productId, isScheduled, feature, sparkRecipientId, onClose }: PurchaseSuccessProps) {
  const { t } = useTranslation();
  const { isShort } = useWindowSize();
  const product = PRODUCTS[productId];
  const waitingSpark = sparkOutbox.useStore(({ entries }) => findOutgoingSpark(entries, sparkRecipientId)?.payload);
  const isUltraProduct = product.kind === 'ultra';
  const canFinishSpark = waitingSpark && !isScheduled && (waitingSpark.ultraMessage !== null) === isUltraProduct;
  const paidSwitch = paidSwitchSchema.safeParse(feature).data;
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
    <Screen footer={footer}>
      {/* The text scrolls inside the card, since the footer's light fade would smear across a dark card. */}
      <View className="mx-5 mb-5 flex-1 overflow-hidden rounded-card border border-onHero/10 bg-hero">
        <HeroBackground glowPosition={0.35} />
        <ScrollView tabIndex={0} contentContainerClassName="grow items-center justify-center gap-2 px-[18px] py-5">
          <Entrance effect="pop">
            <PlanEmblem
              icon={product.kind === 'subscription' ? PLAN_ICONS[product.tier] : ONE_TIME_ICONS[product.kind]}
              size={isShort ? 56 : 96}
              ringGap={isShort ? 8 : 16}
            />
          </Entrance>
          <Text
            role="heading"
            aria-live="polite"
            variant={isShort ? 'title' : 'display'}
            // The title of a one-time product starts with a figure, and the serif 1 reads as I.
            weight={product.kind === 'subscription' ? undefined : 'bold'}
            color="onHero"
            className="mt-3 text-center"
          >
            {t(`billing.success.${textName}.title`, { product: getProductName(productId) })}
          </Text>
          <Text color="onHeroMuted" className="text-center">
            {t(`billing.success.${textName}.message`)}
          </Text>
          {product.kind === 'subscription' && !isScheduled && (
            <View className="mt-3 gap-3 self-stretch">
              {paidSwitch !== undefined && <SwitchConfirmation paidSwitch={paidSwitch} />}
              <PlanBenefits tier={product.tier} />
            </View>
          )}
        </ScrollView>
      </View>
    </Screen>
  );
}
