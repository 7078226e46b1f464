import { DEFAULT_PULSE_FILTERS, DISTANCE_BANDS, intentionSchema, type PulseFilters } from '@nearlight/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { INTENTION_ICONS } from '../../constants/profileIcons';
import { useHasFeature } from '../../hooks/account/useSession';
import { openStore } from '../../navigation/openStore';
import { updatePulseFilters } from '../../stores/pulse/pulseStore';
import { toggleItem } from '../profile/toggleItem';
import { Button, Chip, Sheet } from '../shared';
import { AdvancedFilters, LockedFilters } from './AdvancedFilters';
import { countActiveFilters } from './countActiveFilters';
import { FilterSection } from './FilterSection';

interface FilterSheetProps {
  initialFilters: PulseFilters;
  onClose: () => void;
}

/** Edits a draft, so that one search runs when the user is done. */
export function FilterSheet({ initialFilters, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const hasAdvancedFilters = useHasFeature('advancedFilters');
  const [filters, setFilters] = useState(initialFilters);

  function changeFilters(changes: Partial<PulseFilters>) {
    setFilters((previousFilters) => ({ ...previousFilters, ...changes }));
  }

  function applyDraft() {
    updatePulseFilters(filters);
    onClose();
  }

  function unlockFilters() {
    applyDraft();
    openStore('advancedFilters');
  }

  const footer = (
    <View className="flex-row gap-3">
      <Button
        variant="secondary"
        label={t('pulse.filters.reset')}
        isDisabled={countActiveFilters(filters) === 0}
        onPress={() => setFilters(DEFAULT_PULSE_FILTERS)}
      />
      <Button label={t('pulse.filters.apply')} onPress={applyDraft} className="flex-1" />
    </View>
  );

  return (
    <Sheet isVisible onClose={onClose} title={t('pulse.filters.title')} footer={footer}>
      <FilterSection title={t('pulse.filters.distance')} role="radiogroup">
        {DISTANCE_BANDS.map((band) => (
          <Chip
            key={band}
            role="radio"
            size="small"
            label={t('pulse.ringLabel', { band })}
            isSelected={band === filters.maxBand}
            onPress={() => changeFilters({ maxBand: band })}
          />
        ))}
      </FilterSection>
      <FilterSection title={t('pulse.filters.intentions')}>
        {intentionSchema.options.map((intention) => (
          <Chip
            key={intention}
            size="small"
            icon={`${INTENTION_ICONS[intention]}-outline`}
            label={t(`profile.intentions.${intention}`)}
            isSelected={filters.intentions.includes(intention)}
            onPress={() => changeFilters({ intentions: toggleItem(filters.intentions, intention) })}
          />
        ))}
      </FilterSection>
      {hasAdvancedFilters ? (
        <AdvancedFilters filters={filters} onChange={changeFilters} />
      ) : (
        <LockedFilters onUnlock={unlockFilters} />
      )}
    </Sheet>
  );
}
