import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePaidSetting } from '../../hooks/billing/usePaidSetting';
import { useIsOwnProfileHidden } from '../../hooks/chat/useIsOwnProfileHidden';
import { usePulseFilters } from '../../hooks/pulse/usePulse';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { Chip, FontScaleLimit, SheetPresence } from '../shared';
import { SparksLeftLabel } from '../sparks/SparksLeftLabel';
import { countActiveFilters } from './countActiveFilters';
import { FilterSheet } from './FilterSheet';

function VisibilityChip({ hasIcon }: { hasIcon: boolean }) {
  const { t } = useTranslation();
  const { value: isInvisible, isLocked, setValue } = usePaidSetting('invisible');
  const icon = isInvisible ? 'eye-off' : 'eye-outline';
  const stateKey = isInvisible ? 'on' : 'off';

  return (
    <Chip
      role="button"
      size="small"
      icon={hasIcon ? icon : undefined}
      label={t(`pulse.invisible.${stateKey}.label`)}
      accessibilityLabel={t(`pulse.invisible.${stateKey}.action`)}
      isSelected={isInvisible}
      isLocked={isLocked}
      onPress={() => setValue(!isInvisible)}
    />
  );
}

export function PulseToolbar() {
  const { t } = useTranslation();
  const filters = usePulseFilters();
  const { isNarrow } = useWindowSize();
  const isOwnProfileHidden = useIsOwnProfileHidden();
  const [isEditing, setIsEditing] = useState(false);
  const count = countActiveFilters(filters);

  return (
    <View className="min-h-[60px] flex-row items-center gap-2 bg-background px-5 py-2">
      <FontScaleLimit>
        <View className="flex-1 flex-row flex-wrap gap-2">
          <Chip
            role="button"
            size="small"
            icon={isNarrow ? undefined : 'options-outline'}
            label={count === 0 ? t('pulse.filters.title') : t('pulse.filters.titleWithCount', { count })}
            isSelected={count > 0}
            onPress={() => setIsEditing(true)}
          />
          {!isOwnProfileHidden && <VisibilityChip hasIcon={!isNarrow} />}
        </View>
        <SparksLeftLabel />
      </FontScaleLimit>
      <SheetPresence>
        {isEditing && <FilterSheet initialFilters={filters} onClose={() => setIsEditing(false)} />}
      </SheetPresence>
    </View>
  );
}
