import {
  DAILY_SPARK_ALLOWANCES,
  FEATURE_TIERS,
  GOLD_FRAME_MINIMUM_SCORE,
  includesTier,
  tierSchema,
  type PaidTier,
  type Tier,
} from '@nearlight/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { formatList } from '../../locales/format';
import { Card, Icon, SectionTitle, Text } from '../shared';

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

interface ComparisonRowProps {
  title: string;
  accessibilityLabel: string;
  selectedTier: PaidTier;
  renderCell: (tier: Tier) => ReactNode;
}

function ComparisonRow({ title, accessibilityLabel, selectedTier, renderCell }: ComparisonRowProps) {
  const { isNarrow } = useWindowSize();
  return (
    <View
      accessible
      role="group"
      aria-label={accessibilityLabel}
      className={`border-t border-border/60 ${isNarrow ? '' : 'flex-row'}`}
    >
      <Text variant="caption" className={isNarrow ? 'py-2 text-center' : 'flex-1 self-center py-2.5 pr-2'}>
        {title}
      </Text>
      <View className="flex-row">
        {TIERS.map((tier) => (
          <View
            key={tier}
            className={`items-center justify-center ${isNarrow ? 'mb-2 h-9 flex-1 rounded-input' : 'w-[52px]'} ${tier === selectedTier ? 'bg-premiumContainer' : ''}`}
          >
            {renderCell(tier)}
          </View>
        ))}
      </View>
    </View>
  );
}

/** Free, Plus and Pro side by side, with the column of `selectedTier` highlighted. */
export function PlanComparison({ selectedTier }: { selectedTier: PaidTier }) {
  const { t } = useTranslation();
  const { isNarrow } = useWindowSize();
  const getTierName = (tier: Tier) => t(`billing.tierNames.${tier}`);
  const getColor = (tier: Tier) => (tier === selectedTier ? 'onPremiumContainer' : 'text');
  const sparkAllowances = TIERS.map(
    (tier) => `${getTierName(tier)} ${DAILY_SPARK_ALLOWANCES[tier] ?? t('billing.comparison.unlimited')}`,
  );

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
      <Card>
        <View aria-hidden className="flex-row justify-end">
          {TIERS.map((tier) => (
            <View
              key={tier}
              className={`items-center py-2 ${isNarrow ? 'mb-2 flex-1 rounded-input' : 'w-[52px] rounded-t-input'} ${tier === selectedTier ? 'bg-premiumContainer' : ''}`}
            >
              <Text variant="caption" weight="bold" color={getColor(tier)}>
                {getTierName(tier)}
              </Text>
            </View>
          ))}
        </View>
        <ComparisonRow
          title={t('billing.comparison.dailySparks')}
          accessibilityLabel={`${t('billing.comparison.dailySparks')}: ${sparkAllowances.join(', ')}`}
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
              accessibilityLabel={`${title}: ${formatList(includingTiers.map(getTierName))}`}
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
        {!isNarrow && (
          <View className="flex-row justify-end">
            {TIERS.map((tier) => (
              <View
                key={tier}
                className={`h-2 w-[52px] rounded-b-input ${tier === selectedTier ? 'bg-premiumContainer' : ''}`}
              />
            ))}
          </View>
        )}
      </Card>
      <Text variant="footnote" color="textMuted">
        {t('billing.comparison.note')}
      </Text>
    </View>
  );
}
