import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** `isScrolled` is true while the list that calls `handleScroll` is scrolled by more than `minOffset` points. */
export function useIsScrolled(minOffset = 8) {
  const [isScrolled, setIsScrolled] = useState(false);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    setIsScrolled(nativeEvent.contentOffset.y > minOffset);
  }

  return { isScrolled, handleScroll };
}
