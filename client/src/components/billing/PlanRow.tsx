import { DAILY_SPARK_ALLOWANCES } from '@nearlight/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlan } from '../../hooks/account/useSession';
import { formatDate } from '../../locales/format';
import { ListRow } from '../shared';
import { PLAN_ICONS } from './PlanCard';

/** The current plan, with the date on which it renews or ends. */
export function PlanRow({ onPress, trailing }: { onPress?: () => void; trailing?: ReactNode }) {
  const { t } = useTranslation();
  const { tier, tierExpiresAt, tierWillRenew } = usePlan();
  const subtitle =
    tier === 'free' || tierExpiresAt === null
      ? t('billing.freeSummary', { sparkCount: DAILY_SPARK_ALLOWANCES.free })
      : t(tierWillRenew ? 'billing.renewsOn' : 'billing.endsOn', { date: formatDate(tierExpiresAt) });

  return (
    <ListRow
      icon={tier === 'free' ? 'diamond-outline' : PLAN_ICONS[tier]}
      tone="premium"
      title={t(`billing.planNames.${tier}`)}
      subtitle={subtitle}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
