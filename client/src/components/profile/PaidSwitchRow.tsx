import { FEATURE_TIERS, type PaidFeature } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { usePaidSetting } from '../../hooks/billing/usePaidSetting';
import { ListRow, SwitchRow, Tag } from '../shared';

const ICONS = {
  invisible: 'eye-off-outline',
  appearOffline: 'moon-outline',
  verifiedOnlySparks: 'shield-checkmark-outline',
} as const;

/** Names the plan that unlocks a feature. */
export function TierTag({ feature }: { feature: PaidFeature }) {
  const { t } = useTranslation();
  return <Tag tone="premium" icon="lock-closed" label={t(`billing.tierNames.${FEATURE_TIERS[feature]}`)} />;
}

/** A switch for a subscriber, and otherwise a row that opens the Store on the feature. */
export function PaidSwitchRow({ setting }: { setting: keyof typeof ICONS }) {
  const { t } = useTranslation();
  const { value, pendingChange, isLocked, setValue } = usePaidSetting(setting);
  const content = {
    icon: ICONS[setting],
    title: t(`pulse.settings.${setting}.title`),
    subtitle: t(`pulse.settings.${setting}.subtitle`),
  };

  if (isLocked) {
    return (
      <ListRow {...content} indicator={<TierTag feature={setting} />} trailing={null} onPress={() => setValue(true)} />
    );
  }
  return (
    <SwitchRow
      {...content}
      value={pendingChange?.value ?? value}
      isDisabled={pendingChange !== null}
      onValueChange={setValue}
    />
  );
}
