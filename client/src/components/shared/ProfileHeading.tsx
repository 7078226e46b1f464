import { View } from 'react-native';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { Avatar, type AvatarUser } from './Avatar';
import { useTopInset } from './insets';
import { getNameVariant, UserName } from './UserName';

/** Both sizes are smaller in a short window, so that the bio is visible without scrolling. */
export function useProfileHeaderSize(): { coverHeight: number; avatarSize: number } {
  const topInset = useTopInset();
  return useWindowSize().isShort
    ? { coverHeight: topInset + 84, avatarSize: 68 }
    : { coverHeight: topInset + 120, avatarSize: 92 };
}

interface ProfileHeadingProps {
  user: AvatarUser;
  age: number | null;
  isVerified: boolean;
}

/** The avatar, which overlaps the cover above it, centred with the name and age. */
export function ProfileHeading({ user, age, isVerified }: ProfileHeadingProps) {
  const { avatarSize } = useProfileHeaderSize();
  const { displayName } = user;

  return (
    <View className="max-w-full items-center gap-1" style={{ marginTop: -avatarSize / 2 - 4 }}>
      <Avatar user={user} size={avatarSize} ring="background" />
      <UserName
        role="heading"
        user={{ displayName, age, verified: isVerified }}
        variant={getNameVariant(displayName)}
        className="text-center"
      />
    </View>
  );
}
