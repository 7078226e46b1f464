import { DAILY_SPARK_ALLOWANCES } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlan } from '../../hooks/account/useSession';
import { usePaidSetting } from '../../hooks/billing/usePaidSetting';
import { formatDate } from '../../locales/format';
import { Banner, ConfirmSheet, Icon, Text } from '../shared';
import { PLAN_BENEFITS } from './PlanBenefits';

const ENDING_BENEFITS = PLAN_BENEFITS.pro.filter(({ name }) => name !== 'everythingInPlus');

interface DowngradeSheetProps {
  isVisible: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Tells a Pro user what a change to Plus ends, and when. */
export function DowngradeSheet({ isVisible, onConfirm, onClose }: DowngradeSheetProps) {
  const { t } = useTranslation();
  const date = formatDate(usePlan().tierExpiresAt ?? 0);
  const isInvisible = usePaidSetting('invisible').value;

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('billing.downgrade.title')}
      message={t('billing.downgrade.message', { date, sparkCount: DAILY_SPARK_ALLOWANCES.plus })}
      confirmLabel={t('billing.downgrade.confirm')}
      cancelLabel={t('billing.downgrade.cancel')}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {isInvisible && (
        <Banner
          variant="locked"
          icon="eye-outline"
          title={t('billing.downgrade.invisibleTitle')}
          message={t('billing.downgrade.invisibleMessage', { date })}
        />
      )}
      <View className="gap-2 rounded-button bg-surfaceMuted p-3.5">
        <Text variant="overline" color="textMuted">
          {t('billing.downgrade.endingTitle')}
        </Text>
        {ENDING_BENEFITS.map(({ name, icon }) => (
          <View key={name} className="flex-row items-center gap-2.5">
            <Icon name={icon} size={18} color="textMuted" />
            <Text variant="label" weight="medium" className="flex-1">
              {t(`billing.benefits.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </ConfirmSheet>
  );
}
