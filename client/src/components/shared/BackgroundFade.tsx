import { View } from 'react-native';
import { useColors } from '../../hooks/shared/useColors';
import { GradientFill } from './GradientFill';

interface BackgroundFadeProps {
  height?: number;
  edge?: 'top' | 'bottom';
}

/** Extends from one edge of its parent, and fades out the content that scrolls behind that parent. */
export function BackgroundFade({ height = 20, edge = 'top' }: BackgroundFadeProps) {
  const { background } = useColors();
  const transparent = `${background}00`;
  return (
    <View className="pointer-events-none absolute inset-x-0" style={{ [edge]: -height, height }}>
      <GradientFill
        gradient={edge === 'top' ? [transparent, background] : [background, transparent]}
        direction="vertical"
      />
    </View>
  );
}
