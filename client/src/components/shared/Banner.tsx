import { Pressable, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { useIosAnnouncement } from '../../hooks/shared/useIosAnnouncement';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { Icon } from './Icon';
import { shieldTap } from './TapShield';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

const VARIANTS = {
  info: { tone: 'info', defaultIcon: 'information-circle-outline' },
  offline: { tone: 'primary', defaultIcon: 'cloud-offline-outline' },
  locked: { tone: 'premium', defaultIcon: 'lock-closed-outline' },
  error: { tone: 'danger', defaultIcon: 'alert-circle-outline' },
} as const satisfies Record<string, { tone: Tone; defaultIcon: IconName }>;

export interface BannerProps {
  title: string;
  message?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function Banner({ title, message, variant = 'info', icon, action, className = '' }: BannerProps) {
  const { tone, defaultIcon } = VARIANTS[variant];
  const { containerClassName, color } = TONES[tone];
  const { isVeryNarrow } = useWindowSize();
  useIosAnnouncement(variant === 'error' ? [title, message].filter(Boolean).join('\n') : null);

  return (
    <View
      role={variant === 'error' ? 'alert' : undefined}
      aria-live="polite"
      className={`flex-row items-center gap-3 rounded-button px-3.5 py-3 ${containerClassName} ${className}`}
    >
      {!isVeryNarrow && <Icon name={icon ?? defaultIcon} size={22} color={color} />}
      {/* The action moves below the text where the two do not fit on one line. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
        <View className="shrink">
          <Text variant="caption" weight="bold" color={color}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="caption" color={color}>
              {message}
            </Text>
          )}
        </View>
        {action !== undefined && (
          <Pressable
            role="button"
            aria-label={action.label}
            hitSlop={6}
            onPress={shieldTap(action.onPress)}
            className="min-h-8 max-w-full justify-center rounded-full bg-surface px-3 py-1 active:opacity-60"
          >
            <Text variant="caption" weight="bold" color={color} className="text-center">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
