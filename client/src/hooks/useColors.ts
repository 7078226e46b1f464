import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@nearlight/common';
import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

function subscribeToAppearance(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

function getColors(): Colors {
  return Appearance.getColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** The current colour scheme's tokens, for SVG and for props that take a colour instead of a class. */
export function useColors(): Colors {
  // react-native-web's useColorScheme misses a change that happens during a render.
  return useSyncExternalStore(subscribeToAppearance, getColors);
}
