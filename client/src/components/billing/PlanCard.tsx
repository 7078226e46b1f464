import type { PaidTier, ProductId, Purchase, StoreName } from '@nearlight/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { StoreFeature } from '../../navigation/openStore';
import type { StoreProduct } from '../../services/billing/Billing';
import { Button, HeroBackground, Icon, Text } from '../shared';
import { PlanBenefits } from './PlanBenefits';
import { getPlanOffers, type PlanOffer } from './planOffers';
import { TermOption } from './TermOption';

export const PLAN_ICONS = { plus: 'sparkles', pro: 'diamond' } as const;

interface PlanCardProps {
  tier: PaidTier;
  feature?: StoreFeature;
  products: StoreProduct[];
  store: StoreName;
  currentSubscription: Purchase | undefined;
  /** The product that is being bought or synced. */
  busyProductId: ProductId | null;
  onPurchase: (productId: ProductId) => void;
}

export function PlanCard({
  tier,
  feature,
  products,
  store,
  currentSubscription,
  busyProductId,
  onPurchase,
}: PlanCardProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const [monthCount, setMonthCount] = useState(12);
  const offers = getPlanOffers(products, tier);
  const offer = offers.find((candidate) => candidate.monthCount === monthCount) ?? offers[0];
  const isCurrent = offer?.productId === currentSubscription?.productId;
  // One store cannot replace the other's subscription, so the user would pay for both.
  const otherStore = currentSubscription?.store === store ? undefined : currentSubscription?.store;

  function getBadge({ productId, monthCount, savingPercent }: PlanOffer): string | null {
    if (productId === currentSubscription?.productId) return t('billing.currentBadge');
    return monthCount === 12 && savingPercent > 0 ? t('billing.saving', { percent: savingPercent }) : null;
  }

  return (
    <View className="gap-3 overflow-hidden rounded-card border border-onHero/10 bg-hero p-[18px]">
      <HeroBackground glowPosition={0.35} />
      <View className="flex-row items-center gap-2.5">
        <Icon name={PLAN_ICONS[tier]} size={22} color="heroPremium" />
        <Text role="heading" variant="heading" color="onHero" className="flex-1">
          {t(`billing.planNames.${tier}`)}
        </Text>
      </View>
      <PlanBenefits tier={tier} feature={feature} />
      {offer !== undefined && (
        <>
          <View role="radiogroup" className={`mt-2 ${isNarrow ? 'gap-3' : 'flex-row flex-wrap gap-x-1.5 gap-y-4'}`}>
            {offers.map((candidate) => (
              <TermOption
                key={candidate.productId}
                offer={candidate}
                isSelected={candidate === offer}
                badge={getBadge(candidate)}
                isRow={isNarrow}
                onSelect={() => setMonthCount(candidate.monthCount)}
              />
            ))}
          </View>
          <Button
            label={
              isCurrent
                ? t('billing.currentPlan')
                : t(`billing.subscribe.months${offer.monthCount}`, {
                    tier: t(`billing.tierNames.${tier}`),
                    price: offer.displayPrice,
                  })
            }
            variant={isCurrent ? 'success' : 'premium'}
            icon={isCurrent ? 'checkmark' : undefined}
            isLoading={busyProductId === offer.productId}
            isDisabled={isCurrent || otherStore !== undefined || (busyProductId ?? offer.productId) !== offer.productId}
            onPress={() => onPurchase(offer.productId)}
          />
          <Text variant="footnote" color="onHeroMuted" className="text-center">
            {otherStore === undefined
              ? t('billing.renewalNote')
              : t('billing.otherStoreNote', { store: t(`billing.storeNames.${otherStore}`) })}
          </Text>
        </>
      )}
    </View>
  );
}
