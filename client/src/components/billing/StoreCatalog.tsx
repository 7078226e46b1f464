import { FEATURE_TIERS, type PaidTier, type Tier } from '@nearlight/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTier } from '../../hooks/account/useSession';
import { useCheckout } from '../../hooks/billing/useCheckout';
import { useCurrentSubscription } from '../../hooks/billing/useCurrentSubscription';
import { useStoreProducts } from '../../hooks/billing/useStoreProducts';
import type { StoreFeature } from '../../navigation/routes';
import type { Billing } from '../../services/billing/Billing';
import { ErrorState, SegmentedControl } from '../shared';
import { PlanCard } from './PlanCard';
import { PlanComparison } from './PlanComparison';
import { SparkProducts } from './SparkProducts';
import { StoreAccountSection } from './StoreAccountSection';
import { StoreSkeleton } from './StoreSkeleton';

/** Returns the cheapest plan that adds `feature` to `currentTier`. */
function getInitialTier(feature: StoreFeature | undefined, currentTier: Tier): PaidTier {
  if (feature === undefined || feature === 'ultraSparks') return 'pro';
  if (feature === 'sparks') return currentTier === 'free' ? 'plus' : 'pro';
  return FEATURE_TIERS[feature];
}

/** Everything on sale. The section that provides `feature` comes first. */
export function StoreCatalog({ billing, feature }: { billing: Billing; feature?: StoreFeature }) {
  const { t } = useTranslation();
  const currentTier = useTier();
  const [tier, setTier] = useState(getInitialTier(feature, currentTier));
  const { products, reload } = useStoreProducts(billing);
  const currentSubscription = useCurrentSubscription();
  const checkout = useCheckout(billing);

  if (products === null) return <StoreSkeleton />;
  if (products.length === 0) {
    return (
      <ErrorState title={t('billing.unavailable.title')} message={t('billing.unavailable.message')} onRetry={reload} />
    );
  }

  const purchaseProps = { products, checkout };
  const packs = currentTier !== 'pro' && <SparkProducts kind="pack" {...purchaseProps} />;
  const ultraSparks = <SparkProducts kind="ultra" {...purchaseProps} />;

  return (
    <>
      {feature === 'sparks' && packs}
      {feature === 'ultraSparks' && ultraSparks}
      <SegmentedControl
        value={tier}
        onChange={setTier}
        options={(['plus', 'pro'] as const).map((value) => ({ value, label: t(`billing.tierNames.${value}`) }))}
      />
      <PlanCard
        tier={tier}
        feature={feature}
        store={billing.store}
        currentSubscription={currentSubscription}
        {...purchaseProps}
      />
      {feature !== 'sparks' && packs}
      {feature !== 'ultraSparks' && ultraSparks}
      <PlanComparison selectedTier={tier} />
      <StoreAccountSection billing={billing} currentSubscription={currentSubscription} />
    </>
  );
}
