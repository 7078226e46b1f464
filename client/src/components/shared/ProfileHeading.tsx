import { countCharacters } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { Avatar, type AvatarUser } from './Avatar';
import { useTopInset } from './insets';
import { Text } from './Text';
import { VerifiedBadge } from './VerifiedBadge';

/** A longer name is set in smaller type. */
const MAX_DISPLAY_SIZE_LENGTH = 12;

/** A short phone gets a lower cover and a smaller avatar, which leaves room for the user's words. */
export function useProfileHeaderSize(): { coverHeight: number; avatarSize: number } {
  const topInset = useTopInset();
  return useIsCompactWindow()
    ? { coverHeight: topInset + 64, avatarSize: 76 }
    : { coverHeight: topInset + 112, avatarSize: 104 };
}

interface ProfileHeadingProps {
  user: AvatarUser;
  age: number | null;
  isVerified: boolean;
  isOnline?: boolean;
  isGold?: boolean;
}

/** The avatar, which overlaps the cover above it, with the name and age. */
export function ProfileHeading({ user, age, isVerified, isOnline = false, isGold = false }: ProfileHeadingProps) {
  const { t } = useTranslation();
  const { avatarSize } = useProfileHeaderSize();

  return (
    <View className="max-w-full items-center gap-1" style={{ marginTop: -avatarSize / 2 - 4 }}>
      <View
        accessible={isOnline}
        role={isOnline ? 'img' : undefined}
        aria-label={isOnline ? t('sparks.profile.online') : undefined}
      >
        <Avatar user={user} size={avatarSize} ring={isGold ? 'gold' : 'background'} isOnline={isOnline} />
      </View>
      <View className="max-w-full flex-row items-center gap-2">
        <Text
          role="heading"
          variant={countCharacters(user.displayName) > MAX_DISPLAY_SIZE_LENGTH ? 'heading' : 'display'}
          className="shrink text-center"
        >
          {t('pulse.nameAndAge', { name: user.displayName, age })}
        </Text>
        {isVerified && <VerifiedBadge size={20} />}
      </View>
    </View>
  );
}
