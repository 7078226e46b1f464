import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatList } from '../../locales/format';
import { getProductName } from '../../locales/productName';
import { purchaseOutbox } from '../../services/billing/purchaseSync';
import { usePurchaseStore } from '../../stores/billing/purchaseStore';
import { Banner } from '../shared';

/** Shows a purchase that has not been granted: unsynced, delayed, cancelled or failed. */
export function PurchaseProgressBanner() {
  const { t } = useTranslation();
  const progress = usePurchaseStore((state) => state.progress);
  const delayedPurchases = usePurchaseStore((state) => state.delayedPurchases);
  const unsyncedEntry = purchaseOutbox.useStore(({ entries }) => entries.find((entry) => entry.failedAttemptCount > 0));

  function renderProgress() {
    switch (progress.status) {
      case 'syncing':
        return unsyncedEntry ? null : <Banner icon="sync-outline" title={t('billing.progress.syncingTitle')} />;
      case 'cancelled':
        return (
          <Banner
            variant="offline"
            icon="close-circle-outline"
            title={t('billing.progress.cancelledTitle')}
            message={t('billing.progress.cancelledMessage')}
          />
        );
      case 'failed':
        return <Banner variant="error" title={t('billing.progress.failedTitle')} message={progress.message} />;
      default:
        return null;
    }
  }

  const progressBanner = renderProgress();
  if (unsyncedEntry === undefined && delayedPurchases.length === 0 && progressBanner === null) return null;

  return (
    <View className="gap-2 px-5 pb-2">
      {unsyncedEntry && (
        <Banner
          variant="offline"
          icon="time-outline"
          title={t('billing.progress.pendingTitle')}
          message={t('billing.progress.pendingMessage', {
            product: getProductName(unsyncedEntry.payload.transaction.productId),
          })}
          action={{ label: t('billing.progress.retry'), onPress: () => purchaseOutbox.retry(unsyncedEntry.id) }}
        />
      )}
      {delayedPurchases.length > 0 && (
        <Banner
          icon="hourglass-outline"
          title={t('billing.progress.delayedTitle')}
          message={t('billing.progress.delayedMessage', {
            product: formatList(delayedPurchases.map(({ productId }) => getProductName(productId))),
          })}
        />
      )}
      {progressBanner}
    </View>
  );
}
