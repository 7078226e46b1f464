import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  size?: 'small' | 'large';
}

/** A pill that cannot be pressed. Chip is the pressable one. */
export function Tag({ label, tone = 'neutral', icon, size = 'small' }: TagProps) {
  const { containerClassName, color } = TONES[tone];
  const isLarge = size === 'large';

  return (
    <View
      className={`max-w-full flex-row items-center rounded-full ${isLarge ? 'gap-1.5 px-3 py-2' : 'gap-1 px-2.5 py-1'} ${containerClassName}`}
    >
      {icon !== undefined && <Icon name={icon} size={isLarge ? 15 : 12} color={color} />}
      <Text
        variant={isLarge ? 'caption' : 'footnote'}
        weight="semibold"
        color={color}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
