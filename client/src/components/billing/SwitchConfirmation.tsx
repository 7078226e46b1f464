import { useTranslation } from 'react-i18next';
import { usePaidSetting } from '../../hooks/billing/usePaidSetting';
import type { PaidSwitch } from '../../stores/billing/purchaseStore';
import { Banner } from '../shared';

/** Says that `paidSwitch` is on, once the server has stored it. */
export function SwitchConfirmation({ paidSwitch }: { paidSwitch: PaidSwitch }) {
  const { t } = useTranslation();
  const isOn = usePaidSetting(paidSwitch).value;
  return isOn ? <Banner icon="checkmark-circle" title={t(`billing.success.switches.${paidSwitch}`)} /> : null;
}
