import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps content that scrolls under the status bar from colliding with its icons. */
export function StatusBarCover() {
  const { top } = useSafeAreaInsets();
  return <View className="absolute inset-x-0 top-0 bg-background" style={{ height: top }} />;
}
