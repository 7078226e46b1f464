import { CARD_TINT_OPACITY, PROFILE_COLOUR_GRADIENTS, SHADOWS, type ProfileColour } from '@nearlight/common';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { GradientFill } from './GradientFill';
import { shieldTap } from './TapShield';

const VARIANTS = {
  raised: { containerClassName: 'border-transparent bg-surface', style: { boxShadow: SHADOWS.card } },
  muted: { containerClassName: 'border-transparent bg-surfaceMuted/60', style: {} },
  selected: { containerClassName: 'border-primary bg-surface', style: { boxShadow: SHADOWS.card } },
  gold: { containerClassName: 'border-premium bg-surface', style: { boxShadow: SHADOWS.gold } },
};

interface CardProps {
  children: ReactNode;
  variant?: keyof typeof VARIANTS;
  hasPadding?: boolean;
  /** The paid colour of the user whom the card is about. */
  tint?: ProfileColour | null;
  /** Makes the whole card one button, so it must not contain another. */
  onPress?: () => void;
  /** Runs on a long press, and a screen reader lists it among the card's actions. */
  secondaryAction?: { label: string; onPress: () => void };
  accessibilityLabel?: string;
  className?: string;
}

export function Card({
  children,
  variant = 'raised',
  hasPadding = true,
  tint = null,
  onPress,
  secondaryAction,
  accessibilityLabel,
  className = '',
}: CardProps) {
  const { containerClassName, style } = VARIANTS[variant];
  // Every variant has the border, so that a change of variant moves nothing. With it the padding is 16.
  const cardClassName = `rounded-card border-2 ${hasPadding ? 'p-3.5' : ''} ${containerClassName} ${className}`;
  const tintLayer = tint !== null && (
    <View
      testID="colour-tint"
      className="pointer-events-none absolute -inset-0.5 overflow-hidden rounded-card"
      style={{ opacity: CARD_TINT_OPACITY }}
    >
      <GradientFill gradient={PROFILE_COLOUR_GRADIENTS[tint]} />
    </View>
  );

  if (onPress === undefined) {
    return (
      <View className={cardClassName} style={style}>
        {tintLayer}
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={shieldTap(onPress)}
      onLongPress={secondaryAction?.onPress}
      accessibilityActions={secondaryAction && [{ name: 'secondary', label: secondaryAction.label }]}
      onAccessibilityAction={secondaryAction?.onPress}
      className={`active:opacity-80 ${cardClassName}`}
      style={style}
    >
      {tintLayer}
      {children}
    </Pressable>
  );
}
