import { View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { GradientFill } from './GradientFill';

/** Stands on its parent's top edge, and fades out the content that scrolls behind that parent. */
export function BackgroundFade({ height = 20 }: { height?: number }) {
  const { background } = useColors();
  return (
    <View className="pointer-events-none absolute inset-x-0" style={{ top: -height, height }}>
      <GradientFill gradient={[`${background}00`, background]} direction="vertical" />
    </View>
  );
}
