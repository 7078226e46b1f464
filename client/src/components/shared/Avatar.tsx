import {
  getFirstCharacter,
  getUserGradient,
  SHADOWS,
  type ColorToken,
  type Gradient,
  type ProfileColour,
} from '@nearlight/common';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Text } from './Text';

export interface AvatarUser {
  userId: string;
  displayName: string;
  colour?: ProfileColour | null;
}

const RING_CLASS_NAMES = {
  none: '',
  surface: 'bg-surface p-1',
  background: 'bg-background p-1',
  hero: 'bg-onHero/30 p-0.5',
  goldGlow: 'bg-heroPremium p-0.5',
};

export const ULTRA_BADGE = { icon: 'star', color: 'premium' } as const;

interface AvatarProps {
  user: AvatarUser;
  /** The diameter without the ring. */
  size?: number;
  ring?: keyof typeof RING_CLASS_NAMES;
  isOnline?: boolean;
  badge?: { icon: IconName; color?: ColorToken };
  /** Replaces the user's gradient, in illustrations. */
  gradient?: Gradient;
}

/** Decorative: the name, and the online state, belong in the text or label beside it. */
export function Avatar({ user, size = 48, ring = 'none', isOnline = false, badge, gradient }: AvatarProps) {
  const dotSize = Math.min(22, Math.max(13, size * 0.28));

  return (
    <View
      aria-hidden
      className={`rounded-full ${RING_CLASS_NAMES[ring]}`}
      style={ring === 'goldGlow' ? { boxShadow: SHADOWS.glow } : undefined}
    >
      <View className="items-center justify-center overflow-hidden rounded-full" style={{ width: size, height: size }}>
        <GradientFill gradient={gradient ?? getUserGradient(user.userId, user.colour)} />
        <Text
          weight="serif"
          color="onHero"
          allowFontScaling={false}
          style={{ fontSize: size * 0.46, lineHeight: size * 0.66 }}
        >
          {getFirstCharacter(user.displayName.toUpperCase())}
        </Text>
      </View>
      {isOnline && (
        <View
          testID="online-dot"
          className="absolute rounded-full border-2 border-surface bg-online"
          style={{ width: dotSize, height: dotSize, bottom: size * 0.03 - 1, right: size * 0.03 - 1 }}
        />
      )}
      {badge !== undefined && (
        <View className="absolute -bottom-1.5 -right-1.5 h-6 w-6 items-center justify-center rounded-full bg-surface">
          <Icon name={badge.icon} size={13} color={badge.color ?? 'primary'} />
        </View>
      )}
    </View>
  );
}
