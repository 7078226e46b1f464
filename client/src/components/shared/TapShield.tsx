import { useEffect } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_WINDOW_MS = 450;
const SHIELD_SIZE = 48;

const useTapStore = create<{ position: { left: number; top: number } | null }>(() => ({ position: null }));

/** Returns a press handler that puts the TapShield on the pressed point, then calls `onPress`. */
export function shieldTap(onPress: () => void): (event?: GestureResponderEvent) => void {
  return (event) => {
    // A press from a screen reader or a keyboard has no position.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (pageX && pageY) {
      useTapStore.setState({ position: { left: pageX - SHIELD_SIZE / 2, top: pageY - SHIELD_SIZE / 2 } });
    }
    onPress();
  };
}

/**
 * Absorbs the second tap of a double tap, which would reach whatever has replaced the button or moved under the
 * finger. The app mounts one above the navigator, and each sheet its own.
 */
export function TapShield() {
  const position = useTapStore((state) => state.position);

  useEffect(() => {
    if (position === null) return;
    const timer = setTimeout(() => useTapStore.setState({ position: null }), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [position]);

  if (position === null) return null;
  const style = { position: 'absolute', width: SHIELD_SIZE, height: SHIELD_SIZE, ...position } as const;
  return <View aria-hidden testID="tap-shield" onStartShouldSetResponder={() => true} style={style} />;
}
