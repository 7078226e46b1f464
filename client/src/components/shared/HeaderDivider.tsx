import { View } from 'react-native';

/** The line under a header while content is scrolled behind it. It takes no height. */
export function HeaderDivider({ isVisible }: { isVisible: boolean }) {
  return isVisible ? <View className="z-10 -mb-px h-px bg-border" /> : null;
}
