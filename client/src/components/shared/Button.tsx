import { SHADOWS, type ColorToken } from '@nearlight/common';
import { ActivityIndicator, Pressable } from 'react-native';
import type { IconName } from '../../constants/icons';
import { useColors } from '../../hooks/shared/useColors';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { Icon } from './Icon';
import { shieldTap } from './TapShield';
import { Text } from './Text';
import { TONES } from './tones';

const VARIANTS = {
  primary: { containerClassName: 'bg-primary', color: 'onPrimary' },
  secondary: TONES.primary,
  neutral: TONES.neutral,
  outline: { containerClassName: 'border border-border bg-surface', color: 'text' },
  ghost: { containerClassName: '', color: 'primary' },
  success: TONES.info,
  premium: { containerClassName: 'bg-heroPremium', color: 'onPremium' },
  premiumSoft: TONES.premium,
  danger: { containerClassName: 'bg-danger', color: 'onDanger' },
  dangerSoft: TONES.danger,
  onHero: { containerClassName: 'bg-onHero', color: 'hero' },
  onHeroMuted: { containerClassName: 'bg-onHero/10', color: 'onHero' },
} as const satisfies Record<string, { containerClassName: string; color: ColorToken }>;

/** Replaces a solid fill, whose label would be illegible if the button were only dimmed. */
const DISABLED_VARIANT = { containerClassName: 'bg-border/70', color: 'textMuted' } as const;

const SIZE_CLASS_NAMES = {
  large: 'min-h-14 gap-2 rounded-button px-4 py-2',
  small: 'min-h-10 gap-1.5 rounded-full px-4 py-1.5',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASS_NAMES;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Adds a lock, for a button that opens the Store. */
  isLocked?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  isLocked = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps) {
  const colors = useColors();
  const { maxBarFontScale, isExtremelyNarrow } = useWindowSize();
  const isGreyedOut = isDisabled && (variant === 'primary' || variant === 'danger');
  const { containerClassName, color } = isGreyedOut ? DISABLED_VARIANT : VARIANTS[variant];
  const isLarge = size === 'large';
  // A success or neutral button reports a status, so it stays legible while disabled.
  const isDimmed = isDisabled && !isGreyedOut && variant !== 'success' && variant !== 'neutral';
  const hasIcon = icon !== undefined && !isLoading && !(isLarge && isExtremelyNarrow);
  const hasShadow = variant === 'primary' && isLarge && !isDisabled;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={isLarge ? 0 : 4}
      onPress={shieldTap(onPress)}
      className={`flex-row items-center justify-center active:opacity-75 ${SIZE_CLASS_NAMES[size]} ${containerClassName} ${isDimmed ? 'opacity-45' : ''} ${className}`}
      style={hasShadow ? { boxShadow: SHADOWS.button } : undefined}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {hasIcon && <Icon name={icon} size={isLarge ? 19 : 16} color={color} />}
      <Text
        variant={isLarge ? 'strong' : 'label'}
        weight="bold"
        color={color}
        maxFontSizeMultiplier={isLarge ? maxBarFontScale : undefined}
        className="shrink text-center"
      >
        {label}
      </Text>
      {isLocked && <Icon name="lock-closed" size={13} color={color} />}
    </Pressable>
  );
}
