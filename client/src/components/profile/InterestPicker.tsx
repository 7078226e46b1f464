import { INTEREST_COUNT_LIMITS, INTEREST_GROUP_NAMES, INTEREST_GROUPS, type Interest } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { INTEREST_ICONS } from '../../constants/profileIcons';
import { showToast } from '../../core/toastStore';
import { Chip, SectionTitle } from '../shared';
import { toggleItem } from './toggleItem';

interface InterestPickerProps {
  interests: Interest[];
  onChange: (interests: Interest[]) => void;
}

export function InterestPicker({ interests, onChange }: InterestPickerProps) {
  const { t } = useTranslation();

  function toggleInterest(interest: Interest) {
    const nextInterests = toggleItem(interests, interest);
    if (nextInterests.length <= INTEREST_COUNT_LIMITS.maximum) onChange(nextInterests);
    else showToast(t('profile.fields.tooManyInterests', INTEREST_COUNT_LIMITS), { icon: 'information-circle' });
  }

  return (
    <View className="gap-5">
      {INTEREST_GROUP_NAMES.map((group) => (
        <View key={group} className="gap-2">
          <SectionTitle title={t(`profile.interestGroups.${group}`)} />
          <View className="flex-row flex-wrap gap-2">
            {INTEREST_GROUPS[group].map((interest) => {
              const isSelected = interests.includes(interest);
              return (
                <Chip
                  key={interest}
                  label={t(`profile.interests.${interest}`)}
                  icon={isSelected ? INTEREST_ICONS[interest] : `${INTEREST_ICONS[interest]}-outline`}
                  isSelected={isSelected}
                  onPress={() => toggleInterest(interest)}
                />
              );
            })}
          </View>
        </View>
      ))}
    </View>
  );
}
