import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, type AvatarUser } from './Avatar';
import { Card } from './Card';
import { ProfileCover } from './ProfileCover';
import { Text } from './Text';

/** The top of a profile, as a card. `children` follow the name. */
export function ProfilePreview({ user, children }: { user: AvatarUser; children?: ReactNode }) {
  return (
    <Card hasPadding={false}>
      <View className="-mx-0.5 -mt-0.5 overflow-hidden rounded-t-card">
        <ProfileCover user={user} height={76} />
      </View>
      <View className="-mt-10 items-center px-4 pb-3">
        <Avatar user={user} size={68} ring="surface" />
        <Text variant="heading" numberOfLines={1}>
          {user.displayName}
        </Text>
        {children}
      </View>
    </Card>
  );
}
