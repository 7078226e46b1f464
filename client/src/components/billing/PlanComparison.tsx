import {
  DAILY_SPARK_ALLOWANCES,
  FEATURE_TIERS,
  GOLD_FRAME_MINIMUM_SCORE,
  includesTier,
  tierSchema,
  type PaidTier,
  type Tier,
} from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { formatList } from '../../locales/format';
import { Card, Icon, SectionTitle, Text } from '../shared';
import { ComparisonRow, TierCells } from './ComparisonRow';

const TIERS = tierSchema.options;
const FEATURES = [
  'advancedFilters',
  'profileColour',
  'goldFrame',
  'invisible',
  'appearOffline',
  'verifiedOnlySparks',
  'voiceMessages',
  'readReceipts',
  'lastingImages',
] as const;

/** Free, Plus and Pro side by side, with the column of `selectedTier` highlighted. */
export function PlanComparison({ selectedTier }: { selectedTier: PaidTier }) {
  const { t } = useTranslation();
  const { isNarrow } = useWindowSize();
  const getTierName = (tier: Tier) => t(`billing.tierNames.${tier}`);
  const getColor = (tier: Tier) => (tier === selectedTier ? 'onPremiumContainer' : 'text');
  const sparkAllowances = TIERS.map(
    (tier) => `${getTierName(tier)} ${DAILY_SPARK_ALLOWANCES[tier] ?? t('billing.comparison.unlimited')}`,
  );

  function renderTierName(tier: Tier) {
    return (
      <Text variant="caption" weight="bold" color={getColor(tier)}>
        {getTierName(tier)}
      </Text>
    );
  }

  function renderAllowance(tier: Tier) {
    const sparkCount = DAILY_SPARK_ALLOWANCES[tier];
    if (sparkCount === null) return <Icon name="infinite" size={20} color={getColor(tier)} />;
    return (
      <Text variant="label" weight="bold" color={getColor(tier)}>
        {sparkCount}
      </Text>
    );
  }

  return (
    <View className="gap-2">
      <SectionTitle title={t('billing.comparison.title')} />
      <Card className={isNarrow ? 'gap-4' : ''}>
        {!isNarrow && (
          <View aria-hidden>
            <TierCells
              selectedTier={selectedTier}
              className="w-[52px] rounded-t-input py-2"
              renderCell={renderTierName}
            />
          </View>
        )}
        <ComparisonRow
          title={t('billing.comparison.dailySparks')}
          summary={sparkAllowances.join(', ')}
          selectedTier={selectedTier}
          renderCell={renderAllowance}
        />
        {FEATURES.map((feature) => {
          const title = t(`billing.comparison.features.${feature}`, { score: GOLD_FRAME_MINIMUM_SCORE });
          const includingTiers = TIERS.filter((tier) => includesTier(tier, FEATURE_TIERS[feature]));
          return (
            <ComparisonRow
              key={feature}
              title={title}
              summary={formatList(includingTiers.map(getTierName))}
              selectedTier={selectedTier}
              renderCell={(tier) =>
                includingTiers.includes(tier) ? (
                  <Icon name="checkmark" size={19} color={getColor(tier)} />
                ) : (
                  <Icon name="remove" size={14} color="borderStrong" />
                )
              }
            />
          );
        })}
        {!isNarrow && <TierCells selectedTier={selectedTier} className="h-2 w-[52px] rounded-b-input" />}
      </Card>
      <Text variant="footnote" color="textMuted">
        {t('billing.comparison.note')}
      </Text>
    </View>
  );
}
