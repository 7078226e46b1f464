import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { PurchaseProgressBanner } from '../../components/billing/PurchaseProgressBanner';
import { PurchaseSuccess } from '../../components/billing/PurchaseSuccess';
import { StoreCatalog } from '../../components/billing/StoreCatalog';
import { WaitingSparkBanner } from '../../components/billing/WaitingSparkBanner';
import { EmptyState, IconButton, LargeHeader, ScrollScreen } from '../../components/shared';
import type { ScreenProps } from '../../navigation/routes';
import { startStoreVisit } from '../../services/billing/storeVisit';
import { getServices } from '../../services/services';
import { usePurchaseStore } from '../../stores/billing/purchaseStore';

export function StoreScreen({ navigation, route }: ScreenProps<'Store'>) {
  const { t } = useTranslation();
  const { feature, sparkRecipientId } = route.params;
  const { billing } = getServices();
  const progress = usePurchaseStore((state) => state.progress);

  useEffect(() => startStoreVisit(feature), [feature]);

  if (progress.status === 'granted' || progress.status === 'scheduled') {
    return (
      <PurchaseSuccess
        productId={progress.productId}
        isScheduled={progress.status === 'scheduled'}
        feature={feature}
        sparkRecipientId={sparkRecipientId}
        onClose={navigation.goBack}
      />
    );
  }

  const closeButton = <IconButton icon="close" label={t('shared.close')} onPress={navigation.goBack} />;
  return (
    <ScrollScreen
      contentClassName="gap-3 px-5"
      header={
        <>
          <LargeHeader title={t('billing.title')} actions={closeButton} />
          <PurchaseProgressBanner />
        </>
      }
    >
      {sparkRecipientId !== undefined && (
        <WaitingSparkBanner recipientId={sparkRecipientId} isUltra={feature === 'ultraSparks'} />
      )}
      {billing === null ? (
        <EmptyState
          illustration="locked"
          title={t('billing.unsupported.title')}
          message={t('billing.unsupported.message')}
          action={{ label: t('billing.unsupported.action'), onPress: navigation.goBack }}
        />
      ) : (
        <StoreCatalog billing={billing} feature={feature} />
      )}
    </ScrollScreen>
  );
}
