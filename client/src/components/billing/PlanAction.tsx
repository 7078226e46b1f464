import { getProductTier, type Purchase, type StoreName } from '@nearlight/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTier } from '../../hooks/account/useSession';
import type { Checkout } from '../../hooks/billing/useCheckout';
import { formatDate } from '../../locales/format';
import { openSubscriptionSettings } from '../../services/billing/openSubscriptionSettings';
import { Button, Text, type ButtonProps } from '../shared';
import { DowngradeSheet } from './DowngradeSheet';
import type { PlanOffer } from './planOffers';

interface PlanActionProps {
  offer: PlanOffer;
  store: StoreName;
  currentSubscription: Purchase | undefined;
  checkout: Checkout;
}

/** The button for the selected plan and term, and the line that says what it commits to. */
export function PlanAction({ offer, store, currentSubscription, checkout }: PlanActionProps) {
  const { t } = useTranslation();
  const { productId, monthCount, displayPrice } = offer;
  const tier = getProductTier(productId);
  const tierName = t(`billing.tierNames.${tier}`);
  const isDowngrade = useTier() === 'pro' && tier === 'plus';
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // One store cannot replace the other's subscription, so the user would pay for both.
  const otherStore = currentSubscription?.store === store ? undefined : currentSubscription?.store;
  const nextProductId = currentSubscription?.willRenew ? currentSubscription.nextProductId : null;
  const isBusy = checkout.busyProductId === productId;
  const isPending = checkout.isPending(productId) && !isBusy;

  function getButtonProps(): ButtonProps {
    const purchaseProps = {
      variant: 'premium',
      isLoading: isBusy,
      isDisabled: otherStore !== undefined || isPending || (checkout.busyProductId !== null && !isBusy),
      onPress: () => (isDowngrade ? setIsSheetVisible(true) : checkout.startPurchase(productId)),
    } as const;
    const statusProps = { ...purchaseProps, variant: 'success', isDisabled: true } as const;

    if (productId === nextProductId) {
      const date = formatDate(currentSubscription?.expiresAt ?? 0);
      return { ...statusProps, icon: 'calendar-outline', label: t('billing.startsOn', { date }) };
    }
    if (productId !== currentSubscription?.productId) {
      return {
        ...purchaseProps,
        label: t(`billing.subscribe.months${monthCount}`, { tier: tierName, price: displayPrice }),
      };
    }
    if (nextProductId !== null) return { ...purchaseProps, label: t('billing.keepPlan') };
    if (currentSubscription.willRenew) return { ...statusProps, icon: 'checkmark', label: t('billing.currentPlan') };
    return {
      variant: 'premium',
      icon: 'open-outline',
      label: t('billing.resumeRenewal'),
      onPress: () => openSubscriptionSettings(currentSubscription.store),
    };
  }

  function getNote(): string {
    if (otherStore !== undefined) return t('billing.otherStoreNote', { store: t(`billing.storeNames.${otherStore}`) });
    return t(isPending ? 'billing.pendingNote' : 'billing.renewalNote');
  }

  function confirmDowngrade() {
    setIsSheetVisible(false);
    checkout.startPurchase(productId);
  }

  return (
    <>
      <Button {...getButtonProps()} />
      <Text variant="footnote" color="onHeroMuted" className="text-center">
        {getNote()}
      </Text>
      <DowngradeSheet
        isVisible={isSheetVisible}
        onConfirm={confirmDowngrade}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
