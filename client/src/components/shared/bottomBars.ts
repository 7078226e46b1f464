import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { create } from 'zustand';

/** The tab bar, footer or composer of the focused screen. `height` is measured from the screen's bottom edge. */
const useBottomBarStore = create<{ bars: { id: string; height: number }[] }>(() => ({ bars: [] }));

/** Keeps toasts above `height` while the caller's screen is focused. */
export function useBottomBar(height: number): void {
  const id = useId();
  useFocusEffect(
    useCallback(() => {
      useBottomBarStore.setState(({ bars }) => ({ bars: [...bars, { id, height }] }));
      return () => useBottomBarStore.setState(({ bars }) => ({ bars: bars.filter((bar) => bar.id !== id) }));
    }, [id, height]),
  );
}

/** Returns the `onLayout` handler of a view at the screen's bottom edge that toasts must not cover. */
export function useBottomBarLayout(): (event: LayoutChangeEvent) => void {
  const [height, setHeight] = useState(0);
  useBottomBar(height);
  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}

/** 0 when the focused screen has no bottom bar. */
export function useBottomBarHeight(): number {
  return useBottomBarStore(({ bars }) => Math.max(0, ...bars.map(({ height }) => height)));
}
