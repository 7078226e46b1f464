import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { ProfileCover, type CoverUser } from './ProfileCover';
import { UserName, type NamedUser } from './UserName';

/** The top of a profile, as a card. `children` follow the name. */
export function ProfilePreview({ user, children }: { user: CoverUser & NamedUser; children?: ReactNode }) {
  return (
    <Card hasPadding={false} tint={user.colour}>
      <ProfileCover user={user} height={76} className="-mx-0.5 -mt-0.5 rounded-t-card" />
      <View className="-mt-10 items-center px-4 pb-3">
        <Avatar user={user} size={68} ring="surface" />
        <UserName user={user} variant="heading" className="text-center" />
        {children}
      </View>
    </Card>
  );
}
