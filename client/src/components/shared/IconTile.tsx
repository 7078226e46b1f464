import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { Icon } from './Icon';
import { TONES, type Tone } from './tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** Decorative, so it is omitted where the text beside it needs the room. */
export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps) {
  const { containerClassName, color } = TONES[tone];
  if (useWindowSize().isExtremelyNarrow) return null;

  return (
    <View
      className={`items-center justify-center ${containerClassName}`}
      style={{ width: size, height: size, borderRadius: size * 0.32 }}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}
