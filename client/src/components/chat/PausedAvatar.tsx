import { View } from 'react-native';
import { Icon } from '../shared';

/** Replaces the avatar of a user whose profile is hidden. */
export function PausedAvatar({ size }: { size: number }) {
  return (
    <View className="items-center justify-center rounded-full bg-surfaceNeutral" style={{ width: size, height: size }}>
      <Icon name="pause" size={size * 0.42} color="textMuted" />
    </View>
  );
}
