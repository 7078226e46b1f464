import type { PaidTier, Purchase, StoreName } from '@nearlight/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Checkout } from '../../hooks/billing/useCheckout';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import type { StoreFeature } from '../../navigation/routes';
import type { StoreProduct } from '../../services/billing/Billing';
import { HeroBackground, Text } from '../shared';
import { PlanAction } from './PlanAction';
import { PlanBenefits } from './PlanBenefits';
import { PLAN_ICONS, PlanEmblem } from './PlanEmblem';
import { getPlanOffers, type PlanOffer } from './planOffers';
import { TermOption } from './TermOption';

interface PlanCardProps {
  tier: PaidTier;
  feature?: StoreFeature;
  products: StoreProduct[];
  store: StoreName;
  currentSubscription: Purchase | undefined;
  checkout: Checkout;
}

export function PlanCard({ tier, feature, products, store, currentSubscription, checkout }: PlanCardProps) {
  const { t } = useTranslation();
  const { isNarrow } = useWindowSize();
  const [selectedMonthCount, setMonthCount] = useState<number>();
  const offers = getPlanOffers(products, tier);
  const currentOffer = offers.find(({ productId }) => productId === currentSubscription?.productId);
  const nextOffer = offers.find(({ productId }) => productId === currentSubscription?.nextProductId);
  const monthCount = selectedMonthCount ?? (currentOffer ?? nextOffer)?.monthCount ?? 12;
  const offer = offers.find((candidate) => candidate.monthCount === monthCount) ?? offers[0];

  function getBadge(candidate: PlanOffer): string | null {
    if (candidate === currentOffer) return t('billing.currentBadge');
    const { monthCount, savingPercent } = candidate;
    return monthCount === 12 && savingPercent > 0 ? t('billing.saving', { percent: savingPercent }) : null;
  }

  return (
    <View className="gap-3 overflow-hidden rounded-card border border-onHero/10 bg-hero p-[18px]">
      <HeroBackground glowPosition={0.3} />
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="title" color="onHero">
            {t(`billing.planNames.${tier}`)}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {t(`billing.taglines.${tier}`)}
          </Text>
        </View>
        {!isNarrow && (
          <View className="-my-8 -mr-8">
            <PlanEmblem icon={PLAN_ICONS[tier]} size={52} ringGap={15} />
          </View>
        )}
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
          <PlanAction offer={offer} store={store} currentSubscription={currentSubscription} checkout={checkout} />
        </>
      )}
    </View>
  );
}
