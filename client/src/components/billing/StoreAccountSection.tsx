import { ApiError, type Purchase } from '@nearlight/common';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorText } from '../../core/errorText';
import { showToast } from '../../core/toastStore';
import { useTier } from '../../hooks/account/useSession';
import { useAction } from '../../hooks/shared/useAction';
import type { Billing } from '../../services/billing/Billing';
import { openSubscriptionSettings } from '../../services/billing/openSubscriptionSettings';
import { restorePurchases } from '../../services/billing/purchaseFlow';
import { Button, FieldError, Icon, ListRow, RowGroup, Tag, Text } from '../shared';
import { PlanRow } from './PlanRow';

interface StoreAccountSectionProps {
  billing: Billing;
  currentSubscription: Purchase | undefined;
}

/** The current plan, Restore purchases, and the renewal terms that both stores require. */
export function StoreAccountSection({ billing, currentSubscription }: StoreAccountSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSubscribed = useTier() !== 'free';
  const restoration = useAction(async () => {
    const isRestored = await restorePurchases(billing);
    showToast(t(isRestored ? 'billing.restore.done' : 'billing.restore.empty'), { icon: 'refresh' });
  });
  const { error } = restoration;

  return (
    <>
      <RowGroup title={t('billing.sections.account')}>
        <PlanRow trailing={currentSubscription?.isTest ? <Tag label={t('billing.testPurchase')} /> : null} />
        {isSubscribed && (
          <ListRow
            icon="card-outline"
            title={t('billing.manage')}
            trailing={<Icon name="open-outline" size={18} color="borderStrong" />}
            onPress={() => openSubscriptionSettings(currentSubscription?.store ?? billing.store)}
          />
        )}
        <ListRow
          icon="refresh"
          title={t('billing.restore.action')}
          trailing={null}
          isLoading={restoration.isPending}
          onPress={restoration.run}
        />
      </RowGroup>
      {error !== null && (
        <FieldError message={error instanceof ApiError ? getErrorText(error) : t('billing.unavailable.message')} />
      )}
      <Text variant="footnote" color="textMuted" className="mt-1">
        {t('billing.renewalTerms', { store: t(`billing.storeNames.${billing.store}`) })}
      </Text>
      <View className="flex-row flex-wrap justify-center">
        {(['terms', 'privacy'] as const).map((name) => (
          <Button
            key={name}
            label={t(`billing.legal.${name}`)}
            size="small"
            variant="ghost"
            onPress={() => navigation.navigate('Legal', { name })}
          />
        ))}
      </View>
    </>
  );
}
