import type { PaidTier, ProductId, Purchase, StoreName } from '@nearlight/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlan } from '../../hooks/account/useSession';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import type { StoreFeature } from '../../navigation/routes';
import type { StoreProduct } from '../../services/billing/Billing';
import { openSubscriptionSettings } from '../../services/billing/openSubscriptionSettings';
import { Button, HeroBackground, Icon, Text, type ButtonProps } from '../shared';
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
  const { isNarrow } = useWindowSize();
  const { tierWillRenew } = usePlan();
  const [selectedMonthCount, setMonthCount] = useState<number>();
  const offers = getPlanOffers(products, tier);
  const currentOffer = offers.find(({ productId }) => productId === currentSubscription?.productId);
  const monthCount = selectedMonthCount ?? currentOffer?.monthCount ?? 12;
  const offer = offers.find((candidate) => candidate.monthCount === monthCount) ?? offers[0];
  // One store cannot replace the other's subscription, so the user would pay for both.
  const otherStore = currentSubscription?.store === store ? undefined : currentSubscription?.store;

  function getBadge({ productId, monthCount, savingPercent }: PlanOffer): string | null {
    if (productId === currentSubscription?.productId) return t('billing.currentBadge');
    return monthCount === 12 && savingPercent > 0 ? t('billing.saving', { percent: savingPercent }) : null;
  }

  function getButtonProps({ productId, monthCount, displayPrice }: PlanOffer): ButtonProps {
    if (productId !== currentSubscription?.productId) {
      return {
        label: t(`billing.subscribe.months${monthCount}`, {
          tier: t(`billing.tierNames.${tier}`),
          price: displayPrice,
        }),
        variant: 'premium',
        isLoading: busyProductId === productId,
        isDisabled: otherStore !== undefined || (busyProductId ?? productId) !== productId,
        onPress: () => onPurchase(productId),
      };
    }
    const onPress = () => openSubscriptionSettings(currentSubscription.store);
    return tierWillRenew
      ? { label: t('billing.currentPlan'), variant: 'success', icon: 'checkmark', isDisabled: true, onPress }
      : { label: t('billing.resumeRenewal'), variant: 'premium', icon: 'open-outline', onPress };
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
          <Button {...getButtonProps(offer)} />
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
