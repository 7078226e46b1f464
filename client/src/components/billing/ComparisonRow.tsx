import { tierSchema, type PaidTier, type Tier } from '@nearlight/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { Text } from '../shared';

interface TierCellsProps {
  selectedTier: PaidTier;
  className: string;
  renderCell?: (tier: Tier) => ReactNode;
}

/** One cell for each tier, with that of `selectedTier` highlighted. */
export function TierCells({ selectedTier, className, renderCell }: TierCellsProps) {
  return (
    <View className="flex-row justify-end">
      {tierSchema.options.map((tier) => (
        <View
          key={tier}
          className={`items-center justify-center ${className} ${tier === selectedTier ? 'bg-premiumContainer' : ''}`}
        >
          {renderCell?.(tier)}
        </View>
      ))}
    </View>
  );
}

interface ComparisonRowProps {
  title: string;
  /** What a screen reader says in place of the cells. */
  summary: string;
  selectedTier: PaidTier;
  renderCell: (tier: Tier) => ReactNode;
}

/** On a narrow screen the cells move below the title, and each names its tier. */
export function ComparisonRow({ title, summary, selectedTier, renderCell }: ComparisonRowProps) {
  const { t } = useTranslation();
  const { isNarrow } = useWindowSize();

  function renderNamedCell(tier: Tier) {
    return (
      <>
        <Text variant="footnote" color={tier === selectedTier ? 'onPremiumContainer' : 'textMuted'}>
          {t(`billing.tierNames.${tier}`)}
        </Text>
        {renderCell(tier)}
      </>
    );
  }

  return (
    <View
      accessible
      role="group"
      aria-label={`${title}: ${summary}`}
      className={isNarrow ? 'gap-1.5' : 'flex-row border-t border-border/60'}
    >
      <Text
        variant="caption"
        weight={isNarrow ? 'semibold' : 'medium'}
        className={isNarrow ? '' : 'flex-1 self-center py-2.5 pr-2'}
      >
        {title}
      </Text>
      <TierCells
        selectedTier={selectedTier}
        className={isNarrow ? 'min-h-9 flex-1 flex-row flex-wrap content-center gap-x-1.5 rounded-input' : 'w-[52px]'}
        renderCell={isNarrow ? renderNamedCell : renderCell}
      />
    </View>
  );
}
