import { getUserGradient } from '@nearlight/common';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AvatarUser } from './Avatar';
import { GradientFill } from './GradientFill';

interface ProfileCoverProps {
  user: AvatarUser;
  height: number;
  children?: ReactNode;
}

/** The gradient header of a profile, in the user's colour. */
export function ProfileCover({ user, height, children }: ProfileCoverProps) {
  return (
    <View className="overflow-hidden" style={{ height }}>
      <GradientFill gradient={getUserGradient(user.userId, user.colour)} />
      <View className="absolute -right-14 -top-20 h-[200px] w-[200px] rounded-full bg-onHero/15" />
      <View className="absolute -bottom-24 -left-20 h-[188px] w-[188px] rounded-full bg-onHero/15" />
      {children}
    </View>
  );
}
