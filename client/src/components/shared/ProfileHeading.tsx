import { countCharacters } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { NO_BREAK_SPACE } from '../../locales/format';
import { Avatar, type AvatarUser } from './Avatar';
import { Icon } from './Icon';
import { useTopInset } from './insets';
import { Text } from './Text';

/** A longer name is set in smaller type. */
const MAX_DISPLAY_SIZE_LENGTH = 12;

/** Both sizes are smaller in a compact window, so that the bio is visible without scrolling. */
export function useProfileHeaderSize(): { coverHeight: number; avatarSize: number } {
  const topInset = useTopInset();
  return useWindowSize().isShort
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
  const nameAndAge = t('pulse.nameAndAge', { name: user.displayName, age });
  const isLongName = countCharacters(user.displayName) > MAX_DISPLAY_SIZE_LENGTH;
  const variant = isLongName ? 'heading' : 'display';

  return (
    <View className="max-w-full items-center gap-1" style={{ marginTop: -avatarSize / 2 - 4 }}>
      <View
        accessible={isOnline}
        role={isOnline ? 'img' : undefined}
        aria-label={isOnline ? t('sparks.profile.online') : undefined}
      >
        <Avatar user={user} size={avatarSize} ring={isGold ? 'gold' : 'background'} isOnline={isOnline} />
      </View>
      {/* A wrapped Text takes the full width, so the badge is a glyph inside it instead of a sibling. */}
      <Text
        role="heading"
        aria-label={isVerified ? `${nameAndAge}, ${t('shared.verified')}` : nameAndAge}
        variant={variant}
        className="text-center"
      >
        <Text variant={variant}>{nameAndAge}</Text>
        {isVerified && (
          <>
            {NO_BREAK_SPACE}
            <Icon isInline name="shield-checkmark" size={isLongName ? 16 : 21} color="secondary" />
          </>
        )}
      </Text>
    </View>
  );
}
