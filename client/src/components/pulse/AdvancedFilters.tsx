import { AGE_FILTER_LIMITS, type PulseFilters } from '@nearlight/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '../../hooks/account/useSession';
import { LanguagePicker } from '../profile/LanguagePicker';
import { PLAN_ICONS } from '../billing/PlanEmblem';
import { toggleItem } from '../profile/toggleItem';
import { Button, Card, Chip, IconTile, RowGroup, SectionTitle, SwitchRow, Tag, Text } from '../shared';
import { FilterSection } from './FilterSection';
import { RangeSlider } from './RangeSlider';

const MATCH_THRESHOLDS = [0, 50, 70, 90];

interface FilterProps {
  filters: PulseFilters;
  onChange: (changes: Partial<PulseFilters>) => void;
}

/** A thumb at the end of the track sets no limit. */
function AgeFilter({ filters, onChange }: FilterProps) {
  const { t } = useTranslation();
  const { minimum, maximum } = AGE_FILTER_LIMITS;
  const range = { lower: filters.minAge ?? minimum, upper: filters.maxAge ?? maximum };

  return (
    <View>
      <View className="flex-row items-center justify-between">
        <SectionTitle title={t('pulse.filters.age')} />
        <Text variant="label" weight="bold" color="primary">
          {t(filters.maxAge === null ? 'pulse.filters.openAgeRange' : 'pulse.filters.ageRange', range)}
        </Text>
      </View>
      <RangeSlider
        minimum={minimum}
        maximum={maximum}
        range={range}
        labels={{ lower: t('pulse.filters.minAge'), upper: t('pulse.filters.maxAge') }}
        onChange={({ lower, upper }) =>
          onChange({ minAge: lower === minimum ? null : lower, maxAge: upper === maximum ? null : upper })
        }
      />
    </View>
  );
}

function LanguageFilter({ filters: { languages }, onChange }: FilterProps) {
  const { t } = useTranslation();
  const profile = useProfile();
  const [suggestedLanguages] = useState(() => [...new Set([...profile.languages, ...languages])]);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <FilterSection title={t('pulse.filters.languages')}>
      {isExpanded ? (
        <View className="flex-1">
          <LanguagePicker languages={languages} onChange={(newLanguages) => onChange({ languages: newLanguages })} />
        </View>
      ) : (
        <>
          {suggestedLanguages.map((language) => (
            <Chip
              key={language}
              size="small"
              label={t(`profile.languages.${language}`)}
              isSelected={languages.includes(language)}
              onPress={() => onChange({ languages: toggleItem(languages, language) })}
            />
          ))}
          <Chip
            role="button"
            size="small"
            icon="add"
            label={t('pulse.filters.moreLanguages')}
            onPress={() => setIsExpanded(true)}
          />
        </>
      )}
    </FilterSection>
  );
}

export function AdvancedFilters({ filters, onChange }: FilterProps) {
  const { t } = useTranslation();

  return (
    <>
      <AgeFilter filters={filters} onChange={onChange} />
      <FilterSection title={t('pulse.filters.minScore')} role="radiogroup">
        {MATCH_THRESHOLDS.map((score) => (
          <Chip
            key={score}
            role="radio"
            size="small"
            label={score === 0 ? t('pulse.filters.noLimit') : t('pulse.filters.scoreLimit', { score })}
            isSelected={score === filters.minMatch}
            onPress={() => onChange({ minMatch: score })}
          />
        ))}
      </FilterSection>
      <LanguageFilter filters={filters} onChange={onChange} />
      <RowGroup>
        <SwitchRow
          icon="shield-checkmark-outline"
          tone="info"
          title={t('pulse.filters.verifiedOnly')}
          value={filters.verifiedOnly}
          onValueChange={(verifiedOnly) => onChange({ verifiedOnly })}
        />
      </RowGroup>
    </>
  );
}

export function LockedFilters({ onUnlock }: { onUnlock: () => void }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={PLAN_ICONS.plus} tone="premium" size={40} />
        <Text variant="strong" className="flex-1">
          {t('pulse.filters.lockedTitle')}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {(['age', 'minScore', 'languages', 'verifiedOnly'] as const).map((filter) => (
          <Tag key={filter} icon="lock-closed" label={t(`pulse.filters.${filter}`)} />
        ))}
      </View>
      <Button size="small" variant="premiumSoft" isLocked label={t('pulse.filters.lockedAction')} onPress={onUnlock} />
    </Card>
  );
}
