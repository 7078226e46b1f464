import { DAILY_SPARK_ALLOWANCES, getEffectiveTier } from '@nearlight/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlan, useUser } from '../../hooks/account/useSession';
import { formatDate } from '../../locales/format';
import { ListRow } from '../shared';
import { PLAN_ICONS } from './PlanEmblem';

/** The current plan, with the date on which it renews, changes or ends. */
export function PlanRow({ onPress, trailing }: { onPress?: () => void; trailing?: ReactNode }) {
  const { t } = useTranslation();
  const { tier, tierExpiresAt, tierWillRenew } = usePlan();
  const user = useUser();

  function getSubtitle(): string {
    if (tierExpiresAt === null) return t('billing.freeSummary', { sparkCount: DAILY_SPARK_ALLOWANCES.free });
    const date = formatDate(tierExpiresAt);
    if (tierWillRenew) return t('billing.renewsOn', { date });
    const nextTier = getEffectiveTier(user, tierExpiresAt);
    if (nextTier === 'free') return t('billing.endsOn', { date });
    return t('billing.changesOn', { date, tier: t(`billing.tierNames.${nextTier}`) });
  }

  return (
    <ListRow
      icon={tier === 'free' ? 'diamond-outline' : PLAN_ICONS[tier]}
      tone="premium"
      title={t(`billing.planNames.${tier}`)}
      subtitle={getSubtitle()}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
