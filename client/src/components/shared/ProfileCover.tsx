import { calculateCoverPattern, getUserGradient, type Interest } from '@nearlight/common';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { INTEREST_ICONS } from '../../constants/profileIcons';
import type { AvatarUser } from './Avatar';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';

export interface CoverUser extends AvatarUser {
  interests?: readonly Interest[];
}

interface InterestPatternProps {
  userId: string;
  interests: readonly Interest[];
  width: number;
  height: number;
}

const InterestPattern = memo(function InterestPattern({ userId, interests, width, height }: InterestPatternProps) {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 opacity-25">
      {calculateCoverPattern(userId, interests, width, height).map(({ interest, left, top, size, rotation }, index) => (
        <View key={index} className="absolute" style={{ left, top, transform: [{ rotate: `${rotation}deg` }] }}>
          <Icon name={INTEREST_ICONS[interest]} size={size} color="onHero" />
        </View>
      ))}
    </View>
  );
});

interface ProfileCoverProps {
  user: CoverUser;
  height: number;
  /** The share of the window's width that the cover takes at most. It limits the number of icons. */
  widthRatio?: number;
  className?: string;
  children?: ReactNode;
}

/** The user's gradient, with the icons of their interests scattered over it. */
export function ProfileCover({ user, height, widthRatio = 1, className = '', children }: ProfileCoverProps) {
  const { userId, colour, interests } = user;
  const width = useWindowDimensions().width * widthRatio;

  return (
    <View className={`overflow-hidden ${className}`} style={{ height }}>
      <GradientFill gradient={getUserGradient(userId, colour)} />
      {interests !== undefined && (
        <InterestPattern userId={userId} interests={interests} width={width} height={height} />
      )}
      {children}
    </View>
  );
}
