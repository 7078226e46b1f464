import { getSharedIds, type Interest } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '../../hooks/account/useSession';
import { Tag } from './Tag';

interface TopInterestsProps {
  interests: Interest[];
  count?: number;
  className?: string;
}

/** A few of a user's interests. Those that the viewer shares come first and are highlighted. */
export function TopInterests({ interests, count = 3, className = '' }: TopInterestsProps) {
  const { t } = useTranslation();
  const sharedInterests = getSharedIds(interests, useProfile().interests);
  const topInterests = [...new Set([...sharedInterests, ...interests])].slice(0, count);

  return (
    <View className={`flex-row flex-wrap gap-1.5 ${className}`}>
      {topInterests.map((interest) => (
        <Tag
          key={interest}
          label={t(`profile.interests.${interest}`)}
          tone={sharedInterests.includes(interest) ? 'primary' : 'neutral'}
        />
      ))}
    </View>
  );
}
