import type { ColorToken } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { shieldTap } from './TapShield';

const VARIANTS = {
  muted: { containerClassName: 'bg-surfaceMuted', color: 'text' },
  primary: { containerClassName: 'bg-primary', color: 'onPrimary' },
  plain: { containerClassName: '', color: 'textMuted' },
  plainStrong: { containerClassName: '', color: 'text' },
  onHero: { containerClassName: 'bg-onHero/15', color: 'onHero' },
  onCover: { containerClassName: '', color: 'onHero' },
  onCoverFilled: { containerClassName: 'bg-hero/30', color: 'onHero' },
  onHeroSelected: { containerClassName: 'bg-onHero', color: 'hero' },
} as const satisfies Record<string, { containerClassName: string; color: ColorToken }>;

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** `large` has the height and corners of a large Button. */
  size?: 'small' | 'large';
  badgeCount?: number;
  isDisabled?: boolean;
  /** Adds a lock, for a button that opens the Store. */
  isLocked?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'muted',
  size = 'small',
  badgeCount = 0,
  isDisabled = false,
  isLocked = false,
  className = '',
}: IconButtonProps) {
  const { t } = useTranslation();
  const { containerClassName, color } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={badgeCount > 0 ? t('shared.labelWithCount', { label, count: badgeCount }) : label}
      disabled={isDisabled}
      onPress={shieldTap(onPress)}
      className={`items-center justify-center active:opacity-60 ${size === 'large' ? 'min-h-14 w-12 rounded-button' : 'h-11 w-11 rounded-full'} ${containerClassName} ${isDisabled ? 'opacity-45' : ''} ${className}`}
    >
      <Icon name={icon} size={size === 'large' ? 24 : 21} color={color} />
      <CountBadge count={badgeCount} className="absolute -right-1 -top-1" />
      {isLocked && (
        <View className="absolute -bottom-0.5 -right-0.5 h-[18px] w-[18px] items-center justify-center rounded-full border border-surface bg-premiumContainer">
          <Icon name="lock-closed" size={10} color="onPremiumContainer" />
        </View>
      )}
    </Pressable>
  );
}
