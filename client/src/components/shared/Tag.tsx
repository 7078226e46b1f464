import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';

const TAG_TONES = { ...TONES, solid: { containerClassName: 'bg-primary', color: 'onPrimary' } } as const;

const SIZES = {
  tiny: { className: 'gap-0.5 px-1.5 py-0.5', iconSize: 11, textVariant: 'tag' },
  small: { className: 'gap-1 px-2.5 py-1', iconSize: 12, textVariant: 'footnote' },
  large: { className: 'gap-1.5 px-3 py-1.5', iconSize: 15, textVariant: 'caption' },
} as const;

export interface TagProps {
  label: string;
  tone?: keyof typeof TAG_TONES;
  icon?: IconName;
  size?: keyof typeof SIZES;
}

/** A pill that cannot be pressed. Chip is the pressable one. */
export function Tag({ label, tone = 'neutral', icon, size = 'small' }: TagProps) {
  const { containerClassName, color } = TAG_TONES[tone];
  const { className, iconSize, textVariant } = SIZES[size];

  return (
    <View className={`max-w-full flex-row items-center rounded-full ${className} ${containerClassName}`}>
      {icon !== undefined && <Icon isInline name={icon} size={iconSize} color={color} />}
      <Text variant={textVariant} weight="semibold" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
