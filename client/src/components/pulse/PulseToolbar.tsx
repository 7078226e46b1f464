import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePulseSettings } from '../../hooks/pulse/usePulse';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { Chip } from '../shared';
import { SparksLeftLabel } from '../sparks/SparksLeftLabel';
import { countActiveFilters } from './countActiveFilters';
import { FilterSheet } from './FilterSheet';

export function PulseToolbar() {
  const { t } = useTranslation();
  const settings = usePulseSettings();
  const { isNarrow } = useWindowSize();
  const [isEditing, setIsEditing] = useState(false);
  const count = countActiveFilters(settings);
  const chipProps = { role: 'button', size: 'small', onPress: () => setIsEditing(true) } as const;

  return (
    <View className="flex-row items-center gap-2 px-5 py-2">
      <View className="flex-1 flex-row flex-wrap gap-2">
        <Chip
          {...chipProps}
          isSelected
          icon="options-outline"
          label={count === 0 ? t('pulse.filters.title') : t('pulse.filters.titleWithCount', { count })}
        />
        <Chip
          {...chipProps}
          label={t(isNarrow ? 'pulse.ringLabel' : 'pulse.bandLimit', { band: settings.filters.maxBand })}
        />
      </View>
      <SparksLeftLabel />
      {isEditing && <FilterSheet initialSettings={settings} onClose={() => setIsEditing(false)} />}
    </View>
  );
}
